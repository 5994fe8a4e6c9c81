import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createLazyValue } from '@/lib/createLazyValue';
import { FEED_ENDPOINTS, type FeedEndpoint } from '@/lib/feed/types';
import { MINUTE_MS, SECOND_MS, waitAtMost } from '@/lib/time';
import { createFeedCache } from '@/services/feedCache';
import type { Services, Unsubscribe } from '@/services/types';
import type { SystemStore } from './systemStore';

export const FEED_STALE_TIME_MS = 5 * MINUTE_MS;
const RESTORE_TIMEOUT_MS = 2 * SECOND_MS;

interface FeedState {
  isRestored: boolean;
}

export interface FeedStore extends StoreApi<FeedState> {
  getQueryClient(): QueryClient;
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
  // Created at its first use, which keeps the query library out of the first frame.
  const getCache = createLazyValue(() => createFeedCache(feedClient, storage));
  let isStarted = false;

  async function sync(endpoints: readonly FeedEndpoint[], staleTimeMs = 0): Promise<void> {
    if (!isStarted) return;
    const results = await Promise.allSettled(
      endpoints.map(async (endpoint) => {
        if (await getCache().fetchList(endpoint, staleTimeMs)) system.updateClock();
      }),
    );
    if (isStarted && results.some(({ status }) => status === 'rejected')) onSyncFailure();
  }

  function syncIfOnline(endpoints: readonly FeedEndpoint[], staleTimeMs?: number): void {
    if (system.getState().isOnline) void sync(endpoints, staleTimeMs);
  }

  async function restoreAndSync(): Promise<void> {
    await waitAtMost(getCache().restore(), RESTORE_TIMEOUT_MS);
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
      getCache().cancelRequests();
    };
  }

  async function clear(): Promise<void> {
    isStarted = false;
    store.setState({ isRestored: false });
    await getCache().clear();
  }

  return {
    ...store,
    getQueryClient: () => getCache().queryClient,
    start,
    sync,
    syncIfOnline,
    clear,
  };
}
