import type { TouristSite } from '@/lib/feed/types';
import { hasCoordinates } from '@/lib/geo/coordinates';
import type { MapContent } from '@/lib/map/protocol';
import { findRoadCandidates } from '@/lib/road/findRoadPosition';
import { getLocationCoordinates } from '@/lib/road/roadPoints';
import { SITE_ICONS } from './siteIcons';

const MAX_MOTORWAY_DISTANCE_M = 30_000;

/** The sight's pin, in a view that also includes the nearest motorway. */
export function buildSiteMap(site: TouristSite | undefined): MapContent {
  if (!site || !hasCoordinates(site)) return { pins: [], lines: [] };
  const { id, lat, lon, category } = site;
  const [motorway] = findRoadCandidates(site, null, MAX_MOTORWAY_DISTANCE_M);
  return {
    pins: [{ id, lat, lon, icon: SITE_ICONS[category], tone: 'accent' }],
    lines: [],
    focus: motorway && [{ lat, lon }, getLocationCoordinates(motorway)],
  };
}
