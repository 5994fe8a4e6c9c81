import { createStore } from 'zustand/vanilla';
import { DIRECTIONS } from '@/lib/road/types';
import { FEED_SCENARIOS } from '../feed/scenarios';

/** The values of each control. The first one is the default. */
export const DEV_OPTIONS = {
  position: ['motorway', 'off-motorway', 'tunnel', 'abroad', 'no-fix', 'real-gps'],
  direction: [...DIRECTIONS, 'unknown'],
  speedKmh: ['0', '5', '50', '130'],
  accuracyM: ['8', '60', '150', '500'],
  fixAge: ['live', '4-minutes'],
  locationAccess: ['granted', 'approximate', 'denied', 'disabled', 'undetermined'],
  network: ['online', 'offline'],
  feed: FEED_SCENARIOS,
  composerResult: ['unknown', 'sent', 'cancelled', 'failure'],
  externalApps: ['open', 'failure'],
  pushRegistration: ['success', 'refusal', 'failure'],
  notificationPermission: ['granted', 'denied'],
  storage: ['working', 'write-failure', 'read-failure'],
  rendering: ['working', 'crash'],
} as const;

type DevOptionName = keyof typeof DEV_OPTIONS;

export type DevSettings = { [Name in DevOptionName]: (typeof DEV_OPTIONS)[Name][number] } & {
  road: string;
  /** The km on `road`. Where the road has no markers, the distance from its start. */
  km: string;
};

const defaultOptions = Object.fromEntries(
  Object.entries(DEV_OPTIONS).map(([name, values]) => [name, values[0]]),
) as Omit<DevSettings, 'road' | 'km'>;

export const devSettings = createStore<DevSettings>(() => ({
  ...defaultOptions,
  road: 'D1',
  km: '41.2',
}));

/** Calls `listener` now and after each change of the settings. */
export function observeDevSettings(listener: (settings: DevSettings) => void): void {
  listener(devSettings.getState());
  devSettings.subscribe(listener);
}
