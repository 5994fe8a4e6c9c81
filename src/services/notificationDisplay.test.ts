import { setImmediate as flushPromises } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getTranslator } from '@/i18n';
import { notificationDisplay } from './notificationDisplay';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'sk' }] }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

type Response = Notifications.NotificationResponse;

const library = jest.mocked(Notifications);
const [handler] = library.setNotificationHandler.mock.lastCall!;
const isAndroid = Platform.OS === 'android';
const MESSAGE = { topic: 'traffic/D1/r-1', title: 'Accident on D1', body: 'Left lane closed' };

const responseListeners = new Set<(response: Response) => void>();
let lastResponse: Response | null = null;

function createPermission(status: string, granted: boolean) {
  return { status, granted } as Notifications.NotificationPermissionsStatus;
}

/** Stores the response and emits it, as the native module does. */
function pressNotification(identifier: string, data: Record<string, unknown>) {
  const response = { notification: { request: { identifier, content: { data } } } } as Response;
  lastResponse = response;
  responseListeners.forEach((listener) => listener(response));
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  responseListeners.clear();
  lastResponse = null;
  library.getLastNotificationResponse.mockImplementation(() => lastResponse);
  library.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
  library.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  });
});

describe('permission', () => {
  it.each([
    ['granted', true, true],
    ['undetermined', false, false],
    ['denied', false, false],
    ['denied', true, false],
  ])('reads status %s with granted %s as %s', async (status, granted, expectedResult) => {
    library.getPermissionsAsync.mockResolvedValue(createPermission(status, granted));

    expect(await notificationDisplay.hasPermission()).toBe(expectedResult);
  });

  it('resolves with false when the user refuses the prompt', async () => {
    library.requestPermissionsAsync.mockResolvedValue(createPermission('denied', false));

    expect(await notificationDisplay.requestPermission()).toBe(false);
  });

  it('creates the channel before the prompt, on Android only', async () => {
    let channelCountAtPrompt: number | undefined;
    library.requestPermissionsAsync.mockImplementation(async () => {
      channelCountAtPrompt = library.setNotificationChannelAsync.mock.calls.length;
      return createPermission('granted', true);
    });

    await notificationDisplay.requestPermission();

    expect(channelCountAtPrompt).toBe(isAndroid ? 1 : 0);
  });
});

describe('display', () => {
  it('shows a message at once, with its topic', async () => {
    await notificationDisplay.show(MESSAGE);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: {
        title: MESSAGE.title,
        body: MESSAGE.body,
        sound: true,
        data: { topic: MESSAGE.topic },
      },
      trigger: { channelId: 'traffic-and-news' },
    });
  });

  it("names the Android channel in the user's language", async () => {
    await notificationDisplay.show(MESSAGE);

    const names = library.setNotificationChannelAsync.mock.calls.map(([, { name }]) => name);
    expect(names).toEqual(isAndroid ? [getTranslator('sk')('notifications.channelName')] : []);
  });

  it('shows a banner while the app is in the foreground', async () => {
    const behavior = await handler?.handleNotification({} as Notifications.Notification);

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });

  it('dismisses the shown notifications', async () => {
    await notificationDisplay.dismissAll();

    expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('onPress', () => {
  const listener = jest.fn();

  async function subscribe() {
    const unsubscribe = notificationDisplay.onPress(listener);
    await flushPromises();
    return unsubscribe;
  }

  it('reports a tap while the app runs', async () => {
    await subscribe();

    pressNotification('n-1', { topic: 'news/1' });

    expect(listener.mock.calls).toEqual([['news/1']]);
  });

  it('reports the tap that launched the app', async () => {
    pressNotification('n-1', { topic: 'news/1' });

    await subscribe();

    expect(listener.mock.calls).toEqual([['news/1']]);
  });

  it('reports the launch tap once when it also arrives as an event', async () => {
    pressNotification('n-1', { topic: 'news/1' });
    await subscribe();

    pressNotification('n-1', { topic: 'news/1' });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores the replay of a launch tap after process death', async () => {
    pressNotification('n-1', { topic: 'news/1' });
    (await subscribe())();

    pressNotification('n-1', { topic: 'news/1' });
    await subscribe();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not repeat a tap to the next subscriber', async () => {
    const unsubscribe = await subscribe();
    pressNotification('n-1', { topic: 'news/1' });
    unsubscribe();

    await subscribe();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('keeps the launch tap when the first subscriber leaves at once', async () => {
    pressNotification('n-1', { topic: 'news/1' });
    notificationDisplay.onPress(jest.fn())();

    await subscribe();

    expect(listener.mock.calls).toEqual([['news/1']]);
  });

  it('reports the launch tap when storage fails', async () => {
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Database error'));
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Database error'));
    pressNotification('n-1', { topic: 'news/1' });

    await subscribe();

    expect(listener.mock.calls).toEqual([['news/1']]);
  });

  it('ignores a notification without a topic', async () => {
    await subscribe();

    pressNotification('n-1', {});

    expect(listener).not.toHaveBeenCalled();
  });
});
