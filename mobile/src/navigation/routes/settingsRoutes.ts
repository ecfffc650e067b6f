import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { PlansScreen } from '../../screens/settings/PlansScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type SettingsRoutes = {
  Onboarding: undefined;
  Settings: undefined;
  Plans: undefined;
};

export const SETTINGS_SCREENS: ScreenRegistry<SettingsRoutes> = {
  Onboarding: () => OnboardingScreen,
  Settings: () => SettingsScreen,
  Plans: () => PlansScreen,
};
