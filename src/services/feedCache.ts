import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hydrate, QueryClient } from '@tanstack/react-query';
import { persistQueryClientSave, type PersistedClient } from '@tanstack/react-query-persist-client';
import { getFeedQueryKey } from '@/lib/feed/feedQueryKeys';
import { limitCacheSize } from '@/lib/feed/limitCacheSize';
import { parseFeed } from '@/lib/feed/parseFeed';
import type { FeedEndpoint } from '@/lib/feed/types';
import type { FeedClient, KeyValueStorage } from './types';

const STORAGE_KEY = 'cache/feed';
/** Change this value when the shape of a parsed list changes. An older cache is then ignored. */
const CACHE_VERSION = '1';

/** The feed's lists in memory and in storage. No list expires. */
export interface FeedCache {
  queryClient: QueryClient;
  /** Loads the stored lists, unless that has already succeeded. Never rejects. */
  restore(): Promise<void>;
  /**
   * Fetches and stores the list if it is older than `staleTimeMs`, and resolves with whether it did.
   * A rejection keeps the old list.
   */
  fetchList(endpoint: FeedEndpoint, staleTimeMs: number): Promise<boolean>;
  cancelRequests(): void;
  /** Cancels all requests and deletes every list. */
  clear(): Promise<void>;
}

function serializeClient(client: PersistedClient): string {
  // A list is stored as of its last success; a later error concerns only the current launch.
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({
    ...client,
    clientState: { mutations: [], queries: limitCacheSize(queries) },
  });
}

export function createFeedCache(feedClient: FeedClient, storage: KeyValueStorage): FeedCache {
  // Only `fetchList` fetches, so the observers are disabled.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { enabled: false, gcTime: Infinity, retry: false, networkMode: 'always' },
    },
  });
  const persister = createAsyncStoragePersister({
    storage,
    key: STORAGE_KEY,
    serialize: serializeClient,
  });
  let hasReadStorage = false;
  let clearCount = 0;
  // The query's own signal would also abort when the last screen that shows the list closes.
  let abortController = new AbortController();

  // persistQueryClientRestore is not used, because it deletes the cache after one failed read.
  async function restore(): Promise<void> {
    if (hasReadStorage) return;
    const initialClearCount = clearCount;
    try {
      const client = await persister.restoreClient();
      hasReadStorage = true;
      if (client?.buster === CACHE_VERSION && clearCount === initialClearCount) {
        hydrate(queryClient, client.clientState);
      }
    } catch (error) {
      // Corrupt JSON may be overwritten. A value that could not be read may not.
      if (error instanceof SyntaxError) hasReadStorage = true;
    }
  }

  /** One key holds all lists, so saving without the stored ones would delete them. */
  async function saveCache(): Promise<void> {
    const initialClearCount = clearCount;
    await restore();
    if (!hasReadStorage || clearCount !== initialClearCount) return;
    await persistQueryClientSave({
      queryClient,
      persister,
      buster: CACHE_VERSION,
      dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
    });
  }

  async function fetchList(endpoint: FeedEndpoint, staleTimeMs: number): Promise<boolean> {
    const queryKey = getFeedQueryKey(endpoint);
    const getSyncTime = (): number => queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    const previousSyncTime = getSyncTime();
    // After the clock is set back, the library would count the list as fresh until it catches up.
    if (previousSyncTime > Date.now())
      void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });

    await queryClient.fetchQuery({
      queryKey,
      staleTime: staleTimeMs,
      queryFn: async () =>
        parseFeed(endpoint, await feedClient.fetchBody(endpoint, abortController.signal)),
    });
    const syncTime = getSyncTime();
    const wasFetched = syncTime > 0 && syncTime !== previousSyncTime;
    if (wasFetched) void saveCache();
    return wasFetched;
  }

  function cancelRequests(): void {
    void queryClient.cancelQueries();
    abortController.abort();
    abortController = new AbortController();
  }

  async function clear(): Promise<void> {
    clearCount++;
    cancelRequests();
    queryClient.clear();
    await persister.removeClient();
  }

  return { queryClient, restore, fetchList, cancelRequests, clear };
}
