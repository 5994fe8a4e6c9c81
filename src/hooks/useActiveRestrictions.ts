import { useMemo } from 'react';
import type { Restriction } from '@/lib/feed/types';
import { getActiveRestrictions } from '@/lib/traffic/listRestrictions';
import { getLastPhaseChange } from '@/lib/traffic/restrictionPhase';
import { useFeed } from './useFeed';
import { useNow } from './useSystem';

/** A time that gives the same phases as the current one, and changes only when some phase does. */
export function usePhaseTime(restrictions: Restriction[]): number {
  const now = useNow();
  return useMemo(() => getLastPhaseChange(restrictions, now), [restrictions, now]);
}

export function useActiveRestrictions(): Restriction[] {
  const { items } = useFeed('restrictions');
  const phaseTime = usePhaseTime(items);
  return useMemo(() => getActiveRestrictions(items, phaseTime), [items, phaseTime]);
}
