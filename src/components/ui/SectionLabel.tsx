import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/tokens';
import { Typography } from './Typography';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Typography role="heading" variant="overline" color="textSecondary" style={styles.label}>
      {children}
    </Typography>
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.sm } });
