import { getRoadExits } from '@/lib/road/exits';
import type { RoadPosition } from '@/lib/road/types';
import { getKmLocation } from '../../../test-support/roadFixtures';
import { resolveRouteOrigin } from './routeOrigin';

const POSITION: RoadPosition = { ...getKmLocation('D1', 41.2), direction: 'B' };

it('takes the road and direction from the position', () => {
  expect(resolveRouteOrigin(null, POSITION)).toEqual({
    location: POSITION,
    direction: 'B',
    source: 'position',
  });
});

it('says when the direction of the position is unknown', () => {
  const origin = resolveRouteOrigin(null, { ...POSITION, direction: null });

  expect(origin.source).toBe('undirectedPosition');
});

it('stays at the position when the other direction of its road is chosen', () => {
  const origin = resolveRouteOrigin({ road: 'D1', direction: 'A', exit: null }, POSITION);

  expect(origin).toMatchObject({ location: { km: 41.2 }, direction: 'A' });
});

it.each([
  ['A', 0],
  ['B', 80.5],
] as const)('starts another road in direction %s at km %d', (direction, km) => {
  const origin = resolveRouteOrigin({ road: 'D2', direction, exit: null }, POSITION);

  expect(origin).toMatchObject({ location: { road: 'D2', km }, source: 'roadStart' });
});

it('starts at a chosen exit, wherever the car is', () => {
  const exit = getRoadExits('D1', 'A')[20]!;

  expect(resolveRouteOrigin({ road: 'D1', direction: 'A', exit }, POSITION).location).toBe(exit);
});

it('starts D1 without a choice or a position', () => {
  expect(resolveRouteOrigin(null, null)).toMatchObject({
    location: { road: 'D1', chainage: 0 },
    direction: 'A',
  });
});
