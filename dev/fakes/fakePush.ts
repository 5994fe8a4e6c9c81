import type { PushMessage, PushService } from '@/services/types';
import { createEmitter } from './createEmitter';

export interface FakePush extends PushService {
  /** Null while nothing is registered. */
  topics: string[] | null;
  registrationResult: 'success' | 'refusal' | 'failure';
  /** Delivers `message` if it belongs to a registered topic or summarises some. */
  emitMessage(message: PushMessage): void;
}

function isSameBranch(firstTopic: string, secondTopic: string): boolean {
  return (
    `${firstTopic}/`.startsWith(`${secondTopic}/`) || `${secondTopic}/`.startsWith(`${firstTopic}/`)
  );
}

export function createFakePush(): FakePush {
  const messages = createEmitter<PushMessage>();
  const push: FakePush = {
    topics: null,
    registrationResult: 'success',
    async register(topics) {
      if (push.registrationResult !== 'success') {
        throw new Error(`Simulated registration result "${push.registrationResult}"`);
      }
      push.topics = topics;
    },
    async setTopics(topics) {
      push.topics = topics;
    },
    async unregister() {
      push.topics = null;
    },
    onMessage: messages.subscribe,
    emitMessage(message) {
      if (push.topics?.some((topic) => isSameBranch(topic, message.topic))) messages.emit(message);
    },
  };
  return push;
}
