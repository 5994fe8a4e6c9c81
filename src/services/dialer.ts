import { openURL } from 'expo-linking';
import { normalizePhoneNumber } from '@/lib/contacts/phoneNumber';
import type { Dialer } from './types';

export const dialer: Dialer = {
  async dial(phoneNumber) {
    // canOpenURL is not consulted: it reports false for tel: without a manifest query.
    await openURL(`tel:${normalizePhoneNumber(phoneNumber)}`);
  },
};
