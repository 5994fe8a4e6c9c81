import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_GUTTER, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{children}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: 10,
    paddingTop: spacing.md,
    paddingHorizontal: SCREEN_GUTTER,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
