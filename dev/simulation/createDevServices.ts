import Constants from 'expo-constants';
import { createLazyValue } from '@/lib/createLazyValue';
import { deviceService } from '@/services/deviceService';
import { createFeedClient } from '@/services/feedClient';
import { locationService } from '@/services/locationService';
import { storage } from '@/services/storage';
import type { KeyValueStorage, LocationService, Services } from '@/services/types';
import { FAKE_CONFIG } from '../fakes/fakeConfig';
import { createFakeConnectivity } from '../fakes/fakeConnectivity';
import { createFakePush, type FakePush } from '../fakes/fakePush';
import { DEFAULT_FEED_PORT } from '../feed/scenarios';
import { devSettings, observeDevSettings } from './devSettings';
import { createSimulatedLocation } from './simulatedLocation';

/** The services that differ between a phone and the browser preview. */
export type HostServices = Pick<
  Services,
  'dialer' | 'smsComposer' | 'linkOpener' | 'notifications' | 'MapHost'
>;

export type DevServices = Services & { push: FakePush };

/** A phone reaches the feed server at the address from which it loaded the bundle. */
function getFeedBaseUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  const port = Number(Constants.expoConfig?.extra?.feedPort) || DEFAULT_FEED_PORT;
  return `http://${host}:${port}/${devSettings.getState().feed}`;
}

function createSwitchableLocation(): LocationService {
  // As on a phone, the road reference is evaluated only once location has started.
  const getSimulatedLocation = createLazyValue(() => createSimulatedLocation());
  const getLocation = (): LocationService =>
    devSettings.getState().position === 'real-gps' ? locationService : getSimulatedLocation();
  return {
    getAccess: () => getLocation().getAccess(),
    requestAccess: () => getLocation().requestAccess(),
    getCurrentFix: () => getLocation().getCurrentFix(),
    watchFixes: (intervalMs, onFix) => getLocation().watchFixes(intervalMs, onFix),
  };
}

const faultableStorage: KeyValueStorage = {
  ...storage,
  async getItem(key) {
    if (devSettings.getState().storage === 'read-failure')
      throw new Error(`Simulated read failure for key "${key}"`);
    return storage.getItem(key);
  },
  async setItem(key, value) {
    if (devSettings.getState().storage === 'write-failure')
      throw new Error(`Simulated write failure for key "${key}"`);
    return storage.setItem(key, value);
  },
};

export function createDevServices(hostServices: HostServices): DevServices {
  const connectivity = createFakeConnectivity();
  const push = createFakePush();
  observeDevSettings((settings) => {
    connectivity.setOnline(settings.network === 'online');
    push.registrationResult = settings.pushRegistration;
  });
  return {
    ...hostServices,
    connectivity,
    push,
    device: deviceService,
    storage: faultableStorage,
    location: createSwitchableLocation(),
    feedClient: connectivity.guardClient({
      fetchBody: (endpoint, signal) =>
        createFeedClient(getFeedBaseUrl()).fetchBody(endpoint, signal),
    }),
    get config() {
      if (devSettings.getState().rendering === 'crash')
        throw new Error('Simulated rendering error');
      return FAKE_CONFIG;
    },
  };
}
