import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';
import { getI18n } from '@/i18n';
import { createFormatter, type Formatter } from '@/i18n/createFormatter';
import { resolveLanguage, type Language } from '@/i18n/languages';
import { useServices, useStores } from './AppContext';

interface LanguageContextValue {
  language: Language;
  formatter: Formatter;
}

const LanguageContext = createContext<LanguageContextValue | null>(null);

/** Queries the device at launch and on each resume, and caches the answer for the next launch. */
function useDeviceLanguageCodes(): string[] {
  const { device } = useServices();
  const { system, records, languageCache } = useStores();
  const isSafetyAccepted = useStore(records, (state) => state.settings.safetyAccepted);
  const [languageCodes, setLanguageCodes] = useState(() => device.getLanguageCodes());

  useEffect(
    () => system.onResume(() => setLanguageCodes(device.getLanguageCodes())),
    [system, device],
  );
  useEffect(() => {
    // The storage stays empty before the safety notice is accepted, and so after a reset.
    if (isSafetyAccepted) languageCache.save(languageCodes);
  }, [isSafetyAccepted, languageCache, languageCodes]);

  return languageCodes;
}

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const { records } = useStores();
  const setting = useStore(records, (state) => state.settings.language);
  const units = useStore(records, (state) => state.settings.units);
  const language = resolveLanguage(setting, useDeviceLanguageCodes());
  const value = useMemo(
    () => ({ language, formatter: createFormatter(language, units) }),
    [language, units],
  );
  return (
    <I18nextProvider i18n={getI18n(language)}>
      <LanguageContext value={value}>{children}</LanguageContext>
    </I18nextProvider>
  );
}

function useLanguageContext(): LanguageContextValue {
  const value = useContext(LanguageContext);
  if (!value) throw new Error('LanguageContext has no value: render inside LanguageProvider');
  return value;
}

export function useLanguage(): Language {
  return useLanguageContext().language;
}

export function useFormatter(): Formatter {
  return useLanguageContext().formatter;
}
