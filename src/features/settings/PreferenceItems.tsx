import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListItem } from '@/components/ui/ListItem';
import { useStores } from '@/context/AppContext';
import { useLanguage } from '@/context/LanguageProvider';
import { useSetting } from '@/hooks/useRecords';
import { LANGUAGE_CODES, LANGUAGES } from '@/i18n/languages';
import { UNIT_SYSTEMS } from '@/lib/records/types';

export function LanguageItem(): ReactNode {
  const { t } = useTranslation();
  const { overlay, records } = useStores();
  const setting = useSetting('language');
  const language = useLanguage();
  const choices = [
    { value: 'system', label: t('settings.deviceLanguage') },
    ...LANGUAGE_CODES.map((code) => ({ value: code, label: LANGUAGES[code].name })),
  ];
  const showOptions = (): void =>
    overlay.showSheet({
      title: t('settings.language'),
      options: choices.map(({ value, label }) => ({
        label,
        isSelected: value === setting,
        onSelect: () => records.updateSettings({ language: value }),
      })),
    });
  return (
    <ListItem
      icon="language-outline"
      title={t('settings.language')}
      subtitle={LANGUAGES[language].name}
      onPress={showOptions}
    />
  );
}

export function UnitsItem(): ReactNode {
  const { t } = useTranslation();
  const { overlay, records } = useStores();
  const selectedUnits = useSetting('units');
  const showOptions = (): void =>
    overlay.showSheet({
      title: t('settings.units'),
      message: t('settings.unitsHint'),
      options: UNIT_SYSTEMS.map((units) => ({
        label: t(`settings.unitSystem.${units}`),
        isSelected: units === selectedUnits,
        onSelect: () => records.updateSettings({ units }),
      })),
    });
  return (
    <ListItem
      icon="speedometer-outline"
      title={t('settings.units')}
      subtitle={t(`settings.unitSystem.${selectedUnits}`)}
      onPress={showOptions}
    />
  );
}
