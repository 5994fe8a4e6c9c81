import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { createContext, useContext } from 'react';
import { Platform, type TextStyle } from 'react-native';

/**
 * A release build embeds the fonts (app.config.ts), so the first frame has them. iOS then names a font
 * by its PostScript name and Android by its file name. Any other name would be loaded at run time.
 */
const FONT_FAMILIES = Platform.select({
  ios: { regular: 'Inter-Regular', medium: 'Inter-Medium' },
  default: { regular: 'Inter_400Regular', medium: 'Inter_500Medium' },
});

export const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
};

export type FontWeight = 'regular' | 'medium';

const INTER_STYLES: Record<FontWeight, TextStyle> = {
  regular: { fontFamily: FONT_FAMILIES.regular },
  medium: { fontFamily: FONT_FAMILIES.medium },
};

const SYSTEM_STYLES: Record<FontWeight, TextStyle> = {
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
};

export const FontsLoadedContext = createContext(false);

/** The system font applies until Inter has loaded, and stays if loading fails. */
export function useFontStyle(weight: FontWeight): TextStyle {
  return (useContext(FontsLoadedContext) ? INTER_STYLES : SYSTEM_STYLES)[weight];
}
