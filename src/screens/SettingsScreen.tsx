import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { StorageAlert } from '@/components/StorageAlert';
import { ListCard } from '@/components/ui/Card';
import { ListItem } from '@/components/ui/ListItem';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Typography } from '@/components/ui/Typography';
import { useServices, useStores } from '@/context/AppContext';
import { NotificationNotice } from '@/features/settings/NotificationNotice';
import { LanguageItem, UnitsItem } from '@/features/settings/PreferenceItems';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useRecord, useSetting } from '@/hooks/useRecords';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { layout } from '@/theme/layout';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useStackNavigation();
  const { config } = useServices();
  const { resetApp } = useStores();
  const askConfirmation = useConfirmation();
  const plates = useRecord('vehicles')
    .map(({ plate }) => plate)
    .join(', ');
  const requestCount = useRecord('requests').length;
  const areNotificationsOn = useSetting('notificationsEnabled');

  const confirmReset = (): void =>
    askConfirmation({
      title: t('settings.resetTitle'),
      message: t('settings.resetMessage'),
      confirmLabel: t('settings.resetConfirm'),
      onConfirm: () => void resetApp(),
    });

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <StorageAlert />
        <NotificationNotice />
        <SectionLabel>{t('settings.yourData')}</SectionLabel>
        <ListCard>
          <ListItem
            icon="car-outline"
            title={t('vehicles.title')}
            subtitle={plates || t('settings.noVehicles')}
            onPress={() => navigate('Vehicles')}
          />
          <ListItem
            icon="time-outline"
            title={t('history.title')}
            subtitle={
              requestCount > 0
                ? t('history.requestCount', { count: requestCount })
                : t('history.emptyTitle')
            }
            onPress={() => navigate('History')}
          />
        </ListCard>
        <SectionLabel>{t('settings.preferences')}</SectionLabel>
        <ListCard>
          <ListItem
            icon="notifications-outline"
            title={t('notifications.title')}
            subtitle={t(areNotificationsOn ? 'common.on' : 'common.off')}
            onPress={() => navigate('Notifications')}
          />
          <LanguageItem />
          <UnitsItem />
        </ListCard>
        <SectionLabel>{t('settings.app')}</SectionLabel>
        <ListCard>
          <ListItem
            icon="lock-closed-outline"
            title={t('about.title')}
            subtitle={t('about.subtitle')}
            onPress={() => navigate('About')}
          />
          <ListItem
            icon="trash-outline"
            tone="danger"
            title={t('settings.reset')}
            subtitle={t('settings.resetHint')}
            onPress={confirmReset}
          />
        </ListCard>
        <Typography variant="caption" color="textSecondary" style={layout.centeredText}>
          {t('settings.version', { version: config.version })}
        </Typography>
        <Typography variant="caption" color="textSecondary" style={layout.centeredText}>
          {t('about.roadAttribution')}
        </Typography>
      </ScrollContent>
    </Screen>
  );
}
