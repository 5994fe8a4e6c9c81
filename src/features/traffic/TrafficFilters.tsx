import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { RoadShield } from '@/components/ui/RoadShield';
import { useStores } from '@/context/AppContext';
import { getRoadName } from '@/i18n/labels';
import type { Restriction } from '@/lib/feed/types';
import { compareRoads, listRoads, ROADS } from '@/lib/road/network';
import { toggleItem } from '@/lib/toggleItem';
import type { RestrictionFilter } from '@/lib/traffic/listRestrictions';

const SEVERITY_ORDER = ['high', 'medium', 'low'] as const;

interface TrafficFiltersProps {
  restrictions: Restriction[];
  filter: RestrictionFilter;
  onChange: (filter: RestrictionFilter) => void;
}

export function TrafficFilters({ restrictions, filter, onChange }: TrafficFiltersProps): ReactNode {
  const { t } = useTranslation();
  const { overlay } = useStores();

  function showRoadOptions(): void {
    const roads = [...new Set([...ROADS, ...listRoads(restrictions)])].sort(compareRoads);
    overlay.showSheet({
      title: t('road.road'),
      options: [null, ...roads].map((road) => ({
        label: road === null ? t('traffic.allRoads') : getRoadName(road) || road,
        leading: road && <RoadShield road={road} isLarge />,
        isSelected: road === filter.road,
        onSelect: () => onChange({ ...filter, road }),
      })),
    });
  }

  return (
    <ChipRow>
      <Chip
        role="button"
        label={filter.road ?? t('traffic.allRoads')}
        isSelected
        onPress={showRoadOptions}
      />
      {SEVERITY_ORDER.map((severity) => (
        <Chip
          key={severity}
          role="checkbox"
          label={t(`severity.${severity}`)}
          isSelected={filter.severities.includes(severity)}
          onPress={() =>
            onChange({ ...filter, severities: toggleItem(filter.severities, severity) })
          }
        />
      ))}
    </ChipRow>
  );
}
