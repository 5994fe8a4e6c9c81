import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Toast } from '@/components/ui/Toast';
import { useStores } from '@/context/AppContext';
import { LanguageProvider } from '@/context/LanguageProvider';
import { useSetting } from '@/hooks/useRecords';
import { LaunchScreen } from '@/screens/LaunchScreen';
import { SafetyNoticeScreen } from '@/screens/SafetyNoticeScreen';
import { createThemedStyles } from '@/theme/useTheme';
import { MainNavigation } from './MainNavigation';

function ToastHost(): ReactNode {
  const { overlay } = useStores();
  return <Toast toast={useStore(overlay, (state) => state.toast)} onHide={overlay.hideToast} />;
}

/** Draws the help button first, and renders the rest of the app in the background. */
export function RootView(): ReactNode {
  const styles = useStyles();
  const { position } = useStores();
  const isSafetyAccepted = useSetting('safetyAccepted');
  const isFirstFrame = useDeferredValue(false, true);
  const [isHelpRequested, setIsHelpRequested] = useState(false);
  // After a reset the navigators mount again, and must then open on Home.
  if (isHelpRequested && !isSafetyAccepted) setIsHelpRequested(false);

  useEffect(() => (isSafetyAccepted ? position.start() : undefined), [isSafetyAccepted, position]);

  return (
    <View style={styles.root}>
      <StatusBar style="auto" />
      {isSafetyAccepted && isFirstFrame && !isHelpRequested ? (
        <LaunchScreen onCallForHelp={() => setIsHelpRequested(true)} />
      ) : (
        <LanguageProvider>
          {isSafetyAccepted ? (
            <MainNavigation opensOnHelp={isHelpRequested} />
          ) : (
            <SafetyNoticeScreen />
          )}
          <ToastHost />
        </LanguageProvider>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
