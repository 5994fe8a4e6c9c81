import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_GUTTER, spacing } from '@/theme/tokens';

/** The notices and filters that stay in view above a list. */
export function ListHeader({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.header}>{children}</View>;
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.xs },
});
