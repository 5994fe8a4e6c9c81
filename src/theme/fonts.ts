import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { createContext, useContext } from 'react';
import type { TextStyle } from 'react-native';

export const FONT_SOURCES = { Inter_400Regular, Inter_500Medium };

export type FontWeight = 'regular' | 'medium';

const INTER_STYLES: Record<FontWeight, TextStyle> = {
  regular: { fontFamily: 'Inter_400Regular' },
  medium: { fontFamily: 'Inter_500Medium' },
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
