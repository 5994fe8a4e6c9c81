import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingItemScreen } from '@/components/feed/MissingItemScreen';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { ListCard } from '@/components/ui/Card';
import { ListItem } from '@/components/ui/ListItem';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useFormatter } from '@/context/LanguageProvider';
import { CameraViewer } from '@/features/cameras/CameraViewer';
import { useCameraPolling } from '@/features/cameras/useCameraPolling';
import { useFeed } from '@/hooks/useFeed';
import { useStackNavigation, type RouteProps } from '@/hooks/useStackNavigation';
import { findAdjacentCameras } from '@/lib/cameras/listCameras';
import { joinParts } from '@/lib/format/text';

export function CameraScreen({ route }: RouteProps<'Camera'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const feed = useFeed('cameras');
  useCameraPolling();
  const camera = feed.items.find(({ id }) => id === route.params.id);
  if (!camera) return <MissingItemScreen title={t('cameras.camera')} feed={feed} />;

  const adjacentCameras = findAdjacentCameras(feed.items, camera);
  const adjacentItems = (['previous', 'next'] as const).flatMap((side) => {
    const adjacent = adjacentCameras[side];
    return adjacent
      ? [
          <ListItem
            key={side}
            icon={side === 'previous' ? 'arrow-back' : 'arrow-forward'}
            title={adjacent.name}
            subtitle={joinParts([t(`cameras.${side}`), formatter.formatKm(adjacent.km)])}
            onPress={() => navigation.setParams({ id: adjacent.id })}
          />,
        ]
      : [];
  });

  return (
    <Screen title={t('cameras.camera')}>
      <ScrollContent>
        <CameraViewer camera={camera} />
        {adjacentItems.length > 0 && (
          <>
            <SectionLabel>{t('cameras.alongRoad')}</SectionLabel>
            <ListCard>{adjacentItems}</ListCard>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
