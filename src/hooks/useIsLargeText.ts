import { useWindowDimensions } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '@/theme/tokens';

/** With large system text, rows give the room of their decorative icon to the text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE;
}
