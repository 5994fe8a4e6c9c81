import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FactCard } from '@/components/FactCard';
import { FeedNotices } from '@/components/feed/FeedNotices';
import { MapLayout } from '@/components/map/MapLayout';
import { ScrollContent } from '@/components/ScrollContent';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/context/LanguageProvider';
import { NearbyCameras } from '@/features/cameras/NearbyCameras';
import { useFeed } from '@/hooks/useFeed';
import { useNow } from '@/hooks/useSystem';
import { findNearbyCameras } from '@/lib/cameras/listCameras';
import { hasCoordinates } from '@/lib/geo/coordinates';
import { locateFeedItem } from '@/lib/road/locateFeedItem';
import { getLocationCoordinates } from '@/lib/road/roadPoints';
import type { RestrictionEntry } from '@/lib/traffic/listRestrictions';
import { getRestrictionEnd } from '@/lib/traffic/restrictionPhase';
import { buildRestrictionMap } from './buildRestrictionMap';
import { RestrictionHeader } from './RestrictionHeader';

const CAMERA_RADIUS_KM = 25;
const MAX_CAMERA_COUNT = 4;

export function RestrictionDetails({ restriction, phase }: RestrictionEntry): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const feed = useFeed('restrictions');
  const cameraFeed = useFeed('cameras');
  const mapContent = useMemo(
    () => buildRestrictionMap([{ restriction, phase }]),
    [restriction, phase],
  );

  const span = locateFeedItem(restriction);
  const origin = hasCoordinates(restriction)
    ? restriction
    : span && getLocationCoordinates(span.start);
  const cameras = origin ? findNearbyCameras(cameraFeed.items, origin, CAMERA_RADIUS_KM) : [];
  const end = getRestrictionEnd(restriction);

  return (
    <MapLayout content={mapContent} header={<FeedNotices feed={feed} />}>
      <ScrollContent>
        <Card>
          <RestrictionHeader restriction={restriction} phase={phase} />
          {restriction.description ? (
            <Typography selectable>{restriction.description}</Typography>
          ) : null}
        </Card>
        <FactCard
          facts={[
            {
              label: t('traffic.severity'),
              value: phase === 'active' ? null : t(`severity.${restriction.severity}`),
            },
            { label: t('traffic.start'), value: formatter.formatTime(restriction.startsAt, now) },
            {
              label: t(phase === 'ended' ? 'traffic.ended' : 'traffic.expectedEnd'),
              value: end === null ? t('common.notKnown') : formatter.formatTime(end, now),
            },
            {
              label: t('traffic.lastUpdate'),
              value: formatter.formatTime(restriction.updatedAt, now),
            },
          ]}
        />
        {cameraFeed.syncedAt !== null && <SectionLabel>{t('traffic.nearbyCameras')}</SectionLabel>}
        {cameras.length > 0 && <NearbyCameras cameras={cameras.slice(0, MAX_CAMERA_COUNT)} />}
        {cameras.length === 0 && cameraFeed.syncedAt !== null && (
          <Typography variant="label" color="textSecondary">
            {t('traffic.noNearbyCameras')}
          </Typography>
        )}
      </ScrollContent>
    </MapLayout>
  );
}
