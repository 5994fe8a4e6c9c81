import { getRouteItems, isAhead, servesRoute } from '@/lib/ahead/routeItems';
import { getRouteDistance, type RouteDistance, type RouteOrigin } from '@/lib/ahead/routeOrigin';
import type { RestArea, RestAreaService } from '@/lib/feed/types';
import { locateFeedItem } from '@/lib/road/locateFeedItem';
import { compareRoads } from '@/lib/road/network';
import type { Direction } from '@/lib/road/types';

export interface RestAreaDistance {
  restArea: RestArea;
  distance: RouteDistance;
}

type RestAreaGroup = 'ahead' | 'behind' | 'unlocated' | 'otherRoutes';

export type RestAreaRow =
  | { kind: 'heading'; key: string; group: Exclude<RestAreaGroup, 'ahead'> }
  | {
      kind: 'restArea';
      key: string;
      group: RestAreaGroup;
      restArea: RestArea;
      distance: RouteDistance | null;
    };

export function hasServices(restArea: RestArea, services: RestAreaService[]): boolean {
  return services.every((service) => restArea.services.includes(service));
}

function buildGroupRows(
  group: RestAreaGroup,
  entries: { restArea: RestArea; distance: RouteDistance | null }[],
): RestAreaRow[] {
  const rows = entries.map((entry): RestAreaRow => ({
    ...entry,
    kind: 'restArea',
    key: `restArea:${entry.restArea.id}`,
    group,
  }));
  return group === 'ahead' || rows.length === 0
    ? rows
    : [{ kind: 'heading', key: group, group }, ...rows];
}

/** The areas on the origin's side of its road: those ahead, then those behind, each nearest first. */
export function listRestAreas(restAreas: RestArea[], origin: RouteOrigin): RestAreaRow[] {
  const { road } = origin.location;
  const entries = getRouteItems(restAreas, road, origin.direction).map((routeItem) => ({
    restArea: routeItem.item,
    distance: getRouteDistance(origin, routeItem.near),
    isAhead: isAhead(routeItem, origin),
  }));
  const unlocatedEntries = restAreas
    .filter(
      (restArea) => servesRoute(restArea, road, origin.direction) && !locateFeedItem(restArea),
    )
    .map((restArea) => ({ restArea, distance: null }));
  return [
    ...buildGroupRows(
      'ahead',
      entries.filter((entry) => entry.isAhead),
    ),
    ...buildGroupRows('behind', entries.filter((entry) => !entry.isAhead).reverse()),
    ...buildGroupRows('unlocated', unlocatedEntries),
  ];
}

/** The areas that `listRestAreas` leaves out, by road and km. */
export function listOtherRestAreas(restAreas: RestArea[], origin: RouteOrigin): RestAreaRow[] {
  const entries = restAreas
    .filter((restArea) => !servesRoute(restArea, origin.location.road, origin.direction))
    .sort((first, second) => compareRoads(first.road, second.road) || first.km - second.km)
    .map((restArea) => ({ restArea, distance: null }));
  return buildGroupRows('otherRoutes', entries);
}

/** The areas after `restArea` in `direction`, with their distances from it. */
export function listFollowingRestAreas(
  restAreas: RestArea[],
  restArea: RestArea,
  direction: Direction,
): RestAreaDistance[] {
  const routeItems = getRouteItems(restAreas, restArea.road, direction);
  const index = routeItems.findIndex(({ item }) => item.id === restArea.id);
  const location = routeItems[index]?.near;
  if (!location) return [];
  return routeItems.slice(index + 1).map(({ item, near }) => ({
    restArea: item,
    distance: getRouteDistance({ location, direction }, near),
  }));
}
