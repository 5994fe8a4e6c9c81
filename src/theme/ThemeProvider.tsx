import { useFonts } from 'expo-font';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { FONT_SOURCES, FontsLoadedContext } from './fonts';
import { DarkThemeContext } from './useTheme';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const isDark = useColorScheme() === 'dark';
  const [areFontsLoaded] = useFonts(FONT_SOURCES);
  return (
    <DarkThemeContext value={isDark}>
      <FontsLoadedContext value={areFontsLoaded}>{children}</FontsLoadedContext>
    </DarkThemeContext>
  );
}
