import { useNavigation, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackRoutes } from '@/lib/routes';

export interface RouteProps<Name extends keyof StackRoutes> {
  route: RouteProp<StackRoutes, Name>;
}

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
