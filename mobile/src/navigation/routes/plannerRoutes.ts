import { BedPlannerScreen } from '../../screens/planner/BedPlannerScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type PlannerRoutes = {
  BedPlanner: { bedId?: string };
};

export const PLANNER_SCREENS: ScreenRegistry<PlannerRoutes> = {
  BedPlanner: () => BedPlannerScreen,
};
