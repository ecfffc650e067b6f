import { BedScreen } from '../../screens/garden/BedScreen';
import { PlantScreen } from '../../screens/garden/PlantScreen';
import { SeasonsScreen } from '../../screens/garden/SeasonsScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type GardenRoutes = {
  Bed: { bedId: string };
  Plant: { plantId: string };
  Seasons: undefined;
};

export const GARDEN_SCREENS: ScreenRegistry<GardenRoutes> = {
  Bed: () => BedScreen,
  Plant: () => PlantScreen,
  Seasons: () => SeasonsScreen,
};
