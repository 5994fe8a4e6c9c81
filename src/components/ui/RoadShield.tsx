import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Typography } from './Typography';

export function RoadShield({ road, isLarge }: { road: string; isLarge?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.shield, isLarge && styles.large]}>
      <Typography
        variant={isLarge ? 'body' : 'caption'}
        weight="medium"
        color="inverseText"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {road}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shield: {
    minWidth: 28,
    maxWidth: 96,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 5,
    backgroundColor: colors.shieldFill,
  },
  large: { minWidth: 38, paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: 6 },
}));
