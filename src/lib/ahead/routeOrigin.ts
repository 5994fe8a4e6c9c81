import { getDistanceAhead, ROADS } from '@/lib/road/network';
import { getContinuousSpans, hasGapBetween } from '@/lib/road/spans';
import type { Direction, RoadExit, RoadLocation, RoadPosition } from '@/lib/road/types';

/** The user's selection on Road ahead or Rest areas. */
export interface RouteChoice {
  road: string;
  direction: Direction;
  /** Null starts at the user's position if that is on the road, else at the road's start. */
  exit: RoadExit | null;
}

/** The point from which "ahead" is measured. */
export interface RouteOrigin {
  location: RoadLocation;
  direction: Direction;
  /** With `undirectedPosition` the car's direction is unknown and `direction` is only a default. */
  source: 'position' | 'undirectedPosition' | 'exit' | 'roadStart';
}

export interface RouteDistance {
  /** Negative behind the origin. */
  km: number;
  /** The distance crosses a gap in the road. */
  isApproximate: boolean;
}

function getRoadStart(road: string, direction: Direction): RouteOrigin {
  const spans = getContinuousSpans(road);
  const location = direction === 'A' ? spans[0]!.start : spans.at(-1)!.end;
  return { location, direction, source: 'roadStart' };
}

export function resolveRouteOrigin(
  choice: RouteChoice | null,
  position: RoadPosition | null,
): RouteOrigin {
  if (choice?.exit) return { location: choice.exit, direction: choice.direction, source: 'exit' };
  if (position && (choice === null || choice.road === position.road)) {
    const direction = choice?.direction ?? position.direction;
    return {
      location: position,
      direction: direction ?? 'A',
      source: direction ? 'position' : 'undirectedPosition',
    };
  }
  return getRoadStart(choice?.road ?? ROADS[0]!, choice?.direction ?? 'A');
}

export function getRouteDistance(
  { location, direction }: Pick<RouteOrigin, 'location' | 'direction'>,
  target: RoadLocation,
): RouteDistance {
  return {
    km: getDistanceAhead(location.chainage, target.chainage, direction),
    isApproximate: hasGapBetween(location, target),
  };
}
