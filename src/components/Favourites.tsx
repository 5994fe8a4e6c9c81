import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFavourite } from '@/hooks/useRecords';
import type { FavouriteType } from '@/lib/records/types';
import { Chip } from './ui/Chip';
import { Icon } from './ui/Icon';
import { IconButton } from './ui/IconButton';

interface FavouriteTarget {
  type: FavouriteType;
  id: string;
}

export function FavouriteToggle({ type, id }: FavouriteTarget): ReactNode {
  const { t } = useTranslation();
  const { isFavourite, toggleFavourite } = useFavourite(type, id);
  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavourite}
      label={t('favourites.favourite')}
      icon={isFavourite ? 'star' : 'star-outline'}
      color="accentText"
      onPress={toggleFavourite}
    />
  );
}

/** A star in a list row, shown only for a favourite. */
export function FavouriteMark({ type, id }: FavouriteTarget): ReactNode {
  const { t } = useTranslation();
  if (!useFavourite(type, id).isFavourite) return null;
  return (
    <View role="img" aria-label={t('favourites.favourite')}>
      <Icon name="star" color="accentText" size={16} />
    </View>
  );
}

export function FavouritesChip({
  isSelected,
  onPress,
}: {
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      role="checkbox"
      icon={isSelected ? 'star' : 'star-outline'}
      label={t('favourites.filter')}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
