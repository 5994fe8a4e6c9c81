import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/useTheme';
import { Pictogram, type PictogramName } from './Pictogram';

type IoniconName = keyof typeof Ionicons.glyphMap;
export type IconName = PictogramName | IoniconName;

interface IconProps {
  name: IconName;
  color: ColorName;
  size?: number;
}

function isIonicon(name: IconName): name is IoniconName {
  return name in Ionicons.glyphMap;
}

/** Decorative: the control or text next to it carries the accessible name. */
export function Icon({ name, color, size = 20 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      {isIonicon(name) ? (
        <Ionicons name={name} color={colors[color]} size={size} />
      ) : (
        <Pictogram name={name} color={colors[color]} size={size} />
      )}
    </View>
  );
}
