import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { InlineAlert } from '@/components/ui/InlineAlert';
import { useStores } from '@/context/AppContext';
import { useExternalApps } from '@/hooks/useExternalApps';

/** Explains why notifications are off although the user turned them on. */
export function NotificationNotice(): ReactNode {
  const { t } = useTranslation();
  const { openAppSettings } = useExternalApps();
  const notice = useStore(useStores().notifications, (state) => state.notice);
  if (!notice) return null;
  return (
    <InlineAlert
      icon="notifications-off-outline"
      title={t(`notifications.notice.${notice}.title`)}
      message={t(`notifications.notice.${notice}.message`)}
      action={
        notice === 'failed'
          ? undefined
          : { label: t('common.openSettings'), onPress: openAppSettings }
      }
    />
  );
}
