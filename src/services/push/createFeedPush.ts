import { getSubscribedEndpoints, type Subscription } from '@/lib/notifications/announcementState';
import type {
  DeviceService,
  FeedClient,
  KeyValueStorage,
  PushMessage,
  PushService,
} from '../types';
import type { TaskScheduler } from './backgroundTask';
import { createAnnouncer } from './createAnnouncer';
import { createSerialQueue } from '@/lib/createSerialQueue';

interface FeedPushDependencies {
  feedClient: FeedClient;
  storage: KeyValueStorage;
  device: Pick<DeviceService, 'getLanguageCodes'>;
  taskScheduler: TaskScheduler;
  /** Receives the messages while `onMessage` has no listener, as in a headless run. */
  showMessage: (message: PushMessage) => Promise<void>;
}

export interface FeedPush {
  push: PushService;
  /** Wraps the given client, so that each sync of the app is also a check. */
  feedClient: FeedClient;
  /** Fetches and checks the subscribed endpoints. Rejects if any check fails. */
  checkFeed(): Promise<void>;
}

/** A check that nobody awaits may fail: the next sync or background run repeats it. */
function ignoreError(): void {}

/** Implements PushService with no push server, by comparing feed responses on the device. */
export function createFeedPush({
  feedClient,
  storage,
  device,
  taskScheduler,
  showMessage,
}: FeedPushDependencies): FeedPush {
  const listeners = new Set<(message: PushMessage) => void>();

  function deliverMessage(message: PushMessage): Promise<unknown> {
    const receivers = listeners.size > 0 ? [...listeners] : [showMessage];
    return Promise.allSettled(receivers.map(async (receiver) => receiver(message)));
  }

  const announcer = createAnnouncer({ storage, device, deliverMessage });

  async function checkSubscriptions(subscriptions: Subscription[]): Promise<void> {
    const checks = getSubscribedEndpoints(subscriptions).map(async (endpoint) =>
      announcer.announceResponse(endpoint, await feedClient.fetchBody(endpoint)),
    );
    // The system may suspend a background run once it returns, so every check ends first.
    await Promise.allSettled(checks);
    await Promise.all(checks);
  }

  async function fetchMissingBaselines(): Promise<void> {
    const subscriptions = await announcer.getSubscriptions();
    await checkSubscriptions(subscriptions.filter(({ hasBaseline }) => !hasBaseline));
  }

  async function setTopics(topics: string[]): Promise<void> {
    await announcer.setTopics(topics);
    fetchMissingBaselines().catch(ignoreError);
  }

  async function unregister(): Promise<void> {
    await Promise.all([announcer.removeState(), taskScheduler.unregister()]);
  }

  async function register(topics: string[]): Promise<void> {
    try {
      await taskScheduler.register();
      await setTopics(topics);
    } catch (error) {
      await unregister().catch(ignoreError);
      throw error;
    }
  }

  // An opt-out must not run before an opt-in that still waits for the system.
  const enqueueChange = createSerialQueue();

  return {
    push: {
      register: (topics) => enqueueChange(() => register(topics)),
      setTopics: (topics) => enqueueChange(() => setTopics(topics)),
      unregister: () => enqueueChange(unregister),
      onMessage(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },

    feedClient: {
      async fetchBody(endpoint, signal) {
        const body = await feedClient.fetchBody(endpoint, signal);
        if (endpoint === 'restrictions' || endpoint === 'news') {
          announcer.announceResponse(endpoint, body).catch(ignoreError);
        }
        return body;
      },
    },

    checkFeed: async () => checkSubscriptions(await announcer.getSubscriptions()),
  };
}
