import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { EmptyView } from '@/components/ui/EmptyView';
import type { Feed } from '@/hooks/useFeed';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useIsOnline } from '@/hooks/useSystem';
import { FeedUnavailable } from './FeedUnavailable';

interface MissingItemScreenProps {
  title: string;
  feed: Feed;
  /** The cache itself shows that the item has ended. */
  hasExpired?: boolean;
}

/** A detail screen whose item is not in the cache. Only a current list proves that it is gone. */
export function MissingItemScreen({ title, feed, hasExpired }: MissingItemScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isCurrent = useIsOnline() && feed.syncedAt !== null && !feed.isSyncing && !feed.hasFailed;
  return (
    <Screen title={title}>
      <ScrollContent>
        {isCurrent || hasExpired ? (
          <EmptyView
            icon="file-tray-outline"
            title={t('feed.removedTitle')}
            message={t('feed.removedMessage')}
            action={{ label: t('feed.goBack'), onPress: () => navigation.goBack() }}
          />
        ) : (
          <FeedUnavailable feed={feed} />
        )}
      </ScrollContent>
    </Screen>
  );
}
