import { getRoadSections } from './network';
import { getSectionLocation } from './sectionLocation';
import type { RoadLocation } from './types';

/** The location of a km marker, or null where the reference has no markers for that km. */
export function locateKm(road: string, km: number): RoadLocation | null {
  const section = getRoadSections(road).find(
    ({ kmQuality, kmFrom, kmTo }) => kmQuality !== 'unknown' && km >= kmFrom && km <= kmTo,
  );
  return section ? getSectionLocation(section, km) : null;
}
