export const FEED_DIRECTIONS = ['A', 'B', 'both'] as const;
export type FeedDirection = (typeof FEED_DIRECTIONS)[number];

export const RESTRICTION_TYPES = [
  'closure',
  'lane_closure',
  'accident',
  'works',
  'weather',
  'other',
] as const;
export type RestrictionType = (typeof RESTRICTION_TYPES)[number];

export const RESTRICTION_STATUSES = ['active', 'ended'] as const;

export const SEVERITIES = ['low', 'medium', 'high'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const SITE_CATEGORIES = ['castle', 'nature', 'spa', 'museum', 'city', 'other'] as const;
export type SiteCategory = (typeof SITE_CATEGORIES)[number];

export const REST_AREA_SERVICES = [
  'fuel',
  'ev_charging',
  'restaurant',
  'toilets',
  'shower',
  'truck_parking',
  'shop',
] as const;
export type RestAreaService = (typeof REST_AREA_SERVICES)[number];

export const CONTACT_GROUPS = ['patrol', 'emergency', 'operator', 'border', 'info_line'] as const;
export type ContactGroup = (typeof CONTACT_GROUPS)[number];

/** `light` is up to 3.5 t. */
export const VEHICLE_CLASSES = ['light', 'heavy'] as const;
export type VehicleClass = (typeof VEHICLE_CLASSES)[number];

export const CHARGE_TYPES = ['vignette', 'e_toll'] as const;
export type ChargeType = (typeof CHARGE_TYPES)[number];
