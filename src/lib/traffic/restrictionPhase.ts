import type { Restriction } from '@/lib/feed/types';
import { HOUR_MS } from '@/lib/time';

const ENDED_VISIBILITY_MS = HOUR_MS;

/** An `expired` restriction ended more than an hour ago and is no longer listed. */
export type RestrictionPhase = 'active' | 'planned' | 'ended' | 'expired';

/** The time at which the restriction ends or ended, or null while that is not known. */
export function getRestrictionEnd({ endsAt, updatedAt, status }: Restriction): number | null {
  const scheduledEnd = endsAt === null ? null : Date.parse(endsAt);
  if (status !== 'ended') return scheduledEnd;
  return Math.min(Date.parse(updatedAt), scheduledEnd ?? Infinity);
}

export function getRestrictionPhase(restriction: Restriction, now: number): RestrictionPhase {
  const end = getRestrictionEnd(restriction);
  if (end !== null && (end <= now || restriction.status === 'ended')) {
    return now - end < ENDED_VISIBILITY_MS ? 'ended' : 'expired';
  }
  return Date.parse(restriction.startsAt) > now ? 'planned' : 'active';
}

/** The latest time up to `now` at which a phase changed. All phases are the same then as at `now`. */
export function getLastPhaseChange(restrictions: Restriction[], now: number): number {
  let lastChange = 0;
  for (const restriction of restrictions) {
    const end = getRestrictionEnd(restriction) ?? Infinity;
    for (const change of [Date.parse(restriction.startsAt), end, end + ENDED_VISIBILITY_MS]) {
      if (change <= now && change > lastChange) lastChange = change;
    }
  }
  return lastChange;
}
