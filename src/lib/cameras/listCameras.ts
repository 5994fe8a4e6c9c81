import type { Camera } from '@/lib/feed/types';
import { getDistanceM, hasCoordinates, type Coordinates } from '@/lib/geo/coordinates';
import { compareRoads } from '@/lib/road/network';

export const CAMERA_COLUMN_COUNT = 2;

export type CameraGridRow =
  { kind: 'road'; key: string; road: string } | { kind: 'cameras'; key: string; cameras: Camera[] };

export interface NearbyCamera {
  camera: Camera;
  distanceKm: number;
}

function sortCameras(cameras: Camera[]): Camera[] {
  return [...cameras].sort((a, b) => compareRoads(a.road, b.road) || a.km - b.km);
}

/** A heading for each road, followed by its cameras in order of km. */
export function buildCameraGrid(cameras: Camera[]): CameraGridRow[] {
  const rows: CameraGridRow[] = [];
  let currentRoad: string | null = null;
  for (const camera of sortCameras(cameras)) {
    if (camera.road !== currentRoad) {
      rows.push({ kind: 'road', key: `road:${camera.road}`, road: camera.road });
      currentRoad = camera.road;
    }
    const lastRow = rows.at(-1);
    if (lastRow?.kind === 'cameras' && lastRow.cameras.length < CAMERA_COLUMN_COUNT) {
      lastRow.cameras.push(camera);
    } else {
      rows.push({ kind: 'cameras', key: `cameras:${camera.id}`, cameras: [camera] });
    }
  }
  return rows;
}

export function findAdjacentCameras(
  cameras: Camera[],
  camera: Camera,
): { previous: Camera | null; next: Camera | null } {
  const roadCameras = sortCameras(cameras.filter(({ road }) => road === camera.road));
  const index = roadCameras.findIndex(({ id }) => id === camera.id);
  return { previous: roadCameras[index - 1] ?? null, next: roadCameras[index + 1] ?? null };
}

/** Cameras within `maxDistanceKm` in a straight line, nearest first. */
export function findNearbyCameras(
  cameras: Camera[],
  origin: Coordinates,
  maxDistanceKm: number,
): NearbyCamera[] {
  return cameras
    .filter(hasCoordinates)
    .map((camera) => ({ camera, distanceKm: getDistanceM(origin, camera) / 1000 }))
    .filter(({ distanceKm }) => distanceKm <= maxDistanceKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
}
