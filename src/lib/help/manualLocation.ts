import { getDistanceM } from '@/lib/geo/coordinates';
import type { Fix } from '@/lib/position/fix';
import { locateKm } from '@/lib/road/locateKm';
import { getRoadDestinations, getSection } from '@/lib/road/network';
import { getLocationCoordinates } from '@/lib/road/roadPoints';
import type { Direction, RoadLocation } from '@/lib/road/types';

export const MAX_MANUAL_KM = 999;
/** Covers the spacing of the markers and the error of an estimated km. */
const MAX_ANCHOR_DISTANCE_M = 1000;

/** What the user has entered by hand. */
export interface ManualLocation {
  road: string | null;
  direction: Direction | null;
  kmText: string;
}

export const EMPTY_MANUAL_LOCATION: ManualLocation = { road: null, direction: null, kmText: '' };

/** Accepts "41.5", "41,5", "41," and "km 41.5". Rounds to 100 m. Null for anything else. */
export function parseKm(text: string): number | null {
  const match = /^(?:km)?\s*(\d+(?:[.,]\d*)?|[.,]\d+)\s*(?:km)?$/i.exec(text.trim());
  if (!match?.[1]) return null;
  const km = Math.round(Number(match[1].replace(',', '.')) * 10) / 10;
  return km <= MAX_MANUAL_KM ? km : null;
}

/** The entered marker on the road reference, or null if it is incomplete or not located. */
export function locateManualEntry({ road, kmText }: ManualLocation): RoadLocation | null {
  const km = parseKm(kmText);
  return road === null || km === null ? null : locateKm(road, km);
}

/** The destinations at the entered km, or those of the whole road where the km is not located. */
export function getManualDestinations(manual: ManualLocation): Record<Direction, string> | null {
  if (manual.road === null) return null;
  const location = locateManualEntry(manual);
  return location ? getSection(location.sectionId).destinations : getRoadDestinations(manual.road);
}

/** Where the car was when the location was entered. */
export type ManualAnchor = Pick<Fix, 'lat' | 'lon' | 'accuracyM'>;

/** The anchor of an entry that was made without a fix. */
export function getManualAnchor(manual: ManualLocation): ManualAnchor | null {
  const location = locateManualEntry(manual);
  return location && { ...getLocationCoordinates(location), accuracyM: null };
}

export function hasLeftAnchor(anchor: ManualAnchor, fix: Fix): boolean {
  const uncertaintyM = (anchor.accuracyM ?? 0) + (fix.accuracyM ?? 0);
  return getDistanceM(anchor, fix) > MAX_ANCHOR_DISTANCE_M + uncertaintyM;
}
