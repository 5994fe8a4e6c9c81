import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FavouriteMark } from '@/components/Favourites';
import { RoadLine } from '@/components/RoadLine';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/context/LanguageProvider';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { getDirectionLabel } from '@/i18n/labels';
import type { RestArea } from '@/lib/feed/types';
import { joinParts } from '@/lib/format/text';
import { layout } from '@/theme/layout';
import { MAX_BAR_FONT_SCALE } from '@/theme/tokens';
import { ServiceIcons } from './ServiceIcons';

interface RestAreaCardProps {
  restArea: RestArea;
  /** Null for an area that is not located on the chosen route. */
  distanceLabel: string | null;
  isBehind: boolean;
  showsRoute: boolean;
}

export const RestAreaCard = memo(function RestAreaCard({
  restArea,
  distanceLabel,
  isBehind,
  showsRoute,
}: RestAreaCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const { id, name, km, open24h, services } = restArea;
  return (
    <Card onPress={() => navigation.navigate('RestArea', { id })}>
      <View style={layout.columns}>
        <View style={layout.fill}>
          <View style={layout.row}>
            <Typography weight="medium" numberOfLines={2} style={layout.shrink}>
              {name}
            </Typography>
            <FavouriteMark type="rest_area" id={id} />
          </View>
          {showsRoute && <RoadLine road={restArea.road} text={getDirectionLabel(t, restArea)} />}
          <Typography variant="caption" color="textSecondary">
            {joinParts([formatter.formatKm(km), open24h && t('restAreas.open24h')])}
          </Typography>
        </View>
        {distanceLabel && (
          <View style={styles.distance}>
            <Typography
              variant="heading"
              color={isBehind ? 'textSecondary' : 'textPrimary'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {distanceLabel}
            </Typography>
            <Typography
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {t(isBehind ? 'restAreas.behind' : 'restAreas.ahead')}
            </Typography>
          </View>
        )}
      </View>
      <ServiceIcons services={services} />
    </Card>
  );
});

const styles = StyleSheet.create({ distance: { alignItems: 'flex-end' } });
