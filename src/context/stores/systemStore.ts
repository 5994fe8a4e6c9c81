import { AccessibilityInfo, AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { SECOND_MS } from '@/lib/time';
import type { Services, Unsubscribe } from '@/services/types';

const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

interface SystemState {
  /** The time for age labels and restriction phases. It advances every 10 s and on resume. */
  now: number;
  isOnline: boolean;
  isForeground: boolean;
  isMotionReduced: boolean;
}

export interface SystemStore extends StoreApi<SystemState> {
  start(): Unsubscribe;
  updateClock(): void;
  /** Calls `listener` each time the app becomes active, also after a system prompt or a call. */
  onResume(listener: () => void): Unsubscribe;
}

function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function createSystemStore({ connectivity }: Pick<Services, 'connectivity'>): SystemStore {
  const store = createStore<SystemState>(() => ({
    now: Date.now(),
    isOnline: true,
    isForeground: isAppInForeground(),
    isMotionReduced: true,
  }));
  const resumeListeners = new Set<() => void>();

  const updateClock = (): void => store.setState({ now: Date.now() });
  const setMotionReduced = (isMotionReduced: boolean): void => store.setState({ isMotionReduced });

  function handleAppStateChange(appState: string): void {
    if (appState === 'background') store.setState({ isForeground: false });
    if (appState !== 'active') return;
    store.setState({ isForeground: true, now: Date.now() });
    resumeListeners.forEach((listener) => listener());
  }

  function start(): Unsubscribe {
    const clockTimer = setInterval(updateClock, CLOCK_INTERVAL_MS);
    const stopConnectivity = connectivity.subscribe((isOnline) => store.setState({ isOnline }));
    const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
    // The state may have changed between the store's creation and this subscription.
    store.setState({ isForeground: isAppInForeground() });
    const motionSubscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setMotionReduced,
    );
    AccessibilityInfo.isReduceMotionEnabled().then(setMotionReduced, () => setMotionReduced(true));
    return () => {
      clearInterval(clockTimer);
      stopConnectivity();
      appStateSubscription.remove();
      motionSubscription.remove();
    };
  }

  function onResume(listener: () => void): Unsubscribe {
    resumeListeners.add(listener);
    return () => resumeListeners.delete(listener);
  }

  return { ...store, start, updateClock, onResume };
}
