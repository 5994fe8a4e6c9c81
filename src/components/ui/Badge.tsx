import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '@/theme/colors';
import { layout } from '@/theme/layout';
import { MAX_BAR_FONT_SCALE, radii, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} color={foreground} size={14} />}
      <Typography
        variant="caption"
        weight="medium"
        color={foreground}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={layout.shrink}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
});
