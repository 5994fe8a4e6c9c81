import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import type { TabRoutes } from '@/lib/routes';
import { AheadScreen } from '@/screens/AheadScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TrafficScreen } from '@/screens/TrafficScreen';
import { MAX_BAR_FONT_SCALE } from '@/theme/tokens';

const TAB_BAR_HEIGHT = 62;
const TAB_ICONS = {
  Home: 'home',
  Traffic: 'warning',
  Ahead: 'navigate',
  Settings: 'settings',
} as const;

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  function getTabOptions(name: keyof TabRoutes): BottomTabNavigationOptions {
    const label = t(`tabs.${name}`);
    const icon = TAB_ICONS[name];
    return {
      headerShown: false,
      freezeOnBlur: true,
      tabBarLabelPosition: 'below-icon',
      tabBarAccessibilityLabel: label,
      tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      tabBarIcon: ({ focused }) => (
        <Icon
          name={focused ? icon : `${icon}-outline`}
          color={focused ? 'accentText' : 'textSecondary'}
          size={24}
        />
      ),
      tabBarLabel: ({ focused }) => (
        <Typography
          variant="caption"
          weight="medium"
          color={focused ? 'accentText' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {label}
        </Typography>
      ),
    };
  }

  return (
    <Tab.Navigator screenOptions={({ route }) => getTabOptions(route.name)}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Traffic" getComponent={() => TrafficScreen} />
      <Tab.Screen name="Ahead" getComponent={() => AheadScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
