import { useMemo } from 'react';
import { useFavouriteIds } from '@/hooks/useRecords';
import { getRouteItems } from '@/lib/ahead/routeItems';
import type { RouteOrigin } from '@/lib/ahead/routeOrigin';
import type { RestArea, RestAreaService } from '@/lib/feed/types';
import type { MapContent } from '@/lib/map/protocol';
import {
  hasServices,
  listOtherRestAreas,
  listRestAreas,
  type RestAreaRow,
} from '@/lib/restAreas/listRestAreas';
import { getLocationCoordinates } from '@/lib/road/roadPoints';
import { getRestAreaPins } from './getRestAreaPins';

/** The map first shows the origin and this many areas ahead. */
const FOCUSED_AREA_COUNT = 2;

export interface RestAreaFilter {
  services: RestAreaService[];
  isFavouritesOnly: boolean;
}

export const EMPTY_REST_AREA_FILTER: RestAreaFilter = { services: [], isFavouritesOnly: false };

export function useRestAreaList(
  restAreas: RestArea[],
  { services, isFavouritesOnly }: RestAreaFilter,
  origin: RouteOrigin,
): { rows: RestAreaRow[]; mapContent: MapContent } {
  const favouriteIds = useFavouriteIds('rest_area');
  const {
    direction,
    location: { road },
  } = origin;
  const matchingAreas = useMemo(
    () =>
      restAreas.filter(
        (area) => hasServices(area, services) && (!isFavouritesOnly || favouriteIds.has(area.id)),
      ),
    [restAreas, services, isFavouritesOnly, favouriteIds],
  );
  const pins = useMemo(
    () =>
      getRestAreaPins(
        isFavouritesOnly
          ? matchingAreas
          : getRouteItems(matchingAreas, road, direction).map(({ item }) => item),
      ),
    [matchingAreas, isFavouritesOnly, road, direction],
  );

  return useMemo(() => {
    const rows = listRestAreas(matchingAreas, origin);
    const nearestAreas = rows
      .slice(0, FOCUSED_AREA_COUNT)
      .flatMap((row) => (row.kind === 'restArea' ? [row.restArea] : []));
    const focus = [getLocationCoordinates(origin.location), ...getRestAreaPins(nearestAreas)];
    return {
      rows: isFavouritesOnly ? [...rows, ...listOtherRestAreas(matchingAreas, origin)] : rows,
      mapContent: { pins, lines: [], focus: nearestAreas.length > 0 ? focus : undefined },
    };
  }, [matchingAreas, isFavouritesOnly, origin, pins]);
}
