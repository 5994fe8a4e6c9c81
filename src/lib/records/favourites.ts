import type { Favourite, FavouriteType } from './types';

/** Adds or removes `favourite`. The list holds at most one favourite per target. */
export function setFavourite(
  favourites: Favourite[],
  favourite: Favourite,
  isFavourite: boolean,
): Favourite[] {
  const otherFavourites = favourites.filter(
    ({ targetType, targetId }) =>
      targetType !== favourite.targetType || targetId !== favourite.targetId,
  );
  return isFavourite ? [...otherFavourites, favourite] : otherFavourites;
}

export function getFavouriteIds(favourites: Favourite[], type: FavouriteType): Set<string> {
  return new Set(
    favourites.filter(({ targetType }) => targetType === type).map(({ targetId }) => targetId),
  );
}
