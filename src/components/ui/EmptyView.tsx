import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

export interface EmptyViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyView({ icon, tone, title, message, action }: EmptyViewProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={80} isRound />
      <View style={layout.tightStack}>
        <Typography role="heading" variant="heading" style={layout.centeredText}>
          {title}
        </Typography>
        <Typography variant="label" color="textSecondary" style={layout.centeredText}>
          {message}
        </Typography>
      </View>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  action: { maxWidth: '100%', paddingHorizontal: spacing.xxl },
});
