import type { RestArea } from '@/lib/feed/types';
import { hasCoordinates } from '@/lib/geo/coordinates';
import type { MapPin } from '@/lib/map/protocol';

export function getRestAreaPins(restAreas: RestArea[]): MapPin[] {
  return restAreas
    .filter(hasCoordinates)
    .map(({ id, lat, lon }) => ({ id, lat, lon, icon: 'cafe-outline', tone: 'accent' }));
}
