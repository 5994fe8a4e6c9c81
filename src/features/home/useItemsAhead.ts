import { useMemo } from 'react';
import { useRoadPosition } from '@/hooks/usePosition';
import { getRouteItems, isAhead, type RouteItem } from '@/lib/ahead/routeItems';
import { resolveRouteOrigin, type RouteOrigin } from '@/lib/ahead/routeOrigin';
import type { RestArea, Restriction } from '@/lib/feed/types';

/** The items ahead of the car in driving order, or null while its road or direction is unknown. */
export function useItemsAhead<Item extends RestArea | Restriction>(
  items: Item[],
): { origin: RouteOrigin; routeItems: RouteItem<Item>[] } | null {
  const position = useRoadPosition();
  const road = position?.road;
  const direction = position?.direction;
  const routeItems = useMemo(
    () => (road && direction ? getRouteItems(items, road, direction) : null),
    [items, road, direction],
  );
  if (!routeItems) return null;
  const origin = resolveRouteOrigin(null, position);
  return { origin, routeItems: routeItems.filter((routeItem) => isAhead(routeItem, origin)) };
}
