import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationOptions,
} from 'expo-location';
import { Platform } from 'react-native';
import type { Fix, LocationAccess } from '@/lib/position/fix';
import type { LocationService } from './types';

const KMH_PER_METRE_PER_SECOND = 3.6;
/** Android answers a single request with a cached fix that is at most this old. */
const MAX_CACHED_FIX_AGE_MS = 1000;

function getLocationOptions(timeInterval: number): LocationOptions {
  return {
    accuracy: Accuracy.High,
    timeInterval,
    // With the default of 50 m, a stopped car gets no new fix.
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  };
}

/** An unknown speed or accuracy is 0 on Android and negative on iOS. */
function normalizeMeasurement(value: number | null): number | null {
  if (value === null || value < 0) return null;
  return Platform.OS === 'android' && value === 0 ? null : value;
}

/** Returns null for a negative accuracy, with which iOS marks invalid coordinates. */
function convertToFix({ coords, timestamp }: LocationObject): Fix | null {
  if (coords.accuracy !== null && coords.accuracy < 0) return null;
  const speed = normalizeMeasurement(coords.speed);
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: normalizeMeasurement(coords.accuracy),
    speedKmh: speed === null ? null : speed * KMH_PER_METRE_PER_SECOND,
    // Android may report satellite time. iOS reports device time, and may deliver an old fix.
    timestamp: Platform.OS === 'android' ? Date.now() : timestamp,
  };
}

async function getAccess(): Promise<LocationAccess> {
  if (!(await hasServicesEnabledAsync())) return 'disabled';
  const { status, android, ios } = await getForegroundPermissionsAsync();
  if (status === 'undetermined') return 'undetermined';
  if (status === 'denied') return 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

export const locationService: LocationService = {
  getAccess,

  async requestAccess() {
    await requestForegroundPermissionsAsync();
    return getAccess();
  },

  watchFixes(intervalMs, onFix) {
    let isSubscribed = true;
    const pendingWatch = watchPositionAsync(getLocationOptions(intervalMs), (location) => {
      const fix = convertToFix(location);
      if (fix && isSubscribed) onFix(fix);
    }).catch(() => null);

    return () => {
      isSubscribed = false;
      void pendingWatch.then((watch) => watch?.remove());
    };
  },

  async getCurrentFix() {
    const location = await getCurrentPositionAsync(getLocationOptions(MAX_CACHED_FIX_AGE_MS));
    const fix = convertToFix(location);
    if (!fix) throw new Error(`Invalid fix: accuracy is ${location.coords.accuracy}.`);
    return fix;
  },
};
