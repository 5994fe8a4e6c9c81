import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { ListCard } from '@/components/ui/Card';
import { ListItem } from '@/components/ui/ListItem';
import { SAFETY_ICONS } from '@/features/safety/safetyIcons';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { SAFETY_TOPICS } from '@/lib/help/safetyTopics';

export function SafetyGuideScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Screen title={t('safety.title')}>
      <ScrollContent>
        <ListCard>
          {SAFETY_TOPICS.map((topic) => (
            <ListItem
              key={topic}
              icon={SAFETY_ICONS[topic]}
              title={t(`safety.${topic}.title`)}
              subtitle={t(`safety.${topic}.summary`)}
              onPress={() => navigation.navigate('SafetyTopic', { topic })}
            />
          ))}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
