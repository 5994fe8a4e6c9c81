import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedNotices } from '@/components/feed/FeedNotices';
import { useFeedRefresh } from '@/components/feed/useFeedRefresh';
import { Screen, ScrollContent } from '@/components/Screen';
import { Typography } from '@/components/ui/Typography';
import { ContactGroupCard } from '@/features/contacts/ContactGroupCard';
import { useContacts } from '@/hooks/useContacts';
import { useFeed } from '@/hooks/useFeed';
import { groupContacts } from '@/lib/contacts/mergeContacts';

export function ContactsScreen(): ReactNode {
  const { t } = useTranslation();
  const feed = useFeed('contacts');
  const groups = groupContacts(useContacts());
  const refreshControl = useFeedRefresh();
  return (
    <Screen title={t('contacts.title')}>
      <ScrollContent refreshControl={refreshControl}>
        <FeedNotices feed={feed} />
        {groups.map(({ group, contacts }) => (
          <ContactGroupCard key={group} group={group} contacts={contacts} />
        ))}
        <Typography variant="caption" color="textSecondary">
          {t('contacts.abroadNote')}
        </Typography>
      </ScrollContent>
    </Screen>
  );
}
