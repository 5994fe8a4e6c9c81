import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/theme/layout';
import { MAX_BAR_FONT_SCALE } from '@/theme/tokens';
import { RoadShield } from './ui/RoadShield';
import { Typography, type TypographyProps } from './ui/Typography';

interface RoadLineProps extends Pick<TypographyProps, 'variant' | 'color' | 'weight'> {
  road: string;
  text: string;
}

/** A road shield followed by text, such as the km and the destination. */
export function RoadLine({
  road,
  text,
  variant = 'label',
  color = 'textSecondary',
  weight,
}: RoadLineProps): ReactNode {
  const isLarge = variant !== 'label';
  return (
    <View style={[layout.row, layout.shrink]}>
      <RoadShield road={road} isLarge={isLarge} />
      <Typography
        variant={variant}
        color={color}
        weight={weight}
        maxFontSizeMultiplier={isLarge ? MAX_BAR_FONT_SCALE : undefined}
        style={layout.shrink}
      >
        {text}
      </Typography>
    </View>
  );
}
