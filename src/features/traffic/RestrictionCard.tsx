import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/context/LanguageProvider';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useClockValue } from '@/hooks/useSystem';
import type { RestrictionEntry } from '@/lib/traffic/listRestrictions';
import { describeSchedule } from './describeSchedule';
import { RestrictionHeader } from './RestrictionHeader';

export const RestrictionCard = memo(function RestrictionCard(entry: RestrictionEntry): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const schedule = useClockValue((now) => describeSchedule(t, formatter, entry, now));
  const { id, description } = entry.restriction;
  return (
    <Card onPress={() => navigation.navigate('Restriction', { id })}>
      <RestrictionHeader {...entry} />
      {description ? (
        <Typography variant="label" numberOfLines={3}>
          {description}
        </Typography>
      ) : null}
      <Typography variant="caption" color="textSecondary">
        {schedule}
      </Typography>
    </Card>
  );
});
