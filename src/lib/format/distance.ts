import type { UnitSystem } from '@/lib/records/types';

export const KM_PER_MILE = 1.609344;

export interface RoundedDistance {
  value: number;
  fractionDigits: number;
  unit: 'km' | 'mi';
}

/** One decimal below 10 km or miles, whole numbers above. The sign is dropped. */
export function roundDistance(distanceKm: number, units: UnitSystem): RoundedDistance {
  const exactValue = Math.abs(units === 'metric' ? distanceKm : distanceKm / KM_PER_MILE);
  const fractionDigits = exactValue < 9.95 ? 1 : 0;
  return {
    value: Number(exactValue.toFixed(fractionDigits)),
    fractionDigits,
    unit: units === 'metric' ? 'km' : 'mi',
  };
}
