import type { ContactGroup } from '@/lib/feed/types';

export const PATROL_NUMBER = '0800100007';
export const EMERGENCY_NUMBER = '112';

/** Each `id` is also the translation key of the label. docs/road-data.md lists the sources. */
export const BUNDLED_CONTACTS = [
  { id: 'patrol', group: 'patrol', phone: PATROL_NUMBER, tollFree: true },
  { id: 'emergency', group: 'emergency', phone: EMERGENCY_NUMBER, tollFree: true },
  { id: 'fire', group: 'emergency', phone: '150', tollFree: true },
  { id: 'ambulance', group: 'emergency', phone: '155', tollFree: true },
  { id: 'police', group: 'emergency', phone: '158', tollFree: true },
  { id: 'mountainRescue', group: 'emergency', phone: '18300', tollFree: false },
  { id: 'pr1bina', group: 'operator', phone: '0800333333', tollFree: true },
  { id: 'vignette', group: 'info_line', phone: '+421232777777', tollFree: false },
] as const satisfies { id: string; group: ContactGroup; phone: string; tollFree: boolean }[];

export type BundledContactId = (typeof BUNDLED_CONTACTS)[number]['id'];
