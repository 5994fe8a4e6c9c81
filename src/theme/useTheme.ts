import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors, type ThemeColors } from './colors';

export const DarkThemeContext = createContext(false);

export function useColors(): ThemeColors {
  return useContext(DarkThemeContext) ? darkColors : lightColors;
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightColors));
  const darkStyles = StyleSheet.create(createStyles(darkColors));
  return function useStyles() {
    return useContext(DarkThemeContext) ? darkStyles : lightStyles;
  };
}
