import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { ListItem, type ListItemProps } from './ListItem';

interface SwitchItemProps extends Omit<ListItemProps, 'trailing' | 'onPress'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, which gives a larger target than the platform's switch. */
export function SwitchItem({ isOn, onChange, ...itemProps }: SwitchItemProps): ReactNode {
  const styles = useStyles();
  return (
    <ListItem
      {...itemProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radii.full, backgroundColor: colors.controlTrack },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primaryFill },
  thumb: { width: 22, height: 22, borderRadius: radii.full, backgroundColor: colors.inverseText },
}));
