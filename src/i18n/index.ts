// Hermes has no Intl.PluralRules. The forced polyfill makes tests and phones run the same code.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/cs.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/hu.js';
import '@formatjs/intl-pluralrules/locale-data/pl.js';
import '@formatjs/intl-pluralrules/locale-data/sk.js';
import { createInstance, type i18n, type TFunction } from 'i18next';
import type { Language } from './languages';
import cs from './locales/cs.json';
import de from './locales/de.json';
import en from './locales/en.json';
import hu from './locales/hu.json';
import pl from './locales/pl.json';
import sk from './locales/sk.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Functions, so that a language's file is evaluated only when it is used. */
const TRANSLATION_LOADERS: Record<Language, () => object> = {
  cs: () => cs,
  de: () => de,
  en: () => en,
  hu: () => hu,
  pl: () => pl,
  sk: () => sk,
};

const instances = new Map<Language, i18n>();

/** Each language has its own instance, ready synchronously. */
export function getI18n(language: Language): i18n {
  const existingInstance = instances.get(language);
  if (existingInstance) return existingInstance;

  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: { translation: en },
      [language]: { translation: TRANSLATION_LOADERS[language]() },
    },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  instances.set(language, instance);
  return instance;
}

export function getTranslator(language: Language): TFunction {
  return getI18n(language).t;
}
