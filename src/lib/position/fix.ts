import type { Coordinates } from '@/lib/geo/coordinates';

export interface Fix extends Coordinates {
  /** Horizontal accuracy in metres, or null when the device reports none. */
  accuracyM: number | null;
  /** Ground speed, or null when the device reports none. */
  speedKmh: number | null;
  /** Milliseconds since the epoch, on the device clock. */
  timestamp: number;
}

/** `approximate` is a granted permission without precise location. `disabled` is the GPS switch. */
export type LocationAccess = 'granted' | 'approximate' | 'undetermined' | 'denied' | 'disabled';
