/** `locale` selects the date formats. `name` is the language's own name. */
export const LANGUAGES = {
  en: { locale: 'en-GB', decimalMark: '.', name: 'English' },
  sk: { locale: 'sk-SK', decimalMark: ',', name: 'Slovenčina' },
  cs: { locale: 'cs-CZ', decimalMark: ',', name: 'Čeština' },
  de: { locale: 'de-DE', decimalMark: ',', name: 'Deutsch' },
  hu: { locale: 'hu-HU', decimalMark: ',', name: 'Magyar' },
  pl: { locale: 'pl-PL', decimalMark: ',', name: 'Polski' },
} as const;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

function isLanguage(code: string): code is Language {
  return code in LANGUAGES;
}

/** The chosen language, else the device's first supported one, else English. */
export function resolveLanguage(setting: string, deviceLanguageCodes: string[]): Language {
  return [setting, ...deviceLanguageCodes].find(isLanguage) ?? 'en';
}
