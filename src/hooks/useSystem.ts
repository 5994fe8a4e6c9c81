import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';

export function useNow(): number {
  return useStore(useStores().system, (state) => state.now);
}

export function useIsOnline(): boolean {
  return useStore(useStores().system, (state) => state.isOnline);
}

export function useIsForeground(): boolean {
  return useStore(useStores().system, (state) => state.isForeground);
}
