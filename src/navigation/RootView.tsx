import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Toast } from '@/components/ui/Toast';
import { useStores } from '@/context/AppContext';
import { useSetting } from '@/hooks/useRecords';
import { SafetyNoticeScreen } from '@/screens/SafetyNoticeScreen';
import { createThemedStyles } from '@/theme/useTheme';
import { MainNavigation } from './MainNavigation';

function ToastHost(): ReactNode {
  const { overlay } = useStores();
  return <Toast toast={useStore(overlay, (state) => state.toast)} onHide={overlay.hideToast} />;
}

export function RootView(): ReactNode {
  const styles = useStyles();
  const isSafetyAccepted = useSetting('safetyAccepted');
  return (
    <View style={styles.root}>
      <StatusBar style="auto" />
      {isSafetyAccepted ? <MainNavigation /> : <SafetyNoticeScreen />}
      <ToastHost />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
