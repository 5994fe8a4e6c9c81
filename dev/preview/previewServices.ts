import { createFakeExternalApps } from '../fakes/fakeExternalApps';
import { createFakeNotifications } from '../fakes/fakeNotifications';
import { createDevServices } from '../simulation/createDevServices';
import { devSettings, observeDevSettings } from '../simulation/devSettings';
import { IframeMapHost } from './IframeMapHost';

declare global {
  interface Window {
    /** Lets browser tests change what the control panel changes. */
    devSettings: typeof devSettings;
  }
}

// Each query parameter sets the control of the same name, as in ?position=tunnel&feed=empty.
const query = new URLSearchParams(window.location.search);
devSettings.setState(Object.fromEntries(query));
window.devSettings = devSettings;

export const isPanelHidden = query.get('panel') === 'hidden';
export const externalApps = createFakeExternalApps();
export const notifications = createFakeNotifications();

observeDevSettings((settings) => {
  externalApps.composerResult = settings.composerResult;
  externalApps.isFailing = settings.externalApps === 'failure';
  notifications.isPermitted = settings.notificationPermission === 'granted';
});

export const services = createDevServices({
  dialer: externalApps.dialer,
  smsComposer: externalApps.smsComposer,
  linkOpener: externalApps.linkOpener,
  notifications,
  MapHost: IframeMapHost,
});
