import { createFakeExternalApps, type FakeExternalApps } from '../fakes/fakeExternalApps';
import { createFakeNotifications, type FakeNotifications } from '../fakes/fakeNotifications';
import { createDevServices, type DevServices } from '../simulation/createDevServices';
import { devSettings, observeDevSettings } from '../simulation/devSettings';
import { IframeMapHost } from './IframeMapHost';

declare global {
  interface Window {
    /** Lets browser tests change what the control panel changes. */
    devSettings: typeof devSettings;
  }
}

export interface Preview {
  services: DevServices;
  externalApps: FakeExternalApps;
  notifications: FakeNotifications;
  isPanelHidden: boolean;
}

/** Each query parameter sets the control of the same name, as in ?position=tunnel&feed=empty. */
export function createPreview(): Preview {
  const query = new URLSearchParams(window.location.search);
  devSettings.setState(Object.fromEntries(query));
  window.devSettings = devSettings;

  const externalApps = createFakeExternalApps();
  const notifications = createFakeNotifications();
  observeDevSettings((settings) => {
    externalApps.composerResult = settings.composerResult;
    externalApps.isFailing = settings.externalApps === 'failure';
    notifications.isPermitted = settings.notificationPermission === 'granted';
  });

  const { dialer, smsComposer, linkOpener } = externalApps;
  const services = createDevServices({
    dialer,
    smsComposer,
    linkOpener,
    notifications,
    MapHost: IframeMapHost,
  });
  return { services, externalApps, notifications, isPanelHidden: query.get('panel') === 'hidden' };
}
