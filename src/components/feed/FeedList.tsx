import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, type EmptyViewProps } from '@/components/ui/EmptyView';
import { VirtualList, type VirtualListProps } from '@/components/VirtualList';
import type { Feed } from '@/hooks/useFeed';
import { FeedUnavailable } from './FeedUnavailable';
import { useFeedRefresh } from './useFeedRefresh';

interface FeedListProps<Row> extends VirtualListProps<Row> {
  feed: Feed;
  /** Shown when the list has loaded, has no rows and is not filtered. */
  empty: EmptyViewProps;
  /** Present while a filter is active. */
  onClearFilters?: () => void;
  /** The favourites filter is on, so an empty list also says how to add one. */
  isFavouritesOnly?: boolean;
  hasImages?: boolean;
}

/** A feed's rows with pull to refresh, or the state that explains why there are none. */
export function FeedList<Row>({
  feed,
  empty,
  onClearFilters,
  isFavouritesOnly,
  hasImages,
  ...listProps
}: FeedListProps<Row>): ReactNode {
  const { t } = useTranslation();
  const refreshControl = useFeedRefresh();
  const filteredEmpty: EmptyViewProps | undefined = onClearFilters && {
    icon: isFavouritesOnly ? 'star-outline' : 'funnel-outline',
    title: t('feed.noMatchTitle'),
    message: t(isFavouritesOnly ? 'favourites.hint' : 'feed.noMatchMessage'),
    action: { label: t('feed.clearFilters'), onPress: onClearFilters },
  };
  return (
    <VirtualList
      {...listProps}
      refreshControl={refreshControl}
      ListEmptyComponent={
        feed.syncedAt === null ? (
          <FeedUnavailable feed={feed} hasImages={hasImages} />
        ) : (
          <EmptyView {...(filteredEmpty ?? empty)} />
        )
      }
    />
  );
}
