import { parseFeed } from '@/lib/feed/parseFeed';
import {
  applyTopics,
  getSubscribedEndpoints,
  parseAnnouncementState,
  type AnnouncedEndpoint,
  type AnnouncementState,
  type Subscription,
} from '@/lib/notifications/announcementState';
import { findNewNewsItems, findNewRestrictions } from '@/lib/notifications/findNewItems';
import { loadTranslator, type Translator } from '../storedTranslator';
import type { DeviceService, KeyValueStorage, PushMessage } from '../types';
import { buildNewsMessages, buildRestrictionMessages } from './buildMessages';
import { createSerialQueue } from '@/lib/createSerialQueue';

const STATE_KEY = 'notifications.announcements';

interface AnnouncerDependencies {
  storage: KeyValueStorage;
  device: Pick<DeviceService, 'getLanguageCodes'>;
  deliverMessage: (message: PushMessage) => Promise<unknown>;
}

/** Owns the stored announcement state. Its operations run one at a time, in call order. */
export interface Announcer {
  getSubscriptions(): Promise<Subscription[]>;
  setTopics(topics: string[]): Promise<void>;
  /** Delivers a message for what is new in `body`. Does nothing without a matching topic. */
  announceResponse(endpoint: AnnouncedEndpoint, body: unknown): Promise<void>;
  removeState(): Promise<void>;
}

function compareResponse(
  state: AnnouncementState,
  endpoint: AnnouncedEndpoint,
  body: unknown,
  t: Translator,
): { messages: PushMessage[]; nextState: AnnouncementState } {
  if (endpoint === 'news') {
    const { newItems, nextState } = findNewNewsItems(state, parseFeed(endpoint, body).items);
    return { messages: buildNewsMessages(newItems, t), nextState };
  }
  const { items } = parseFeed(endpoint, body);
  const now = Date.now();
  const { newItems, nextState } = findNewRestrictions(state, items, now);
  return { messages: buildRestrictionMessages(newItems, t, now), nextState };
}

export function createAnnouncer({
  storage,
  device,
  deliverMessage,
}: AnnouncerDependencies): Announcer {
  const enqueueOperation = createSerialQueue();

  const readState = async (): Promise<AnnouncementState> =>
    parseAnnouncementState(await storage.getItem(STATE_KEY));
  const writeState = (state: AnnouncementState): Promise<void> =>
    storage.setItem(STATE_KEY, JSON.stringify(state));

  return {
    getSubscriptions: () => enqueueOperation(async () => (await readState()).subscriptions),

    setTopics: (topics) =>
      enqueueOperation(async () => writeState(applyTopics(await readState(), topics))),

    announceResponse: (endpoint, body) =>
      enqueueOperation(async () => {
        const state = await readState();
        if (!getSubscribedEndpoints(state.subscriptions).includes(endpoint)) return;
        const t = await loadTranslator(storage, device);
        const { messages, nextState } = compareResponse(state, endpoint, body, t);
        // The write comes first: if it fails, a later check announces the items, and only once.
        await writeState(nextState);
        await Promise.allSettled(messages.map(deliverMessage));
      }),

    removeState: () => enqueueOperation(() => storage.removeItem(STATE_KEY)),
  };
}
