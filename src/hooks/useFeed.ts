import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import { getFeedQueryKey } from '@/lib/feed/feedQueryKeys';
import type { FeedEndpoint, FeedItem, FeedList } from '@/lib/feed/types';

const NO_ITEMS: never[] = [];

export interface Feed<Endpoint extends FeedEndpoint = FeedEndpoint> {
  items: FeedItem<Endpoint>[];
  rejectedCount: number;
  /** Time of the last successful sync, or null if the list has never loaded. */
  syncedAt: number | null;
  /** The cache is being restored or a request is running. */
  isSyncing: boolean;
  hasFailed: boolean;
}

/** Reads one list from the cache. The feed store does the fetching. */
export function useFeed<Endpoint extends FeedEndpoint>(endpoint: Endpoint): Feed<Endpoint> {
  const { feed } = useStores();
  const isRestored = useStore(feed, (state) => state.isRestored);
  const { data, dataUpdatedAt, isFetching, isError } = useQuery<FeedList<Endpoint>>(
    {
      queryKey: getFeedQueryKey(endpoint),
      queryFn: skipToken,
    },
    feed.getQueryClient(),
  );
  return {
    items: data?.items ?? NO_ITEMS,
    rejectedCount: data?.rejectedCount ?? 0,
    syncedAt: data ? dataUpdatedAt : null,
    isSyncing: isFetching || !isRestored,
    hasFailed: isError,
  };
}
