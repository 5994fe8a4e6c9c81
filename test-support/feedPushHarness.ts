import { setImmediate as flushPromises } from 'node:timers/promises';
import type { FeedEndpoint } from '@/lib/feed/types';
import { createFeedPush, type FeedPush } from '@/services/push/createFeedPush';
import type { PushMessage } from '@/services/types';
import { createFakeStorage, type FakeStorage } from '../dev/fakes/fakeStorage';

export interface FeedPushHarness extends FeedPush {
  /** The body of each endpoint. A request to an endpoint without one rejects. */
  bodies: Partial<Record<FeedEndpoint, unknown>>;
  fetchBody: jest.Mock<Promise<unknown>, [FeedEndpoint, AbortSignal?]>;
  storage: FakeStorage;
  taskScheduler: { register: jest.Mock; unregister: jest.Mock };
  /** The messages that were shown without a listener. */
  shownMessages: PushMessage[];
  /** Registers `topics` and waits for the baseline request. */
  optIn(topics: string[]): Promise<void>;
  /** Serves `body`, fetches it as the app does, and waits for the check. */
  syncEndpoint(endpoint: FeedEndpoint, body: unknown): Promise<void>;
  getShownTopics(): string[];
}

export function createFeedPushHarness(storage = createFakeStorage()): FeedPushHarness {
  const bodies: FeedPushHarness['bodies'] = { restrictions: [], news: [] };
  const fetchBody: FeedPushHarness['fetchBody'] = jest.fn(async (endpoint) => {
    if (bodies[endpoint] === undefined) throw new Error(`/${endpoint}: network error`);
    return bodies[endpoint];
  });
  const taskScheduler = { register: jest.fn(), unregister: jest.fn() };
  const shownMessages: PushMessage[] = [];
  const feedPush = createFeedPush({
    feedClient: { fetchBody },
    storage,
    device: { getLanguageCodes: () => ['en'] },
    taskScheduler,
    showMessage: async (message) => void shownMessages.push(message),
  });

  return {
    ...feedPush,
    bodies,
    fetchBody,
    storage,
    taskScheduler,
    shownMessages,
    async optIn(topics) {
      await feedPush.push.register(topics);
      await flushPromises();
    },
    async syncEndpoint(endpoint, body) {
      bodies[endpoint] = body;
      await feedPush.feedClient.fetchBody(endpoint);
      await flushPromises();
    },
    getShownTopics: () => shownMessages.map(({ topic }) => topic),
  };
}
