import { parseFeed } from '@/lib/feed/parseFeed';
import {
  CONTACT_GROUPS,
  FEED_ENDPOINTS,
  REST_AREA_SERVICES,
  RESTRICTION_TYPES,
  type FeedEndpoint,
  type FeedItem,
} from '@/lib/feed/types';
import { hasCoordinates } from '@/lib/geo/coordinates';
import { findRoadCandidates } from '@/lib/road/findRoadPosition';
import { MAX_BODY_BYTES } from '@/services/feedClient';
import { createFeedRows } from './createFeedRows';
import { FEED_SCENARIOS, type FeedScenario } from './scenarios';

const context = { now: Date.parse('2027-01-10T09:40:00Z'), imageBaseUrl: 'http://feed.example' };

function createItems<Endpoint extends FeedEndpoint>(
  endpoint: Endpoint,
  scenario: FeedScenario = 'normal',
  now = context.now,
): FeedItem<Endpoint>[] {
  return parseFeed(endpoint, createFeedRows(endpoint, scenario, { ...context, now })).items;
}

describe.each(FEED_ENDPOINTS)('%s', (endpoint) => {
  test('has only valid rows with unique ids, except in invalid-rows', () => {
    for (const scenario of FEED_SCENARIOS.filter((name) => name !== 'invalid-rows')) {
      const rowCount = createFeedRows(endpoint, scenario, context).length;
      expect(createItems(endpoint, scenario)).toHaveLength(rowCount);
    }
  });

  test('adds three rejected rows in invalid-rows', () => {
    expect(parseFeed(endpoint, createFeedRows(endpoint, 'invalid-rows', context))).toEqual({
      items: createItems(endpoint),
      rejectedCount: 3,
    });
  });

  test('stays within the body limit in tenfold', () => {
    const body = JSON.stringify(createFeedRows(endpoint, 'tenfold', context));
    expect(Buffer.byteLength(body)).toBeLessThan(MAX_BODY_BYTES);
  });

  test('keeps its ids over time', () => {
    const getIds = (now: number) => createItems(endpoint, 'normal', now).map(({ id }) => id);
    expect(getIds(Date.UTC(2030, 5))).toEqual(getIds(context.now));
  });
});

test.each(['restrictions', 'cameras', 'rest-areas'] as const)(
  'puts %s on their roads',
  (endpoint) => {
    const misplacedItems = createItems(endpoint).filter(
      (item) =>
        !hasCoordinates(item) || !findRoadCandidates(item).some(({ road }) => road === item.road),
    );
    expect(misplacedItems).toEqual([]);
  },
);

test('covers every restriction type', () => {
  expect(new Set(createItems('restrictions').map(({ type }) => type))).toEqual(
    new Set(RESTRICTION_TYPES),
  );
});

test('covers every service', () => {
  expect(new Set(createItems('rest-areas').flatMap(({ services }) => services))).toEqual(
    new Set(REST_AREA_SERVICES),
  );
});

test('covers every contact group', () => {
  expect(new Set(createItems('contacts').map(({ group }) => group))).toEqual(
    new Set(CONTACT_GROUPS),
  );
});

test('offers SMS only to a number that cannot connect', () => {
  const smsContacts = createItems('contacts').filter(({ smsCapable }) => smsCapable);
  expect(smsContacts.map(({ phone }) => phone)).toEqual(['+421000000100']);
});

test('adds an active D1 restriction whose end has passed in ended-restriction', () => {
  expect(createItems('restrictions', 'ended-restriction').at(-1)).toMatchObject({
    road: 'D1',
    status: 'active',
    endsAt: '2027-01-10T09:30:00.000Z',
  });
});

test.each(['restrictions', 'news'] as const)('adds one row to %s in new-items', (endpoint) => {
  expect(createItems(endpoint, 'new-items').slice(1)).toEqual(createItems(endpoint));
});
