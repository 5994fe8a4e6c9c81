import { roadNetwork } from '@/generated/roadNetwork';
import { getDistanceAhead } from './network';
import { hasGapBetween } from './spans';
import type { Direction, RoadExit, RoadLocation } from './types';

const MAX_NAMING_DISTANCE_KM = 6;

/** Exits in driving order. */
export function getRoadExits(road: string, direction: Direction): RoadExit[] {
  const exits = roadNetwork.exits.filter((exit) => exit.road === road);
  return direction === 'A' ? exits : exits.reverse();
}

/** The exits on either side of `location`, never across a gap in the road. */
export function findNeighbouringExits(
  location: RoadLocation,
  direction: Direction,
): { previous: RoadExit | null; next: RoadExit | null } {
  const exits = getRoadExits(location.road, direction).filter(
    (exit) => !hasGapBetween(location, exit),
  );
  const passedExits = exits.filter(
    (exit) => getDistanceAhead(location.chainage, exit.chainage, direction) < 0,
  );
  return { previous: passedExits.at(-1) ?? null, next: exits[passedExits.length] ?? null };
}

/** The nearest exit, if it is close enough to name the location. */
export function findNearestExit(
  location: RoadLocation,
  maxDistanceKm = MAX_NAMING_DISTANCE_KM,
): RoadExit | null {
  const getDistanceKm = (exit: RoadExit): number => Math.abs(exit.chainage - location.chainage);
  const nearbyExits = getRoadExits(location.road, 'A')
    .filter((exit) => getDistanceKm(exit) <= maxDistanceKm)
    .sort((first, second) => getDistanceKm(first) - getDistanceKm(second));
  return nearbyExits[0] ?? null;
}
