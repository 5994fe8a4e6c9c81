import { useCoordinates } from '@/hooks/usePosition';
import type { Coordinates } from '@/lib/geo/coordinates';

/** About 1 km, which keeps the list from reordering with every fix. */
const ORIGIN_FRACTION_DIGITS = 2;

/** The point from which the distances to sights are measured. */
export function useSiteOrigin(): Coordinates | null {
  return useCoordinates(ORIGIN_FRACTION_DIGITS);
}
