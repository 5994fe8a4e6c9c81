import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/theme/layout';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SegmentedControlProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value | null;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(
  props: SegmentedControlProps<Value>,
): ReactNode {
  const { label, values, selectedValue, getLabel, onSelect } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Typography
                variant="label"
                weight="medium"
                color={isSelected ? 'accentText' : 'textSecondary'}
                style={layout.centeredText}
              >
                {getLabel(value)}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
  target: { flex: 1, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
}));
