import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** At such a system text size, a name and its price no longer share a line. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
