import { BadgesScreen } from '../../screens/progress/BadgesScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type ProgressRoutes = {
  Badges: undefined;
};

export const PROGRESS_SCREENS: ScreenRegistry<ProgressRoutes> = {
  Badges: () => BadgesScreen,
};
