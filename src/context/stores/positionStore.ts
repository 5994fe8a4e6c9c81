import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Fix, LocationAccess } from '@/lib/position/fix';
import { getPosition, type Position } from '@/lib/position/getPosition';
import { addFix, chooseCourse, EMPTY_TRACK, type Course, type Track } from '@/lib/position/track';
import { SECOND_MS, waitAtMost } from '@/lib/time';
import type { LocationService, Unsubscribe } from '@/services/types';
import type { SystemStore } from './systemStore';

const DEFAULT_INTERVAL_MS = 3 * SECOND_MS;
const FREQUENT_INTERVAL_MS = SECOND_MS;
/** Android's quick settings switch the GPS without the app leaving the foreground. */
const ACCESS_CHECK_INTERVAL_MS = 3 * SECOND_MS;
const REFRESH_TIMEOUT_MS = 5 * SECOND_MS;

interface PositionState {
  /** Null until the system has answered. */
  access: LocationAccess | null;
  position: Position | null;
}

export interface PositionStore extends StoreApi<PositionState> {
  /** Watches the location while the app is in the foreground. Stopping forgets the position. */
  start(): Unsubscribe;
  requestAccess(): Promise<void>;
  /** Asks for a fix every second until the returned function is called. */
  requestFrequentFixes(): Unsubscribe;
  /** Resolves at once with a current fix, else when a new one arrives, and after 5 s at the latest. */
  refreshPosition(): Promise<void>;
  /** Recomputes the age of the position, and returns it. */
  updatePosition(): Position | null;
  chooseCourse(course: Course): void;
}

export function isLocationAvailable(access: LocationAccess | null): boolean {
  return access === 'granted' || access === 'approximate';
}

export function createPositionStore(location: LocationService, system: SystemStore): PositionStore {
  const store = createStore<PositionState>(() => ({ access: null, position: null }));
  let track = EMPTY_TRACK;
  let isStarted = false;
  let intervalMs = DEFAULT_INTERVAL_MS;
  let stopWatch: Unsubscribe | null = null;

  function updatePosition(): Position | null {
    const { access } = store.getState();
    const position = access && getPosition(track, access, Date.now());
    store.setState({ position });
    return position;
  }

  function setTrack(newTrack: Track): void {
    track = newTrack;
    updatePosition();
  }

  function handleFix(fix: Fix): void {
    if (isStarted && isLocationAvailable(store.getState().access)) setTrack(addFix(track, fix));
  }

  function restartWatch(): void {
    stopWatch?.();
    stopWatch = null;
    if (!isStarted || !system.getState().isForeground) return;
    const ageTimer = setInterval(updatePosition, intervalMs);
    const accessTimer = setInterval(() => void checkAccess(), ACCESS_CHECK_INTERVAL_MS);
    const isAvailable = isLocationAvailable(store.getState().access);
    const stopFixes = isAvailable ? location.watchFixes(intervalMs, handleFix) : null;
    stopWatch = () => {
      clearInterval(ageTimer);
      clearInterval(accessTimer);
      stopFixes?.();
    };
  }

  async function applyAccess(pendingAccess: Promise<LocationAccess>): Promise<void> {
    const access = await pendingAccess.catch((): LocationAccess => 'disabled');
    store.setState({ access });
    setTrack(isLocationAvailable(access) ? track : EMPTY_TRACK);
    restartWatch();
  }

  async function checkAccess(): Promise<void> {
    const access = await location.getAccess().catch(() => null);
    if (access && access !== store.getState().access) await applyAccess(Promise.resolve(access));
  }

  function handleResume(): void {
    updatePosition();
    void applyAccess(location.getAccess());
  }

  function start(): Unsubscribe {
    isStarted = true;
    handleResume();
    const stopResume = system.onResume(handleResume);
    const stopBackground = system.subscribe((state, previousState) => {
      if (previousState.isForeground && !state.isForeground) restartWatch();
    });
    return () => {
      isStarted = false;
      stopResume();
      stopBackground();
      restartWatch();
      setTrack(EMPTY_TRACK);
    };
  }

  function setFixInterval(newIntervalMs: number): void {
    intervalMs = newIntervalMs;
    restartWatch();
  }

  async function refreshPosition(): Promise<void> {
    const isCurrent = (position: Position | null): boolean =>
      position !== null && !position.isStale;
    if (isCurrent(updatePosition()) || !isLocationAvailable(store.getState().access)) return;

    let unsubscribe: Unsubscribe | undefined;
    const currentFixArrival = new Promise<void>((resolve) => {
      unsubscribe = store.subscribe(({ position }) => isCurrent(position) && resolve());
      location.getCurrentFix().then(handleFix, () => resolve());
    });
    await waitAtMost(currentFixArrival, REFRESH_TIMEOUT_MS);
    unsubscribe?.();
  }

  return {
    ...store,
    start,
    refreshPosition,
    updatePosition,
    requestAccess: () => applyAccess(location.requestAccess()),
    chooseCourse: (course) => setTrack(chooseCourse(track, course)),
    requestFrequentFixes() {
      setFixInterval(FREQUENT_INTERVAL_MS);
      return () => setFixInterval(DEFAULT_INTERVAL_MS);
    },
  };
}
