import { useMemo } from 'react';
import { useActiveRestrictions } from '@/hooks/useActiveRestrictions';
import { useChargedSections } from '@/hooks/useChargedSections';
import { useFeed } from '@/hooks/useFeed';
import { useSetting } from '@/hooks/useRecords';
import type { RouteOrigin } from '@/lib/ahead/routeOrigin';
import {
  buildTimeline,
  getItemsAhead,
  type TimelineItem,
  type TimelineKind,
} from '@/lib/ahead/timeline';

export const TIMELINE_FILTERS = ['all', 'traffic', 'stops', 'cameras', 'exits'] as const;
export type TimelineFilter = (typeof TIMELINE_FILTERS)[number];

const KINDS_BY_FILTER: Record<TimelineFilter, TimelineKind[] | null> = {
  all: null,
  traffic: ['restriction'],
  stops: ['restArea'],
  cameras: ['camera'],
  exits: ['exit', 'gap', 'roadEnd'],
};

/** The timeline is built once per road, direction and feed. A new fix only drops the passed items. */
export function useTimeline(origin: RouteOrigin, filter: TimelineFilter): TimelineItem[] {
  const restrictions = useActiveRestrictions();
  const restAreas = useFeed('rest-areas').items;
  const cameras = useFeed('cameras').items;
  const chargedSections = useChargedSections().sections;
  const vehicleClass = useSetting('vehicleClass');
  const {
    direction,
    location: { road },
  } = origin;

  const timeline = useMemo(
    () =>
      buildTimeline(road, direction, {
        restrictions,
        restAreas,
        cameras,
        chargedSections,
        vehicleClass,
      }).filter(({ kind }) => KINDS_BY_FILTER[filter]?.includes(kind) ?? true),
    [road, direction, restrictions, restAreas, cameras, chargedSections, vehicleClass, filter],
  );
  return useMemo(() => getItemsAhead(timeline, origin), [timeline, origin]);
}
