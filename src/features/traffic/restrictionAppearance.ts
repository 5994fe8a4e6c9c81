import type { RestrictionType, Severity } from '@/lib/feed/types';
import type { MapPinIcon, MapTone } from '@/lib/map/protocol';
import type { RestrictionEntry } from '@/lib/traffic/listRestrictions';

export const RESTRICTION_ICONS: Record<RestrictionType, MapPinIcon> = {
  closure: 'ban-outline',
  lane_closure: 'traffic-cone',
  accident: 'car-outline',
  works: 'construction',
  weather: 'rainy-outline',
  other: 'warning-outline',
};

export const SEVERITY_TONES: Record<Severity, MapTone> = {
  high: 'danger',
  medium: 'warning',
  low: 'accent',
};

export function getRestrictionTone({ restriction, phase }: RestrictionEntry): MapTone {
  return phase === 'active' ? SEVERITY_TONES[restriction.severity] : 'neutral';
}
