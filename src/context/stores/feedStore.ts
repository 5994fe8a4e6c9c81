import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getFeedQueryKey } from '@/lib/feed/feedQueryKeys';
import { parseFeed } from '@/lib/feed/parseFeed';
import { FEED_ENDPOINTS, type FeedEndpoint } from '@/lib/feed/types';
import { MINUTE_MS, SECOND_MS, waitAtMost } from '@/lib/time';
import { createFeedPersister } from '@/services/feedPersister';
import type { Services, Unsubscribe } from '@/services/types';
import type { SystemStore } from './systemStore';

export const FEED_STALE_TIME_MS = 5 * MINUTE_MS;
const RESTORE_TIMEOUT_MS = 2 * SECOND_MS;
/** Change this value when the shape of a parsed list changes. An older cache is then discarded. */
const CACHE_VERSION = '1';

export interface FeedState {
  isRestored: boolean;
}

export interface FeedStore extends StoreApi<FeedState> {
  queryClient: QueryClient;
  /** Restores the cache and syncs, then syncs stale lists on each reconnect and resume. */
  start(): Unsubscribe;
  /** Fetches the lists that are older than `staleTimeMs`. Reports a failure once. Never rejects. */
  sync(endpoints: readonly FeedEndpoint[], staleTimeMs?: number): Promise<void>;
  /** Like `sync`, but does nothing without a connection. */
  syncIfOnline(endpoints: readonly FeedEndpoint[], staleTimeMs?: number): void;
  /** Cancels all requests and deletes the cache. */
  clear(): Promise<void>;
}

export function createFeedStore(
  { feedClient, storage }: Services,
  system: SystemStore,
  onSyncFailure: () => void,
): FeedStore {
  const store = createStore<FeedState>(() => ({ isRestored: false }));
  // Only `sync` fetches, so observers are disabled. A list never expires: old data beats none.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { enabled: false, gcTime: Infinity, retry: false, networkMode: 'always' },
    },
  });
  const persistOptions = {
    queryClient,
    persister: createFeedPersister(storage),
    buster: CACHE_VERSION,
  };
  let isStarted = false;

  async function saveCache(): Promise<void> {
    await persistQueryClientSave({
      ...persistOptions,
      dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
    });
  }

  async function syncEndpoint(endpoint: FeedEndpoint, staleTimeMs: number): Promise<void> {
    const queryKey = getFeedQueryKey(endpoint);
    const previousSyncTime = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
    // After the clock is set back, the library would count the list as fresh until it catches up.
    if ((previousSyncTime ?? 0) > Date.now()) {
      void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    }
    await queryClient.fetchQuery({
      queryKey,
      staleTime: staleTimeMs,
      queryFn: async ({ signal }) =>
        parseFeed(endpoint, await feedClient.fetchBody(endpoint, signal)),
    });
    if (!isStarted || queryClient.getQueryState(queryKey)?.dataUpdatedAt === previousSyncTime)
      return;
    system.updateClock();
    // Saving before the restore would replace the stored lists with only this one.
    if (store.getState().isRestored) void saveCache();
  }

  async function sync(endpoints: readonly FeedEndpoint[], staleTimeMs = 0): Promise<void> {
    if (!isStarted) return;
    const results = await Promise.allSettled(
      endpoints.map((endpoint) => syncEndpoint(endpoint, staleTimeMs)),
    );
    if (isStarted && results.some(({ status }) => status === 'rejected')) onSyncFailure();
  }

  function syncIfOnline(endpoints: readonly FeedEndpoint[], staleTimeMs?: number): void {
    if (system.getState().isOnline) void sync(endpoints, staleTimeMs);
  }

  async function restoreCache(): Promise<void> {
    await persistQueryClientRestore({ ...persistOptions, maxAge: Infinity }).catch(() => undefined);
    if (!isStarted) queryClient.clear();
  }

  async function restoreAndSync(): Promise<void> {
    await waitAtMost(restoreCache(), RESTORE_TIMEOUT_MS);
    if (!isStarted) return;
    syncIfOnline(FEED_ENDPOINTS);
    store.setState({ isRestored: true });
  }

  function start(): Unsubscribe {
    isStarted = true;
    // The restore parses up to 1.5 MB, so it waits until Home has been drawn.
    const idleCallbackId = requestIdleCallback(() => void restoreAndSync(), { timeout: SECOND_MS });
    const syncStaleLists = (): void => syncIfOnline(FEED_ENDPOINTS, FEED_STALE_TIME_MS);
    const stopResume = system.onResume(syncStaleLists);
    const stopReconnect = system.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) syncStaleLists();
    });
    return () => {
      isStarted = false;
      cancelIdleCallback(idleCallbackId);
      stopResume();
      stopReconnect();
      void queryClient.cancelQueries();
    };
  }

  async function clear(): Promise<void> {
    isStarted = false;
    queryClient.clear();
    store.setState({ isRestored: false });
    await persistOptions.persister.removeClient();
  }

  return { ...store, queryClient, start, sync, syncIfOnline, clear };
}
