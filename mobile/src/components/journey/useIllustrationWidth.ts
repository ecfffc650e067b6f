import { useWindowDimensions } from 'react-native';

const WINDOW_WIDTH_RATIO = 0.28;
const MAXIMUM_WIDTH = 140;

/** Returns the width of a drawing that sits beside a paragraph. It shrinks as the text grows. */
export function useIllustrationWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.min((width * WINDOW_WIDTH_RATIO) / fontScale, MAXIMUM_WIDTH);
}
