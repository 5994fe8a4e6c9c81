import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedList } from '@/components/feed/FeedList';
import { FeedNotices } from '@/components/feed/FeedNotices';
import { ListScreen } from '@/components/ListScreen';
import { MapLayout } from '@/components/map/MapLayout';
import { EmptyView } from '@/components/ui/EmptyView';
import { FEED_STALE_TIME_MS } from '@/context/stores/feedStore';
import { buildRestrictionMap } from '@/features/traffic/buildRestrictionMap';
import { RestrictionCard } from '@/features/traffic/RestrictionCard';
import { TrafficFilters } from '@/features/traffic/TrafficFilters';
import { useTrafficEmptyView } from '@/features/traffic/useTrafficEmptyView';
import { useActiveRestrictions, usePhaseTime } from '@/hooks/useActiveRestrictions';
import { useFeed } from '@/hooks/useFeed';
import { useFeedPolling } from '@/hooks/useFeedPolling';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useSyncLabel } from '@/hooks/useSyncLabel';
import { FEED_ENDPOINTS } from '@/lib/feed/types';
import { joinParts } from '@/lib/format/text';
import { EMPTY_RESTRICTION_FILTER, listRestrictions } from '@/lib/traffic/listRestrictions';

export function TrafficScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const feed = useFeed('restrictions');
  const [filter, setFilter] = useState(EMPTY_RESTRICTION_FILTER);
  const phaseTime = usePhaseTime(feed.items);
  const entries = useMemo(
    () => listRestrictions(feed.items, filter, phaseTime),
    [feed.items, filter, phaseTime],
  );
  const mapContent = useMemo(() => buildRestrictionMap(entries), [entries]);
  const activeCount = useActiveRestrictions().length;
  const syncLabel = useSyncLabel(feed);
  const empty = useTrafficEmptyView(feed);
  useFeedPolling(FEED_ENDPOINTS, FEED_STALE_TIME_MS);

  const isFiltered = filter.road !== null || filter.severities.length > 0;
  const hasOnlyInactive = !isFiltered && activeCount === 0 && entries.length > 0;
  return (
    <ListScreen
      title={t('traffic.title')}
      subtitle={joinParts([
        activeCount > 0 && t('traffic.activeCount', { count: activeCount }),
        syncLabel,
      ])}
    >
      <MapLayout
        content={mapContent}
        onPinPress={(id) => navigation.navigate('Restriction', { id })}
        header={<FeedNotices feed={feed} />}
        filters={
          (isFiltered || entries.length > 0) && (
            <TrafficFilters restrictions={feed.items} filter={filter} onChange={setFilter} />
          )
        }
      >
        <FeedList
          key={JSON.stringify(filter)}
          feed={feed}
          data={entries}
          keyExtractor={({ restriction }) => restriction.id}
          renderItem={({ item }) => (
            <RestrictionCard restriction={item.restriction} phase={item.phase} />
          )}
          ListHeaderComponent={hasOnlyInactive ? <EmptyView {...empty} /> : null}
          empty={empty}
          onClearFilters={isFiltered ? () => setFilter(EMPTY_RESTRICTION_FILTER) : undefined}
        />
      </MapLayout>
    </ListScreen>
  );
}
