import fc from 'fast-check';
import { roadNetwork } from '@/generated/roadNetwork';
import { getDistanceM, type Coordinates } from '@/lib/geo/coordinates';
import {
  getCentreLinePoint,
  getCoordinates,
  getKmLocation,
  getLocationInSection,
  moveCoordinates,
} from '../../../test-support/roadFixtures';
import { findRoadCandidates, findRoadPosition } from './findRoadPosition';
import { getLocationCoordinates, getPointCoordinates } from './roadPoints';

const D1_POINT = getCentreLinePoint(getKmLocation('D1', 41.2));
/** Two points near the interchange of D4 and R7. */
const D4_CROSSING = getCentreLinePoint(getKmLocation('D4', 9));
const R7_CROSSING = getCentreLinePoint(getKmLocation('R7', 6.3));

it('gives the road and km of the nearest point, and no direction without a heading', () => {
  expect(findRoadPosition(D1_POINT)).toMatchObject({
    sectionId: 'D1-3',
    road: 'D1',
    km: 41.2,
    direction: null,
  });
});

it.each([
  [290, 'D1'],
  [310, undefined],
])('at %d m from the road gives the road %s', (distanceM, expectedRoad) => {
  const coordinates = moveCoordinates(D1_POINT, distanceM, D1_POINT.bearing + 90);

  expect(findRoadPosition(coordinates)?.road).toBe(expectedRoad);
});

it.each([
  [0, 'A'],
  [180, 'B'],
  [90, null],
  [-90, null],
  [360, 'A'],
])('takes a heading %d° from increasing km as direction %s', (angle, expectedDirection) => {
  expect(findRoadPosition(D1_POINT, D1_POINT.bearing + angle)?.direction).toBe(expectedDirection);
});

it.each([90, -90])('infers no direction from the carriageway at %d°', (angle) => {
  const coordinates = moveCoordinates(D1_POINT, 12, D1_POINT.bearing + angle);

  expect(findRoadPosition(coordinates)?.direction).toBeNull();
});

it('gives no km on a section whose markers are unknown', () => {
  const coordinates = getCoordinates(getLocationInSection('R2-4', 10));

  expect(findRoadPosition(coordinates)).toMatchObject({ sectionId: 'R2-4', km: null });
});

it.each<Coordinates>([
  { lat: 0, lon: 0 },
  { lat: -90, lon: 180 },
  { lat: NaN, lon: NaN },
])('gives null for %o', (coordinates) => {
  expect(findRoadPosition(coordinates)).toBeNull();
});

describe('where two roads are within 300 m', () => {
  const crossing = getCentreLinePoint(getKmLocation('D2', 71.3));

  it('lists both, nearest first', () => {
    expect(findRoadCandidates(R7_CROSSING).map(({ road }) => road)).toEqual(['R7', 'D4']);
  });

  it('prefers the road that matches the heading to the nearer one', () => {
    const { bearing } = getCentreLinePoint(getKmLocation('D4', 2.3));

    expect(findRoadPosition(crossing)?.road).toBe('D2');
    expect(findRoadPosition(crossing, bearing)).toMatchObject({ road: 'D4', direction: 'A' });
  });

  it('keeps currentRoad when the other road is only slightly nearer', () => {
    expect(findRoadPosition(D4_CROSSING, null, 'R7')?.road).toBe('R7');
  });

  it('leaves currentRoad when the other road is clearly nearer', () => {
    const coordinates = getCoordinates(getKmLocation('D4', 8.8));

    expect(findRoadCandidates(coordinates)).toHaveLength(2);
    expect(findRoadPosition(coordinates, null, 'R7')?.road).toBe('D4');
  });
});

it('finds a point as near as a linear scan does', () => {
  const points = roadNetwork.latitudes.map((_, pointIndex) => getPointCoordinates(pointIndex));
  const coordinatesArbitrary = fc
    .tuple(fc.nat(points.length - 1), fc.nat(450), fc.nat(359))
    .map(([index, distanceM, bearing]) => moveCoordinates(points[index]!, distanceM, bearing));

  fc.assert(
    fc.property(fc.noBias(coordinatesArbitrary), (coordinates) => {
      const nearestM = Math.min(...points.map((point) => getDistanceM(coordinates, point)));

      const position = findRoadPosition(coordinates);

      const distanceM = position && getDistanceM(coordinates, getLocationCoordinates(position));
      expect(distanceM).toBe(nearestM <= 300 ? nearestM : null);
    }),
  );
});
