import { useMemo } from 'react';
import {
  BUNDLED_CHARGED_SECTIONS,
  findChargeAt,
  getChargedSpans,
  type ChargedSpan,
} from '@/lib/charges/chargedSpans';
import type { ChargedSection } from '@/lib/feed/types';
import type { RoadPosition } from '@/lib/road/types';
import { useFeed } from './useFeed';
import { useSetting } from './useRecords';

/** The feed's list, or the bundled one until the feed has supplied any section. */
export function useChargedSections(): { sections: ChargedSection[]; isBundled: boolean } {
  const { items } = useFeed('charged-sections');
  const isBundled = items.length === 0;
  return { sections: isBundled ? BUNDLED_CHARGED_SECTIONS : items, isBundled };
}

/** The listed charge at `position` for the user's vehicle class. */
export function useChargeAt(position: RoadPosition | null): ChargedSpan | null {
  const { sections } = useChargedSections();
  const vehicleClass = useSetting('vehicleClass');
  const road = position?.road;
  const spans = useMemo(
    () => (road ? getChargedSpans(sections, road, vehicleClass) : []),
    [sections, road, vehicleClass],
  );
  return position && findChargeAt(spans, position);
}
