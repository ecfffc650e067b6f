import { useWindowDimensions } from 'react-native';

const MINIMUM_REGULAR_HEIGHT = 740;

/** The planner does not scroll, so text around the bed scales less than the text in its sheets. */
export const MAXIMUM_PLANNER_FONT_SCALE = 1.3;

/** True on a short screen or with large text, where the planner folds rows of controls away to fit the bed. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MINIMUM_REGULAR_HEIGHT;
}
