import { locateKm } from '@/lib/road/locateKm';
import { getRoadDestinations, getSection } from '@/lib/road/network';
import type { Direction } from '@/lib/road/types';

export const MAX_MANUAL_KM = 999;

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

/** The destinations at the entered km, or those of the whole road where the km is not located. */
export function getManualDestinations({
  road,
  kmText,
}: ManualLocation): Record<Direction, string> | null {
  if (road === null) return null;
  const km = parseKm(kmText);
  const location = km === null ? null : locateKm(road, km);
  return location ? getSection(location.sectionId).destinations : getRoadDestinations(road);
}
