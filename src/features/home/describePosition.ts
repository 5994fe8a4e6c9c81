import type { TFunction } from 'i18next';
import { isLocationAvailable } from '@/context/stores/positionStore';
import type { Formatter } from '@/i18n/createFormatter';

import type { LocationAccess } from '@/lib/position/fix';
import type { Position } from '@/lib/position/getPosition';
import { isPositionAbroad } from '@/lib/position/isPositionAbroad';
import { findNeighbouringExits } from '@/lib/road/exits';
import { getDestination, getDistanceAhead } from '@/lib/road/network';
import type { RoadPosition } from '@/lib/road/types';

/** The texts of Home's position card. */
export interface PositionSummary {
  road?: { name: string; directionText: string };
  km?: { value: number; isApproximate: boolean };
  title?: string;
  message: string | null;
}

function describeNextExit(
  t: TFunction,
  formatter: Formatter,
  position: RoadPosition,
): string | null {
  const { direction, chainage } = position;
  const next = direction && findNeighbouringExits(position, direction).next;
  if (!direction || !next) return null;
  const distance = formatter.formatDistance(getDistanceAhead(chainage, next.chainage, direction));
  return t('home.nextExit', { name: next.name, distance });
}

export function describePosition(
  t: TFunction,
  formatter: Formatter,
  access: LocationAccess | null,
  position: Position | null,
): PositionSummary {
  if (!position) {
    return access === null || isLocationAvailable(access)
      ? { title: t('position.locating'), message: t('home.locatingHint') }
      : { title: t('position.unknown'), message: t('help.stillPossible') };
  }

  const { roadPosition, tunnel } = position;
  if (!roadPosition) {
    if (isPositionAbroad(position))
      return { title: t('position.abroad'), message: t('home.abroadHint') };
    return position.isInaccurate
      ? { title: t('position.roadUnknown'), message: t('home.inaccurateHint') }
      : { title: t('position.offMotorway'), message: t('home.offMotorwayHint') };
  }

  const { direction, km } = roadPosition;
  const road = {
    name: roadPosition.road,
    directionText: direction
      ? t('road.towards', { destination: getDestination(roadPosition, direction) })
      : t('road.directionUnknown'),
  };
  if (tunnel)
    return {
      road,
      title: t('road.tunnel', { name: tunnel.name }),
      message: t('position.tunnelNoSignal'),
    };
  if (position.isOutdated)
    return { road, title: t('position.locating'), message: t('position.movedSince') };

  const message = describeNextExit(t, formatter, roadPosition);
  if (km === null) return { road, title: t('road.noKm'), message };
  return { road, km: { value: km, isApproximate: position.isKmApproximate }, message };
}
