import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FactCard } from '@/components/FactCard';
import { FavouriteToggle } from '@/components/Favourites';
import { MissingItemScreen } from '@/components/feed/MissingItemScreen';
import { MapLayout } from '@/components/map/MapLayout';
import { NavigateFooter } from '@/components/NavigateFooter';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { buildSiteMap } from '@/features/sites/buildSiteMap';
import { SiteHeader } from '@/features/sites/SiteCard';
import { useSiteOrigin } from '@/features/sites/useSiteOrigin';
import { useFeed } from '@/hooks/useFeed';
import type { RouteProps } from '@/hooks/useStackNavigation';
import { hasCoordinates } from '@/lib/geo/coordinates';
import { getSiteDistanceKm } from '@/lib/sites/listSites';

export function SiteScreen({ route }: RouteProps<'Site'>): ReactNode {
  const { t } = useTranslation();
  const feed = useFeed('sites');
  const origin = useSiteOrigin();
  const site = feed.items.find(({ id }) => id === route.params.id);
  const mapContent = useMemo(() => buildSiteMap(site), [site]);
  if (!site) return <MissingItemScreen title={t('sites.title')} feed={feed} />;
  return (
    <Screen
      title={t('sites.title')}
      footer={hasCoordinates(site) && <NavigateFooter target={site} />}
    >
      <MapLayout content={mapContent} isCompact>
        <ScrollContent>
          <Card variant="flush">
            <SiteHeader site={site} distanceKm={getSiteDistanceKm(site, origin)}>
              <FavouriteToggle type="site" id={site.id} />
            </SiteHeader>
          </Card>
          {site.description ? <Typography selectable>{site.description}</Typography> : null}
          <FactCard facts={[{ label: t('sites.nearestExit'), value: site.nearestExit }]} />
        </ScrollContent>
      </MapLayout>
    </Screen>
  );
}
