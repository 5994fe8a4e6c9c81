import path from 'node:path';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time';
import type { Coordinates } from '@/lib/geo/coordinates';
import { getSection } from '@/lib/road/network';
import { getLocationCoordinates } from '@/lib/road/roadPoints';
import { getSectionLocation } from '@/lib/road/sectionLocation';

export const DATA_DIRECTORY = path.join(__dirname, '../data');

export interface ContentContext {
  /** Milliseconds since the epoch. */
  now: number;
  /** Prefix of every image URL, without a trailing slash. */
  imageBaseUrl: string;
}

/** Negative `minutes` are in the past. The result is rounded down, so it changes once a minute. */
export function addMinutes(now: number, minutes: number): string {
  return new Date((Math.floor(now / MINUTE_MS) + minutes) * MINUTE_MS).toISOString();
}

/** `utcHour` o'clock on the day that is `days` after that of `now`. */
export function addDays(now: number, days: number, utcHour: number): string {
  return new Date((Math.floor(now / DAY_MS) + days) * DAY_MS + utcHour * HOUR_MS).toISOString();
}

export function locateOnSection(sectionId: string, km: number): Coordinates & { road: string } {
  const location = getSectionLocation(getSection(sectionId), km);
  return { road: location.road, ...getLocationCoordinates(location) };
}

/** "Zeleneč rest area" becomes "zelenec-rest-area". */
export function createSlug(text: string): string {
  const asciiText = text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  return asciiText.split(/\W+/).filter(Boolean).join('-');
}
