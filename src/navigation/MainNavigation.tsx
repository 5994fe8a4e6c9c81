import {
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { useStores } from '@/context/AppContext';
import { PassengerOverlay } from '@/features/passenger/PassengerOverlay';
import { usePassengerCheck } from '@/features/passenger/usePassengerCheck';
import type { StackRoutes } from '@/lib/routes';
import { layout } from '@/theme/layout';
import { StackNavigator } from './StackNavigator';
import { useNavigationTheme } from './useNavigationTheme';
import { useNotificationLinks } from './useNotificationLinks';

/** One element for all renders, so that opening a sheet does not render the screens again. */
const STACK = <StackNavigator />;

const HELP_STATE = { routes: [{ name: 'Tabs' }, { name: 'Help' }] };

/** The navigators and the overlays above them. The feed syncs only while they are mounted. */
export function MainNavigation({ opensOnHelp }: { opensOnHelp: boolean }): ReactNode {
  const { feed, overlay } = useStores();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const theme = useNavigationTheme();
  const sheet = useStore(overlay, (state) => state.sheet);
  const { needsConfirmation, confirmPassenger } = usePassengerCheck();
  const [isReady, setIsReady] = useState(false);
  const [isHelpOpen, setIsHelpOpen] = useState(opensOnHelp);
  const isBlocked = needsConfirmation && !isHelpOpen;

  useEffect(() => feed.start(), [feed]);
  useNotificationLinks(navigation, isReady);

  function handleStateChange(state: NavigationState | undefined): void {
    // Screens opened from Call for help lie above it in the stack, so they count too.
    setIsHelpOpen(state?.routes.some(({ name }) => name === 'Help') ?? false);
    overlay.hideSheet();
  }

  return (
    <>
      {/* Without collapsable, toggling aria-hidden would re-parent the native navigator. */}
      <View collapsable={false} aria-hidden={isBlocked || sheet !== null} style={layout.fill}>
        <NavigationContainer
          ref={navigation}
          theme={theme}
          initialState={opensOnHelp ? HELP_STATE : undefined}
          onReady={() => setIsReady(true)}
          onStateChange={handleStateChange}
        >
          {STACK}
        </NavigationContainer>
      </View>
      <BottomSheet sheet={isBlocked ? null : sheet} onClose={overlay.hideSheet} />
      {isBlocked && (
        <PassengerOverlay
          onConfirm={confirmPassenger}
          onCallForHelp={() => navigation.navigate('Help')}
        />
      )}
    </>
  );
}
