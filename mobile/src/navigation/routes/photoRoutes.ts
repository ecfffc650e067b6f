import { WeeklyPhotoScreen } from '../../screens/photos/WeeklyPhotoScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type PhotoRoutes = {
  WeeklyPhoto: { plantId: string };
};

export const PHOTO_SCREENS: ScreenRegistry<PhotoRoutes> = {
  WeeklyPhoto: () => WeeklyPhotoScreen,
};
