import type { Contact } from '@/lib/feed/types';
import { createFeedItem } from '../../../test-support/feedItems';
import {
  findOperatorContact,
  getPatrolNumber,
  getPatrolSmsNumber,
  groupContacts,
  mergeContacts,
} from './mergeContacts';

const CONFIGURED_NUMBER = '+421000000001';

function createContact(group: string, phone: string, overrides: Partial<Contact> = {}): Contact {
  return createFeedItem('contacts', { id: phone, group, phone, ...overrides });
}

function listPhones(feedContacts: Contact[], group: string): string[] {
  return mergeContacts(feedContacts, (id) => id)
    .filter((contact) => contact.group === group)
    .map(({ phone }) => phone);
}

describe('the SMS recipient', () => {
  it("is the feed's smsCapable patrol contact", () => {
    const contacts = [createContact('patrol', '+421000000002', { smsCapable: true })];

    expect(getPatrolSmsNumber(contacts, CONFIGURED_NUMBER)).toBe('+421000000002');
  });

  it.each([
    ['the 0800 line', createContact('patrol', '0800100007')],
    ['112', createContact('patrol', '112', { smsCapable: true })],
    ['another group', createContact('operator', '+421000000002', { smsCapable: true })],
  ])('is the configured number, not %s', (_, contact) => {
    expect(getPatrolSmsNumber([contact], CONFIGURED_NUMBER)).toBe(CONFIGURED_NUMBER);
  });
});

describe("the patrol's phone number", () => {
  it('follows the feed', () => {
    const contacts = [createContact('patrol', '0800000003')];

    expect(getPatrolNumber(contacts)).toBe('0800000003');
    expect(listPhones(contacts, 'patrol')).toEqual(['0800000003']);
  });

  it('stays when the feed has only an SMS number', () => {
    const contacts = [createContact('patrol', '+421000000002', { smsCapable: true })];

    expect(getPatrolNumber(contacts)).toBe('0800100007');
    expect(listPhones(contacts, 'patrol')).toEqual(['0800100007', '+421000000002']);
  });
});

describe('mergeContacts', () => {
  it('never removes 112', () => {
    expect(listPhones([createContact('emergency', '159')], 'emergency')).toContain('112');
  });

  it('replaces a bundled group that the feed supplies', () => {
    expect(listPhones([createContact('operator', '0800000004')], 'operator')).toEqual([
      '0800000004',
    ]);
  });

  it('lists a bundled number once, with its translated label', () => {
    const contacts = mergeContacts([createContact('emergency', '112')], (id) => `label of ${id}`);

    expect(contacts.filter(({ phone }) => phone === '112')).toMatchObject([
      { label: 'label of emergency' },
    ]);
  });
});

it('orders the known groups first and leaves out empty ones', () => {
  const contacts = ['towing', 'border', 'patrol'].map((group) => createContact(group, '100'));

  expect(groupContacts(contacts).map(({ group }) => group)).toEqual(['patrol', 'border', 'towing']);
});

it("finds an operator's contact by the name in its label", () => {
  const contact = createContact('operator', '0800000004', { label: 'Operator of the D4/R7' });

  expect(findOperatorContact([contact], 'd4r7')).toBe(contact);
  expect(findOperatorContact([contact], 'pr1bina')).toBeNull();
});
