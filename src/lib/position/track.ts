import { getBearing, getDistanceM } from '@/lib/geo/coordinates';
import { findRoadCandidates, findRoadPosition } from '@/lib/road/findRoadPosition';
import { getDistanceAhead } from '@/lib/road/network';
import { getSpanEnds } from '@/lib/road/spans';
import { findTunnel } from '@/lib/road/tunnels';
import type { Direction, RoadPosition, Tunnel } from '@/lib/road/types';
import { HOUR_MS, SECOND_MS } from '@/lib/time';
import type { Fix } from './fix';

export const MOVING_SPEED_KMH = 10;
const MAX_ROAD_ACCURACY_M = 300;
const MIN_PAIR_DISTANCE_M = 50;
const MAX_PAIR_INTERVAL_MS = 30 * SECOND_MS;
const MAX_POSSIBLE_SPEED_KMH = 300;
const MAX_RESUME_DISTANCE_M = 300;
const MAX_RESUME_INTERVAL_MS = HOUR_MS;
/** A moving car covers up to this distance between its last fix and a tunnel's portal. */
const MOVING_TUNNEL_APPROACH_KM = 0.3;
const STATIONARY_TUNNEL_APPROACH_KM = 0.1;
const MAX_TUNNEL_EXIT_DISTANCE_KM = 1;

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

export function isAccurateForRoad(fix: Fix): boolean {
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

/** A clock that was set back counts as the same interval forwards. */
function getIntervalMs(from: Fix, to: Fix): number {
  return Math.abs(to.timestamp - from.timestamp);
}

function getSpeedKmh(distanceM: number, intervalMs: number): number {
  return (distanceM / Math.max(intervalMs, SECOND_MS)) * 3600;
}

function getCombinedAccuracyM(from: Fix, to: Fix): number {
  return (from.accuracyM ?? 0) + (to.accuracyM ?? 0);
}

function isImpossibleJump(from: Fix, to: Fix): boolean {
  const certainDistanceM = getDistanceM(from, to) - getCombinedAccuracyM(from, to);
  return getSpeedKmh(certainDistanceM, getIntervalMs(from, to)) > MAX_POSSIBLE_SPEED_KMH;
}

function reportsLowSpeed(fix: Fix): boolean {
  return fix.speedKmh !== null && fix.speedKmh <= MOVING_SPEED_KMH;
}

function exceedsWalkingSpeed(from: Fix, to: Fix): boolean {
  return getSpeedKmh(getDistanceM(from, to), getIntervalMs(from, to)) > MOVING_SPEED_KMH;
}

/** The heading from the newest earlier fix that is far enough, or null unless a car drove it. */
function getDrivingHeading(earlierFixes: Fix[], fix: Fix): number | null {
  const origin = earlierFixes.find(
    (earlier) =>
      getDistanceM(earlier, fix) >=
      Math.max(MIN_PAIR_DISTANCE_M, getCombinedAccuracyM(earlier, fix)),
  );
  if (!origin || (reportsLowSpeed(origin) && reportsLowSpeed(fix))) return null;
  return exceedsWalkingSpeed(origin, fix) ? getBearing(origin, fix) : null;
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
  const position = findRoadPosition(fix, heading);
  if (!position) return null;
  // A heading across the road, as on a slip road, says nothing about the direction.
  const isUnchanged = position.direction === null && position.road === previous?.road;
  return isUnchanged ? previous : { road: position.road, direction: position.direction };
}

function acceptFix(track: Track, fix: Fix): Track {
  const earlierFixes = track.fixes.filter(
    (earlier) => getIntervalMs(earlier, fix) <= MAX_PAIR_INTERVAL_MS,
  );
  const heading = getDrivingHeading(earlierFixes, fix);
  const course = keepsCourse(track, fix) ? track.course : null;
  const isDriving = heading !== null && exceedsWalkingSpeed(earlierFixes[0]!, fix);
  return {
    fixes: [fix, ...earlierFixes],
    outlier: null,
    isMoving: fix.speedKmh === null ? isDriving : !reportsLowSpeed(fix),
    course:
      heading !== null && isAccurateForRoad(fix) ? getDrivenCourse(fix, heading, course) : course,
  };
}

export function addFix(track: Track, fix: Fix): Track {
  const [lastFix] = track.fixes;
  if (!lastFix || !isImpossibleJump(lastFix, fix)) return acceptFix(track, fix);
  if (!track.outlier || isImpossibleJump(track.outlier, fix)) return { ...track, outlier: fix };
  return acceptFix(acceptFix(EMPTY_TRACK, track.outlier), fix);
}

/** Earlier fixes are dropped, so only new movement can override the choice. */
export function chooseCourse(track: Track, course: Course): Track {
  return { ...track, fixes: track.fixes.slice(0, 1), course };
}
