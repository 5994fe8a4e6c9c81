import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStores } from '@/context/AppContext';
import type { FeedEndpoint } from '@/lib/feed/types';
import { useIsForeground } from './useSystem';

/**
 * Syncs `endpoints` every `intervalMs` while the screen is focused and the app is in the foreground,
 * and on gaining focus if they are older than that. `endpoints` must be a constant.
 */
export function useFeedPolling(endpoints: readonly FeedEndpoint[], intervalMs: number): void {
  const { feed } = useStores();
  const isForeground = useIsForeground();
  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return undefined;
      feed.syncIfOnline(endpoints, intervalMs);
      const timer = setInterval(() => feed.syncIfOnline(endpoints), intervalMs);
      return () => clearInterval(timer);
    }, [feed, endpoints, intervalMs, isForeground]),
  );
}
