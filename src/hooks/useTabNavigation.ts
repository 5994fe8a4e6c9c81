import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { TabRoutes } from '@/lib/routes';

/** For a component inside a tab. Switching tabs through the stack would render the navigators twice. */
export function useTabNavigation(): BottomTabNavigationProp<TabRoutes> {
  return useNavigation<BottomTabNavigationProp<TabRoutes>>();
}
