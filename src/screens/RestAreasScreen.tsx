import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedList } from '@/components/feed/FeedList';
import { FeedNotices } from '@/components/feed/FeedNotices';
import { ListScreen } from '@/components/ListScreen';
import { MapLayout } from '@/components/map/MapLayout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useFormatter } from '@/context/LanguageProvider';
import { RestAreaCard } from '@/features/restAreas/RestAreaCard';
import { RestAreaFilters } from '@/features/restAreas/RestAreaFilters';
import { EMPTY_REST_AREA_FILTER, useRestAreaList } from '@/features/restAreas/useRestAreaList';
import { RouteSelector } from '@/features/route/RouteSelector';
import { useRouteSelection } from '@/features/route/useRouteSelection';
import { useFeed } from '@/hooks/useFeed';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { RestAreaRow } from '@/lib/restAreas/listRestAreas';

export function RestAreasScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const feed = useFeed('rest-areas');
  const selection = useRouteSelection();
  const [filter, setFilter] = useState(EMPTY_REST_AREA_FILTER);
  const { rows, mapContent } = useRestAreaList(feed.items, filter, selection.origin);
  const isFiltered = filter.services.length > 0 || filter.isFavouritesOnly;

  function renderRow(row: RestAreaRow): ReactElement {
    if (row.kind === 'heading')
      return <SectionLabel>{t(`restAreas.group.${row.group}`)}</SectionLabel>;
    const distanceLabel =
      row.distance && formatter.formatDistance(row.distance.km, row.distance.isApproximate);
    return (
      <RestAreaCard
        restArea={row.restArea}
        distanceLabel={distanceLabel}
        isBehind={row.group === 'behind'}
        showsRoute={row.group === 'otherRoutes'}
      />
    );
  }

  return (
    <ListScreen title={t('restAreas.title')}>
      <MapLayout
        content={mapContent}
        onPinPress={(id) => navigation.navigate('RestArea', { id })}
        header={
          <>
            <FeedNotices feed={feed} />
            <RouteSelector selection={selection} />
          </>
        }
        filters={feed.items.length > 0 && <RestAreaFilters filter={filter} onChange={setFilter} />}
      >
        <FeedList
          key={JSON.stringify([filter, selection.choice])}
          feed={feed}
          data={rows}
          keyExtractor={({ key }) => key}
          getItemType={({ kind }) => kind}
          renderItem={({ item }) => renderRow(item)}
          empty={{
            icon: 'cafe-outline',
            title: t('restAreas.emptyTitle'),
            message: t('restAreas.emptyMessage'),
          }}
          isFavouritesOnly={filter.isFavouritesOnly}
          onClearFilters={isFiltered ? () => setFilter(EMPTY_REST_AREA_FILTER) : undefined}
        />
      </MapLayout>
    </ListScreen>
  );
}
