import { StyleSheet } from 'react-native';
import { SCREEN_GUTTER, spacing } from './tokens';

/** Layout styles that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },

  gutter: { paddingHorizontal: SCREEN_GUTTER },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wideRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  columns: { flexDirection: 'row', gap: spacing.md },
  tightStack: { gap: spacing.xs },
  stack: { gap: spacing.sm },
  wideStack: { gap: spacing.md },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
});
