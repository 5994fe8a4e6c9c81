import { useDeferredValue, type ReactNode } from 'react';
import { Screen, type ScreenProps } from './Screen';

/** A screen that opens with its top bar alone, so the transition does not wait for the list's layout. */
export function ListScreen({ children, ...screenProps }: ScreenProps): ReactNode {
  const isContentShown = useDeferredValue(true, false);
  return <Screen {...screenProps}>{isContentShown && children}</Screen>;
}
