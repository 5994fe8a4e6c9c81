import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroText, HeroTitle } from '@/components/position/HeroText';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Card } from '@/components/ui/Card';
import { CorridorDiagram } from '@/features/safety/CorridorDiagram';
import { SafetySteps } from '@/features/safety/SafetySteps';
import type { RouteProps } from '@/hooks/useStackNavigation';
import { layout } from '@/theme/layout';

export function SafetyTopicScreen({ route }: RouteProps<'SafetyTopic'>): ReactNode {
  const { t } = useTranslation();
  const { topic } = route.params;
  return (
    <Screen title={t(`safety.${topic}.title`)}>
      <ScrollContent>
        <Card variant="hero" style={layout.tightStack}>
          <HeroTitle>{t(`safety.${topic}.advice`)}</HeroTitle>
          <HeroText>{t(`safety.${topic}.summary`)}</HeroText>
          {topic === 'corridor' && <CorridorDiagram />}
        </Card>
        <SafetySteps topic={topic} />
      </ScrollContent>
    </Screen>
  );
}
