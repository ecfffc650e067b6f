import type { ClimateEstimate } from '@plotling/core/contracts/climate';
import { OnboardingAccountScreen } from '../../screens/onboarding/OnboardingAccountScreen';
import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';
import { OnboardingZoneScreen } from '../../screens/onboarding/OnboardingZoneScreen';
import { ChangeLocationScreen } from '../../screens/settings/ChangeLocationScreen';
import { CreditsScreen } from '../../screens/settings/CreditsScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { EditClimateScreen } from '../../screens/settings/EditClimateScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { PlansScreen } from '../../screens/settings/PlansScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type SettingsRoutes = {
  Onboarding: undefined;
  OnboardingAccount: undefined;
  /** `estimate` is null when the user chooses a zone without a location. */
  OnboardingZone: { estimate: ClimateEstimate | null };
  Settings: undefined;
  ChangeLocation: undefined;
  /** Without `newEstimate`, the screen edits the saved climate. */
  EditClimate: { newEstimate?: ClimateEstimate };
  Plans: undefined;
  Credits: undefined;
  Privacy: undefined;
};

export const SETTINGS_SCREENS: ScreenRegistry<SettingsRoutes> = {
  Onboarding: () => OnboardingScreen,
  OnboardingAccount: () => OnboardingAccountScreen,
  OnboardingZone: () => OnboardingZoneScreen,
  Settings: () => SettingsScreen,
  ChangeLocation: () => ChangeLocationScreen,
  EditClimate: () => EditClimateScreen,
  Plans: () => PlansScreen,
  Credits: () => CreditsScreen,
  Privacy: () => PrivacyScreen,
};
