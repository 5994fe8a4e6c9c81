import { hasCoordinates } from '@/lib/geo/coordinates';
import { findRoadCandidates } from './findRoadPosition';
import { getDestination, getRoadDestinations, getRoadSections } from './network';
import { getSectionLocation } from './sectionLocation';
import type { Direction, RoadLocation, RoadSection, RoadSpan } from './types';

/** Rest areas and camera masts stand further from the centre line than a car does. */
const MAX_ITEM_DISTANCE_M = 600;
/** The resolution of the road reference. A smaller excess is rounding. */
const MIN_EXTENSION_KM = 0.1;

interface RoadPin {
  road: string;
  lat?: number | null;
  lon?: number | null;
}

export type RoadFeedItem = RoadPin & ({ km: number } | { kmFrom: number; kmTo: number });

/** The part of a range that lies on `sections`. `getOffset` converts a section's km to the range's scale. */
function clipRange(
  sections: RoadSection[],
  ends: [number, number],
  getOffset: (section: RoadSection) => number,
): RoadSpan | null {
  const [low, high] = [Math.min(...ends), Math.max(...ends)];
  const overlappingSections = sections.filter(
    (section) =>
      section.kmFrom + getOffset(section) <= high && section.kmTo + getOffset(section) >= low,
  );
  const [first, last] = [overlappingSections[0], overlappingSections.at(-1)];
  if (!first || !last) return null;
  return {
    start: getSectionLocation(first, Math.max(low - getOffset(first), first.kmFrom)),
    end: getSectionLocation(last, Math.min(high - getOffset(last), last.kmTo)),
  };
}

/** The span from `anchor` over the signed `lengthKm`, limited to `sections`. */
function extendLocation(
  sections: RoadSection[],
  { chainage }: RoadLocation,
  lengthKm: number,
): RoadSpan | null {
  return clipRange(sections, [chainage, chainage + lengthKm], (section) => section.chainageOffset);
}

/** A range that exceeds the known markers continues, by its length, onto sections without markers. */
function locateByKm(sections: RoadSection[], kmFrom: number, kmTo: number): RoadSpan | null {
  const markedSections = sections.filter(({ kmQuality }) => kmQuality !== 'unknown');
  const span = clipRange(markedSections, [kmFrom, kmTo], () => 0);
  if (!span) return null;

  const unmarkedSections = sections.filter(({ kmQuality }) => kmQuality === 'unknown');
  const extendToKm = (location: RoadLocation, km: number): RoadSpan | null =>
    location.km === null || Math.abs(km - location.km) < MIN_EXTENSION_KM
      ? null
      : extendLocation(unmarkedSections, location, km - location.km);
  return {
    start: extendToKm(span.start, Math.min(kmFrom, kmTo))?.start ?? span.start,
    end: extendToKm(span.end, Math.max(kmFrom, kmTo))?.end ?? span.end,
  };
}

export function locateByCoordinates({
  road,
  lat = null,
  lon = null,
}: RoadPin): RoadLocation | null {
  const coordinates = { lat, lon };
  if (!hasCoordinates(coordinates)) return null;
  const candidates = findRoadCandidates(coordinates, null, MAX_ITEM_DISTANCE_M);
  return candidates.find((candidate) => candidate.road === road) ?? null;
}

function computeSpan(item: RoadFeedItem): RoadSpan | null {
  const [kmFrom, kmTo] = 'km' in item ? [item.km, item.km] : [item.kmFrom, item.kmTo];
  const anchor = locateByCoordinates(item);
  const sections = getRoadSections(item.road);
  const kmSpan = anchor?.km === null ? null : locateByKm(sections, kmFrom, kmTo);
  return kmSpan ?? (anchor && extendLocation(sections, anchor, kmTo - kmFrom));
}

/** Feed items are immutable, and the lists, the map and the timeline all locate the same ones. */
const spanCache = new WeakMap<RoadFeedItem, RoadSpan | null>();

/**
 * Locates a feed item on the road reference: by its km where the markers are known, else by its
 * coordinates, which are taken as the location of `kmFrom`. Null when neither matches.
 */
export function locateFeedItem(item: RoadFeedItem): RoadSpan | null {
  if (!spanCache.has(item)) spanCache.set(item, computeSpan(item));
  return spanCache.get(item) ?? null;
}

/** The destination that names `direction` at the item, or null on a road that is not bundled. */
export function getItemDestination(item: RoadFeedItem, direction: Direction): string | null {
  const span = locateFeedItem(item);
  if (!span) return getRoadDestinations(item.road)?.[direction] ?? null;
  return getDestination(direction === 'A' ? span.end : span.start, direction);
}
