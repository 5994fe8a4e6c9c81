import type { TFunction } from 'i18next';
import type { FeedDirection } from '@/lib/feed/types';
import { joinParts } from '@/lib/format/text';
import type { VehicleProfile } from '@/lib/records/types';
import { getItemDestination, type RoadFeedItem } from '@/lib/road/locateFeedItem';
import { getRoadDestinations, getSection } from '@/lib/road/network';
import type { RoadLocation } from '@/lib/road/types';
import { isVehicleColour } from '@/lib/vehicles/vehicleForm';
import type { Formatter } from './createFormatter';

/** "to Trnava" or "both ways". */
export function getDirectionLabel(
  t: TFunction,
  item: RoadFeedItem & { direction: FeedDirection },
): string {
  if (item.direction === 'both') return t('road.bothWays');
  const destination = getItemDestination(item, item.direction);
  return destination ? t('road.towards', { destination }) : t(`road.kmDirection.${item.direction}`);
}

/** "Bratislava – Košice", or empty for a road that is not bundled. */
export function getRoadName(road: string): string {
  const destinations = getRoadDestinations(road);
  return destinations ? `${destinations.B} – ${destinations.A}` : '';
}

/** "km 41.2" or "about km 41.2". */
export function getKmLabel(
  t: TFunction,
  formatter: Formatter,
  km: number,
  isApproximate: boolean,
): string {
  return joinParts([isApproximate && t('road.about'), formatter.formatKm(km)], ' ');
}

/** The km of a point on the road reference, to 100 m. Null where the section has no markers. */
export function getLocationKmLabel(
  t: TFunction,
  formatter: Formatter,
  { km, sectionId }: RoadLocation,
): string | null {
  if (km === null) return null;
  const isEstimated = getSection(sectionId).kmQuality !== 'official';
  return getKmLabel(t, formatter, Number(km.toFixed(1)), isEstimated);
}

export function getColourLabel(t: TFunction, colour: string): string {
  return isVehicleColour(colour) ? t(`colours.${colour}`) : colour;
}

/** "Škoda Octavia · red". */
export function getVehicleLabel(t: TFunction, vehicle: VehicleProfile): string {
  return joinParts([vehicle.description, getColourLabel(t, vehicle.colour)]);
}
