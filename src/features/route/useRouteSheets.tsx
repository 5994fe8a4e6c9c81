import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { RoadShield } from '@/components/ui/RoadShield';
import { useStores } from '@/context/AppContext';
import { useFormatter } from '@/context/LanguageProvider';
import { useRoadPosition } from '@/hooks/usePosition';
import { getLocationKmLabel, getRoadName } from '@/i18n/labels';
import { getRoadExits } from '@/lib/road/exits';
import { getRoadDestinations, ROADS } from '@/lib/road/network';
import { DIRECTIONS, type Direction } from '@/lib/road/types';
import type { RouteSelection } from './useRouteSelection';

/** Returns a function that asks for the road, the direction and the starting exit, one sheet each. */
export function useRouteSheets({ setChoice }: RouteSelection): () => void {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { overlay } = useStores();
  const position = useRoadPosition();

  function showStartOptions(road: string, direction: Direction): void {
    // The route already applies, so closing this sheet keeps the default start.
    setChoice({ road, direction, exit: null });
    const defaultOption = {
      label: t(position?.road === road ? 'route.myPosition' : 'route.roadStart'),
      isSelected: true,
      onSelect: () => setChoice({ road, direction, exit: null }),
    };
    const exitOptions = getRoadExits(road, direction).map((exit) => ({
      label: exit.name,
      description: getLocationKmLabel(t, formatter, exit) ?? undefined,
      isSelected: false,
      onSelect: () => setChoice({ road, direction, exit }),
    }));
    overlay.showSheet({
      title: t('route.startQuestion'),
      options: [defaultOption, ...exitOptions],
    });
  }

  function showDirectionOptions(road: string): void {
    overlay.showSheet({
      title: t('route.directionQuestion'),
      options: DIRECTIONS.map((direction) => ({
        label: t('road.towards', { destination: getRoadDestinations(road)?.[direction] }),
        leading: <RoadShield road={road} isLarge />,
        onSelect: () => showStartOptions(road, direction),
      })),
    });
  }

  return () => {
    const followOption = {
      label: t('route.followPosition'),
      leading: <IconTile icon="locate-outline" />,
      onSelect: () => setChoice(null),
    };
    const roadOptions = ROADS.map((road) => ({
      label: getRoadName(road),
      leading: <RoadShield road={road} isLarge />,
      onSelect: () => showDirectionOptions(road),
    }));
    overlay.showSheet({
      title: t('route.roadQuestion'),
      options: position ? [followOption, ...roadOptions] : roadOptions,
    });
  };
}
