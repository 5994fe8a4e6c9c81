import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { IconButton } from '@/components/ui/IconButton';
import { HelpActions } from '@/features/help/HelpActions';
import { HelpOptions } from '@/features/help/HelpOptions';
import { IncidentChips } from '@/features/help/IncidentChips';
import { LocationSection } from '@/features/help/LocationSection';
import { useHelpReport } from '@/features/help/useHelpReport';
import { useHelpSession } from '@/features/help/useHelpSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';

/** Renders with every fix, so the parts that do not show the position are memoised. */
export function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const report = useHelpReport();
  useHelpSession();
  return (
    <Screen
      title={t('help.title')}
      action={
        <IconButton
          icon="time-outline"
          label={t('history.title')}
          onPress={() => navigation.push('History')}
        />
      }
      footer={<HelpActions report={report} />}
    >
      <ScrollContent>
        <LocationSection location={report.location} />
        <IncidentChips selectedType={report.incidentType} />
        <HelpOptions report={report} />
      </ScrollContent>
    </Screen>
  );
}
