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
import { getMessages, type Messages } from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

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
      en: { translation: getMessages('en') },
      [language]: { translation: getMessages(language) },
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
