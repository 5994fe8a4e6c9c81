import CheapRuler from 'cheap-ruler';
import type { Coordinates } from '@/lib/geo/coordinates';
import { locateKm } from '@/lib/road/locateKm';
import { getRoadSections, getSection } from '@/lib/road/network';
import { getPointCoordinates, getPointKm } from '@/lib/road/roadPoints';
import { getSectionLocation } from '@/lib/road/sectionLocation';
import { POINTS_PER_KM, type RoadLocation } from '@/lib/road/types';

const ruler = new CheapRuler(48.7, 'meters');

export function getKmLocation(road: string, km: number): RoadLocation {
  const location = locateKm(road, km);
  if (!location) throw new Error(`Road "${road}" has no km ${km}`);
  return location;
}

/** Also works on a section without km markers, where `sectionKm` is the local distance. */
export function getLocationInSection(sectionId: string, sectionKm: number): RoadLocation {
  return getSectionLocation(getSection(sectionId), sectionKm);
}

export function moveCoordinates(
  from: Coordinates,
  distanceM: number,
  bearing: number,
): Coordinates {
  const [lon, lat] = ruler.destination([from.lon, from.lat], distanceM, bearing);
  return { lat, lon };
}

/** The centre line at any chainage, interpolated between RoadKm points, and its bearing for A. */
export function getCentreLinePoint({
  road,
  chainage,
}: Pick<RoadLocation, 'road' | 'chainage'>): Coordinates & { bearing: number } {
  const sections = getRoadSections(road);
  const section =
    sections.find(({ chainageOffset, kmTo }) => chainage <= chainageOffset + kmTo) ??
    sections.at(-1)!;
  const firstChainage = section.chainageOffset + getPointKm(section, section.firstPointIndex);
  const exactIndex = (chainage - firstChainage) * POINTS_PER_KM;
  const index = Math.min(Math.max(Math.floor(exactIndex), 0), section.pointCount - 2);
  const from = getPointCoordinates(section.firstPointIndex + index);
  const to = getPointCoordinates(section.firstPointIndex + index + 1);
  return {
    lat: from.lat + (to.lat - from.lat) * (exactIndex - index),
    lon: from.lon + (to.lon - from.lon) * (exactIndex - index),
    bearing: ruler.bearing([from.lon, from.lat], [to.lon, to.lat]),
  };
}

export function getCoordinates(location: RoadLocation): Coordinates {
  const { lat, lon } = getCentreLinePoint(location);
  return { lat, lon };
}
