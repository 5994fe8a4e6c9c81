import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useFontStyle, type FontWeight } from '@/theme/fonts';
import { textStyles, type TextVariant } from '@/theme/tokens';
import { useColors } from '@/theme/useTheme';

const REGULAR_VARIANTS: TextVariant[] = ['body', 'label', 'caption'];

export interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
}

export function Typography({
  variant = 'body',
  color = 'textPrimary',
  weight = REGULAR_VARIANTS.includes(variant) ? 'regular' : 'medium',
  style,
  ...textProps
}: TypographyProps): ReactNode {
  const colors = useColors();
  const fontStyle = useFontStyle(weight);
  return (
    <Text
      {...textProps}
      style={[textStyles[variant], fontStyle, { color: colors[color] }, style]}
    />
  );
}
