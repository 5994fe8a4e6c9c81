import type { SiteCategory } from '@/lib/feed/types';
import type { MapPinIcon } from '@/lib/map/protocol';

export const SITE_ICONS: Record<SiteCategory, MapPinIcon> = {
  castle: 'castle',
  nature: 'leaf-outline',
  spa: 'water-outline',
  museum: 'landmark',
  city: 'business-outline',
  other: 'location-outline',
};
