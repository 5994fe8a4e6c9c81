import { useRef, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
  type RefreshControlProps,
} from 'react-native';
import { SCREEN_GUTTER, spacing } from '@/theme/tokens';
import { useBottomInset } from './Screen';

/** Margin below the focused field for its error message. */
const FIELD_MARGIN = 48;

interface ScrollContentProps extends PropsWithChildren {
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** A scrolling column of cards with the screen gutter. */
export function ScrollContent({ refreshControl, children }: ScrollContentProps): ReactNode {
  const paddingBottom = useBottomInset() + spacing.xxl;
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  /** The keyboard shrinks the view after a field has taken the focus, which can hide that field. */
  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!Keyboard.isVisible() || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, y, _width, height) => {
        const offset = Math.min(y, y + height + FIELD_MARGIN - layout.height);
        if (offset > 0) scrollView.current?.scrollTo({ y: offset });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollView}
      // A hardware keyboard can then scroll content that has no control in it.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onLayout={revealFocusedField}
    >
      <View ref={content} collapsable={false} style={[styles.content, { paddingBottom }]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: SCREEN_GUTTER },
});
