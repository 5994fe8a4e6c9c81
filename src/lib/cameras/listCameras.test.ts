import type { Camera } from '@/lib/feed/types';
import { createFeedItem } from '../../../test-support/feedItems';
import { getCoordinates, getKmLocation } from '../../../test-support/roadFixtures';
import { buildCameraGrid, findAdjacentCameras, findNearbyCameras } from './listCameras';

function createCamera(road: string, km: number): Camera {
  const coordinates = getCoordinates(getKmLocation(road, km));
  return createFeedItem('cameras', { id: `${road}-${km}`, road, km, ...coordinates });
}

const CAMERAS = [
  createCamera('R1', 60),
  createCamera('D1', 100),
  createCamera('D1', 38),
  createCamera('D1', 42),
];

it('groups cameras by road, in rows of two in order of km', () => {
  const rows = buildCameraGrid(CAMERAS).map((row) =>
    row.kind === 'road' ? row.road : row.cameras.map(({ km }) => km),
  );

  expect(rows).toEqual(['D1', [38, 42], [100], 'R1', [60]]);
});

it('finds the adjacent cameras on the same road only', () => {
  expect(findAdjacentCameras(CAMERAS, createCamera('D1', 100))).toMatchObject({
    previous: { km: 42 },
    next: null,
  });
});

it('finds the cameras with coordinates within a distance, nearest first', () => {
  const cameras = [...CAMERAS, createFeedItem('cameras', { km: 41 })];

  const nearbyCameras = findNearbyCameras(cameras, getCoordinates(getKmLocation('D1', 41)), 5);

  expect(nearbyCameras.map(({ camera }) => camera.km)).toEqual([42, 38]);
});
