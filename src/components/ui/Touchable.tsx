import { useContext, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { ReducedMotionContext } from '@/context/ReducedMotionContext';
import { sizes } from '@/theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, the minimum target size and press feedback. */
export function Touchable({
  style,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactNode {
  const isMotionReduced = useContext(ReducedMotionContext);
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  dimmed: { opacity: 0.75 },
  scaled: { transform: [{ scale: 0.985 }] },
});
