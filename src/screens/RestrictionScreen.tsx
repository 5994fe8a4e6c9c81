import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingItemScreen } from '@/components/feed/MissingItemScreen';
import { Screen } from '@/components/Screen';
import { RestrictionDetails } from '@/features/traffic/RestrictionDetails';
import { useFeed } from '@/hooks/useFeed';
import type { RouteProps } from '@/hooks/useStackNavigation';
import { useNow } from '@/hooks/useSystem';
import { getRestrictionPhase } from '@/lib/traffic/restrictionPhase';

export function RestrictionScreen({ route }: RouteProps<'Restriction'>): ReactNode {
  const { t } = useTranslation();
  const feed = useFeed('restrictions');
  const now = useNow();
  const restriction = feed.items.find(({ id }) => id === route.params.id);
  const phase = restriction ? getRestrictionPhase(restriction, now) : 'expired';
  if (!restriction || phase === 'expired')
    return (
      <MissingItemScreen
        title={t('traffic.restriction')}
        feed={feed}
        hasExpired={restriction !== undefined}
      />
    );
  return (
    <Screen title={t('traffic.restriction')}>
      <RestrictionDetails restriction={restriction} phase={phase} />
    </Screen>
  );
}
