import { useNavigationState } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { layout } from '@/theme/layout';
import { HelpButton } from './HelpButton';
import { TopBar } from './ui/TopBar';

export interface ScreenProps extends PropsWithChildren {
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
        <View style={layout.fill}>{children}</View>
        {footer}
      </KeyboardAvoidingView>
    </View>
  );
}
