import { getSection } from '@/lib/road/network';
import type { RoadPosition, Tunnel } from '@/lib/road/types';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import type { Fix, LocationAccess } from './fix';
import {
  findTrackTunnel,
  getTrackRoadPositions,
  MAX_FIX_AGE_MS,
  MAX_TUNNEL_FIX_AGE_MS,
  type Track,
} from './track';

const STALE_AGE_MS = 30 * SECOND_MS;
/** At a tunnel, a last fix of this age means that the car has lost the signal inside. */
const TUNNEL_SIGNAL_LOSS_AGE_MS = 10 * SECOND_MS;
const MAX_PRECISE_ACCURACY_M = 100;

export interface Position {
  fix: Fix;
  ageMs: number;
  isStale: boolean;
  isInaccurate: boolean;
  /** The car was moving and has since left the location of the fix. */
  isOutdated: boolean;
  /** Its `km` is null when the section has no markers or the position is outdated. */
  roadPosition: RoadPosition | null;
  isKmApproximate: boolean;
  /** Positions on other roads within reach, which the user can choose instead. */
  alternatives: RoadPosition[];
  tunnel: Tunnel | null;
}

/** The age that is reported to the patrol: whole minutes, at least 1. Undefined for a current fix. */
export function getStaleAgeMinutes({ isStale, ageMs }: Position): number | undefined {
  return isStale ? Math.max(1, Math.round(ageMs / MINUTE_MS)) : undefined;
}

/** What the track says about the position at `now`, or null when its last fix has expired. */
export function getPosition(track: Track, access: LocationAccess, now: number): Position | null {
  const [fix] = track.fixes;
  if (!fix) return null;

  // A fix from the future means that the clock was set back; its true age is then unknown.
  const ageMs = Math.abs(now - fix.timestamp);
  const [roadPosition, ...alternatives] =
    access === 'approximate' ? [] : getTrackRoadPositions(track);
  const tunnel =
    roadPosition && ageMs > TUNNEL_SIGNAL_LOSS_AGE_MS ? findTrackTunnel(track, roadPosition) : null;
  if (ageMs > (tunnel ? MAX_TUNNEL_FIX_AGE_MS : MAX_FIX_AGE_MS)) return null;

  const isStale = ageMs > STALE_AGE_MS;
  const isOutdated = tunnel !== null || (isStale && track.isMoving);
  const isInaccurate = access === 'approximate' || (fix.accuracyM ?? 0) > MAX_PRECISE_ACCURACY_M;
  const hasOfficialKm = roadPosition && getSection(roadPosition.sectionId).kmQuality === 'official';
  return {
    fix,
    ageMs,
    isStale,
    isInaccurate,
    isOutdated,
    roadPosition: roadPosition
      ? { ...roadPosition, km: isOutdated ? null : roadPosition.km }
      : null,
    isKmApproximate: !hasOfficialKm || isInaccurate || fix.accuracyM === null,
    alternatives,
    tunnel,
  };
}
