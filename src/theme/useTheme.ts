import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { createLazyValue } from '@/lib/createLazyValue';
import { darkColors, lightColors, type ThemeColors } from './colors';

export const DarkThemeContext = createContext(false);

export function useColors(): ThemeColors {
  return useContext(DarkThemeContext) ? darkColors : lightColors;
}

/** Returns a hook that gives the style sheet of the current theme, created at its first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const getLightStyles = createLazyValue(() => StyleSheet.create(createStyles(lightColors)));
  const getDarkStyles = createLazyValue(() => StyleSheet.create(createStyles(darkColors)));
  return function useStyles() {
    return useContext(DarkThemeContext) ? getDarkStyles() : getLightStyles();
  };
}
