import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/AppContext';
import { getPatrolNumber, getPatrolSmsNumber, mergeContacts } from '@/lib/contacts/mergeContacts';
import type { Contact } from '@/lib/feed/types';
import { useFeed } from './useFeed';

export function useContacts(): Contact[] {
  const { t } = useTranslation();
  const { items } = useFeed('contacts');
  return useMemo(() => mergeContacts(items, (id) => t(`contacts.bundled.${id}`)), [items, t]);
}

export function usePatrolNumbers(): { phoneNumber: string; smsNumber: string } {
  const { config } = useServices();
  const { items } = useFeed('contacts');
  return {
    phoneNumber: getPatrolNumber(items),
    smsNumber: getPatrolSmsNumber(items, config.patrolSmsNumber),
  };
}
