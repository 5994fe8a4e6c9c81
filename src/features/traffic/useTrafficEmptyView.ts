import { useTranslation } from 'react-i18next';
import type { EmptyViewProps } from '@/components/ui/EmptyView';
import { useFormatter } from '@/context/LanguageProvider';
import type { Feed } from '@/hooks/useFeed';
import { useNow } from '@/hooks/useSystem';

/** What Traffic says when nothing is active. A list with rejected rows cannot claim that the roads are clear. */
export function useTrafficEmptyView({ syncedAt, rejectedCount }: Feed): EmptyViewProps {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const message =
    syncedAt === null
      ? ''
      : t('traffic.emptyMessage', { time: formatter.formatTime(syncedAt, now) });
  return rejectedCount > 0
    ? {
        icon: 'alert-circle-outline',
        tone: 'warning',
        title: t('traffic.incompleteTitle'),
        message,
      }
    : { icon: 'checkmark', tone: 'success', title: t('traffic.emptyTitle'), message };
}
