import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Typography } from '@/components/ui/Typography';
import { HelpActions } from '@/features/help/HelpActions';
import { ScriptCard } from '@/features/help/ScriptCard';
import { useHelpReport } from '@/features/help/useHelpReport';

export function HelpScriptScreen(): ReactNode {
  const { t } = useTranslation();
  const report = useHelpReport();
  return (
    <Screen title={t('script.title')} action={null} footer={<HelpActions report={report} />}>
      <ScrollContent>
        <ScriptCard report={report} />
        <Typography variant="label" color="textSecondary">
          {t('script.hint')}
        </Typography>
      </ScrollContent>
    </Screen>
  );
}
