import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/CrashBoundary';
import { AppProvider } from '@/context/AppContext';
import { RootView } from '@/navigation/RootView';
import type { Services } from '@/services/types';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <CrashBoundary services={services}>
          <AppProvider services={services}>
            <RootView />
          </AppProvider>
        </CrashBoundary>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
