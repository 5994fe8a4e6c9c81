import { parseKm } from '@/lib/help/manualLocation';
import type { Fix } from '@/lib/position/fix';
import { getContinuousSpans, isInSpan } from '@/lib/road/spans';
import { getRoadTunnels } from '@/lib/road/tunnels';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import type { LocationService } from '@/services/types';
import { createFakeLocation } from '../fakes/fakeLocation';
import { devSettings, type DevSettings } from './devSettings';
import { getChainageCoordinates, getKmChainage, locateChainage } from './roadGeometry';

const APPROACH = { distanceKm: 0.1, durationMs: 4 * SECOND_MS, speedKmh: 90 };
const STALE_AGE_MS = 4 * MINUTE_MS;
/** The last fix before the Ovčiarsko tunnel. */
const TUNNEL_ENTRY = { road: 'D1', km: { A: 189.4, B: 191.9 }, ageMs: 2 * MINUTE_MS };
const FIXED_COORDINATES: Partial<Record<DevSettings['position'], { lat: number; lon: number }>> = {
  'off-motorway': { lat: 48.45862, lon: 18.89299 },
  abroad: { lat: 48.20849, lon: 16.37208 },
};
const PLACEMENT_SETTINGS = [
  'position',
  'road',
  'km',
  'direction',
  'accuracyM',
  'fixAge',

  'locationAccess',
] as const;

interface Car {
  road: string;
  chainage: number;
  /** 1 towards higher km, -1 towards lower km. */
  sign: number;
}

function createCar({ position, road, km, direction }: DevSettings): Car {
  const sign = direction === 'B' ? -1 : 1;
  if (position !== 'tunnel') return { road, sign, chainage: getKmChainage(road, parseKm(km) ?? 0) };
  const entryKm = TUNNEL_ENTRY.km[sign > 0 ? 'A' : 'B'];
  return { road: TUNNEL_ENTRY.road, sign, chainage: getKmChainage(TUNNEL_ENTRY.road, entryKm) };
}

function createFix(settings: DevSettings, car: Car, speedKmh: number, ageMs: number): Fix {
  return {
    ...(FIXED_COORDINATES[settings.position] ?? getChainageCoordinates(car.road, car.chainage)),
    accuracyM: Number(settings.accuracyM),
    speedKmh,
    timestamp: Date.now() - ageMs,
  };
}

/** Two fixes, which give the direction. For an unknown direction both are at the same point. */
function createArrivalFixes(settings: DevSettings, car: Car): Fix[] {
  const isTunnel = settings.position === 'tunnel';
  const ageMs = isTunnel ? TUNNEL_ENTRY.ageMs : settings.fixAge === 'live' ? 0 : STALE_AGE_MS;
  const approachKm = settings.direction === 'unknown' ? 0 : APPROACH.distanceKm * car.sign;
  const speedKmh = isTunnel ? APPROACH.speedKmh : Number(settings.speedKmh);
  const approachingCar = { ...car, chainage: car.chainage - approachKm };
  return [
    createFix(settings, approachingCar, APPROACH.speedKmh, ageMs + APPROACH.durationMs),
    createFix(settings, car, speedKmh, ageMs),
  ];
}

/** Like the real one, the simulated receiver has no signal in a tunnel or in a gap of the road. */
function hasSignal({ road, chainage }: Car): boolean {
  const location = { ...locateChainage(road, chainage), chainage };
  return (
    getContinuousSpans(road).some((span) => isInSpan(location, span)) &&
    !getRoadTunnels(road).some((tunnel) => isInSpan(location, tunnel))
  );
}

/** A location service whose fixes follow the control panel. */
export function createSimulatedLocation(): LocationService {
  const location = createFakeLocation();
  let car = createCar(devSettings.getState());
  let hasArrived = false;
  location.access = devSettings.getState().locationAccess;

  function emitFixes(): void {
    const settings = devSettings.getState();
    if (location.watchIntervalMs === null || settings.position === 'no-fix') return;
    if (!hasArrived) {
      createArrivalFixes(settings, car).forEach(location.deliverFix);
      hasArrived = true;
    } else if (settings.position !== 'tunnel' && settings.fixAge === 'live' && hasSignal(car)) {
      location.deliverFix(createFix(settings, car, Number(settings.speedKmh), 0));
    }
  }

  setInterval(() => {
    const distanceKm = Number(devSettings.getState().speedKmh) / 3600;
    car = { ...car, chainage: car.chainage + distanceKm * car.sign };
    emitFixes();
  }, SECOND_MS);

  devSettings.subscribe((settings, previousSettings) => {
    if (PLACEMENT_SETTINGS.some((name) => settings[name] !== previousSettings[name])) {
      location.access = settings.locationAccess;
      car = createCar(settings);
      hasArrived = false;
    }
    emitFixes();
  });

  return {
    getAccess: location.getAccess,
    getCurrentFix: location.getCurrentFix,
    requestAccess() {
      hasArrived = false;
      return location.requestAccess();
    },
    watchFixes(intervalMs, onFix) {
      const stopWatch = location.watchFixes(intervalMs, onFix);
      setTimeout(emitFixes);
      return stopWatch;
    },
  };
}
