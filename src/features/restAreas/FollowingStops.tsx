import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListItem } from '@/components/ui/ListItem';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/context/LanguageProvider';
import { useFeed } from '@/hooks/useFeed';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { getDirectionLabel } from '@/i18n/labels';
import type { RestArea } from '@/lib/feed/types';
import { joinParts } from '@/lib/format/text';
import { hasServices, listFollowingRestAreas } from '@/lib/restAreas/listRestAreas';
import type { Direction } from '@/lib/road/types';
import { MAX_BAR_FONT_SCALE } from '@/theme/tokens';
import { SERVICE_ICONS } from './ServiceIcons';

const STOP_SERVICES = [null, 'fuel', 'ev_charging'] as const;

/** The next rest area, fuel station and charger after `restArea`, for a driver who would skip it. */
export function FollowingStops({
  restArea,
  direction,
}: {
  restArea: RestArea;
  direction: Direction;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const followingAreas = listFollowingRestAreas(useFeed('rest-areas').items, restArea, direction);
  return (
    <>
      <SectionLabel>
        {joinParts([t('restAreas.further'), getDirectionLabel(t, { ...restArea, direction })])}
      </SectionLabel>
      <ListCard>
        {STOP_SERVICES.map((service) => {
          const stop = followingAreas.find((entry) =>
            hasServices(entry.restArea, service ? [service] : []),
          );
          return (
            <ListItem
              key={service ?? 'any'}
              icon={service ? SERVICE_ICONS[service] : 'cafe-outline'}
              tone={stop ? 'accent' : 'neutral'}
              title={t(`restAreas.following.${service ?? 'any'}`)}
              subtitle={stop?.restArea.name ?? t('restAreas.noneListed')}
              trailing={
                stop && (
                  <Typography weight="medium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                    {formatter.formatDistance(stop.distance.km, stop.distance.isApproximate)}
                  </Typography>
                )
              }
              onPress={stop && (() => navigation.replace('RestArea', { id: stop.restArea.id }))}
            />
          );
        })}
      </ListCard>
    </>
  );
}
