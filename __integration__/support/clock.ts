import { setImmediate as flushPromises } from 'node:timers/promises';
import { act } from '@testing-library/react-native';
import { SECOND_MS } from '@/lib/time';
import { phone } from './phone';

/** The longest chain of render, effect and zero-delay timer is the launch. */
const SETTLE_ROUND_COUNT = 6;
const CLOCK_TICK_MS = 10 * SECOND_MS;

async function runTimers(durationMs: number): Promise<void> {
  jest.advanceTimersByTime(durationMs);
  await flushPromises();
  await Promise.allSettled(phone.feed.pendingRequests.splice(0));
  await flushPromises();
}

/** Runs `action`, then everything that follows from it without a delay. */
export async function runAction(action: () => unknown): Promise<void> {
  await act(async () => void (await action()));
  await waitUntilSettled();
}

export async function waitUntilSettled(): Promise<void> {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round++) await act(() => runTimers(1));
}

/** Advances in steps, so that a request is answered before its timeout fires. */
export function advanceTime(durationMs: number): Promise<void> {
  return runAction(async () => {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= SECOND_MS) {
      await runTimers(Math.min(remainingMs, SECOND_MS));
    }
  });
}

/** Changes the time of day without running any timer. */
export function shiftClock(offsetMs: number): void {
  jest.setSystemTime(Date.now() + offsetMs);
}

/** Lets `durationMs` pass, but runs only the timers of its last 10 s: one tick of the app's clock. */
export function skipTime(durationMs: number): Promise<void> {
  shiftClock(durationMs - CLOCK_TICK_MS);
  return advanceTime(CLOCK_TICK_MS);
}
