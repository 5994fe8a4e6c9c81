import type { Contact, ContactGroup } from '@/lib/feed/types';
import { createSlug } from './context';

/** No Slovak number has 000 after the country code, so these cannot connect. */
const FICTIONAL_PREFIX = '+421 000 000';

function createContact(
  group: ContactGroup,
  label: string,
  phone: string,
  { tollFree = false, smsCapable = false } = {},
): Contact {
  return { id: `contact-${createSlug(label)}`, group, label, phone, tollFree, smsCapable };
}

export function createContacts(): Contact[] {
  return [
    createContact('patrol', 'Motorway patrol', '0800 100 007', { tollFree: true }),
    createContact('patrol', 'Patrol SMS line', `${FICTIONAL_PREFIX} 100`, { smsCapable: true }),
    createContact('emergency', 'European emergency number', '112', { tollFree: true }),
    createContact('operator', 'Operations centre', `${FICTIONAL_PREFIX} 200`),
    createContact('operator', 'D4R7 control room', `${FICTIONAL_PREFIX} 201`),
    createContact('border', 'Brodské crossing (Czechia)', `${FICTIONAL_PREFIX} 300`),
    createContact('border', 'Jarovce crossing (Austria)', `${FICTIONAL_PREFIX} 301`),
    createContact('border', 'Čunovo crossing (Hungary)', `${FICTIONAL_PREFIX} 302`),
    createContact('info_line', 'Road conditions', `${FICTIONAL_PREFIX} 400`),
    createContact('info_line', 'E-toll customer line', `${FICTIONAL_PREFIX} 401`),
  ];
}
