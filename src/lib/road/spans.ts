import { getRoadSections, ROADS } from './network';
import { getSectionEnd, getSectionStart } from './sectionLocation';
import type { Direction, RoadLocation, RoadSpan } from './types';

/** Spans closer than this count as adjoining. It absorbs the rounding of km values. */
const ADJOINING_TOLERANCE_KM = 0.15;

/** Merges the overlapping and adjoining spans of one road, in order of chainage. */
export function mergeSpans(spans: RoadSpan[]): RoadSpan[] {
  const mergedSpans: RoadSpan[] = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start.chainage - b.start.chainage)) {
    const previous = mergedSpans.at(-1);
    if (!previous || start.chainage - previous.end.chainage > ADJOINING_TOLERANCE_KM) {
      mergedSpans.push({ start, end });
    } else if (end.chainage > previous.end.chainage) {
      previous.end = end;
    }
  }
  return mergedSpans;
}

export function isInSpan(location: RoadLocation, { start, end }: RoadSpan): boolean {
  return (
    location.road === start.road &&
    location.chainage >= start.chainage &&
    location.chainage <= end.chainage
  );
}

/** The ends of `span` in the order in which a car reaches them. */
export function getSpanEnds(
  { start, end }: RoadSpan,
  direction: Direction,
): { near: RoadLocation; far: RoadLocation } {
  return direction === 'A' ? { near: start, far: end } : { near: end, far: start };
}

const continuousSpansByRoad = new Map(
  ROADS.map((road) => [
    road,
    mergeSpans(
      getRoadSections(road).map((section) => ({
        start: getSectionStart(section),
        end: getSectionEnd(section),
      })),
    ),
  ]),
);

/** The built parts of a road, in order of chainage. A gap lies between each two. */
export function getContinuousSpans(road: string): RoadSpan[] {
  return continuousSpansByRoad.get(road) ?? [];
}

export function hasGapBetween(from: RoadLocation, to: RoadLocation): boolean {
  return !getContinuousSpans(from.road).some((span) => isInSpan(from, span) && isInSpan(to, span));
}
