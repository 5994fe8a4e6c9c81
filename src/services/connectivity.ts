import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from './types';

// By default, iOS polls a Google host for reachability. configure() drops all listeners, so it
// runs once, before the first subscription.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe(onChange) {
    let wasOnline: boolean | undefined;
    const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) => {
      // null means unknown, and a request is then worth trying.
      const isOnline = isConnected !== false;
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      onChange(isOnline);
    });

    // iOS reports no change that happens in the background. A failed refresh keeps the last state.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') NetInfo.refresh().catch(() => undefined);
    });

    return () => {
      removeNetworkListener();
      appStateSubscription.remove();
    };
  },
};
