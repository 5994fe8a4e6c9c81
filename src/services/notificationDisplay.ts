import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { deviceService } from './deviceService';
import { storage } from './storage';
import { loadTranslator } from './storedTranslator';
import type { NotificationDisplay } from './types';

const CHANNEL_ID = 'traffic-and-news';
const LAUNCH_PRESS_KEY = 'notifications.launchPressId';

// Without a handler, a notification is dropped while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creates the Android channel, or renames it to the user's current language. */
async function updateChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const t = await loadTranslator(storage, deviceService);
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('notifications.channelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Reads `status`, since on Android 13+ `granted` ignores whether notifications are enabled. */
function isGranted({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === 'granted';
}

export const notificationDisplay: NotificationDisplay = {
  hasPermission: async () => isGranted(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await updateChannel();
    const ios = { allowAlert: true, allowSound: true };
    return isGranted(await Notifications.requestPermissionsAsync({ ios }));
  },

  async show({ topic, title, body }) {
    await updateChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { topic } },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  onPress(listener) {
    let isSubscribed = true;
    const reportTopic = ({ content }: Notifications.NotificationRequest): void => {
      const topic = content.data?.topic;
      if (typeof topic === 'string') listener(topic);
    };

    // Android replays the launch tap when it restores the app after process death, so the id of
    // that tap is stored. If storage fails, the tap is reported.
    const reportLaunchPress = async (request: Notifications.NotificationRequest): Promise<void> => {
      const reportedId = await storage.getItem(LAUNCH_PRESS_KEY).catch(() => null);
      if (!isSubscribed) return;
      Notifications.clearLastNotificationResponse();
      if (request.identifier === reportedId) return;
      reportTopic(request);
      await storage.setItem(LAUNCH_PRESS_KEY, request.identifier).catch(() => undefined);
    };

    const launchRequest = Notifications.getLastNotificationResponse()?.notification.request;
    if (launchRequest) void reportLaunchPress(launchRequest);

    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      const { request } = response.notification;
      // The library stores every tap, and the next subscriber would take it for a launch tap.
      Notifications.clearLastNotificationResponse();
      if (request.identifier !== launchRequest?.identifier) reportTopic(request);
    });

    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
