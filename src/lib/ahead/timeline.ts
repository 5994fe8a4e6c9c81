import { getChargedSpans } from '@/lib/charges/chargedSpans';
import type {
  Camera,
  ChargedSection,
  ChargeType,
  RestArea,
  Restriction,
  VehicleClass,
} from '@/lib/feed/types';
import { getRoadExits } from '@/lib/road/exits';
import { getDistanceAhead } from '@/lib/road/network';
import { getContinuousSpans, getSpanEnds } from '@/lib/road/spans';
import { getRoadTunnels } from '@/lib/road/tunnels';
import type { Direction, RoadExit, RoadLocation, Tunnel } from '@/lib/road/types';
import { getRouteItems, isAhead, sortInDrivingOrder, type RouteExtent } from './routeItems';
import { getRouteDistance, type RouteDistance, type RouteOrigin } from './routeOrigin';

export type TimelineItem = RouteExtent & { key: string } & (
    | { kind: 'restriction'; item: Restriction }
    | { kind: 'restArea'; item: RestArea }
    | { kind: 'camera'; item: Camera }
    | { kind: 'exit'; item: RoadExit }
    | { kind: 'tunnel'; item: Tunnel }
    | { kind: 'chargeStart' | 'chargeEnd'; item: ChargeType }
    /** `item` is where the road resumes. */
    | { kind: 'gap'; item: RoadLocation }
    | { kind: 'roadEnd'; item: null }
  );

export type TimelineKind = TimelineItem['kind'];

export interface TimelineContent {
  /** Active restrictions only. */
  restrictions: Restriction[];
  restAreas: RestArea[];
  cameras: Camera[];
  chargedSections: ChargedSection[];
  vehicleClass: VehicleClass;
}

export interface TimelineMeasure {
  distance: RouteDistance;
  relation: 'ahead' | 'inside' | 'passed';
}

/** Whether the car has reached an item that has a length. */
function isInside({ near, far }: RouteExtent, { location, direction }: RouteOrigin): boolean {
  return (
    near.chainage !== far.chainage &&
    getDistanceAhead(location.chainage, near.chainage, direction) <= 0
  );
}

function getPointExtent(location: RoadLocation): RouteExtent {
  return { near: location, far: location };
}

function getFeedItems(
  road: string,
  direction: Direction,
  content: TimelineContent,
): TimelineItem[] {
  return [
    ...getRouteItems(content.restrictions, road, direction).map((entry): TimelineItem => ({
      ...entry,
      kind: 'restriction',
      key: `restriction:${entry.item.id}`,
    })),
    ...getRouteItems(content.restAreas, road, direction).map((entry): TimelineItem => ({
      ...entry,
      kind: 'restArea',
      key: `restArea:${entry.item.id}`,
    })),
    ...getRouteItems(content.cameras, road, direction).map((entry): TimelineItem => ({
      ...entry,
      kind: 'camera',
      key: `camera:${entry.item.id}`,
    })),
  ];
}

function getChargeItems(
  road: string,
  direction: Direction,
  content: TimelineContent,
): TimelineItem[] {
  return getChargedSpans(content.chargedSections, road, content.vehicleClass).flatMap(
    (span, index): TimelineItem[] => {
      const { near, far } = getSpanEnds(span, direction);
      const item = span.chargeType;
      return [
        { ...getPointExtent(near), kind: 'chargeStart', key: `chargeStart:${index}`, item },
        { ...getPointExtent(far), kind: 'chargeEnd', key: `chargeEnd:${index}`, item },
      ];
    },
  );
}

function getLandmarkItems(road: string, direction: Direction): TimelineItem[] {
  return [
    ...getRoadExits(road, direction).map((item, index): TimelineItem => ({
      ...getPointExtent(item),
      kind: 'exit',
      key: `exit:${index}`,
      item,
    })),
    ...getRoadTunnels(road).map((item): TimelineItem => ({
      ...getSpanEnds(item, direction),
      kind: 'tunnel',
      key: `tunnel:${item.name}`,
      item,
    })),
  ];
}

function getRoadEndItems(road: string, direction: Direction): TimelineItem[] {
  const extents = sortInDrivingOrder(
    getContinuousSpans(road).map((span) => getSpanEnds(span, direction)),
    direction,
  );
  return extents.map(({ far }, index): TimelineItem => {
    const resumption = extents[index + 1]?.near;
    const common = { ...getPointExtent(far), key: `roadEnd:${index}` };
    return resumption
      ? { ...common, kind: 'gap', item: resumption }
      : { ...common, kind: 'roadEnd', item: null };
  });
}

/** Everything on one side of a road, in driving order. It does not depend on the position. */
export function buildTimeline(
  road: string,
  direction: Direction,
  content: TimelineContent,
): TimelineItem[] {
  return sortInDrivingOrder(
    [
      ...getLandmarkItems(road, direction),
      ...getFeedItems(road, direction, content),
      ...getChargeItems(road, direction, content),
      ...getRoadEndItems(road, direction),
    ],
    direction,
  );
}

export function measureTimelineItem(
  timelineItem: TimelineItem,
  origin: RouteOrigin,
): TimelineMeasure {
  const distance = getRouteDistance(origin, timelineItem.near);
  if (!isAhead(timelineItem, origin)) return { distance, relation: 'passed' };
  return { distance, relation: isInside(timelineItem, origin) ? 'inside' : 'ahead' };
}

/** The part of `timeline` that the car has not passed. Restrictions that it is inside come first. */
export function getItemsAhead(timeline: TimelineItem[], origin: RouteOrigin): TimelineItem[] {
  const isCurrentRestriction = (item: TimelineItem): boolean =>
    item.kind === 'restriction' && isInside(item, origin);
  const itemsAhead = timeline.filter((item) => isAhead(item, origin));
  return [
    ...itemsAhead.filter(isCurrentRestriction),
    ...itemsAhead.filter((item) => !isCurrentRestriction(item)),
  ];
}
