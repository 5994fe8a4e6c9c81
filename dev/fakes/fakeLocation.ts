import type { Fix, LocationAccess } from '@/lib/position/fix';
import type { LocationService } from '@/services/types';
import { createEmitter } from './createEmitter';

export interface FakeLocation extends LocationService {
  access: LocationAccess;
  /** The user's answer to the prompt, which shows only while the access is undetermined. */
  promptAnswer: LocationAccess;
  promptCount: number;
  /** The interval of the running watch, or null without one. */
  watchIntervalMs: number | null;
  /** The result of `getCurrentFix`. With null, that request never settles. */
  currentFix: Fix | null;
  deliverFix(fix: Fix): void;
}

export function createFakeLocation(): FakeLocation {
  const fixes = createEmitter<Fix>();
  const location: FakeLocation = {
    access: 'granted',
    promptAnswer: 'granted',
    promptCount: 0,
    watchIntervalMs: null,
    currentFix: null,
    deliverFix: fixes.emit,
    getAccess: async () => location.access,
    async requestAccess() {
      location.promptCount++;
      if (location.access === 'undetermined') location.access = location.promptAnswer;
      return location.access;
    },
    watchFixes(intervalMs, onFix) {
      location.watchIntervalMs = intervalMs;
      const unsubscribe = fixes.subscribe(onFix);
      return () => {
        location.watchIntervalMs = null;
        unsubscribe();
      };
    },
    getCurrentFix: () =>
      new Promise((resolve) => location.currentFix && resolve(location.currentFix)),
  };
  return location;
}
