import type { SiteCategory, TouristSite } from '@/lib/feed/types';
import { getDistanceM, hasCoordinates, type Coordinates } from '@/lib/geo/coordinates';

export interface SiteFilter {
  category: SiteCategory | null;
  /** Ignored without a position. */
  maxDistanceKm: number | null;
  isFavouritesOnly: boolean;
}

export const EMPTY_SITE_FILTER: SiteFilter = {
  category: null,
  maxDistanceKm: null,
  isFavouritesOnly: false,
};

export interface SiteEntry {
  site: TouristSite;
  /** Straight-line distance, or null without a position or coordinates. */
  distanceKm: number | null;
}

export function getSiteDistanceKm(site: TouristSite, origin: Coordinates | null): number | null {
  return origin && hasCoordinates(site) ? getDistanceM(origin, site) / 1000 : null;
}

/** Nearest first. Without a position the sites keep the feed's order. */
export function listSites(
  sites: TouristSite[],
  { category, maxDistanceKm, isFavouritesOnly }: SiteFilter,
  origin: Coordinates | null,
  favouriteIds: Set<string>,
): SiteEntry[] {
  const getSortKey = ({ distanceKm }: SiteEntry): number => distanceKm ?? Number.MAX_SAFE_INTEGER;
  return sites
    .filter((site) => category === null || site.category === category)
    .filter((site) => !isFavouritesOnly || favouriteIds.has(site.id))
    .map((site) => ({ site, distanceKm: getSiteDistanceKm(site, origin) }))
    .filter((entry) => !origin || maxDistanceKm === null || getSortKey(entry) <= maxDistanceKm)
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}
