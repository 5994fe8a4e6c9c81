import type { ReactNode } from 'react';
import type { ColorName } from '@/theme/colors';
import { layout } from '@/theme/layout';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  color = 'textSecondary',
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable {...touchableProps} aria-label={label} style={[layout.centered, style]}>
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}
