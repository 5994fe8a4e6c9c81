import { isOutsideSlovakia } from '@/lib/geo/isOutsideSlovakia';
import { HOUR_MS } from '@/lib/time';
import type { Position } from './getPosition';

const MOTORWAY_SPEED_KMH = 130;

/** False if the car can have reached Slovakia since its last fix. */
export function isPositionAbroad({ fix, ageMs, isOutdated }: Position): boolean {
  const travelledM = isOutdated ? (ageMs / HOUR_MS) * MOTORWAY_SPEED_KMH * 1000 : 0;
  return isOutsideSlovakia(fix, (fix.accuracyM ?? 0) + travelledM);
}
