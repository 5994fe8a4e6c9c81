import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { once } from 'node:events';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { scheduleNotificationAsync } from 'expo-notifications';
import { createNewsItem } from '../../test-support/announcedItems';
import { createDeviceServices } from './createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('react-native-webview', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3', extra: {} } }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ isTaskRegisteredAsync: async () => true }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const extra = Constants.expoConfig!.extra!;
let server: Server;
let news: unknown[];

beforeAll(async () => {
  server = createServer((_request, response) => response.end(JSON.stringify(news)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterAll(() => once(server.close(), 'close'));

beforeEach(async () => {
  await AsyncStorage.clear();
  news = [];
  extra.feedBaseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  extra.patrolSmsNumber = '+421900000000';
});

it('takes the version and the SMS number from the build', () => {
  expect(createDeviceServices().services.config).toEqual({
    version: '1.2.3',
    patrolSmsNumber: '+421900000000',
  });
});

it.each([
  ['feedBaseUrl', 'FEED_BASE_URL'],
  ['patrolSmsNumber', 'PATROL_SMS_NUMBER'],
])('names the missing setting when %s is unset', (key, settingName) => {
  extra[key] = undefined;

  expect(createDeviceServices).toThrow(settingName);
});

it('shows a new item of the configured feed in a background check', async () => {
  const { services, checkFeed } = createDeviceServices();
  await services.push.register(['news']);
  await checkFeed();
  news = [createNewsItem('n-1')];

  await checkFeed();

  const { calls } = jest.mocked(scheduleNotificationAsync).mock;
  expect(calls.map(([{ content }]) => content.data)).toEqual([{ topic: 'news/n-1' }]);
});
