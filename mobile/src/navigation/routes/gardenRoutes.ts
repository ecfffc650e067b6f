import { BedScreen } from '../../screens/garden/BedScreen';
import { PlantScreen } from '../../screens/garden/PlantScreen';
import { RoutineScreen } from '../../screens/garden/RoutineScreen';
import { SeasonScreen } from '../../screens/garden/SeasonScreen';
import { SeasonsScreen } from '../../screens/garden/SeasonsScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type GardenRoutes = {
  Bed: { bedId: string };
  Plant: { plantId: string };
  Routine: { bedId: string };
  Season: { seasonId: string };
  Seasons: undefined;
};

export const GARDEN_SCREENS: ScreenRegistry<GardenRoutes> = {
  Bed: () => BedScreen,
  Plant: () => PlantScreen,
  Routine: () => RoutineScreen,
  Season: () => SeasonScreen,
  Seasons: () => SeasonsScreen,
};
