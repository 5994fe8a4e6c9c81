import { getKmLocation, getLocationInSection } from '../../../test-support/roadFixtures';
import { findNearestExit, findNeighbouringExits } from './exits';
import { locateKm } from './locateKm';
import { getDistanceAhead, getRoadSections, listRoads, ROADS } from './network';
import { getRoadPolylines } from './roadPoints';
import { hasGapBetween } from './spans';
import { findTunnel } from './tunnels';
import type { Direction } from './types';

describe('chainage', () => {
  it.each(ROADS)('does not decrease from one section of %s to the next', (road) => {
    const chainages = getRoadSections(road)
      .flatMap(({ chainageOffset, kmFrom, kmTo }) =>
        [kmFrom, kmTo].map((km) => chainageOffset + km),
      )
      .map((chainage) => Number(chainage.toFixed(2)));

    expect(chainages).toEqual([...chainages].sort((first, second) => first - second));
  });

  it.each<[Direction, number]>([
    ['A', 5],
    ['B', -5],
  ])('5 km higher is in direction %s %d km ahead', (direction, expectedKm) => {
    expect(getDistanceAhead(10, 15, direction)).toBe(expectedKm);
  });
});

it('lists the bundled roads in order, then the others', () => {
  const items = ['R2', 'I/18', 'D1', 'R1a', 'D1', 'R1'].map((road) => ({ road }));

  expect(listRoads(items)).toEqual(['D1', 'R1', 'R1a', 'R2', 'I/18']);
});

describe('locateKm', () => {
  it('skips the local distances of a section without markers', () => {
    expect(locateKm('D1', 0.3)?.sectionId).toBe('D1-2');
  });

  it.each([
    ['D1', 235],
    ['D1', 999],
    ['R2', 3],
    ['X9', 3],
  ])('gives null for %s km %d', (road, km) => {
    expect(locateKm(road, km)).toBeNull();
  });
});

describe('the gap of D1 at km 229–243', () => {
  const beforeGap = getKmLocation('D1', 228.68);
  const afterGap = getKmLocation('D1', 243);

  it('lies between its two sides', () => {
    expect(hasGapBetween(beforeGap, afterGap)).toBe(true);
  });

  it('is not confused with a section boundary', () => {
    expect(hasGapBetween(getLocationInSection('D1-1', 0), beforeGap)).toBe(false);
  });

  it('stays open in the polylines', () => {
    const polylines = getRoadPolylines('D1', beforeGap.chainage - 1, afterGap.chainage + 1);

    expect(polylines).toHaveLength(2);
  });

  it('has no neighbouring exit across it', () => {
    expect(findNeighbouringExits(afterGap, 'B').next?.km).toBe(242.88);
    expect(findNeighbouringExits(getKmLocation('D1', 242.85), 'B').next).toBeNull();
  });
});

describe('exits', () => {
  const location = getKmLocation('D1', 41.2);

  it('are named on both sides of a location', () => {
    const { previous, next } = findNeighbouringExits(location, 'A');

    expect(previous?.km).toBeLessThan(41.2);
    expect(next?.km).toBeGreaterThan(41.2);
  });

  it('swap in the opposite direction', () => {
    const { previous, next } = findNeighbouringExits(location, 'A');

    expect(findNeighbouringExits(location, 'B')).toEqual({ previous: next, next: previous });
  });

  it('name a location that is close to one', () => {
    expect(findNearestExit(getKmLocation('D1', 228))?.name).toBe('Turany');
  });
});

describe('findTunnel for Ovčiarsko, D1 km 189.44–191.81', () => {
  it.each<[number, Direction | null, string | undefined]>([
    [190, 'A', 'Ovčiarsko'],
    [189.2, 'A', 'Ovčiarsko'],
    [189.2, 'B', undefined],
    [192, 'B', 'Ovčiarsko'],
    [192, 'A', undefined],
    [192, null, 'Ovčiarsko'],
    [189, 'A', undefined],
  ])('at km %d in direction %s gives %s', (km, direction, expectedName) => {
    expect(findTunnel({ ...getKmLocation('D1', km), direction }, 0.3)?.name).toBe(expectedName);
  });
});
