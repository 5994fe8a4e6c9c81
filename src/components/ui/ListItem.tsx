import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Tone } from '@/theme/colors';
import { layout } from '@/theme/layout';
import { CARD_PADDING, spacing } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

export interface ListItemProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-busy'> {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListItem(props: ListItemProps): ReactNode {
  const { title, subtitle, icon, tone, leading, trailing, onPress, ...accessibilityProps } = props;
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {leading ?? (icon && !isLargeText && <IconTile icon={icon} tone={tone} />)}
      <View style={layout.fill}>
        <Typography weight="medium">{title}</Typography>
        {subtitle ? (
          <Typography variant="label" color="textSecondary">
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" color="textSecondary" size={18} />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable {...accessibilityProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
});
