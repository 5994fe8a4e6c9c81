import { getAngleBetween, getBearing, getDistanceM } from '@/lib/geo/coordinates';
import { SECOND_MS } from '@/lib/time';
import type { Fix } from './fix';

const MOVING_SPEED_KMH = 10;
const MAX_POSSIBLE_SPEED_KMH = 300;
const MIN_PAIR_DISTANCE_M = 50;
const MAX_CONTINUED_TURN_DEGREES = 45;
/** Less accurate fixes jump by 50 m or more while the receiver settles. */
const MAX_SETTLED_ACCURACY_M = 15;

/** A clock that was set back counts as the same interval forwards. */
export function getIntervalMs(from: Fix, to: Fix): number {
  return Math.abs(to.timestamp - from.timestamp);
}

function getSpeedKmh(distanceM: number, intervalMs: number): number {
  return (distanceM / Math.max(intervalMs, SECOND_MS)) * 3600;
}

function getCombinedAccuracyM(from: Fix, to: Fix): number {
  return (from.accuracyM ?? 0) + (to.accuracyM ?? 0);
}

export function isImpossibleJump(from: Fix, to: Fix): boolean {
  const certainDistanceM = getDistanceM(from, to) - getCombinedAccuracyM(from, to);
  return getSpeedKmh(certainDistanceM, getIntervalMs(from, to)) > MAX_POSSIBLE_SPEED_KMH;
}

export function reportsDrivingSpeed(fix: Fix): boolean {
  return (fix.speedKmh ?? 0) > MOVING_SPEED_KMH;
}

export function exceedsWalkingSpeed(from: Fix, to: Fix): boolean {
  return getSpeedKmh(getDistanceM(from, to), getIntervalMs(from, to)) > MOVING_SPEED_KMH;
}

/** The newest of `earlierFixes` that is far enough from `fix` to give a heading. */
function findOrigin(earlierFixes: Fix[], fix: Fix): Fix | undefined {
  return earlierFixes.find(
    (earlier) =>
      getDistanceM(earlier, fix) >=
      Math.max(MIN_PAIR_DISTANCE_M, getCombinedAccuracyM(earlier, fix)),
  );
}

/**
 * Tells driving from one displaced fix of a standing car. Unless `fix` reports a driving speed, the
 * movement from `origin` must continue the movement that led to `origin`.
 */
function isDriven(earlierFixes: Fix[], origin: Fix, fix: Fix): boolean {
  if (reportsDrivingSpeed(fix)) return true;
  const wasStanding = origin.speedKmh !== null && !reportsDrivingSpeed(origin);
  if (wasStanding && fix.speedKmh !== null) return false;

  const previousOrigin = findOrigin(earlierFixes.slice(earlierFixes.indexOf(origin) + 1), origin);
  if (!previousOrigin) return reportsDrivingSpeed(origin);
  const turnDegrees = getAngleBetween(getBearing(previousOrigin, origin), getBearing(origin, fix));
  return turnDegrees <= MAX_CONTINUED_TURN_DEGREES;
}

/** The heading on which a car drove to `fix`, or null. `earlierFixes` is newest first. */
export function getDrivingHeading(earlierFixes: Fix[], fix: Fix): number | null {
  const origin = findOrigin(earlierFixes, fix);
  if (!origin || !exceedsWalkingSpeed(origin, fix)) return null;
  return isDriven(earlierFixes, origin, fix) ? getBearing(origin, fix) : null;
}

/**
 * The heading between a track's first two fixes when neither reports a speed. Nothing confirms this
 * movement, so it counts only for settled fixes, and must not replace a known direction.
 */
export function getInitialHeading(earlierFixes: Fix[], fix: Fix): number | null {
  const origin = earlierFixes.length === 1 ? findOrigin(earlierFixes, fix) : undefined;
  if (!origin || !exceedsWalkingSpeed(origin, fix)) return null;
  const isUsable = ({ speedKmh, accuracyM }: Fix): boolean =>
    speedKmh === null && (accuracyM ?? Infinity) <= MAX_SETTLED_ACCURACY_M;
  return isUsable(origin) && isUsable(fix) ? getBearing(origin, fix) : null;
}
