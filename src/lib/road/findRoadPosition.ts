import KDBush from 'kdbush';
import { roadIndex } from '@/generated/roadIndex';
import { roadNetwork } from '@/generated/roadNetwork';
import { createLazyValue } from '@/lib/createLazyValue';
import {
  getAngleBetween,
  getBoundingBox,
  getDistanceM,
  type Coordinates,
} from '@/lib/geo/coordinates';
import { ROAD_SECTIONS } from './network';
import { getPointBearing, getPointCoordinates, getPointKm } from './roadPoints';
import { getSectionLocation } from './sectionLocation';
import { COORDINATE_SCALE, type Direction, type RoadPosition, type RoadSection } from './types';

const MAX_ROAD_DISTANCE_M = 300;
/** RoadKm points are 100 m apart, so the nearest one can belong to a road that runs alongside. */
const ROAD_CHANGE_MARGIN_M = 75;
const MAX_HEADING_DEVIATION_DEGREES = 50;

interface SpatialIndex {
  tree: KDBush;
  sectionByPoint: RoadSection[];
}

interface NearestPoint {
  section: RoadSection;
  pointIndex: number;
  distanceM: number;
}

const getSpatialIndex = createLazyValue((): SpatialIndex => {
  const sectionByPoint = new Array<RoadSection>(roadNetwork.latitudes.length);
  for (const section of ROAD_SECTIONS) {
    const { firstPointIndex, pointCount } = section;
    sectionByPoint.fill(section, firstPointIndex, firstPointIndex + pointCount);
  }
  return { tree: KDBush.from(new Int32Array(roadIndex).buffer), sectionByPoint };
});

function findNearestPointPerRoad(coordinates: Coordinates, radiusM: number): NearestPoint[] {
  const spatialIndex = getSpatialIndex();
  const [minLon, minLat, maxLon, maxLat] = getBoundingBox(coordinates, radiusM);
  const pointIndexes = spatialIndex.tree.range(
    minLon * COORDINATE_SCALE,
    minLat * COORDINATE_SCALE,
    maxLon * COORDINATE_SCALE,
    maxLat * COORDINATE_SCALE,
  );

  const nearestByRoad = new Map<string, NearestPoint>();
  for (const pointIndex of pointIndexes) {
    const section = spatialIndex.sectionByPoint[pointIndex]!;
    const distanceM = getDistanceM(coordinates, getPointCoordinates(pointIndex));
    if (distanceM <= (nearestByRoad.get(section.road)?.distanceM ?? radiusM)) {
      nearestByRoad.set(section.road, { section, pointIndex, distanceM });
    }
  }
  return [...nearestByRoad.values()];
}

function getDirection(point: NearestPoint, headingDegrees: number): Direction | null {
  const angle = getAngleBetween(headingDegrees, getPointBearing(point.section, point.pointIndex));
  if (angle <= MAX_HEADING_DEVIATION_DEGREES) return 'A';
  if (angle >= 180 - MAX_HEADING_DEVIATION_DEGREES) return 'B';
  return null;
}

function getRoadPosition(point: NearestPoint, headingDegrees: number | null): RoadPosition {
  const { sectionId, road, chainage, km } = getSectionLocation(
    point.section,
    getPointKm(point.section, point.pointIndex),
  );
  const direction = headingDegrees === null ? null : getDirection(point, headingDegrees);
  return { sectionId, road, chainage, km, direction };
}

/** The nearest position on each road within `radiusM`, nearest road first. */
export function findRoadCandidates(
  coordinates: Coordinates,
  headingDegrees: number | null = null,
  radiusM = MAX_ROAD_DISTANCE_M,
): RoadPosition[] {
  return findNearestPointPerRoad(coordinates, radiusM)
    .sort((first, second) => first.distanceM - second.distanceM)
    .map((point) => getRoadPosition(point, headingDegrees));
}

/**
 * The nearest road within 300 m that matches `headingDegrees`, else the nearest road, else null.
 * `currentRoad` counts as the nearest unless another road is more than 75 m nearer.
 */
export function findRoadPosition(
  coordinates: Coordinates,
  headingDegrees: number | null = null,
  currentRoad: string | null = null,
): RoadPosition | null {
  const getSortKey = ({ section, distanceM }: NearestPoint): number =>
    section.road === currentRoad ? distanceM - ROAD_CHANGE_MARGIN_M : distanceM;
  const candidates = findNearestPointPerRoad(coordinates, MAX_ROAD_DISTANCE_M)
    .sort((first, second) => getSortKey(first) - getSortKey(second))
    .map((point) => getRoadPosition(point, headingDegrees));
  return candidates.find((candidate) => candidate.direction !== null) ?? candidates[0] ?? null;
}
