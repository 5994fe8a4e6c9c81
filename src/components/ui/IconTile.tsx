import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_COLORS, type Tone } from '@/theme/colors';
import { layout } from '@/theme/layout';
import { radii, sizes } from '@/theme/tokens';
import { useColors } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = sizes.iconTile,
  isRound,
}: IconTileProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  const borderRadius = isRound ? radii.full : radii.control;
  return (
    <View
      style={[
        layout.centered,
        { width: size, height: size, borderRadius, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} color={foreground} size={Math.round(size / 2)} />
    </View>
  );
}
