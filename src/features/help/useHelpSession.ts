import { useEffect } from 'react';
import { useServices, useStores } from '@/context/AppContext';
import type { AppStores } from '@/context/createAppStores';
import { getManualAnchor, hasLeftAnchor, type ManualAnchor } from '@/lib/help/manualLocation';
import type { Fix } from '@/lib/position/fix';
import type { Position } from '@/lib/position/getPosition';
import type { Unsubscribe } from '@/services/types';

function getCurrentFix(position: Position | null): Fix | null {
  return position && !position.isStale && !position.isOutdated ? position.fix : null;
}

/** Clears a location entered by hand once a fix shows that the car has moved on. */
function watchManualLocation({ helpDraft, position }: AppStores): Unsubscribe {
  let anchor: ManualAnchor | null = null;
  const stopDraft = helpDraft.subscribe(({ manualLocation }, previousDraft) => {
    if (manualLocation === previousDraft.manualLocation) return;
    anchor =
      manualLocation &&
      (getCurrentFix(position.getState().position) ?? getManualAnchor(manualLocation));
  });
  const stopPosition = position.subscribe((state) => {
    const fix = getCurrentFix(state.position);
    if (!fix || !helpDraft.getState().manualLocation) return;
    anchor ??= fix;
    if (hasLeftAnchor(anchor, fix)) helpDraft.setState({ manualLocation: null });
  });
  return () => {
    stopDraft();
    stopPosition();
  };
}

/** While Call for help is in the stack: the screen stays on, fixes come every second, and the draft lasts. */
export function useHelpSession(): void {
  const { device } = useServices();
  const stores = useStores();
  const { position, helpDraft, system } = stores;
  useEffect(() => device.keepScreenAwake(), [device]);
  useEffect(() => position.requestFrequentFixes(), [position]);
  useEffect(() => watchManualLocation(stores), [stores]);
  // Android may never settle the composer's promise, so a return to the app also ends the attempt.
  useEffect(
    () => system.onResume(() => helpDraft.setState({ smsAttempt: null })),
    [system, helpDraft],
  );
  useEffect(() => () => helpDraft.setState(helpDraft.getInitialState()), [helpDraft]);
}
