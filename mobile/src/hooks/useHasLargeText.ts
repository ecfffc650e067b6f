import { useWindowDimensions } from 'react-native';

const MINIMUM_LARGE_FONT_SCALE = 1.3;

/** True when the system's text size leaves no room for text and a button side by side. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MINIMUM_LARGE_FONT_SCALE;
}
