import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { MAX_BAR_FONT_SCALE, radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

interface HeroPillProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** The small action at the top right of the navy card. */
export function HeroPill({ icon, label, onPress }: HeroPillProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        <Icon name={icon} color="inverseText" size={14} />
        <Typography
          variant="caption"
          weight="medium"
          color="inverseText"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The target is taller than the row that it sits in.
  target: { justifyContent: 'center', marginVertical: -10 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.full,
    backgroundColor: colors.inverseSurfaceRaised,
  },
}));
