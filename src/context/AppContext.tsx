import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';
import { SECOND_MS, waitAtMost } from '@/lib/time';
import type { Services } from '@/services/types';
import { createAppStores, type AppStores } from './createAppStores';
import { ReducedMotionContext } from './ReducedMotionContext';

/** After this time the app opens with the initial records, and takes the stored ones when they arrive. */
const RECORD_LOAD_TIMEOUT_MS = SECOND_MS / 2;

interface AppContextValue {
  services: Services;
  stores: AppStores;
}

const AppContext = createContext<AppContextValue | null>(null);

export function AppProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [value] = useState(() => ({ services, stores: createAppStores(services) }));
  const [isReady, setIsReady] = useState(false);
  const { system, records, languageCache } = value.stores;
  const isMotionReduced = useStore(system, (state) => state.isMotionReduced);

  useEffect(() => system.start(), [system]);
  useEffect(() => {
    const storageReads = Promise.all([records.sync(), languageCache.restore()]);
    void waitAtMost(storageReads, RECORD_LOAD_TIMEOUT_MS).then(() => setIsReady(true));
    return system.onResume(() => void records.sync());
  }, [records, languageCache, system]);

  return (
    <AppContext value={value}>
      <ReducedMotionContext value={isMotionReduced}>{isReady && children}</ReducedMotionContext>
    </AppContext>
  );
}

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('AppContext has no value: render the component inside AppProvider');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): AppStores {
  return useAppContext().stores;
}
