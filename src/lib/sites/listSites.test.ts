import type { Coordinates } from '@/lib/geo/coordinates';
import { createFeedItem } from '../../../test-support/feedItems';
import { EMPTY_SITE_FILTER, listSites, type SiteFilter } from './listSites';

const ORIGIN = { lat: 48.3, lon: 17.5 };
const SITES = [
  createFeedItem('sites', { id: 'unlocated' }),
  createFeedItem('sites', { id: 'far', lat: 49.2, lon: 18.7, category: 'spa' }),
  createFeedItem('sites', { id: 'near', lat: 48.4, lon: 17.5 }),
];

function listIds(filter: Partial<SiteFilter>, origin: Coordinates | null): string[] {
  const favouriteIds = new Set(['far', 'absent']);
  return listSites(SITES, { ...EMPTY_SITE_FILTER, ...filter }, origin, favouriteIds).map(
    ({ site }) => site.id,
  );
}

it('lists the nearest first and a site without coordinates last', () => {
  expect(listIds({}, ORIGIN)).toEqual(['near', 'far', 'unlocated']);
});

it("keeps the feed's order and ignores the distance filter without a position", () => {
  expect(listIds({ maxDistanceKm: 25 }, null)).toEqual(['unlocated', 'far', 'near']);
});

it.each<[Partial<SiteFilter>, string[]]>([
  [{ maxDistanceKm: 25 }, ['near']],
  [{ category: 'spa' }, ['far']],
  [{ isFavouritesOnly: true }, ['far']],
  [{ isFavouritesOnly: true, maxDistanceKm: 25 }, []],
])('filters by %j', (filter, expectedIds) => {
  expect(listIds(filter, ORIGIN)).toEqual(expectedIds);
});
