import { BadgesScreen } from '../../screens/progress/BadgesScreen';
import { RanksScreen } from '../../screens/progress/RanksScreen';
import { SeasonComparisonScreen } from '../../screens/progress/SeasonComparisonScreen';
import { ShareProgressScreen } from '../../screens/progress/ShareProgressScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type ProgressRoutes = {
  Badges: undefined;
  Ranks: undefined;
  SeasonComparison: undefined;
  ShareProgress: { seasonId: string; seasonName: string };
};

export const PROGRESS_SCREENS: ScreenRegistry<ProgressRoutes> = {
  Badges: () => BadgesScreen,
  Ranks: () => RanksScreen,
  SeasonComparison: () => SeasonComparisonScreen,
  ShareProgress: () => ShareProgressScreen,
};
