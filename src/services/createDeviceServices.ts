import Constants from 'expo-constants';
import { connectivity } from './connectivity';
import { deviceService } from './deviceService';
import { dialer } from './dialer';
import { createFeedClient } from './feedClient';
import { linkOpener } from './linkOpener';
import { locationService } from './locationService';
import { notificationDisplay } from './notificationDisplay';
import { taskScheduler } from './push/backgroundTask';
import { createFeedPush } from './push/createFeedPush';
import { smsComposer } from './smsComposer';
import { storage } from './storage';
import type { Services } from './types';
import { WebViewMapHost } from './WebViewMapHost';

interface DeviceServices {
  services: Services;
  /** The work of the background task. */
  checkFeed: () => Promise<void>;
}

function requireConfigValue(name: string, value: unknown): string {
  if (typeof value === 'string' && value !== '') return value;
  throw new Error(`The app was built without ${name}. See docs/releasing.md.`);
}

export function createDeviceServices(): DeviceServices {
  const { version, extra } = Constants.expoConfig ?? {};
  const { push, feedClient, checkFeed } = createFeedPush({
    feedClient: createFeedClient(requireConfigValue('FEED_BASE_URL', extra?.feedBaseUrl)),
    storage,
    device: deviceService,
    taskScheduler,
    showMessage: (message) => notificationDisplay.show(message),
  });

  const services: Services = {
    config: {
      version: requireConfigValue('version', version),
      patrolSmsNumber: requireConfigValue('PATROL_SMS_NUMBER', extra?.patrolSmsNumber),
    },
    feedClient,
    location: locationService,
    dialer,
    smsComposer,
    linkOpener,
    connectivity,
    storage,
    push,
    device: deviceService,
    // With Metro's inline requires, a getter defers its module until the first read.
    get notifications() {
      return notificationDisplay;
    },
    get MapHost() {
      return WebViewMapHost;
    },
  };
  return { services, checkFeed };
}
