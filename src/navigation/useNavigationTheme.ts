import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { DarkThemeContext, useColors } from '@/theme/useTheme';

export function useNavigationTheme(): Theme {
  const colors = useColors();
  const isDark = useContext(DarkThemeContext);
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.accentText,
        background: colors.background,
        card: colors.surface,
        text: colors.textPrimary,
        border: colors.border,
        notification: colors.emergencyFill,
      },
    }),
    [colors, isDark],
  );
}
