import type { NotificationDisplay, PushMessage } from '@/services/types';
import { createEmitter, type Emitter } from './createEmitter';

export interface FakeNotifications extends NotificationDisplay {
  /** The permission, and the user's answer to the prompt. */
  isPermitted: boolean;
  promptCount: number;
  shownMessages: PushMessage[];
  /** The topic of a tap that launched the app. It is reported to the first listener. */
  launchTopic: string | null;
  onShow: Emitter<PushMessage>['subscribe'];
  press(topic: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  const presses = createEmitter<string>();
  const displays = createEmitter<PushMessage>();
  const notifications: FakeNotifications = {
    isPermitted: true,
    promptCount: 0,
    shownMessages: [],
    launchTopic: null,
    onShow: displays.subscribe,
    press: presses.emit,
    hasPermission: async () => notifications.isPermitted,
    async requestPermission() {
      notifications.promptCount++;
      return notifications.isPermitted;
    },
    async show(message) {
      notifications.shownMessages.push(message);
      displays.emit(message);
    },
    async dismissAll() {
      notifications.shownMessages = [];
    },
    onPress(listener) {
      if (notifications.launchTopic !== null) listener(notifications.launchTopic);
      notifications.launchTopic = null;
      return presses.subscribe(listener);
    },
  };
  return notifications;
}
