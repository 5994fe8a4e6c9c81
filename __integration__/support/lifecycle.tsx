import { render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import type { Services } from '@/services/types';
import { runAction, shiftClock, waitUntilSettled } from './clock';
import { getServices, phone } from './phone';
import { storeRecords, type StoredRecords } from './records';

/** Starts the app on whatever the phone has stored. */
export async function startApp(serviceOverrides: Partial<Services> = {}): Promise<void> {
  render(<App services={{ ...getServices(), ...serviceOverrides }} />);
  await waitUntilSettled();
}

/** Starts the app on Home, for a user who has accepted the safety notice and has `records`. */
export async function launchApp(records: StoredRecords = {}): Promise<void> {
  await storeRecords(records);
  await startApp();
}

/** Ends the process, with its pending timers, and starts the app again after `downtimeMs`. */
export async function restartApp(downtimeMs = 0): Promise<void> {
  const restartTime = Date.now() + downtimeMs;
  screen.unmount();
  // This also resets the fake clock.
  jest.clearAllTimers();
  jest.setSystemTime(restartTime);
  await startApp();
}

export function moveToBackground(): Promise<void> {
  return runAction(() => phone.system.setAppState('background'));
}

export function moveToForeground(): Promise<void> {
  return runAction(() => phone.system.setAppState('active'));
}

/** No timer runs during `durationMs`, as when the system suspends the app. */
export async function suspendApp(durationMs: number): Promise<void> {
  await moveToBackground();
  shiftClock(durationMs);
  await moveToForeground();
}

export function setOnline(isOnline: boolean): Promise<void> {
  return runAction(() => phone.connectivity.setOnline(isOnline));
}
