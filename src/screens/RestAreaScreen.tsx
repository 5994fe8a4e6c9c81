import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingItemScreen } from '@/components/feed/MissingItemScreen';
import { MapLayout } from '@/components/map/MapLayout';
import { NavigateFooter } from '@/components/NavigateFooter';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { NearbyCameras } from '@/features/cameras/NearbyCameras';
import { FollowingStops } from '@/features/restAreas/FollowingStops';
import { getRestAreaPins } from '@/features/restAreas/getRestAreaPins';
import { RestAreaSummary } from '@/features/restAreas/RestAreaSummary';
import { useFeed } from '@/hooks/useFeed';
import type { RouteProps } from '@/hooks/useStackNavigation';
import { servesRoute } from '@/lib/ahead/routeItems';
import { findNearbyCameras } from '@/lib/cameras/listCameras';
import { hasCoordinates } from '@/lib/geo/coordinates';
import { DIRECTIONS } from '@/lib/road/types';

const CAMERA_RADIUS_KM = 0.5;

export function RestAreaScreen({ route }: RouteProps<'RestArea'>): ReactNode {
  const { t } = useTranslation();
  const feed = useFeed('rest-areas');
  const allCameras = useFeed('cameras').items;
  const restArea = feed.items.find(({ id }) => id === route.params.id);
  const mapContent = useMemo(
    () => ({ pins: getRestAreaPins(restArea ? [restArea] : []), lines: [] }),
    [restArea],
  );
  if (!restArea) return <MissingItemScreen title={t('restAreas.restArea')} feed={feed} />;

  const cameras = hasCoordinates(restArea)
    ? findNearbyCameras(allCameras, restArea, CAMERA_RADIUS_KM)
    : [];
  const directions = DIRECTIONS.filter((direction) =>
    servesRoute(restArea, restArea.road, direction),
  );
  return (
    <Screen
      title={t('restAreas.restArea')}
      footer={hasCoordinates(restArea) && <NavigateFooter target={restArea} />}
    >
      <MapLayout content={mapContent}>
        <ScrollContent>
          <RestAreaSummary restArea={restArea} />
          {directions.map((direction) => (
            <FollowingStops key={direction} restArea={restArea} direction={direction} />
          ))}
          {cameras.length > 0 && <SectionLabel>{t('restAreas.cameraHere')}</SectionLabel>}
          <NearbyCameras cameras={cameras} />
        </ScrollContent>
      </MapLayout>
    </Screen>
  );
}
