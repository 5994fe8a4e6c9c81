import fc from 'fast-check';
import { BUNDLED_CHARGED_SECTIONS } from '@/lib/charges/chargedSpans';
import { ROAD_SECTIONS } from '@/lib/road/network';
import { getSectionStart } from '@/lib/road/sectionLocation';
import { DIRECTIONS, type Direction } from '@/lib/road/types';
import { createFeedItem } from '../../../test-support/feedItems';
import { getKmLocation } from '../../../test-support/roadFixtures';
import type { RouteOrigin } from './routeOrigin';
import {
  buildTimeline,
  getItemsAhead,
  measureTimelineItem,
  type TimelineContent,
  type TimelineItem,
  type TimelineKind,
} from './timeline';

const EMPTY_CONTENT: TimelineContent = {
  restrictions: [],
  restAreas: [],
  cameras: [],
  chargedSections: [],
  vehicleClass: 'light',
};

function createOrigin(km: number, direction: Direction): RouteOrigin {
  return { location: getKmLocation('D1', km), direction, source: 'position' };
}

function listAhead(origin: RouteOrigin, content: Partial<TimelineContent> = {}): TimelineItem[] {
  const { location, direction } = origin;
  return getItemsAhead(
    buildTimeline(location.road, direction, { ...EMPTY_CONTENT, ...content }),
    origin,
  );
}

function getKms(items: TimelineItem[], ...kinds: TimelineKind[]): (number | null)[] {
  return items.filter(({ kind }) => kinds.includes(kind)).map(({ near }) => near.km);
}

it.each<[Direction, number[]]>([
  ['A', [50, 70]],
  ['B', [30, 20]],
])('lists only what is ahead on the side of direction %s', (direction, expectedKms) => {
  const restAreas = [
    createFeedItem('rest-areas', { id: '1', km: 50, direction: 'A' }),
    createFeedItem('rest-areas', { id: '2', km: 30, direction: 'B' }),
    createFeedItem('rest-areas', { id: '3', km: 60, direction: 'B' }),
    createFeedItem('rest-areas', { id: '4', km: 55, direction: 'A', road: 'D2' }),
  ];
  const cameras = [20, 70].map((km) => createFeedItem('cameras', { id: String(km), km }));

  const items = listAhead(createOrigin(41.2, direction), { restAreas, cameras });

  expect(getKms(items, 'restArea', 'camera')).toEqual(expectedKms);
});

it('puts a restriction that the car is inside first, before a tunnel entered earlier', () => {
  const restrictions = [createFeedItem('restrictions', { kmFrom: 190, kmTo: 195 })];

  const items = listAhead(createOrigin(191, 'A'), { restrictions });

  expect(items.slice(0, 2).map(({ kind }) => kind)).toEqual(['restriction', 'tunnel']);
});

it.each<[number, Direction, string, number]>([
  [40, 'A', 'ahead', 5],
  [47, 'A', 'inside', -2],
  [50.1, 'A', 'passed', -5.1],
  [53, 'B', 'ahead', 3],
  [45, 'B', 'inside', -5],
])('from km %d %s, km 45–50 is %s at %d km', (km, direction, relation, distanceKm) => {
  const restrictions = [
    createFeedItem('restrictions', { kmFrom: 50, kmTo: 45, direction: 'both' }),
  ];
  const timeline = buildTimeline('D1', direction, { ...EMPTY_CONTENT, restrictions });
  const item = timeline.find(({ kind }) => kind === 'restriction')!;

  expect(measureTimelineItem(item, createOrigin(km, direction))).toEqual({
    relation,
    distance: { km: expect.closeTo(distanceKm), isApproximate: false },
  });
});

it('shows the gap and then the end of the road', () => {
  const items = listAhead(createOrigin(220, 'A'));

  expect(getKms(items, 'gap', 'roadEnd')).toEqual([228.68, 440.41]);
  expect(items.at(-1)?.kind).toBe('roadEnd');
});

it('reaches a tunnel at its far portal in direction B', () => {
  expect(getKms(listAhead(createOrigin(195, 'B')), 'tunnel')).toEqual([191.81]);
});

it.each<[Direction, number, number[], number[]]>([
  ['A', 10, [15], [60]],
  ['B', 70, [60], [15]],
])(
  'shows one start and one end for adjoining charges in direction %s',
  (direction, km, starts, ends) => {
    const chargedSections = [
      createFeedItem('charged-sections', { kmFrom: 15, kmTo: 40, polyline: [] }),
      createFeedItem('charged-sections', { kmFrom: 40, kmTo: 60, polyline: [] }),
    ];

    const items = listAhead(createOrigin(km, direction), { chargedSections });

    expect(getKms(items, 'chargeStart')).toEqual(starts);
    expect(getKms(items, 'chargeEnd')).toEqual(ends);
  },
);

describe('on any road, with any restrictions', () => {
  const caseArbitrary = fc
    .record({
      section: fc.constantFrom(...ROAD_SECTIONS),
      direction: fc.constantFrom(...DIRECTIONS),
      ranges: fc.array(fc.record({ kmFrom: fc.nat(450), kmTo: fc.nat(450) })),
    })
    .map(({ section, direction, ranges }) => {
      const origin: RouteOrigin = { location: getSectionStart(section), direction, source: 'exit' };
      const restrictions = ranges.map((range, index) =>
        createFeedItem('restrictions', {
          ...range,
          id: String(index),
          road: section.road,
          direction,
        }),
      );
      const content = { restrictions, chargedSections: BUNDLED_CHARGED_SECTIONS };
      return { origin, items: listAhead(origin, content) };
    });

  it('the items ahead are in driving order', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ origin, items }) => {
        const distances = items
          .map((item) => measureTimelineItem(item, origin))
          .map(({ distance }) => Math.max(distance.km, 0));

        expect(distances).toEqual([...distances].sort((first, second) => first - second));
      }),
    );
  });

  it('each item has its own key', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ items }) => {
        expect(new Set(items.map(({ key }) => key)).size).toBe(items.length);
      }),
    );
  });
});
