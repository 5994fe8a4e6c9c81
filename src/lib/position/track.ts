import { getDistanceM } from '@/lib/geo/coordinates';
import { findRoadCandidates, findRoadPosition } from '@/lib/road/findRoadPosition';
import { getDistanceAhead } from '@/lib/road/network';
import { getSpanEnds } from '@/lib/road/spans';
import { findTunnel } from '@/lib/road/tunnels';
import type { Direction, RoadPosition, Tunnel } from '@/lib/road/types';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time';
import type { Fix } from './fix';
import {
  exceedsWalkingSpeed,
  getDrivingHeading,
  getInitialHeading,
  getIntervalMs,
  isImpossibleJump,
  reportsDrivingSpeed,
} from './movement';

export const MAX_FIX_AGE_MS = 10 * MINUTE_MS;
export const MAX_TUNNEL_FIX_AGE_MS = HOUR_MS;
const MAX_ROAD_ACCURACY_M = 300;
const MAX_PAIR_INTERVAL_MS = 30 * SECOND_MS;
const MAX_RESUME_DISTANCE_M = 300;
const MAX_RESUME_INTERVAL_MS = HOUR_MS;
/** A moving car covers up to this distance between its last fix and a tunnel's portal. */
const MOVING_TUNNEL_APPROACH_KM = 0.3;
const STATIONARY_TUNNEL_APPROACH_KM = 0.1;
const MAX_TUNNEL_EXIT_DISTANCE_KM = 1;
/** A cell that serves a tunnel can stand beyond its far portal, and the longest tunnel has 7.5 km. */
const MAX_TUNNEL_CELL_DISTANCE_M = 10_000;

/** The road that the car is on and its direction there, from movement or the user's choice. */
export interface Course {
  road: string;
  direction: Direction | null;
}

export interface Track {
  /** Accepted fixes of the last 30 s, newest first. */
  fixes: Fix[];
  /** A fix too far from the last one to be possible. It counts only if the next fix confirms it. */
  outlier: Fix | null;
  isMoving: boolean;
  course: Course | null;
}

export const EMPTY_TRACK: Track = { fixes: [], outlier: null, isMoving: false, course: null };

function isAccurateForRoad(fix: Fix): boolean {
  return (fix.accuracyM ?? 0) <= MAX_ROAD_ACCURACY_M;
}

/** The positions on all roads within reach of the last fix. The course's road comes first. */
export function getTrackRoadPositions({ fixes: [fix], course }: Track): RoadPosition[] {
  if (!fix || !isAccurateForRoad(fix)) return [];
  const candidates = findRoadCandidates(fix);
  const current = candidates.find((candidate) => candidate.road === course?.road);
  if (!current || !course) return candidates;
  const others = candidates.filter((candidate) => candidate !== current);
  return [{ ...current, direction: course.direction }, ...others];
}

export function findTrackTunnel(track: Track, position: RoadPosition): Tunnel | null {
  return findTunnel(
    position,
    track.isMoving ? MOVING_TUNNEL_APPROACH_KM : STATIONARY_TUNNEL_APPROACH_KM,
  );
}

function hasPassedThroughTunnel(track: Track, fix: Fix): boolean {
  const [lastPosition] = getTrackRoadPositions(track);
  const tunnel = lastPosition ? findTrackTunnel(track, lastPosition) : null;
  const position = findRoadCandidates(fix).find(({ road }) => road === tunnel?.road);
  if (!tunnel || !position || !lastPosition?.direction) return false;
  const { far } = getSpanEnds(tunnel, lastPosition.direction);
  return (
    getDistanceAhead(lastPosition.chainage, position.chainage, lastPosition.direction) > 0 &&
    getDistanceAhead(far.chainage, position.chainage, lastPosition.direction) <=
      MAX_TUNNEL_EXIT_DISTANCE_KM
  );
}

