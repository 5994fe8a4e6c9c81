import type { Language } from './languages';
import type en from './locales/en.json';

export type Messages = typeof en;

/** Metro evaluates a default import at once, and `require` only when the language is used. */
const MESSAGE_LOADERS: Record<Language, () => Messages> = {
  cs: () => require('./locales/cs.json'),
  de: () => require('./locales/de.json'),
  en: () => require('./locales/en.json'),
  hu: () => require('./locales/hu.json'),
  pl: () => require('./locales/pl.json'),
  sk: () => require('./locales/sk.json'),
};

export function getMessages(language: Language): Messages {
  return MESSAGE_LOADERS[language]();
}
