import type { Dialer, LinkOpener, SmsComposer, SmsResult } from '@/services/types';
import { createEmitter, type Emitter } from './createEmitter';

/** One request to open another app. `target` is the phone number or URL. */
export interface AppLaunch {
  app: 'dialer' | 'composer' | 'url' | 'share' | 'appSettings' | 'locationSettings';
  target?: string;
  text?: string;
}

/** With `pending`, the composer stays open and its promise never settles. */
type ComposerResult = SmsResult | 'failure' | 'pending';

export interface FakeExternalApps {
  dialer: Dialer;
  smsComposer: SmsComposer;
  linkOpener: LinkOpener;
  launches: AppLaunch[];
  onLaunch: Emitter<AppLaunch>['subscribe'];
  composerResult: ComposerResult;
  /** While set, the dialer and the link opener reject. */
  isFailing: boolean;
}

/** The dialer, the SMS composer and the link opener. They record what the phone would open. */
export function createFakeExternalApps(): FakeExternalApps {
  const emitter = createEmitter<AppLaunch>();

  async function launchApp(launch: AppLaunch, isFailing = apps.isFailing): Promise<void> {
    if (isFailing) throw new Error(`Simulated failure to open app "${launch.app}"`);
    apps.launches.push(launch);
    emitter.emit(launch);
  }

  const apps: FakeExternalApps = {
    launches: [],
    onLaunch: emitter.subscribe,
    composerResult: 'unknown',
    isFailing: false,
    dialer: { dial: (target) => launchApp({ app: 'dialer', target }) },
    smsComposer: {
      async compose(target, text) {
        const result = apps.composerResult;
        await launchApp({ app: 'composer', target, text }, result === 'failure');
        return result === 'pending' || result === 'failure' ? new Promise(() => undefined) : result;
      },
    },
    linkOpener: {
      openUrl: (target) => launchApp({ app: 'url', target }),
      openAppSettings: () => launchApp({ app: 'appSettings' }),
      openLocationSettings: () => launchApp({ app: 'locationSettings' }),
      shareText: (text) => launchApp({ app: 'share', text }),
    },
  };
  return apps;
}
