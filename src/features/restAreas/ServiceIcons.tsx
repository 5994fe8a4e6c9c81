import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { REST_AREA_SERVICES, type RestAreaService } from '@/lib/feed/types';
import { spacing } from '@/theme/tokens';

export const SERVICE_ICONS: Record<RestAreaService, IconName> = {
  fuel: 'fuel',
  ev_charging: 'ev-charger',
  restaurant: 'utensils',
  toilets: 'toilet',
  shower: 'shower-head',
  truck_parking: 'truck',
  shop: 'bag-handle-outline',
};

export function ServiceIcons({ services }: { services: string[] }): ReactNode {
  const { t } = useTranslation();
  const knownServices = REST_AREA_SERVICES.filter((service) => services.includes(service));
  if (knownServices.length === 0) return null;
  return (
    <View
      role="img"
      aria-label={knownServices.map((service) => t(`services.${service}`)).join(', ')}
      style={styles.row}
    >
      {knownServices.map((service) => (
        <Icon key={service} name={SERVICE_ICONS[service]} color="textSecondary" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
});
