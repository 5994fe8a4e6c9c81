import { getFavouriteIds, setFavourite } from './favourites';
import type { Favourite } from './types';

const CAMERA: Favourite = {
  id: 'f-1',
  targetType: 'camera',
  targetId: '7',
  createdAt: '2025-05-01T12:00:00.000Z',
};
const SITE: Favourite = { ...CAMERA, id: 'f-2', targetType: 'site' };

it('holds one favourite per target', () => {
  expect(setFavourite([CAMERA], { ...CAMERA, id: 'f-3' }, true)).toHaveLength(1);
});

it('removes only the target of the same type', () => {
  expect(setFavourite([CAMERA, SITE], CAMERA, false)).toEqual([SITE]);
});

it('lists the target ids of one type', () => {
  expect(getFavouriteIds([{ ...CAMERA, targetId: '9' }, SITE], 'camera')).toEqual(new Set(['9']));
});
