import { useTranslation } from 'react-i18next';
import { useStores } from '@/context/AppContext';
import type { SheetOption } from '@/context/stores/overlayStore';
import type { HelpRoad } from '@/lib/help/helpLocation';
import { DIRECTIONS, type Direction } from '@/lib/road/types';

/** Returns a function that lists both directions of a road as options which set the reported course. */
export function useDirectionOptions(): (
  road: Pick<HelpRoad, 'road' | 'destinations'>,
) => (SheetOption & { direction: Direction })[] {
  const { t } = useTranslation();
  const { position, helpDraft } = useStores();

  function chooseDirection(road: string, direction: Direction): void {
    const { manualLocation } = helpDraft.getState();
    if (manualLocation?.road)
      helpDraft.setState({ manualLocation: { ...manualLocation, direction } });
    else position.chooseCourse({ road, direction });
  }

  return ({ road, destinations }) =>
    DIRECTIONS.map((direction) => ({
      direction,
      label: t('road.towards', { destination: destinations[direction] }),
      onSelect: () => chooseDirection(road, direction),
    }));
}
