import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useSnapshot } from '../api/snapshot';
import { NotificationListener } from '../components/alerts/NotificationListener';
import { CelebrationHost } from '../components/progress/CelebrationHost';
import { ALERT_SCREENS } from './routes/alertRoutes';
import { GARDEN_SCREENS } from './routes/gardenRoutes';
import { JOURNEY_SCREENS } from './routes/journeyRoutes';
import { PHOTO_SCREENS } from './routes/photoRoutes';
import { PLANNER_SCREENS } from './routes/plannerRoutes';
import { PROGRESS_SCREENS } from './routes/progressRoutes';
import { SETTINGS_SCREENS } from './routes/settingsRoutes';
import { SUPPORT_SCREENS } from './routes/supportRoutes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();
const SCREENS = {
  ...ALERT_SCREENS,
  ...GARDEN_SCREENS,
  ...JOURNEY_SCREENS,
  ...PHOTO_SCREENS,
  ...PLANNER_SCREENS,
  ...PROGRESS_SCREENS,
  ...SETTINGS_SCREENS,
  ...SUPPORT_SCREENS,
};

export function AccountNavigator(): ReactElement {
  const isOnboarded = useSnapshot(({ user }) => user.monthlyNormals !== null);
  return (
    <>
      <Stack.Navigator
        initialRouteName={isOnboarded ? 'Tabs' : 'Onboarding'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(SCREENS).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
      <NotificationListener />
      <CelebrationHost />
    </>
  );
}
