import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FavouritesChip } from '@/components/Favourites';
import { FeedList } from '@/components/feed/FeedList';
import { FeedNotices } from '@/components/feed/FeedNotices';
import { ListHeader } from '@/components/feed/ListHeader';
import { ListScreen } from '@/components/ListScreen';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { CameraGridItem } from '@/features/cameras/CameraGridItem';
import { useCameraPolling } from '@/features/cameras/useCameraPolling';
import { useFeed } from '@/hooks/useFeed';
import { useFavouriteIds } from '@/hooks/useRecords';
import { buildCameraGrid } from '@/lib/cameras/listCameras';
import { listRoads } from '@/lib/road/network';

/** Each drawn row downloads its thumbnails, so the list draws only about one row beyond the screen. */
const DRAW_DISTANCE = 100;

export function CamerasScreen(): ReactNode {
  const { t } = useTranslation();
  const feed = useFeed('cameras');
  const favouriteIds = useFavouriteIds('camera');
  const [road, setRoad] = useState<string | null>(null);
  const [isFavouritesOnly, setIsFavouritesOnly] = useState(false);
  const rows = useMemo(
    () =>
      buildCameraGrid(
        feed.items.filter(
          (camera) =>
            (road === null || camera.road === road) &&
            (!isFavouritesOnly || favouriteIds.has(camera.id)),
        ),
      ),
    [feed.items, road, isFavouritesOnly, favouriteIds],
  );
  useCameraPolling();

  const isFiltered = road !== null || isFavouritesOnly;
  function clearFilters(): void {
    setRoad(null);
    setIsFavouritesOnly(false);
  }

  return (
    <ListScreen title={t('cameras.title')}>
      <ListHeader>
        <FeedNotices feed={feed} />
        {feed.items.length > 0 && (
          <ChipRow>
            <Chip label={t('common.all')} isSelected={!isFiltered} onPress={clearFilters} />
            <FavouritesChip
              isSelected={isFavouritesOnly}
              onPress={() => setIsFavouritesOnly(!isFavouritesOnly)}
            />
            {listRoads(feed.items).map((option) => (
              <Chip
                key={option}
                label={option}
                isSelected={option === road}
                onPress={() => setRoad(option === road ? null : option)}
              />
            ))}
          </ChipRow>
        )}
      </ListHeader>
      <FeedList
        key={`${road}/${isFavouritesOnly}`}
        feed={feed}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <CameraGridItem row={item} />}
        drawDistance={DRAW_DISTANCE}
        hasImages
        empty={{ icon: 'cctv', title: t('cameras.emptyTitle'), message: t('feed.pullToRefresh') }}
        isFavouritesOnly={isFavouritesOnly}
        onClearFilters={isFiltered ? clearFilters : undefined}
      />
    </ListScreen>
  );
}
