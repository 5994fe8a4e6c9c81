import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Typography } from '@/components/ui/Typography';
import { useExternalApps } from '@/hooks/useExternalApps';
import { spacing } from '@/theme/tokens';

const SELLERS = [
  { chargeType: 'vignette', icon: 'car-outline', host: 'eznamka.sk' },
  { chargeType: 'e_toll', icon: 'truck', host: 'emyto.sk' },
] as const;

/** Who needs which charge, with links to the official sellers. */
export function ChargeGuide(): ReactNode {
  const { t } = useTranslation();
  const { openWebsite } = useExternalApps();
  return (
    <View style={styles.guide}>
      <Typography variant="caption" color="textSecondary">
        {t('charges.followSigns')}
      </Typography>
      <SectionLabel>{t('charges.whoPays')}</SectionLabel>
      {SELLERS.map(({ chargeType, icon, host }) => (
        <ListCard key={chargeType}>
          <ListItem
            icon={icon}
            title={t(`charges.type.${chargeType}`)}
            subtitle={t(`charges.audience.${chargeType}`)}
          />
          <ListItem
            role="link"
            title={t('charges.officialSite', { host })}
            trailing={<Icon name="open-outline" color="accentText" />}
            onPress={() => openWebsite(`https://${host}`)}
          />
        </ListCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ guide: { gap: spacing.md, paddingTop: spacing.md } });
