import { roadNetwork } from '@/generated/roadNetwork';
import type { Direction, RoadLocation, RoadSection } from './types';

export const ROAD_SECTIONS = roadNetwork.sections;
export const ROADS = [...new Set(ROAD_SECTIONS.map((section) => section.road))];

const sectionsById = new Map(ROAD_SECTIONS.map((section) => [section.id, section]));
const sectionsByRoad = new Map(
  ROADS.map((road) => [road, ROAD_SECTIONS.filter((section) => section.road === road)]),
);

export function getSection(sectionId: string): RoadSection {
  const section = sectionsById.get(sectionId);
  if (!section) throw new Error(`Unknown sectionId "${sectionId}"`);
  return section;
}

/** Sections in order of chainage. Empty for a road that the reference does not contain. */
export function getRoadSections(road: string): RoadSection[] {
  return sectionsByRoad.get(road) ?? [];
}

export function getDestination(location: RoadLocation, direction: Direction): string {
  return getSection(location.sectionId).destinations[direction];
}

/** Null for a road that the reference does not contain. */
export function getRoadDestinations(road: string): Record<Direction, string> | null {
  return roadNetwork.roadDestinations[road] ?? null;
}

/** Orders D1, D2, R1, R1a, R2, then roads that the reference does not contain. */
export function compareRoads(firstRoad: string, secondRoad: string): number {
  const getRank = (road: string): number =>
    ROADS.includes(road) ? ROADS.indexOf(road) : ROADS.length;
  return (
    getRank(firstRoad) - getRank(secondRoad) ||
    Number(firstRoad > secondRoad) - Number(firstRoad < secondRoad)
  );
}

/** The distinct roads of `items`, in display order. */
export function listRoads(items: { road: string }[]): string[] {
  return [...new Set(items.map((item) => item.road))].sort(compareRoads);
}

export function getOppositeDirection(direction: Direction): Direction {
  return direction === 'A' ? 'B' : 'A';
}

/** Signed distance in km: negative when `toChainage` is behind a car travelling in `direction`. */
export function getDistanceAhead(
  fromChainage: number,
  toChainage: number,
  direction: Direction,
): number {
  return direction === 'A' ? toChainage - fromChainage : fromChainage - toChainage;
}
