import { useEffect } from 'react';
import { useServices, useStores } from '@/context/AppContext';

/** While Call for help is in the stack: the screen stays on, fixes come every second, and the draft lasts. */
export function useHelpSession(): void {
  const { device } = useServices();
  const { position, helpDraft } = useStores();
  useEffect(() => device.keepScreenAwake(), [device]);
  useEffect(() => position.requestFrequentFixes(), [position]);
  useEffect(() => () => helpDraft.setState(helpDraft.getInitialState()), [helpDraft]);
}
