import { JourneyScreen } from '../../screens/journey/JourneyScreen';
import { JourneyStepScreen } from '../../screens/journey/JourneyStepScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type JourneyRoutes = {
  Journey: undefined;
  JourneyStep: { step: number };
};

export const JOURNEY_SCREENS: ScreenRegistry<JourneyRoutes> = {
  Journey: () => JourneyScreen,
  JourneyStep: () => JourneyStepScreen,
};
