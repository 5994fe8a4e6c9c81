import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/ui/EmptyView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useStores } from '@/context/AppContext';
import type { Feed } from '@/hooks/useFeed';
import { useIsOnline } from '@/hooks/useSystem';
import { FEED_ENDPOINTS } from '@/lib/feed/types';

/** Stands for content that has not loaded: a skeleton during a sync, else a retry button. */
export function FeedUnavailable({
  feed,
  hasImages,
}: {
  feed: Feed;
  hasImages?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const isOnline = useIsOnline();
  if (feed.isSyncing) return <Skeleton hasImages={hasImages} />;
  return (
    <EmptyView
      icon="cloud-offline-outline"
      tone="warning"
      title={t(isOnline ? 'feed.notLoadedTitle' : 'feed.offlineTitle')}
      message={t(isOnline ? 'feed.notLoadedMessage' : 'feed.offlineMessage')}
      action={{ label: t('common.retry'), onPress: () => void stores.feed.sync(FEED_ENDPOINTS) }}
    />
  );
}
