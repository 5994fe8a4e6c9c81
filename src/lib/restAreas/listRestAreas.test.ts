import { resolveRouteOrigin, type RouteOrigin } from '@/lib/ahead/routeOrigin';
import type { FeedDirection, RestArea } from '@/lib/feed/types';
import type { Direction } from '@/lib/road/types';
import { createFeedItem } from '../../../test-support/feedItems';
import { getKmLocation } from '../../../test-support/roadFixtures';
import { hasServices, listFollowingRestAreas, listRestAreas } from './listRestAreas';

function createRestArea(km: number, direction: FeedDirection = 'both'): RestArea {
  return createFeedItem('rest-areas', { id: String(km), km, direction });
}

function createOrigin(km: number, direction: Direction): RouteOrigin {
  return { location: getKmLocation('D1', km), direction, source: 'position' };
}

/** The km of each area, and the group of each heading. */
function listRowLabels(restAreas: RestArea[], origin: RouteOrigin): (number | string)[] {
  return listRestAreas(restAreas, origin).map((row) =>
    row.kind === 'heading' ? row.group : row.restArea.km,
  );
}

const REST_AREAS = [90, 10, 50, 30].map((km) => createRestArea(km));

it.each<[Direction, (number | string)[]]>([
  ['A', [50, 90, 'behind', 30, 10]],
  ['B', [30, 10, 'behind', 50, 90]],
])('in direction %s lists the areas ahead, then those behind', (direction, expectedLabels) => {
  expect(listRowLabels(REST_AREAS, createOrigin(41.2, direction))).toEqual(expectedLabels);
});

it('leaves out the other side of the road', () => {
  const restAreas = [createRestArea(50, 'A'), createRestArea(60, 'B')];

  expect(listRowLabels(restAreas, createOrigin(41.2, 'A'))).toEqual([50]);
});

it('counts the area where the car stands as ahead', () => {
  expect(listRowLabels([createRestArea(41.17)], createOrigin(41.2, 'A'))).toEqual([41.17]);
});

it("is in driving order from the road's start without a position", () => {
  const origin = resolveRouteOrigin({ road: 'D1', direction: 'B', exit: null }, null);

  expect(listRowLabels(REST_AREAS, origin)).toEqual([90, 50, 30, 10]);
});

it('lists an area that cannot be located last, under its own heading', () => {
  const restAreas = [createRestArea(235), createRestArea(300)];

  expect(listRowLabels(restAreas, createOrigin(41.2, 'A'))).toEqual([300, 'unlocated', 235]);
});

it('marks a distance across a gap in the road as approximate', () => {
  const rows = listRestAreas([createRestArea(225), createRestArea(260)], createOrigin(220, 'A'));

  expect(rows).toMatchObject([
    { distance: { km: expect.closeTo(5), isApproximate: false } },
    { distance: { km: expect.closeTo(40), isApproximate: true } },
  ]);
});

it('combines service filters with AND', () => {
  const restArea = createFeedItem('rest-areas', { services: ['fuel', 'shop'] });

  expect(hasServices(restArea, ['shop', 'fuel'])).toBe(true);
  expect(hasServices(restArea, ['fuel', 'ev_charging'])).toBe(false);
});

it('measures the following areas from an area', () => {
  expect(listFollowingRestAreas(REST_AREAS, createRestArea(50), 'B')).toMatchObject([
    { restArea: { km: 30 }, distance: { km: expect.closeTo(20) } },
    { restArea: { km: 10 }, distance: { km: expect.closeTo(40) } },
  ]);
});
