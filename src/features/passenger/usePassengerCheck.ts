import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import { reportsDrivingSpeed } from '@/lib/position/movement';
import { MINUTE_MS } from '@/lib/time';

const CONFIRMATION_EXPIRY_MS = 15 * MINUTE_MS;

/** Whether the car moves and nobody has confirmed being a passenger. */
export function usePassengerCheck(): { needsConfirmation: boolean; confirmPassenger: () => void } {
  const { position, system } = useStores();
  const [isPassenger, setIsPassenger] = useState(false);
  const isMoving = useStore(
    position,
    (state) => state.position?.isStale === false && reportsDrivingSpeed(state.position.fix),
  );

  useEffect(() => {
    let backgroundTime = 0;
    return system.subscribe(({ isForeground }, previousState) => {
      if (isForeground === previousState.isForeground) return;
      if (!isForeground) backgroundTime = Date.now();
      else if (Math.abs(Date.now() - backgroundTime) >= CONFIRMATION_EXPIRY_MS)
        setIsPassenger(false);
    });
  }, [system]);

  return {
    needsConfirmation: isMoving && !isPassenger,
    confirmPassenger: () => setIsPassenger(true),
  };
}
