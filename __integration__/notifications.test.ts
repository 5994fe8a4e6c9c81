import { screen } from '@testing-library/react-native';
import type { PushMessage } from '@/services/types';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { createRestriction } from '../test-support/announcedItems';
import { createFeedPushHarness } from '../test-support/feedPushHarness';
import {
  advanceTime,
  getControl,
  getStoredRecord,
  launchApp,
  openTab,
  phone,
  press,
  pressTwice,
  resetApp,
  runAction,
  setOnline,
  startApp,
  storeRecords,
  suspendApp,
  type StoredRecords,
} from './support';

const ALLOW = 'Allow notifications';
const OPTED_IN = { settings: { notificationsEnabled: true, notifyRoads: ['D1'] } };
const MESSAGE: PushMessage = { topic: 'traffic/D1/r-1042', title: 'D1: Accident', body: 'Queue' };
const ACCIDENT_DESCRIPTION = 'Left lane closed. Form an emergency corridor.';

async function openNotificationSettings(records?: StoredRecords): Promise<void> {
  await launchApp(records);
  await openTab('Settings');
  await press('Notifications');
}

function tapNotification(topic: string): Promise<void> {
  return runAction(() => phone.notifications.press(topic));
}

describe('before opting in', () => {
  beforeEach(() => openNotificationSettings());

  test('nothing is requested or registered, and the screen says that alerts can be late', () => {
    expect(getControl(ALLOW)).not.toBeChecked();
    expect(phone.notifications.promptCount).toBe(0);
    expect(phone.push.topics).toBeNull();
    expect(screen.getByText('Alerts can be late')).toBeOnTheScreen();
  });

  test('opting in asks for the permission once and registers', async () => {
    await pressTwice(ALLOW);

    expect(getControl(ALLOW)).toBeChecked();
    expect(phone.notifications.promptCount).toBe(1);
    expect(phone.push.topics).toEqual(['news']);
  });

  test('a refused permission leaves opt-in off and links to the settings', async () => {
    phone.notifications.isPermitted = false;

    await press(ALLOW, 'Open settings');

    expect(getControl(ALLOW)).not.toBeChecked();
    expect(screen.getByText('Notifications are not allowed')).toBeOnTheScreen();
    expect(phone.push.topics).toBeNull();
    expect(phone.apps.launches).toEqual([{ app: 'appSettings' }]);
  });

  test.each(['refusal', 'failure'] as const)(
    'a registration %s leaves opt-in off and shows a notice',
    async (result) => {
      phone.push.registrationResult = result;

      await press(ALLOW);

      expect(getControl(ALLOW)).not.toBeChecked();
      expect(screen.getByText('Could not turn on notifications')).toBeOnTheScreen();
    },
  );

  test('a registration that finishes after Reset is undone', async () => {
    const { register } = phone.push;
    phone.push.register = async (topics) => {
      await new Promise((resolve) => setTimeout(resolve, 2 * SECOND_MS));
      await register(topics);
    };
    await press(ALLOW, 'Back');

    await resetApp();
    await press('I understand');
    await advanceTime(3 * SECOND_MS);

    expect(phone.push.topics).toBeNull();
    expect(await getStoredRecord('settings')).toMatchObject({ notificationsEnabled: false });
  });
});

describe('after opting in', () => {
  beforeEach(async () => {
    await openNotificationSettings(OPTED_IN);
    await runAction(() => phone.push.emitMessage(MESSAGE));
  });

  test('a message is shown', () => {
    expect(phone.notifications.shownMessages).toEqual([MESSAGE]);
  });

  test('the topics follow the switches', async () => {
    await press('R1', 'D1', 'News');

    expect(phone.push.topics).toEqual(['traffic/R1']);
    expect(await getStoredRecord('settings')).toMatchObject({
      notifyNews: false,
      notifyRoads: ['R1'],
    });
  });

  test('opting out unregisters and removes the shown notifications', async () => {
    await press(ALLOW);

    expect(phone.push.topics).toBeNull();
    expect(phone.notifications.shownMessages).toEqual([]);
  });

  test('Reset unregisters and removes the shown notifications', async () => {
    await press('Back');

    await resetApp();

    expect(phone.push.topics).toBeNull();
    expect(phone.notifications.shownMessages).toEqual([]);
  });

  test('a revoked permission is noticed on resume', async () => {
    phone.notifications.isPermitted = false;

    await suspendApp(MINUTE_MS);

    expect(getControl(ALLOW)).not.toBeChecked();
    expect(screen.getByText('Notifications were turned off')).toBeOnTheScreen();
    expect(phone.push.topics).toBeNull();
  });
});

test('the tap that launched the app opens its item', async () => {
  phone.notifications.launchTopic = MESSAGE.topic;

  await launchApp(OPTED_IN);

  expect(screen.getByRole('heading', { name: 'Restriction' })).toBeOnTheScreen();
  expect(screen.getByText(ACCIDENT_DESCRIPTION)).toBeOnTheScreen();
});

describe('a tap', () => {
  beforeEach(() => launchApp(OPTED_IN));

  test('opens an item that is newer than the cache', async () => {
    phone.feed.scenario = 'new-items';

    await tapNotification('news/news-strong-wind');

    expect(screen.getByRole('heading', { name: /^Strong wind expected/ })).toBeOnTheScreen();
  });

  test('on a removed item shows "No longer available"', async () => {
    await tapNotification('traffic/D1/r-0');

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });

  test('offline does not claim that an unknown item was removed', async () => {
    await setOnline(false);

    await tapNotification('traffic/D1/r-1043');

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
  });

  test.each([
    ['traffic', 'Traffic'],
    ['news', 'News'],
  ])('on the %s summary opens its list from another screen', async (topic, title) => {
    await press('Contacts');

    await tapNotification(topic);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });
});

test('a reset deletes everything after a revoked permission has refused a message', async () => {
  const feedPush = createFeedPushHarness(phone.storage);
  await storeRecords(OPTED_IN);
  await startApp({ push: feedPush.push });
  phone.notifications.isPermitted = false;
  phone.notifications.show = () => Promise.reject(new Error('Permission revoked'));
  await runAction(() => feedPush.syncEndpoint('restrictions', [createRestriction('r-1')]));

  await resetApp();

  expect([...phone.storage.values.keys()]).toEqual([]);
});
