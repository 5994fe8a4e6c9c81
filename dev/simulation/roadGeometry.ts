import type { Coordinates } from '@/lib/geo/coordinates';
import { locateKm } from '@/lib/road/locateKm';
import { getRoadSections } from '@/lib/road/network';
import { getLocationCoordinates } from '@/lib/road/roadPoints';
import { getSectionLocation } from '@/lib/road/sectionLocation';
import { POINTS_PER_KM, type RoadLocation } from '@/lib/road/types';

/** The location at `chainage`. In a gap or beyond the road, it is the nearest end of a section. */
export function locateChainage(road: string, chainage: number): RoadLocation {
  const locations = getRoadSections(road).map((section) => {
    const sectionKm = Math.min(
      Math.max(chainage - section.chainageOffset, section.kmFrom),
      section.kmTo,
    );
    return getSectionLocation(section, sectionKm);
  });
  const getDistance = (location: RoadLocation): number => Math.abs(location.chainage - chainage);
  return locations.reduce((nearest, other) =>
    getDistance(other) < getDistance(nearest) ? other : nearest,
  );
}

/** The chainage of a km marker. Where the road has none, `km` is taken as the chainage. */
export function getKmChainage(road: string, km: number): number {
  return (locateKm(road, km) ?? locateChainage(road, km)).chainage;
}

/** Coordinates on the centre line, interpolated between the RoadKm points on both sides. */
export function getChainageCoordinates(road: string, chainage: number): Coordinates {
  const location = locateChainage(road, chainage);
  const { chainageOffset } = getRoadSections(road).find(({ id }) => id === location.sectionId)!;
  const step = (location.chainage - chainageOffset) * POINTS_PER_KM;
  const getStepCoordinates = (stepIndex: number): Coordinates =>
    getLocationCoordinates({ ...location, chainage: chainageOffset + stepIndex / POINTS_PER_KM });
  const [before, after] = [
    getStepCoordinates(Math.floor(step)),
    getStepCoordinates(Math.ceil(step)),
  ];
  const fraction = step - Math.floor(step);
  return {
    lat: before.lat + (after.lat - before.lat) * fraction,
    lon: before.lon + (after.lon - before.lon) * fraction,
  };
}
