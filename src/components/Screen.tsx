import { useNavigationState } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type RefreshControlProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { layout } from '@/theme/layout';
import { SCREEN_GUTTER, spacing } from '@/theme/tokens';
import { HelpButton } from './HelpButton';
import { TopBar } from './ui/TopBar';

interface ScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string | null;
  /** Replaces the Help button in the top bar. */
  action?: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
}

function useIsTabScreen(): boolean {
  return useNavigationState((state) => state.type === 'tab');
}

/** The height of the home bar, unless the tab bar already covers it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useIsTabScreen() ? 0 : insets.bottom;
}

export function Screen({
  title,
  subtitle,
  action = <HelpButton />,
  footer,
  children,
}: ScreenProps): ReactNode {
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const onBack = useIsTabScreen() ? undefined : () => navigation.goBack();
  return (
    <View style={[layout.fill, { paddingTop: insets.top }]}>
      <TopBar title={title} subtitle={subtitle} onBack={onBack} action={action} />
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {children}
      </KeyboardAvoidingView>
      {footer}
    </View>
  );
}

interface ScrollContentProps extends PropsWithChildren {
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** A scrolling column of cards with the screen gutter. */
export function ScrollContent({ refreshControl, children }: ScrollContentProps): ReactNode {
  const paddingBottom = useBottomInset() + spacing.xxl;
  return (
    <ScrollView
      // A keyboard can then scroll content that has no control in it.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: SCREEN_GUTTER },
});
