import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { ListCard } from '@/components/ui/Card';
import { InlineAlert } from '@/components/ui/InlineAlert';
import { SwitchItem } from '@/components/ui/SwitchItem';
import { useStores } from '@/context/AppContext';
import { NotificationNotice } from '@/features/settings/NotificationNotice';
import { NotificationTopics } from '@/features/settings/NotificationTopics';
import { useSetting } from '@/hooks/useRecords';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useStores();
  const isEnabled = useSetting('notificationsEnabled');
  const isEnabling = useStore(notifications, (state) => state.isEnabling);
  return (
    <Screen title={t('notifications.title')}>
      <ScrollContent>
        <NotificationNotice />
        <ListCard>
          <SwitchItem
            icon="notifications-outline"
            title={t('notifications.allow')}
            subtitle={t(isEnabling ? 'notifications.enabling' : 'notifications.allowHint')}
            aria-busy={isEnabling}
            isOn={isEnabled}
            onChange={(isOn) => void (isOn ? notifications.enable() : notifications.disable())}
          />
        </ListCard>
        <InlineAlert
          tone="neutral"
          icon="time-outline"
          title={t('notifications.delayTitle')}
          message={t('notifications.delayMessage')}
        />
        {isEnabled && <NotificationTopics />}
      </ScrollContent>
    </Screen>
  );
}
