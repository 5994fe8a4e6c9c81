import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';

export function useNow(): number {
  return useStore(useStores().system, (state) => state.now);
}

/** A primitive value derived from the clock. A tick renders the component only if the value changes. */
export function useClockValue<Value>(getValue: (now: number) => Value): Value {
  return useStore(useStores().system, (state) => getValue(state.now));
}

export function useIsOnline(): boolean {
  return useStore(useStores().system, (state) => state.isOnline);
}

export function useIsForeground(): boolean {
  return useStore(useStores().system, (state) => state.isForeground);
}
