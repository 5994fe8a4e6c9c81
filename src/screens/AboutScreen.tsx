import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Card, ListCard } from '@/components/ui/Card';
import { ListItem } from '@/components/ui/ListItem';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Typography } from '@/components/ui/Typography';

const PRIVACY_POINTS = [
  { key: 'records', icon: 'phone-portrait-outline' },
  { key: 'location', icon: 'location-outline' },
  { key: 'tracking', icon: 'eye-off-outline' },
] as const;

const SOURCE_KEYS = ['roadAttribution', 'mapAttribution', 'kmAccuracy', 'translations'] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')}>
      <ScrollContent>
        <SectionLabel>{t('about.privacy')}</SectionLabel>
        <ListCard>
          {PRIVACY_POINTS.map(({ key, icon }) => (
            <ListItem
              key={key}
              icon={icon}
              title={t(`about.${key}.title`)}
              subtitle={t(`about.${key}.message`)}
            />
          ))}
        </ListCard>
        <SectionLabel>{t('about.sources')}</SectionLabel>
        <Card>
          {SOURCE_KEYS.map((key) => (
            <Typography key={key} variant="label" color="textSecondary">
              {t(`about.${key}`)}
            </Typography>
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
