import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedList } from '@/components/feed/FeedList';
import { FeedNotices } from '@/components/feed/FeedNotices';
import { ListHeader } from '@/components/feed/ListHeader';
import { ListScreen } from '@/components/ListScreen';
import { SiteCard } from '@/features/sites/SiteCard';
import { SiteFilters } from '@/features/sites/SiteFilters';
import { useSiteOrigin } from '@/features/sites/useSiteOrigin';
import { useFeed } from '@/hooks/useFeed';
import { useFavouriteIds } from '@/hooks/useRecords';
import { EMPTY_SITE_FILTER, listSites } from '@/lib/sites/listSites';

export function SitesScreen(): ReactNode {
  const { t } = useTranslation();
  const feed = useFeed('sites');
  const origin = useSiteOrigin();
  const favouriteIds = useFavouriteIds('site');
  const [filter, setFilter] = useState(EMPTY_SITE_FILTER);
  const entries = useMemo(
    () => listSites(feed.items, filter, origin, favouriteIds),
    [feed.items, filter, origin, favouriteIds],
  );
  const hasSites = feed.items.length > 0;
  return (
    <ListScreen
      title={t('sites.title')}
      subtitle={hasSites ? t(origin ? 'sites.nearestFirst' : 'sites.noPosition') : null}
    >
      <ListHeader>
        <FeedNotices feed={feed} />
        {hasSites && (
          <SiteFilters filter={filter} hasPosition={origin !== null} onChange={setFilter} />
        )}
      </ListHeader>
      <FeedList
        key={JSON.stringify(filter)}
        feed={feed}
        data={entries}
        keyExtractor={({ site }) => site.id}
        renderItem={({ item }) => <SiteCard {...item} />}
        hasImages
        empty={{ icon: 'castle', title: t('sites.emptyTitle'), message: t('feed.pullToRefresh') }}
        isFavouritesOnly={filter.isFavouritesOnly}
        onClearFilters={hasSites ? () => setFilter(EMPTY_SITE_FILTER) : undefined}
      />
    </ListScreen>
  );
}
