import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, type ReactNode } from 'react';
import { ReducedMotionContext } from '@/context/ReducedMotionContext';
import type { StackRoutes } from '@/lib/routes';
import { AboutScreen } from '@/screens/AboutScreen';
import { CameraScreen } from '@/screens/CameraScreen';
import { CamerasScreen } from '@/screens/CamerasScreen';
import { ChargesScreen } from '@/screens/ChargesScreen';
import { ContactsScreen } from '@/screens/ContactsScreen';
import { HelpScreen } from '@/screens/HelpScreen';
import { HelpScriptScreen } from '@/screens/HelpScriptScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { NewsItemScreen } from '@/screens/NewsItemScreen';
import { NewsScreen } from '@/screens/NewsScreen';
import { NotificationsScreen } from '@/screens/NotificationsScreen';
import { RestAreaScreen } from '@/screens/RestAreaScreen';
import { RestAreasScreen } from '@/screens/RestAreasScreen';
import { RestrictionScreen } from '@/screens/RestrictionScreen';
import { SafetyGuideScreen } from '@/screens/SafetyGuideScreen';
import { SafetyTopicScreen } from '@/screens/SafetyTopicScreen';
import { SiteScreen } from '@/screens/SiteScreen';
import { SitesScreen } from '@/screens/SitesScreen';
import { VehicleFormScreen } from '@/screens/VehicleFormScreen';
import { VehiclesScreen } from '@/screens/VehiclesScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/** With Metro's inline requires, `getComponent` defers each screen's module until it first opens. */
export function StackNavigator(): ReactNode {
  const isMotionReduced = useContext(ReducedMotionContext);
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Help" getComponent={() => HelpScreen} />
      <Stack.Screen name="HelpScript" getComponent={() => HelpScriptScreen} />
      <Stack.Screen name="History" getComponent={() => HistoryScreen} />
      <Stack.Screen name="Vehicles" getComponent={() => VehiclesScreen} />
      <Stack.Screen name="VehicleForm" getComponent={() => VehicleFormScreen} />
      <Stack.Screen name="Restriction" getComponent={() => RestrictionScreen} />
      <Stack.Screen name="Cameras" getComponent={() => CamerasScreen} />
      <Stack.Screen name="Camera" getComponent={() => CameraScreen} />
      <Stack.Screen name="RestAreas" getComponent={() => RestAreasScreen} />
      <Stack.Screen name="RestArea" getComponent={() => RestAreaScreen} />
      <Stack.Screen name="Sites" getComponent={() => SitesScreen} />
      <Stack.Screen name="Site" getComponent={() => SiteScreen} />
      <Stack.Screen name="Charges" getComponent={() => ChargesScreen} />
      <Stack.Screen name="Contacts" getComponent={() => ContactsScreen} />
      <Stack.Screen name="News" getComponent={() => NewsScreen} />
      <Stack.Screen name="NewsItem" getComponent={() => NewsItemScreen} />
      <Stack.Screen name="SafetyGuide" getComponent={() => SafetyGuideScreen} />
      <Stack.Screen name="SafetyTopic" getComponent={() => SafetyTopicScreen} />
      <Stack.Screen name="Notifications" getComponent={() => NotificationsScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
    </Stack.Navigator>
  );
}
