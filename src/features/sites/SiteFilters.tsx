import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FavouritesChip } from '@/components/Favourites';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useStores } from '@/context/AppContext';
import { useFormatter } from '@/context/LanguageProvider';
import { useSetting } from '@/hooks/useRecords';
import { SITE_CATEGORIES } from '@/lib/feed/types';
import { KM_PER_MILE } from '@/lib/format/distance';
import type { SiteFilter } from '@/lib/sites/listSites';
import { SITE_ICONS } from './siteIcons';

const DISTANCE_LIMITS_KM = {
  metric: [25, 50, 100],
  imperial: [15, 30, 60].map((miles) => miles * KM_PER_MILE),
};

interface SiteFiltersProps {
  filter: SiteFilter;
  hasPosition: boolean;
  onChange: (filter: SiteFilter) => void;
}

export function SiteFilters({ filter, hasPosition, onChange }: SiteFiltersProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { overlay } = useStores();
  const units = useSetting('units');

  const getLimitLabel = (limitKm: number | null): string =>
    limitKm === null
      ? t('sites.anyDistance')
      : t('sites.within', { distance: formatter.formatDistance(limitKm) });

  const showDistanceOptions = (): void =>
    overlay.showSheet({
      title: t('sites.distance'),
      message: t('sites.distanceHint'),
      options: [null, ...DISTANCE_LIMITS_KM[units]].map((maxDistanceKm) => ({
        label: getLimitLabel(maxDistanceKm),
        isSelected: maxDistanceKm === filter.maxDistanceKm,
        onSelect: () => onChange({ ...filter, maxDistanceKm }),
      })),
    });

  return (
    <ChipRow>
      {hasPosition && (
        <Chip
          role="button"
          label={getLimitLabel(filter.maxDistanceKm)}
          isSelected={filter.maxDistanceKm !== null}
          onPress={showDistanceOptions}
        />
      )}
      <FavouritesChip
        isSelected={filter.isFavouritesOnly}
        onPress={() => onChange({ ...filter, isFavouritesOnly: !filter.isFavouritesOnly })}
      />
      {SITE_CATEGORIES.map((category) => (
        <Chip
          key={category}
          icon={SITE_ICONS[category]}
          label={t(`sites.category.${category}`)}
          isSelected={category === filter.category}
          onPress={() =>
            onChange({ ...filter, category: category === filter.category ? null : category })
          }
        />
      ))}
    </ChipRow>
  );
}
