import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useStores } from '@/context/AppContext';
import { FEED_ENDPOINTS } from '@/lib/feed/types';
import { useColors } from '@/theme/useTheme';

/** The pull-to-refresh control of a list. It syncs the whole feed. */
export function useFeedRefresh(): ReactElement<RefreshControlProps> {
  const { feed } = useStores();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshFeed(): Promise<void> {
    setIsRefreshing(true);
    await feed.sync(FEED_ENDPOINTS);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshFeed}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
