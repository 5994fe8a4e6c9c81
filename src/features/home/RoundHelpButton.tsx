import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useServices } from '@/context/AppContext';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { layout } from '@/theme/layout';
import { radii, sizes, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

/** The circle has a fixed size, which leaves room for only slightly larger text. */
const MAX_FONT_SCALE = 1.15;

export function RoundHelpButton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { device } = useServices();

  function openHelp(): void {
    navigation.navigate('Help');
    device.playHaptic();
  }

  return (
    <Touchable onPress={openHelp} style={styles.halo}>
      <View style={[layout.centered, styles.circle]}>
        <Icon name="call" color="inverseText" size={28} />
        <Typography
          variant="label"
          weight="medium"
          color="inverseText"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={layout.centeredText}
        >
          {t('help.title')}
        </Typography>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  halo: { padding: 7, margin: -7, borderRadius: radii.full, backgroundColor: colors.emergencyHalo },
  circle: {
    width: sizes.roundHelpButton,
    height: sizes.roundHelpButton,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.emergencyFill,
  },
}));
