import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/context/LanguageProvider';
import type { Feed } from './useFeed';
import { useClockValue, useIsOnline } from './useSystem';

/** "Updated 9:40", or "Last synced 48 min ago" when the list cannot be updated. Null if never loaded. */
export function useSyncLabel({ syncedAt, hasFailed }: Feed): string | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  return useClockValue((now) => {
    if (syncedAt === null) return null;
    return isOnline && !hasFailed
      ? t('feed.updated', { time: formatter.formatTime(syncedAt, now) })
      : t('feed.lastSynced', { age: formatter.formatAge(now - syncedAt) });
  });
}
