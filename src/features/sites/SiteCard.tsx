import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FavouriteMark } from '@/components/Favourites';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/context/LanguageProvider';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { joinParts } from '@/lib/format/text';
import type { SiteEntry } from '@/lib/sites/listSites';
import { layout } from '@/theme/layout';
import { CARD_PADDING } from '@/theme/tokens';
import { SiteImage } from './SiteImage';

/** The image, name, category and distance of a sight. `children` go to the right of the name. */
export function SiteHeader({
  site,
  distanceKm,
  nameLineCount,
  children,
}: PropsWithChildren<SiteEntry & { nameLineCount?: number }>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const distanceLabel =
    distanceKm !== null &&
    t('common.away', { distance: formatter.formatDistance(distanceKm, true) });
  return (
    <>
      <SiteImage site={site} />
      <View style={[layout.row, styles.caption]}>
        <View style={layout.fill}>
          <Typography variant="heading" numberOfLines={nameLineCount}>
            {site.name}
          </Typography>
          <Typography variant="label" color="textSecondary">
            {joinParts([t(`sites.category.${site.category}`), distanceLabel])}
          </Typography>
        </View>
        {children}
      </View>
    </>
  );
}

export const SiteCard = memo(function SiteCard({ site, distanceKm }: SiteEntry): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Card variant="flush" onPress={() => navigation.navigate('Site', { id: site.id })}>
      <SiteHeader site={site} distanceKm={distanceKm} nameLineCount={2}>
        <FavouriteMark type="site" id={site.id} />
      </SiteHeader>
    </Card>
  );
});

const styles = StyleSheet.create({ caption: { padding: CARD_PADDING } });
