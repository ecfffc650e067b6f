import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { CoachScreen } from '../screens/coach/CoachScreen';
import { GardenScreen } from '../screens/garden/GardenScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { TabRoutes } from './rootRoutes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Today" getComponent={() => TodayScreen} />
      <Tabs.Screen name="Garden" getComponent={() => GardenScreen} />
      <Tabs.Screen name="Coach" getComponent={() => CoachScreen} />
      <Tabs.Screen name="Calendar" getComponent={() => CalendarScreen} />
      <Tabs.Screen name="Progress" getComponent={() => ProgressScreen} />
    </Tabs.Navigator>
  );
}
