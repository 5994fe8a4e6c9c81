import type { FeedDirection } from '@/lib/feed/types';
import { locateFeedItem, type RoadFeedItem } from '@/lib/road/locateFeedItem';
import { getDistanceAhead } from '@/lib/road/network';
import { getSpanEnds } from '@/lib/road/spans';
import type { Direction, RoadLocation } from '@/lib/road/types';
import type { RouteOrigin } from './routeOrigin';

/** Positions are rounded to 100 m, so an item counts as passed only beyond half of that. */
const PASSED_TOLERANCE_KM = 0.05;

/** Where a car reaches something and where it leaves it. Both are equal for a point. */
export interface RouteExtent {
  near: RoadLocation;
  far: RoadLocation;
}

export interface RouteItem<Item> extends RouteExtent {
  item: Item;
}

export function sortInDrivingOrder<Entry extends RouteExtent>(
  entries: Entry[],
  direction: Direction,
): Entry[] {
  return [...entries].sort((first, second) =>
    getDistanceAhead(second.near.chainage, first.near.chainage, direction),
  );
}

export function servesRoute(
  item: { road: string; direction: FeedDirection },
  road: string,
  direction: Direction,
): boolean {
  return item.road === road && (item.direction === direction || item.direction === 'both');
}

/** The feed items on one side of a road, in driving order. Items that cannot be located are left out. */
export function getRouteItems<Item extends RoadFeedItem & { direction: FeedDirection }>(
  items: Item[],
  road: string,
  direction: Direction,
): RouteItem<Item>[] {
  const routeItems = items
    .filter((item) => servesRoute(item, road, direction))
    .flatMap((item) => {
      const span = locateFeedItem(item);
      return span ? [{ item, ...getSpanEnds(span, direction) }] : [];
    });
  return sortInDrivingOrder(routeItems, direction);
}

/** Whether `getRouteItems` leaves out an item of this route, which may then lie ahead. */
export function hasUnlocatedItems(
  items: (RoadFeedItem & { direction: FeedDirection })[],
  { location, direction }: RouteOrigin,
): boolean {
  return items.some((item) => servesRoute(item, location.road, direction) && !locateFeedItem(item));
}

/** True until the car has left the extent. */
export function isAhead({ far }: RouteExtent, origin: RouteOrigin): boolean {
  const distanceKm = getDistanceAhead(origin.location.chainage, far.chainage, origin.direction);
  return distanceKm >= -PASSED_TOLERANCE_KM;
}
