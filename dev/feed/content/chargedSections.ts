import { chargedRanges } from '@/generated/chargedRanges';
import type { ChargedSection } from '@/lib/feed/types';
import type { Polyline } from '@/lib/geo/coordinates';
import { locateKm } from '@/lib/road/locateKm';
import { getRoadPolylines } from '@/lib/road/roadPoints';
import { createSlug } from './context';

/** Every fifth RoadKm point is one point per 500 m. */
const POINT_STEP = 5;

function createPolyline(road: string, kmFrom: number, kmTo: number): Polyline {
  const start = locateKm(road, kmFrom);
  const end = locateKm(road, kmTo);
  if (!start || !end) throw new Error(`${road} has no markers for km ${kmFrom} to ${kmTo}`);
  const points = getRoadPolylines(road, start.chainage, end.chainage).flat();
  return points.filter((_, index) => index % POINT_STEP === 0 || index === points.length - 1);
}

export function createChargedSections(): ChargedSection[] {
  return chargedRanges.map(({ road, kmFrom, kmTo, chargeType }) => ({
    id: createSlug(`${chargeType} ${road} ${Math.round(kmFrom)}`),
    road,
    kmFrom: Number(kmFrom.toFixed(1)),
    kmTo: Number(kmTo.toFixed(1)),
    vehicleClasses: [chargeType === 'vignette' ? 'light' : 'heavy'],
    chargeType,
    polyline: createPolyline(road, kmFrom, kmTo),
  }));
}
