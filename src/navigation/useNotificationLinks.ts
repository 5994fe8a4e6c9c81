import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices, useStores } from '@/context/AppContext';
import { parseMessageTopic, type MessageTarget } from '@/lib/notifications/topics';
import type { StackRoutes } from '@/lib/routes';

type Navigation = NavigationContainerRef<StackRoutes>;

function openTarget(navigation: Navigation, { kind, itemId }: MessageTarget): void {
  if (itemId !== null) {
    navigation.dispatch(
      StackActions.push(kind === 'news' ? 'NewsItem' : 'Restriction', { id: itemId }),
    );
  } else if (kind === 'news') {
    navigation.navigate('News');
  } else {
    navigation.navigate('Tabs', { screen: 'Traffic' }, { pop: true });
  }
}

/** Starts the notifications, and opens the target of each tap. Both wait until Home has been drawn. */
export function useNotificationLinks(navigation: Navigation, isNavigationReady: boolean): void {
  const services = useServices();
  const { feed, notifications } = useStores();
  const isReady = useStore(feed, (state) => state.isRestored) && isNavigationReady;

  useEffect(() => (isReady ? notifications.start() : undefined), [isReady, notifications]);
  useEffect(() => {
    if (!isReady) return undefined;
    return services.notifications.onPress((topic) => {
      const target = parseMessageTopic(topic);
      if (!target) return;
      // A background check does not update the cache, so the item may not be in it yet.
      feed.syncIfOnline([target.kind === 'news' ? 'news' : 'restrictions']);
      openTarget(navigation, target);
    });
  }, [isReady, services, feed, navigation]);
}