/** Whether the course still applies to `fix`, which may follow an interval without fixes. */
function keepsCourse(track: Track, fix: Fix): boolean {
  const [lastFix] = track.fixes;
  if (!lastFix) return false;
  const intervalMs = getIntervalMs(lastFix, fix);
  if (intervalMs <= MAX_PAIR_INTERVAL_MS) return true;
  if (intervalMs > MAX_RESUME_INTERVAL_MS) return false;
  return getDistanceM(lastFix, fix) <= MAX_RESUME_DISTANCE_M || hasPassedThroughTunnel(track, fix);
}

function getDrivenCourse(fix: Fix, heading: number, previous: Course | null): Course | null {
  const position = findRoadPosition(fix, heading, previous?.road);
  if (!position) return null;
  // A heading across the road, as on a slip road, says nothing about the direction.
  const isUnchanged = position.direction === null && position.road === previous?.road;
  return isUnchanged ? previous : { road: position.road, direction: position.direction };
}

function acceptFix(track: Track, fix: Fix): Track {
  const earlierFixes = track.fixes.filter(
    (earlier) => getIntervalMs(earlier, fix) <= MAX_PAIR_INTERVAL_MS,
  );
  const course = keepsCourse(track, fix) ? track.course : null;
  const heading =
    getDrivingHeading(earlierFixes, fix) ??
    (course?.direction ? null : getInitialHeading(earlierFixes, fix));
  const isDriving = heading !== null && exceedsWalkingSpeed(earlierFixes[0]!, fix);
  return {
    fixes: [fix, ...earlierFixes],
    outlier: null,
    isMoving: fix.speedKmh === null ? isDriving : reportsDrivingSpeed(fix),
    course:
      heading !== null && isAccurateForRoad(fix) ? getDrivenCourse(fix, heading, course) : course,
  };
}

/** A larger step back in time means that the clock was set back. */
function isDeliveredLate(lastFix: Fix, fix: Fix): boolean {
  return fix.timestamp < lastFix.timestamp && getIntervalMs(lastFix, fix) <= MAX_PAIR_INTERVAL_MS;
}

/** Whether `fix` is a coarse one, as from a cell tower, that says less than `lastFix` still does. */
function isLessInformative(track: Track, lastFix: Fix, fix: Fix): boolean {
  if (isAccurateForRoad(fix) || !isAccurateForRoad(lastFix)) return false;
  const intervalMs = getIntervalMs(lastFix, fix);
  const minDistanceM = getDistanceM(lastFix, fix) - (fix.accuracyM ?? 0);
  const [lastPosition] = getTrackRoadPositions(track);
  if (lastPosition && findTrackTunnel(track, lastPosition))
    return intervalMs <= MAX_TUNNEL_FIX_AGE_MS && minDistanceM <= MAX_TUNNEL_CELL_DISTANCE_M;
  return intervalMs <= MAX_FIX_AGE_MS && minDistanceM <= 0;
}

export function addFix(track: Track, fix: Fix): Track {
  const [lastFix] = track.fixes;
  if (!lastFix) return acceptFix(track, fix);
  if (isLessInformative(track, lastFix, fix)) return track;
  if (!isImpossibleJump(lastFix, fix)) {
    // A late fix is not the current position, but it can be the origin of the next heading.
    if (isDeliveredLate(lastFix, fix)) return { ...track, fixes: [lastFix, fix] };
    return acceptFix(track, fix);
  }

  const { outlier } = track;
  if (!outlier || isImpossibleJump(outlier, fix)) return { ...track, outlier: fix };
  const course = getDistanceM(lastFix, outlier) <= MAX_RESUME_DISTANCE_M ? track.course : null;
  return acceptFix({ ...EMPTY_TRACK, fixes: [outlier], course }, fix);
}

/** Earlier fixes are dropped, so only new movement can override the choice. */
export function chooseCourse(track: Track, course: Course): Track {
  return { ...track, fixes: track.fixes.slice(0, 1), course };
}
