import { getTranslator } from '@/i18n';
import { resolveLanguage } from '@/i18n/languages';
import type { DeviceService, KeyValueStorage } from './types';
import { readStoredSettings } from './userRecordStorage';

export type Translator = ReturnType<typeof getTranslator>;

/** Returns a translator for the user's language without React, as a background task needs. */
export async function loadTranslator(
  storage: KeyValueStorage,
  device: Pick<DeviceService, 'getLanguageCodes'>,
): Promise<Translator> {
  const settings = await readStoredSettings(storage);
  return getTranslator(resolveLanguage(settings.language, device.getLanguageCodes()));
}
