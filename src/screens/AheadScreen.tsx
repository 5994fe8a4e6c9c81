import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListHeader } from '@/components/feed/ListHeader';
import { ListScreen } from '@/components/ListScreen';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FEED_STALE_TIME_MS } from '@/context/stores/feedStore';
import { TimelineList } from '@/features/ahead/TimelineList';
import { TimelineNotices } from '@/features/ahead/TimelineNotices';
import { TIMELINE_FILTERS, type TimelineFilter } from '@/features/ahead/useTimeline';
import { RouteSelector } from '@/features/route/RouteSelector';
import { useRouteSelection } from '@/features/route/useRouteSelection';
import { useFeedPolling } from '@/hooks/useFeedPolling';
import { FEED_ENDPOINTS } from '@/lib/feed/types';

export function AheadScreen(): ReactNode {
  const { t } = useTranslation();
  const selection = useRouteSelection();
  const [filter, setFilter] = useState<TimelineFilter>('all');
  const { origin, choice } = selection;
  useFeedPolling(FEED_ENDPOINTS, FEED_STALE_TIME_MS);
  return (
    <ListScreen title={t('ahead.title')}>
      <ListHeader>
        <TimelineNotices origin={origin} />
        <RouteSelector selection={selection} />
        <ChipRow>
          {TIMELINE_FILTERS.map((option) => (
            <Chip
              key={option}
              label={t(`ahead.filter.${option}`)}
              isSelected={option === filter}
              onPress={() => setFilter(option)}
            />
          ))}
        </ChipRow>
      </ListHeader>
      <TimelineList
        key={JSON.stringify([
          origin.location.road,
          origin.direction,
          origin.source,
          choice,
          filter,
        ])}
        origin={origin}
        filter={filter}
        onClearFilter={() => setFilter('all')}
      />
    </ListScreen>
  );
}
