import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AlertRoutes } from './routes/alertRoutes';
import type { GardenRoutes } from './routes/gardenRoutes';
import type { JourneyRoutes } from './routes/journeyRoutes';
import type { PhotoRoutes } from './routes/photoRoutes';
import type { PlannerRoutes } from './routes/plannerRoutes';
import type { ProgressRoutes } from './routes/progressRoutes';
import type { SettingsRoutes } from './routes/settingsRoutes';
import type { SupportRoutes } from './routes/supportRoutes';

export type TabRoutes = {
  Today: undefined;
  Garden: undefined;
  /** `question` fills the message field. */
  Coach: { question: string } | undefined;
  Calendar: undefined;
  Progress: undefined;
};

export type SignInRoutes = { SignIn: undefined; SignInCode: { email: string } };

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & SignInRoutes &
  AlertRoutes &
  GardenRoutes &
  JourneyRoutes &
  PhotoRoutes &
  PlannerRoutes &
  ProgressRoutes &
  SettingsRoutes &
  SupportRoutes;
