import { hasCoordinates } from '@/lib/geo/coordinates';
import type { MapContent } from '@/lib/map/protocol';
import { locateFeedItem } from '@/lib/road/locateFeedItem';
import { getRoadPolylines } from '@/lib/road/roadPoints';
import type { RestrictionEntry } from '@/lib/traffic/listRestrictions';
import { getRestrictionTone, RESTRICTION_ICONS } from './restrictionAppearance';

/** A pin for each restriction with coordinates, and its section along the road. */
export function buildRestrictionMap(entries: RestrictionEntry[]): MapContent {
  const content: MapContent = { pins: [], lines: [] };
  for (const entry of entries) {
    const { restriction } = entry;
    const { id, road, type } = restriction;
    const tone = getRestrictionTone(entry);
    if (hasCoordinates(restriction)) {
      content.pins.push({
        id,
        tone,
        lat: restriction.lat,
        lon: restriction.lon,
        icon: RESTRICTION_ICONS[type],
      });
    }
    const span = locateFeedItem(restriction);
    const polylines = span ? getRoadPolylines(road, span.start.chainage, span.end.chainage) : [];
    content.lines.push(
      ...polylines.map((polyline, index) => ({ id: `${id}/${index}`, tone, polyline })),
    );
  }
  return content;
}
