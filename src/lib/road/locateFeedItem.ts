import { hasCoordinates } from '@/lib/geo/coordinates';
import { findRoadCandidates } from './findRoadPosition';
import { getDestination, getRoadDestinations, getRoadSections, getSection } from './network';
import { getSectionLocation } from './sectionLocation';
import type { Direction, RoadLocation, RoadSpan } from './types';

/** Rest areas and camera masts stand further from the centre line than a car does. */
const MAX_ITEM_DISTANCE_M = 600;

export type RoadFeedItem = { road: string; lat?: number | null; lon?: number | null } & (
  { km: number } | { kmFrom: number; kmTo: number }
);

function locateByKm(road: string, kmFrom: number, kmTo: number): RoadSpan | null {
  const [lowKm, highKm] = [Math.min(kmFrom, kmTo), Math.max(kmFrom, kmTo)];
  const sections = getRoadSections(road).filter(
    (section) =>
      section.kmQuality !== 'unknown' && section.kmFrom <= highKm && section.kmTo >= lowKm,
  );
  const [first, last] = [sections[0], sections.at(-1)];
  if (!first || !last) return null;
  return {
    start: getSectionLocation(first, Math.max(lowKm, first.kmFrom)),
    end: getSectionLocation(last, Math.min(highKm, last.kmTo)),
  };
}

function locateByCoordinates({ road, lat = null, lon = null }: RoadFeedItem): RoadLocation | null {
  const coordinates = { lat, lon };
  if (!hasCoordinates(coordinates)) return null;
  const candidates = findRoadCandidates(coordinates, null, MAX_ITEM_DISTANCE_M);
  return candidates.find((candidate) => candidate.road === road) ?? null;
}

/** The span from `anchor` over the signed `lengthKm`, limited to the anchor's section. */
function extendLocation(anchor: RoadLocation, lengthKm: number): RoadSpan {
  const section = getSection(anchor.sectionId);
  const otherKm = anchor.chainage - section.chainageOffset + lengthKm;
  const other = getSectionLocation(
    section,
    Math.min(Math.max(otherKm, section.kmFrom), section.kmTo),
  );
  return lengthKm < 0 ? { start: other, end: anchor } : { start: anchor, end: other };
}

function computeSpan(item: RoadFeedItem): RoadSpan | null {
  const [kmFrom, kmTo] = 'km' in item ? [item.km, item.km] : [item.kmFrom, item.kmTo];
  const anchor = locateByCoordinates(item);
  const kmSpan = anchor?.km === null ? null : locateByKm(item.road, kmFrom, kmTo);
  return kmSpan ?? (anchor && extendLocation(anchor, kmTo - kmFrom));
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
