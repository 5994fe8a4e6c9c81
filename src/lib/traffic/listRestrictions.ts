import type { Restriction, Severity } from '@/lib/feed/types';
import { getRestrictionPhase, type RestrictionPhase } from './restrictionPhase';

const PHASE_RANKS: Record<RestrictionPhase, number> = {
  active: 0,
  planned: 1,
  ended: 2,
  expired: 3,
};
const SEVERITY_RANKS: Record<Severity, number> = { high: 0, medium: 1, low: 2 };

export interface RestrictionFilter {
  road: string | null;
  /** Empty matches every severity. */
  severities: Severity[];
}

export const EMPTY_RESTRICTION_FILTER: RestrictionFilter = { road: null, severities: [] };

export interface RestrictionEntry {
  restriction: Restriction;
  phase: RestrictionPhase;
}

/** Active first, then planned, then ended; within each, the most severe and then the newest first. */
export function listRestrictions(
  restrictions: Restriction[],
  { road, severities }: RestrictionFilter,
  now: number,
): RestrictionEntry[] {
  return restrictions
    .filter((restriction) => road === null || restriction.road === road)
    .filter((restriction) => severities.length === 0 || severities.includes(restriction.severity))
    .map((restriction) => {
      const phase = getRestrictionPhase(restriction, now);
      const rank = PHASE_RANKS[phase] * 10 + SEVERITY_RANKS[restriction.severity];
      return { restriction, phase, rank, startTime: Date.parse(restriction.startsAt) };
    })
    .filter(({ phase }) => phase !== 'expired')
    .sort((first, second) => first.rank - second.rank || second.startTime - first.startTime);
}

export function getActiveRestrictions(restrictions: Restriction[], now: number): Restriction[] {
  return restrictions.filter((restriction) => getRestrictionPhase(restriction, now) === 'active');
}
