import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_GUTTER, spacing } from '@/theme/tokens';
import { useBottomInset } from './Screen';

/** Scroll anchoring would hide new rows that arrive at the top of a list. */
const NO_ANCHORING = { disabled: true };

export interface VirtualListProps<Row> extends FlashListProps<Row> {
  ref?: Ref<FlashListRef<Row>>;
  /** The rows are segments of one card, with no space between them. */
  isContinuous?: boolean;
}

function RowSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

export function VirtualList<Row>({ isContinuous, ...listProps }: VirtualListProps<Row>): ReactNode {
  const paddingBottom = useBottomInset() + spacing.xxl;
  return (
    <FlashList
      // A keyboard can then scroll a list that has no control in it, such as a skeleton.
      tabIndex={0}
      maintainVisibleContentPosition={NO_ANCHORING}
      ItemSeparatorComponent={isContinuous ? undefined : RowSeparator}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_GUTTER,
        paddingTop: spacing.xs,
        paddingBottom,
      }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ separator: { height: spacing.md } });
