import { CONTACT_GROUPS, type Contact } from '@/lib/feed/types';
import type { RoadOperator } from '@/lib/road/types';
import {
  BUNDLED_CONTACTS,
  EMERGENCY_NUMBER,
  PATROL_NUMBER,
  type BundledContactId,
} from './bundledContacts';

export const OPERATOR_NAMES: Record<RoadOperator, string> = {
  nds: 'NDS',
  pr1bina: 'PR1BINA',
  d4r7: 'D4R7',
};

/** A patrol contact marked `smsCapable` may be an SMS gateway, and 112 is never the patrol. */
function findPatrolContact(contacts: Contact[], isSmsCapable: boolean): Contact | undefined {
  return contacts.find(
    ({ group, smsCapable, phone }) =>
      group === 'patrol' && smsCapable === isSmsCapable && phone !== EMERGENCY_NUMBER,
  );
}

export function getPatrolNumber(feedContacts: Contact[]): string {
  return findPatrolContact(feedContacts, false)?.phone ?? PATROL_NUMBER;
}

export function getPatrolSmsNumber(feedContacts: Contact[], configuredNumber: string): string {
  return findPatrolContact(feedContacts, true)?.phone ?? configuredNumber;
}

/**
 * The feed's contacts replace the bundled ones group by group, except that the emergency numbers
 * and the number that calls the patrol always stay. A bundled number keeps its translated label.
 */
export function mergeContacts(
  feedContacts: Contact[],
  getLabel: (id: BundledContactId) => string,
): Contact[] {
  const patrolNumber = getPatrolNumber(feedContacts);
  const bundledContacts = BUNDLED_CONTACTS.filter(
    ({ group, phone }) =>
      group === 'emergency' ||
      phone === patrolNumber ||
      feedContacts.some((contact) => contact.phone === phone) ||
      !feedContacts.some((contact) => contact.group === group),
  ).map((contact) => ({
    ...contact,
    id: `bundled-${contact.id}`,
    label: getLabel(contact.id),
    smsCapable: false,
  }));
  const additionalContacts = feedContacts.filter(
    (contact) => !bundledContacts.some(({ phone }) => phone === contact.phone),
  );
  return [...bundledContacts, ...additionalContacts];
}

/** The known groups in their fixed order, then any others as received. */
export function groupContacts(contacts: Contact[]): { group: string; contacts: Contact[] }[] {
  const groups = new Set([...CONTACT_GROUPS, ...contacts.map(({ group }) => group)]);
  return [...groups]
    .map((group) => ({ group, contacts: contacts.filter((contact) => contact.group === group) }))
    .filter((section) => section.contacts.length > 0);
}

/** The feed has no operator field, so the contact is recognised by the name in its label. */
export function findOperatorContact(contacts: Contact[], operator: RoadOperator): Contact | null {
  const contact = contacts.find(
    ({ group, label }) =>
      group === 'operator' &&
      label
        .toUpperCase()
        .replace(/[\s/-]/g, '')
        .includes(OPERATOR_NAMES[operator]),
  );
  return contact ?? null;
}
