import { useWindowDimensions } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '@/theme/tokens';

/** With large system text, rows hide their decorative icon, which widens the text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE;
}
