import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineAlert } from '@/components/ui/InlineAlert';
import { useFormatter } from '@/context/LanguageProvider';
import type { Feed } from '@/hooks/useFeed';
import { useIsOnline, useNow } from '@/hooks/useSystem';

/** Says when a cached list may be out of date, and how many of its rows could not be shown. */
export function FeedNotices({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const now = useNow();
  if (feed.syncedAt === null) return null;
  const time = formatter.formatTime(feed.syncedAt, now);
  return (
    <>
      {!isOnline && (
        <InlineAlert icon="cloud-offline-outline" title={t('feed.offlineCache', { time })} />
      )}
      {isOnline && feed.hasFailed && (
        <InlineAlert icon="time-outline" title={t('feed.failedCache', { time })} />
      )}
      {feed.rejectedCount > 0 && (
        <InlineAlert
          icon="alert-circle-outline"
          title={t('feed.rejectedItems', { count: feed.rejectedCount })}
        />
      )}
    </>
  );
}
