import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListItem } from '@/components/ui/ListItem';
import { usePatrolNumbers } from '@/hooks/useContacts';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { buildSmsText, type HelpReport } from '@/lib/help/buildSmsText';
import { getSafetyTopic } from '@/lib/help/safetyTopics';
import { AdviceCard } from './AdviceCard';
import { SmsPreview } from './SmsPreview';
import { useSharePosition } from './useSharePosition';

/** The rows below the incident type. Each appears only when it applies. */
export function HelpOptions({ report }: { report: HelpReport }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { smsNumber } = usePatrolNumbers();
  const sharePosition = useSharePosition();
  const { position, helpRoad, isAbroad } = report.location;
  return (
    <>
      <AdviceCard
        vehicle={report.vehicle}
        topic={getSafetyTopic(report)}
        operator={helpRoad?.operator ?? null}
        isAbroad={isAbroad}
      />
      {!isAbroad && (
        <SmsPreview
          text={buildSmsText(report, t('help.sms.locationPrompt'))}
          recipient={smsNumber}
        />
      )}
      <ListCard>
        {(position || helpRoad) && (
          <ListItem
            icon="share-outline"
            title={t('help.share.title')}
            subtitle={t('help.share.subtitle')}
            onPress={() => sharePosition(report.location)}
          />
        )}
        <ListItem
          icon="book-outline"
          title={t('safety.title')}
          onPress={() => navigation.push('SafetyGuide')}
        />
      </ListCard>
    </>
  );
}
