import fc from 'fast-check';
import type { Fix } from '@/lib/position/fix';
import { addFix, EMPTY_TRACK, type Track } from '@/lib/position/track';
import type { RoadLocation } from '@/lib/road/types';
import { HOUR_MS, SECOND_MS } from '@/lib/time';
import { getCentreLinePoint, getCoordinates, getKmLocation, moveCoordinates } from './roadFixtures';

export const START_TIME = Date.parse('2025-05-01T12:00:00Z');
/** Distance from the centre line to the right lane. */
const LANE_OFFSET_M = 10;

/** Offsets in the unit disc. The global fast-check seed makes them the same in every run. */
const NOISE_SAMPLES = fc.sample(
  fc.noBias(fc.record({ radiusPercent: fc.nat(100), bearing: fc.nat(359) })),
  997,
);

/** A fix with the chainage at which it was really taken. */
export interface SimulatedFix extends Fix {
  chainage: number;
}

export interface MovementOptions {
  startTime?: number;
  speedKmh?: number;
  intervalMs?: number;
  /** The largest position error. */
  noiseM?: number;
  /** False simulates a device that reports no speed, as Android does at a standstill. */
  reportsSpeed?: boolean;
}

/** An exact fix of a stationary car, on the centre line at D1 km 41.2 unless overridden. */
export function createFix(overrides: Partial<Fix> = {}): Fix {
  const coordinates = getCoordinates(getKmLocation('D1', 41.2));
  return { ...coordinates, accuracyM: 8, speedKmh: 0, timestamp: START_TIME, ...overrides };
}

export function addNoise<NoisyFix extends Fix>(fix: NoisyFix, noiseM: number): NoisyFix {
  const sampleIndex = Math.round(fix.timestamp / SECOND_MS) % NOISE_SAMPLES.length;
  const { radiusPercent, bearing } = NOISE_SAMPLES[sampleIndex]!;
  return { ...fix, ...moveCoordinates(fix, (noiseM * radiusPercent) / 100, bearing) };
}

/** Fixes at a constant speed in the right lane. The last one is at `to`. */
export function simulateMovement(
  from: RoadLocation,
  to: RoadLocation,
  {
    startTime = START_TIME,
    speedKmh = 110,
    intervalMs = SECOND_MS,
    noiseM = 0,
    reportsSpeed = true,
  }: MovementOptions = {},
): SimulatedFix[] {
  const sign = Math.sign(to.chainage - from.chainage);
  const stepKm = (speedKmh * intervalMs) / HOUR_MS;
  const stepCount = Math.floor(Math.abs(to.chainage - from.chainage) / stepKm);
  return Array.from({ length: stepCount + 1 }, (_, stepIndex) => {
    const chainage = to.chainage - sign * (stepCount - stepIndex) * stepKm;
    const centre = getCentreLinePoint({ road: to.road, chainage });
    const fix = {
      ...moveCoordinates(centre, LANE_OFFSET_M, centre.bearing + sign * 90),
      accuracyM: 8,
      speedKmh: reportsSpeed ? speedKmh : null,
      timestamp: startTime + stepIndex * intervalMs,
      chainage,
    };
    return addNoise(fix, noiseM);
  });
}

/** Fixes that follow `lastFix` at its location. */
export function simulateStandstill(
  lastFix: Fix,
  durationMs: number,
  { intervalMs = SECOND_MS, noiseM = 0, reportsSpeed = true }: MovementOptions = {},
): Fix[] {
  return Array.from({ length: Math.floor(durationMs / intervalMs) }, (_, index) => {
    const timestamp = lastFix.timestamp + (index + 1) * intervalMs;
    return addNoise({ ...lastFix, speedKmh: reportsSpeed ? 0 : null, timestamp }, noiseM);
  });
}

export function buildTrack(fixes: Fix[], initialTrack = EMPTY_TRACK): Track {
  return fixes.reduce(addFix, initialTrack);
}
