import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedUnavailable } from '@/components/feed/FeedUnavailable';
import { useFeedRefresh } from '@/components/feed/useFeedRefresh';
import { EmptyView } from '@/components/ui/EmptyView';
import { VirtualList } from '@/components/VirtualList';
import { useFeed } from '@/hooks/useFeed';
import type { RouteOrigin } from '@/lib/ahead/routeOrigin';
import type { FeedEndpoint } from '@/lib/feed/types';
import { TimelineRow } from './TimelineRow';
import { useFrozenOrigin } from './useFrozenOrigin';
import { useTimeline, type TimelineFilter } from './useTimeline';

const ENDPOINT_BY_FILTER: Partial<Record<TimelineFilter, FeedEndpoint>> = {
  traffic: 'restrictions',
  stops: 'rest-areas',
  cameras: 'cameras',
};

interface TimelineListProps {
  origin: RouteOrigin;
  filter: TimelineFilter;
  onClearFilter: () => void;
}

/** Its parent remounts it when the road, direction or filter changes. */
export function TimelineList({ origin, filter, onClearFilter }: TimelineListProps): ReactNode {
  const { t } = useTranslation();
  const refreshControl = useFeedRefresh();
  const feed = useFeed(ENDPOINT_BY_FILTER[filter] ?? 'restrictions');
  const { listOrigin, scrollHandlers } = useFrozenOrigin(origin);
  const items = useTimeline(listOrigin, filter);
  return (
    <VirtualList
      {...scrollHandlers}
      isContinuous
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item, index }) => (
        <TimelineRow
          timelineItem={item}
          origin={origin}
          isFirst={index === 0}
          isLast={index === items.length - 1}
        />
      )}
      refreshControl={refreshControl}
      ListEmptyComponent={
        feed.syncedAt === null ? (
          <FeedUnavailable feed={feed} />
        ) : (
          <EmptyView
            icon="funnel-outline"
            title={t('ahead.emptyTitle')}
            message={t('ahead.emptyMessage')}
            action={{ label: t('feed.clearFilters'), onPress: onClearFilter }}
          />
        )
      }
    />
  );
}
