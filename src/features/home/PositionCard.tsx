import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroText, HeroTitle } from '@/components/position/HeroText';
import { KmMarker } from '@/components/position/KmMarker';
import { RoadLine } from '@/components/RoadLine';
import { useFormatter } from '@/context/LanguageProvider';
import { useLocationAccess, usePosition } from '@/hooks/usePosition';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { describePosition } from './describePosition';
import { HelpCard } from './HelpCard';
import { RoundHelpButton } from './RoundHelpButton';
import { StatusBadges } from './StatusBadges';

export function PositionCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const position = usePosition();
  const { road, km, title, message } = describePosition(
    t,
    useFormatter(),
    useLocationAccess(),
    position,
  );
  return (
    <HelpCard
      appName={t('app.name')}
      badges={<StatusBadges position={position} />}
      helpButton={
        <RoundHelpButton label={t('help.title')} onPress={() => navigation.navigate('Help')} />
      }
    >
      {road && (
        <RoadLine
          road={road.name}
          text={road.directionText}
          variant="body"
          color="inverseTextSecondary"
        />
      )}
      {km && <KmMarker km={km.value} isApproximate={km.isApproximate} variant="display" />}
      {title && <HeroTitle>{title}</HeroTitle>}
      <HeroText>{message}</HeroText>
    </HelpCard>
  );
}
