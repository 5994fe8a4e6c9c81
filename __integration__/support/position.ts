import type { Coordinates } from '@/lib/geo/coordinates';
import type { Fix } from '@/lib/position/fix';
import { getSection } from '@/lib/road/network';
import type { Direction } from '@/lib/road/types';
import { SECOND_MS } from '@/lib/time';
import { getChainageCoordinates, getKmChainage } from '../../dev/simulation/roadGeometry';
import { runAction } from './clock';
import { phone } from './phone';

/** A km marker, or a distance into a section that has no markers. */
export type RoadPoint = { road: string; km: number } | { sectionId: string; km: number };

/** Between Senec and Trnava, on a section with estimated km. */
export const D1_KM_41: RoadPoint = { road: 'D1', km: 41.2 };
export const OFF_MOTORWAY: Coordinates = { lat: 48.45, lon: 18.9 };

function getPointCoordinates(point: RoadPoint | Coordinates, offsetKm = 0): Coordinates {
  if ('lat' in point) return point;
  if ('road' in point) {
    return getChainageCoordinates(point.road, getKmChainage(point.road, point.km) + offsetKm);
  }
  const { road, chainageOffset } = getSection(point.sectionId);
  return getChainageCoordinates(road, chainageOffset + point.km + offsetKm);
}

/** A current fix of a stationary car, unless overridden. */
export function createFix(point: RoadPoint | Coordinates, overrides: Partial<Fix> = {}): Fix {
  const fields = { accuracyM: 8, speedKmh: 0, timestamp: Date.now() };
  return { ...getPointCoordinates(point), ...fields, ...overrides };
}

/** One fix, which gives no direction of travel. */
export function deliverFix(
  point: RoadPoint | Coordinates,
  overrides?: Partial<Fix>,
): Promise<void> {
  return runAction(() => phone.location.deliverFix(createFix(point, overrides)));
}

/** Two fixes 100 m apart, so the direction is known. The car stops unless `overrides` has a speed. */
export function arriveAt(
  point: RoadPoint,
  direction: Direction = 'A',
  overrides?: Partial<Fix>,
): Promise<void> {
  const origin = getPointCoordinates(point, direction === 'A' ? -0.1 : 0.1);
  const timestamp = Date.now() - 4 * SECOND_MS;
  return runAction(() => {
    phone.location.deliverFix(createFix(origin, { speedKmh: 90, timestamp }));
    phone.location.deliverFix(createFix(point, overrides));
  });
}

/** The coordinates as the SMS has them. */
export function formatSmsCoordinates(point: RoadPoint | Coordinates): string {
  const { lat, lon } = getPointCoordinates(point);
  return `${lat.toFixed(5)},${lon.toFixed(5)}`;
}
