import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FavouritesChip } from '@/components/Favourites';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { REST_AREA_SERVICES } from '@/lib/feed/types';
import { toggleItem } from '@/lib/toggleItem';
import { SERVICE_ICONS } from './ServiceIcons';
import type { RestAreaFilter } from './useRestAreaList';

interface RestAreaFiltersProps {
  filter: RestAreaFilter;
  onChange: (filter: RestAreaFilter) => void;
}

export function RestAreaFilters({ filter, onChange }: RestAreaFiltersProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {REST_AREA_SERVICES.map((service) => (
        <Chip
          key={service}
          role="checkbox"
          icon={SERVICE_ICONS[service]}
          label={t(`services.${service}`)}
          isSelected={filter.services.includes(service)}
          onPress={() => onChange({ ...filter, services: toggleItem(filter.services, service) })}
        />
      ))}
      <FavouritesChip
        isSelected={filter.isFavouritesOnly}
        onPress={() => onChange({ ...filter, isFavouritesOnly: !filter.isFavouritesOnly })}
      />
    </ChipRow>
  );
}
