import type { DeviceService, KeyValueStorage } from './types';

const CACHE_KEY = 'cache/device-languages';

/**
 * The device's languages as of the previous launch. Querying the device blocks the thread while it
 * loads number and currency data for each locale, so the first frame uses this copy.
 */
export interface LanguageCache {
  /** Never rejects. */
  restore(): Promise<void>;
  /** Queries the device only if nothing was restored. */
  getLanguageCodes(): string[];
  /** Ignores a failure: the next launch then queries the device. */
  save(languageCodes: string[]): void;
}

interface LanguageCacheDependencies {
  storage: KeyValueStorage;
  device: Pick<DeviceService, 'getLanguageCodes'>;
}

export function createLanguageCache({ storage, device }: LanguageCacheDependencies): LanguageCache {
  let cachedCodes: string[] | undefined;
  return {
    async restore() {
      cachedCodes = (await storage.getItem(CACHE_KEY).catch(() => null))?.split(',');
    },
    getLanguageCodes: () => cachedCodes ?? device.getLanguageCodes(),
    save(languageCodes) {
      storage.setItem(CACHE_KEY, languageCodes.join(',')).catch(() => undefined);
    },
  };
}
