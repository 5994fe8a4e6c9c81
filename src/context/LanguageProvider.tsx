import { createContext, useContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';
import { getI18n } from '@/i18n';
import { createFormatter, type Formatter } from '@/i18n/createFormatter';
import { resolveLanguage, type Language } from '@/i18n/languages';
import { useStores } from './AppContext';

const FormatterContext = createContext<Formatter | null>(null);

export function useLanguage(): Language {
  const { records, system } = useStores();
  const setting = useStore(records, (state) => state.settings.language);
  return useStore(system, (state) => resolveLanguage(setting, state.languageCodes));
}

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const language = useLanguage();
  const units = useStore(useStores().records, (state) => state.settings.units);
  const formatter = useMemo(() => createFormatter(language, units), [language, units]);
  return (
    <I18nextProvider i18n={getI18n(language)}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) throw new Error('FormatterContext has no value: render inside LanguageProvider');
  return formatter;
}
