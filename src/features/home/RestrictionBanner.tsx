import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListItem, type ListItemProps } from '@/components/ui/ListItem';
import { useActiveRestrictions } from '@/hooks/useActiveRestrictions';
import { useFeed } from '@/hooks/useFeed';
import { useSyncLabel } from '@/hooks/useSyncLabel';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { hasUnlocatedItems } from '@/lib/ahead/routeItems';
import { joinParts } from '@/lib/format/text';
import { useItemsAhead } from './useItemsAhead';

export function RestrictionBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useTabNavigation();
  const feed = useFeed('restrictions');
  const syncLabel = useSyncLabel(feed);
  const activeRestrictions = useActiveRestrictions();
  const ahead = useItemsAhead(activeRestrictions);

  /** Null when the count could be too low. */
  function getAheadLabel(): string | null {
    if (!ahead || feed.rejectedCount > 0 || hasUnlocatedItems(activeRestrictions, ahead.origin))
      return null;
    const aheadCount = ahead.routeItems.length;
    return aheadCount > 0 ? t('home.aheadCount', { number: aheadCount }) : t('home.noneAhead');
  }

  function getContent(): ListItemProps {
    if (feed.syncedAt === null) {
      return feed.isSyncing
        ? {
            icon: 'sync-outline',
            tone: 'neutral',
            title: t('home.checkingTraffic'),
            subtitle: t('common.loading'),
          }
        : {
            icon: 'cloud-offline-outline',
            tone: 'warning',
            title: t('home.trafficUnknown'),
            subtitle: t('home.trafficUnknownHint'),
          };
    }
    if (activeRestrictions.length > 0) {
      const title = t('traffic.activeRestrictions', { count: activeRestrictions.length });
      return {
        icon: 'warning-outline',
        tone: 'danger',
        title,
        subtitle: joinParts([getAheadLabel(), syncLabel]),
      };
    }
    return feed.rejectedCount > 0
      ? {
          icon: 'alert-circle-outline',
          tone: 'warning',
          title: t('traffic.incompleteTitle'),
          subtitle: syncLabel,
        }
      : { icon: 'checkmark', tone: 'success', title: t('traffic.emptyTitle'), subtitle: syncLabel };
  }

  return (
    <ListCard>
      <ListItem {...getContent()} onPress={() => navigation.navigate('Traffic')} />
    </ListCard>
  );
}
