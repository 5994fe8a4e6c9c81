import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FavouriteToggle } from '@/components/Favourites';
import { RoadLine } from '@/components/RoadLine';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/context/LanguageProvider';
import { getDirectionLabel } from '@/i18n/labels';
import { REST_AREA_SERVICES, type RestArea } from '@/lib/feed/types';
import { joinParts } from '@/lib/format/text';
import { includesValue } from '@/lib/includesValue';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { SERVICE_ICONS } from './ServiceIcons';

export function RestAreaSummary({ restArea }: { restArea: RestArea }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { id, name, road, km, open24h, services } = restArea;
  return (
    <Card style={layout.wideStack}>
      <View style={layout.row}>
        <View style={[layout.fill, layout.tightStack]}>
          <Typography role="heading" variant="heading">
            {name}
          </Typography>
          <RoadLine
            road={road}
            text={joinParts([formatter.formatKm(km), getDirectionLabel(t, restArea)])}
          />
        </View>
        <FavouriteToggle type="rest_area" id={id} />
      </View>
      <View style={[layout.wrappingRow, styles.badges]}>
        <Badge
          tone={open24h ? 'success' : 'neutral'}
          icon="time-outline"
          label={t(open24h ? 'restAreas.open24h' : 'restAreas.limitedHours')}
        />
        {services.map((service) =>
          includesValue(REST_AREA_SERVICES, service) ? (
            <Badge
              key={service}
              tone="accent"
              icon={SERVICE_ICONS[service]}
              label={t(`services.${service}`)}
            />
          ) : (
            <Badge key={service} tone="accent" label={service} />
          ),
        )}
      </View>
      {services.length === 0 && (
        <Typography variant="label" color="textSecondary">
          {t('restAreas.noServices')}
        </Typography>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ badges: { rowGap: spacing.sm } });
