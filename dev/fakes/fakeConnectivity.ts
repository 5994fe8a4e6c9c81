import type { Connectivity, FeedClient } from '@/services/types';
import { createEmitter } from './createEmitter';

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
  /** Returns a client that rejects while this fake is offline, as the real one does. */
  guardClient(client: FeedClient): FeedClient;
}

export function createFakeConnectivity(): FakeConnectivity {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    subscribe(onChange) {
      onChange(isOnline);
      return changes.subscribe(onChange);
    },
    setOnline(value) {
      isOnline = value;
      changes.emit(value);
    },
    guardClient: (client) => ({
      fetchBody: (endpoint, signal) =>
        isOnline
          ? client.fetchBody(endpoint, signal)
          : Promise.reject(new Error(`Simulated offline request for endpoint "${endpoint}"`)),
    }),
  };
}
