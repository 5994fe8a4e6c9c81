import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { layout } from '@/theme/layout';
import { radii, sizes, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export const BUTTON_COLORS = {
  primary: { background: 'primaryFill', foreground: 'inverseText' },
  emergency: { background: 'emergencyFill', foreground: 'inverseText' },
  secondary: { background: 'surfaceMuted', foreground: 'textPrimary' },
  secondaryDanger: { background: 'surfaceMuted', foreground: 'dangerText' },
  inverse: { background: 'inverseSurfaceRaised', foreground: 'inverseText' },
  text: { background: null, foreground: 'accentText' },
  textDanger: { background: null, foreground: 'dangerText' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_COLORS;
  icon?: IconName;
  /** A second line, which also makes the button large. */
  detail?: string;
  /** Smaller text and padding, for two buttons in one row. */
  isCompact?: boolean;
  isBusy?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    onPress,
    variant = 'primary',
    icon,
    detail,
    isCompact,
    isBusy,
    maxFontScale,
    style,
  } = props;
  const colors = useColors();
  const { background, foreground } = BUTTON_COLORS[variant];
  const regularVariant = isCompact ? 'label' : 'body';
  const isLarge = detail !== undefined;
  const textProps = { color: foreground, maxFontSizeMultiplier: maxFontScale };
  return (
    <Touchable
      onPress={onPress}
      aria-busy={isBusy}
      style={[
        styles.button,
        isLarge && styles.large,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} size={isLarge ? 24 : 20} />}
      <View style={layout.shrink}>
        <Typography
          {...textProps}
          variant={isLarge ? 'heading' : regularVariant}
          weight="medium"
          style={!isLarge && layout.centeredText}
        >
          {label}
        </Typography>
        {isLarge && (
          <Typography {...textProps} variant="label">
            {detail}
          </Typography>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { flexGrow: 1, flexShrink: 1, gap: 6, paddingHorizontal: 6 },
  large: { minHeight: sizes.callButton, gap: spacing.md, borderRadius: radii.card },
});
