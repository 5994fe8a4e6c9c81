import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeroText, HeroTitle } from '@/components/position/HeroText';
import { KmMarker } from '@/components/position/KmMarker';
import { RoadLine } from '@/components/RoadLine';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/context/LanguageProvider';
import { useLocationAccess, usePosition } from '@/hooks/usePosition';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { describePosition } from './describePosition';
import { RoundHelpButton } from './RoundHelpButton';
import { StatusBadges } from './StatusBadges';

export function PositionCard(): ReactNode {
  const { t } = useTranslation();
  const position = usePosition();
  const { road, km, title, message } = describePosition(
    t,
    useFormatter(),
    useLocationAccess(),
    position,
  );
  return (
    <Card variant="hero" style={layout.wideStack}>
      <View style={[layout.wrappingRow, styles.header]}>
        <Typography
          role="heading"
          weight="medium"
          color="inverseTextSecondary"
          style={styles.appName}
        >
          {t('app.name')}
        </Typography>
        <StatusBadges position={position} />
      </View>
      <View style={layout.wideRow}>
        <View style={[layout.fill, layout.tightStack]}>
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
        </View>
        <RoundHelpButton />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 28, rowGap: spacing.xs },
  appName: { flexGrow: 1, flexShrink: 1 },
});
