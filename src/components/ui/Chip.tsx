import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { layout } from '@/theme/layout';
import { radii, SCREEN_GUTTER, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A `button` chip opens a sheet of options and shows a chevron. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
}

export function Chip({ label, isSelected, onPress, role = 'radio', icon }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'textPrimary';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} color={color} size={16} />}
        <Typography
          variant="label"
          color={color}
          weight={isSelected ? 'medium' : 'regular'}
          style={layout.shrink}
        >
          {label}
        </Typography>
        {role === 'button' && <Icon name="chevron-down" color={color} size={14} />}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls to the screen's edges. Its parent must have the screen gutter. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 11,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    paddingHorizontal: 10,
    borderWidth: 2,
    borderColor: colors.accentText,
    backgroundColor: colors.accentBackground,
  },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_GUTTER },
  rowContent: { gap: 6, paddingHorizontal: SCREEN_GUTTER },
}));
