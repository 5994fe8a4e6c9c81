import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import type { SafetyTopic } from '@/lib/help/safetyTopics';
import { layout } from '@/theme/layout';
import { CARD_PADDING, MAX_BAR_FONT_SCALE, radii } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

export function SafetySteps({ topic }: { topic: SafetyTopic }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const steps: string[] = t(`safety.${topic}.steps`, { returnObjects: true });
  return (
    <ListCard>
      {steps.map((step, index) => (
        <View accessible key={step} style={[layout.wideRow, styles.step]}>
          <View style={[layout.centered, styles.number]}>
            <Typography
              variant="label"
              weight="medium"
              color="accentText"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {index + 1}
            </Typography>
          </View>
          <Typography style={layout.fill}>{step}</Typography>
        </View>
      ))}
    </ListCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { padding: CARD_PADDING },
  number: {
    width: 32,
    height: 32,
    borderRadius: radii.full,
    backgroundColor: colors.accentBackground,
  },
}));
