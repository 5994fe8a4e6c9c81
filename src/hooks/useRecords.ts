import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices, useStores } from '@/context/AppContext';
import { getFavouriteIds, setFavourite } from '@/lib/records/favourites';
import type { FavouriteType, RecordName, Settings, UserRecords } from '@/lib/records/types';

export function useRecord<Name extends RecordName>(name: Name): UserRecords[Name] {
  return useStore(useStores().records, (state: UserRecords) => state[name]);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().records, (state) => state.settings[name]);
}

export function useFavouriteIds(type: FavouriteType): Set<string> {
  const favourites = useRecord('favourites');
  return useMemo(() => getFavouriteIds(favourites, type), [favourites, type]);
}

export function useFavourite(
  targetType: FavouriteType,
  targetId: string,
): { isFavourite: boolean; toggleFavourite: () => void } {
  const { device } = useServices();
  const { records } = useStores();
  const isFavourite = useFavouriteIds(targetType).has(targetId);

  function toggleFavourite(): void {
    const createdAt = new Date().toISOString();
    const favourite = { id: device.createUuid(), targetType, targetId, createdAt };
    records.update('favourites', (favourites) => setFavourite(favourites, favourite, !isFavourite));
  }

  return { isFavourite, toggleFavourite };
}
