import { AccessibilityInfo, AppState, BackHandler, type AppStateStatus } from 'react-native';
import { createEmitter } from '../../dev/fakes/createEmitter';

type BackListener = () => boolean | null | undefined;

export interface FakeOperatingSystem {
  /** On by default, so that sheets and toasts appear and disappear at once. */
  isMotionReduced: boolean;
  /** The texts that the screen reader was asked to speak. */
  announcements: string[];
  setAppState(appState: AppStateStatus): void;
  pressBack(): void;
}

/** Connects the React Native modules that have no native side in Jest. */
export function createFakeOperatingSystem(): FakeOperatingSystem {
  const appStates = createEmitter<AppStateStatus>();
  const backListeners = new Set<BackListener>();
  const system: FakeOperatingSystem = {
    isMotionReduced: true,
    announcements: [],
    setAppState: appStates.emit,
    // As on Android, the newest listener is called first, until one returns true.
    pressBack: () => void [...backListeners].reverse().some((listener) => listener()),
  };

  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_event, listener) => ({ remove: appStates.subscribe(listener) }));
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    backListeners.add(listener as BackListener);
    return { remove: () => backListeners.delete(listener as BackListener) };
  });
  jest
    .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
    .mockImplementation(async () => system.isMotionReduced);
  jest
    .spyOn(AccessibilityInfo, 'announceForAccessibility')
    .mockImplementation((text) => void system.announcements.push(text));
  return system;
}
