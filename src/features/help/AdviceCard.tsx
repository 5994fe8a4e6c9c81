import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListItem } from '@/components/ui/ListItem';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { SafetyTopic } from '@/lib/help/safetyTopics';
import type { VehicleProfile } from '@/lib/records/types';
import type { RoadOperator } from '@/lib/road/types';
import { OperatorItem } from './OperatorItem';
import { VehicleChoiceItem } from './VehicleChoiceItem';

interface AdviceCardProps {
  vehicle: VehicleProfile | null;
  topic: SafetyTopic;
  operator: RoadOperator | null;
  isAbroad: boolean;
}

/** The vehicle, the safety advice, the script and the section's operator. */
export const AdviceCard = memo(function AdviceCard({
  vehicle,
  topic,
  operator,
  isAbroad,
}: AdviceCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ListCard>
      {!isAbroad && <VehicleChoiceItem vehicle={vehicle} />}
      <ListItem
        icon="shield-checkmark-outline"
        title={t(`safety.${topic}.advice`)}
        subtitle={t(`safety.${topic}.summary`)}
        onPress={() => navigation.push('SafetyTopic', { topic })}
      />
      {!isAbroad && (
        <ListItem
          icon="chatbubbles-outline"
          title={t('script.title')}
          subtitle={t('script.subtitle')}
          onPress={() => navigation.navigate('HelpScript')}
        />
      )}
      {operator && operator !== 'nds' && <OperatorItem operator={operator} />}
    </ListCard>
  );
});
