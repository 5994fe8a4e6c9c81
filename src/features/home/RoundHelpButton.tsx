import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useServices } from '@/context/AppContext';
import { layout } from '@/theme/layout';
import { radii, sizes, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import handset from '../../../assets/handset.png';

/** The circle has a fixed size, which fits only slightly larger text. */
const MAX_FONT_SCALE = 1.15;

interface RoundHelpButtonProps {
  label: string;
  onPress: () => void;
  /** For a button that may unmount while it is held, which would lose the tap. */
  activatesOnPressIn?: boolean;
}

export function RoundHelpButton({
  label,
  onPress,
  activatesOnPressIn,
}: RoundHelpButtonProps): ReactNode {
  const styles = useStyles();
  const { device } = useServices();

  function openHelp(): void {
    onPress();
    device.playHaptic();
  }

  return (
    <Touchable
      onPress={openHelp}
      onPressIn={activatesOnPressIn ? openHelp : undefined}
      style={styles.halo}
    >
      <View style={[layout.centered, styles.circle]}>
        {/* An image, because the icon font has not loaded in the first frame. */}
        <Image aria-hidden source={handset} fadeDuration={0} style={styles.handset} />
        <Typography
          variant="label"
          weight="medium"
          color="inverseText"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={layout.centeredText}
        >
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  halo: { padding: 7, margin: -7, borderRadius: radii.full, backgroundColor: colors.emergencyHalo },
  handset: { width: 28, height: 28 },
  circle: {
    width: sizes.roundHelpButton,
    height: sizes.roundHelpButton,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.emergencyFill,
  },
}));
