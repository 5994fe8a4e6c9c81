import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedNotices } from '@/components/feed/FeedNotices';
import { ListHeader } from '@/components/feed/ListHeader';
import { useFeedRefresh } from '@/components/feed/useFeedRefresh';
import { ListScreen } from '@/components/ListScreen';
import { Typography } from '@/components/ui/Typography';
import { VirtualList } from '@/components/VirtualList';
import { ContactItem, type ContactRow } from '@/features/contacts/ContactItem';
import { useContacts } from '@/hooks/useContacts';
import { useFeed } from '@/hooks/useFeed';
import { groupContacts } from '@/lib/contacts/mergeContacts';

export function ContactsScreen(): ReactNode {
  const { t } = useTranslation();
  const feed = useFeed('contacts');
  const refreshControl = useFeedRefresh();
  const rows = groupContacts(useContacts()).flatMap(({ contacts }) =>
    contacts.map((contact, index): ContactRow => ({
      contact,
      isFirstOfGroup: index === 0,
      isLastOfGroup: index === contacts.length - 1,
    })),
  );
  return (
    <ListScreen title={t('contacts.title')}>
      <ListHeader>
        <FeedNotices feed={feed} />
      </ListHeader>
      <VirtualList
        isContinuous
        data={rows}
        keyExtractor={({ contact }) => contact.id}
        renderItem={({ item }) => <ContactItem {...item} />}
        refreshControl={refreshControl}
        ListFooterComponent={
          <Typography variant="caption" color="textSecondary">
            {t('contacts.abroadNote')}
          </Typography>
        }
      />
    </ListScreen>
  );
}
