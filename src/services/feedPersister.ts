import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { limitCacheSize } from '@/lib/feed/limitCacheSize';
import type { KeyValueStorage } from './types';

const STORAGE_KEY = 'cache/feed';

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

export function createFeedPersister(storage: KeyValueStorage): Persister {
  const persister = createAsyncStoragePersister({
    storage,
    key: STORAGE_KEY,
    serialize: serializeClient,
  });
  return {
    ...persister,
    // The library deletes the stored cache when this rejects, though the next read may succeed.
    restoreClient: () => Promise.resolve(persister.restoreClient()).catch(() => undefined),
  };
}
