import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Image } from 'expo-image';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import type { DeviceService } from './types';

let keepAwakeCount = 0;

function ignoreError(): void {}

export const deviceService: DeviceService = {
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),

  createUuid: () => randomUUID(),

  keepScreenAwake() {
    // Each caller has its own tag, so that one release does not end another caller's lock.
    keepAwakeCount += 1;
    const tag = `keep-awake-${keepAwakeCount}`;
    const activation = activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
    };
  },

  playHaptic() {
    impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreError);
  },

  async clearImageCache() {
    await Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
