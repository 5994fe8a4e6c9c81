import { COORDINATE_SCALE, POINTS_PER_KM, type RoadNetwork } from '@/lib/road/types';
import type { LonLat } from '../../map/mapData';

interface RoadPoint {
  chainage: number;
  position: LonLat;
}

/** A part of a road without a gap. It may span several sections. */
export interface RoadRun {
  road: string;
  points: RoadPoint[];
}

const MAX_JOINED_GAP_KM = 0.25;

export function buildRoadRuns({ sections, latitudes, longitudes }: RoadNetwork): RoadRun[] {
  const runs: RoadRun[] = [];
  for (const { road, kmFrom, chainageOffset, firstPointIndex, pointCount } of sections) {
    const points = Array.from({ length: pointCount }, (_, offset): RoadPoint => {
      const pointIndex = firstPointIndex + offset;
      return {
        chainage: chainageOffset + (Math.ceil(kmFrom * POINTS_PER_KM) + offset) / POINTS_PER_KM,
        position: [
          longitudes[pointIndex]! / COORDINATE_SCALE,
          latitudes[pointIndex]! / COORDINATE_SCALE,
        ],
      };
    });
    const previousRun = runs.at(-1);
    const isContinuation =
      previousRun?.road === road &&
      points[0]!.chainage - previousRun.points.at(-1)!.chainage <= MAX_JOINED_GAP_KM;
    if (isContinuation) previousRun.points.push(...points);
    else runs.push({ road, points });
  }
  return runs;
}

function getRoadPoints(runs: RoadRun[], road: string): RoadPoint[] {
  return runs.filter((run) => run.road === road).flatMap((run) => run.points);
}

export function findNearestPosition(runs: RoadRun[], road: string, chainage: number): LonLat {
  return getRoadPoints(runs, road).reduce((nearest, point) =>
    Math.abs(point.chainage - chainage) < Math.abs(nearest.chainage - chainage) ? point : nearest,
  ).position;
}

export function getPositionsBetween(
  runs: RoadRun[],
  road: string,
  fromChainage: number,
  toChainage: number,
): LonLat[] {
  return getRoadPoints(runs, road)
    .filter(({ chainage }) => chainage >= fromChainage && chainage <= toChainage)
    .map(({ position }) => position);
}
