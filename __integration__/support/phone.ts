import type { Services } from '@/services/types';
import { FakeMapHost } from '../../dev/fakes/FakeMapHost';
import { FAKE_CONFIG } from '../../dev/fakes/fakeConfig';
import { createFakeConnectivity, type FakeConnectivity } from '../../dev/fakes/fakeConnectivity';
import { createFakeExternalApps, type FakeExternalApps } from '../../dev/fakes/fakeExternalApps';
import { createFakeLocation, type FakeLocation } from '../../dev/fakes/fakeLocation';
import { createFakeNotifications, type FakeNotifications } from '../../dev/fakes/fakeNotifications';
import { createFakePush, type FakePush } from '../../dev/fakes/fakePush';
import { createFakeStorage, type FakeStorage } from '../../dev/fakes/fakeStorage';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { createFakeFeed, type FakeFeed } from './fakeFeed';
import { createFakeOperatingSystem, type FakeOperatingSystem } from './fakeOperatingSystem';

/** 10:40 in the tests' time zone. */
export const START_TIME = Date.parse('2027-01-10T09:40:00Z');

/** Everything around the app. It outlives a restart of the app, but not a test. */
interface Phone {
  apps: FakeExternalApps;
  connectivity: FakeConnectivity;
  device: FakeDevice;
  feed: FakeFeed;
  location: FakeLocation;
  notifications: FakeNotifications;
  push: FakePush;
  storage: FakeStorage;
  system: FakeOperatingSystem;
}

export let phone: Phone;

beforeEach(() => {
  jest.useFakeTimers({
    now: START_TIME,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
  phone = {
    apps: createFakeExternalApps(),
    connectivity: createFakeConnectivity(),
    device: createFakeDevice(),
    feed: createFakeFeed(),
    location: createFakeLocation(),
    notifications: createFakeNotifications(),
    push: createFakePush(),
    storage: createFakeStorage(),
    system: createFakeOperatingSystem(),
  };
});

afterEach(() => jest.clearAllTimers());

export function getServices(): Services {
  const { apps, connectivity, device, feed, location, notifications, push, storage } = phone;
  return {
    config: FAKE_CONFIG,
    feedClient: connectivity.guardClient(feed),
    dialer: apps.dialer,
    smsComposer: apps.smsComposer,
    linkOpener: apps.linkOpener,
    MapHost: FakeMapHost,
    connectivity,
    device,
    location,
    notifications,
    push,
    storage,
  };
}

export function getDialledNumbers(): (string | undefined)[] {
  return phone.apps.launches.filter(({ app }) => app === 'dialer').map(({ target }) => target);
}

export function getSmsTexts(): (string | undefined)[] {
  return phone.apps.launches.filter(({ app }) => app === 'composer').map(({ text }) => text);
}
