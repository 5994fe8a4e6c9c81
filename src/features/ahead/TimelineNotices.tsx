import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedNotices } from '@/components/feed/FeedNotices';
import { InlineAlert } from '@/components/ui/InlineAlert';
import { useStores } from '@/context/AppContext';
import { useActiveRestrictions } from '@/hooks/useActiveRestrictions';
import { useFeed } from '@/hooks/useFeed';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { hasUnlocatedItems } from '@/lib/ahead/routeItems';
import type { RouteOrigin } from '@/lib/ahead/routeOrigin';
import { FEED_ENDPOINTS } from '@/lib/feed/types';
import { getSection } from '@/lib/road/network';

/** Says what the timeline lacks: current feed content, unlocated restrictions, or km markers. */
export function TimelineNotices({ origin }: { origin: RouteOrigin }): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const feed = useFeed('restrictions');
  const navigation = useTabNavigation();
  const restrictions = useActiveRestrictions();
  const hasNoMarkers = getSection(origin.location.sectionId).kmQuality === 'unknown';
  return (
    <>
      <FeedNotices feed={feed} />
      {feed.syncedAt === null && feed.isSyncing && (
        <InlineAlert tone="neutral" icon="sync-outline" title={t('ahead.loading')} />
      )}
      {feed.syncedAt === null && !feed.isSyncing && (
        <InlineAlert
          icon="cloud-offline-outline"
          title={t('ahead.notLoaded')}
          action={{
            label: t('common.retry'),
            onPress: () => void stores.feed.sync(FEED_ENDPOINTS),
          }}
        />
      )}
      {hasUnlocatedItems(restrictions, origin) && (
        <InlineAlert
          icon="warning-outline"
          title={t('ahead.unlocated')}
          action={{
            label: t('traffic.title'),
            onPress: () => navigation.navigate('Traffic'),
          }}
        />
      )}
      {hasNoMarkers && (
        <InlineAlert tone="neutral" icon="information-circle-outline" title={t('ahead.noKm')} />
      )}
    </>
  );
}
