import { roadNetwork } from '@/generated/roadNetwork';
import { getBearing, type Coordinates, type Polyline } from '@/lib/geo/coordinates';
import { getRoadSections, getSection } from './network';
import { COORDINATE_SCALE, POINTS_PER_KM, type RoadLocation, type RoadSection } from './types';

export function getPointCoordinates(pointIndex: number): Coordinates {
  return {
    lat: roadNetwork.latitudes[pointIndex]! / COORDINATE_SCALE,
    lon: roadNetwork.longitudes[pointIndex]! / COORDINATE_SCALE,
  };
}

export function getPointKm(section: RoadSection, pointIndex: number): number {
  const firstStep = Math.ceil(section.kmFrom * POINTS_PER_KM);
  return (firstStep + pointIndex - section.firstPointIndex) / POINTS_PER_KM;
}

function clampPointIndex(section: RoadSection, pointIndex: number): number {
  const lastPointIndex = section.firstPointIndex + section.pointCount - 1;
  return Math.min(Math.max(pointIndex, section.firstPointIndex), lastPointIndex);
}

/** Bearing of direction A at the point. */
export function getPointBearing(section: RoadSection, pointIndex: number): number {
  return getBearing(
    getPointCoordinates(clampPointIndex(section, pointIndex - 1)),
    getPointCoordinates(clampPointIndex(section, pointIndex + 1)),
  );
}

function getNearestPointIndex(section: RoadSection, chainage: number): number {
  const firstChainage = section.chainageOffset + getPointKm(section, section.firstPointIndex);
  const stepCount = Math.round((chainage - firstChainage) * POINTS_PER_KM);
  return clampPointIndex(section, section.firstPointIndex + stepCount);
}

/** Coordinates of the RoadKm point nearest to `location`. */
export function getLocationCoordinates(location: RoadLocation): Coordinates {
  return getPointCoordinates(
    getNearestPointIndex(getSection(location.sectionId), location.chainage),
  );
}

/** The centre line between two chainages, as one polyline per section so that gaps stay open. */
export function getRoadPolylines(
  road: string,
  fromChainage: number,
  toChainage: number,
): Polyline[] {
  return getRoadSections(road)
    .map((section) => {
      const firstIndex = getNearestPointIndex(section, fromChainage);
      const lastIndex = getNearestPointIndex(section, toChainage);
      const polyline: Polyline = [];
      for (let pointIndex = firstIndex; pointIndex <= lastIndex; pointIndex++) {
        const { lat, lon } = getPointCoordinates(pointIndex);
        polyline.push([lat, lon]);
      }
      return polyline;
    })
    .filter((polyline) => polyline.length > 1);
}
