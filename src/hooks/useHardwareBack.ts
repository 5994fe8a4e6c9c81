import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `isActive`, Android's back button calls `onBack` instead of navigating. */
export function useHardwareBack(isActive: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, onBack]);
}
