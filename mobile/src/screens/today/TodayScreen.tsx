import { formatDate, formatWeekday } from '@plotling/core/dates/formatDate';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClimate, useSnapshot } from '../../api/snapshot';
import { AlertLinksCard } from '../../components/alerts/AlertLinksCard';
import { TodayAlerts } from '../../components/alerts/TodayAlerts';
import { JourneyCard } from '../../components/journey/JourneyCard';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { WeeklyPhotoTasks } from '../../components/photos/WeeklyPhotoTasks';
import { StreakButton } from '../../components/progress/StreakButton';
import { TodayProgressTiles } from '../../components/progress/TodayProgressTiles';
import { CurrentTodos } from '../../components/today/CurrentTodos';
import { NewSeasonCard } from '../../components/today/NewSeasonCard';
import { UpcomingTodos } from '../../components/today/UpcomingTodos';
import { IconButton } from '../../components/ui/IconButton';
import { WeatherCard } from '../../components/weather/WeatherCard';
import { useRefresh } from '../../hooks/useRefresh';
import { useToday } from '../../hooks/useToday';

/** Each card selects its own data, so a change to one re-renders no other. */
export function TodayScreen(): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const { zone } = useClimate();
  const refreshData = useRefresh();
  const hasPlants = useSnapshot(({ beds }) => beds.some(({ plants }) => plants.length > 0));
  const isOnJourney = useSnapshot(({ journey }) => journey.completedAt === null);

  return (
    <Screen
      onRefresh={refreshData}
      header={
        <TabHeader
          title={t('common:tabs.Today')}
          eyebrow={t('eyebrow', { weekday: formatWeekday(today, 'short'), date: formatDate(today), zone })}
        >
          <StreakButton />
          <IconButton
            icon="settings-outline"
            accessibilityLabel={t('settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </TabHeader>
      }
    >
      <TodayAlerts />
      <NewSeasonCard />
      {isOnJourney && !hasPlants && <JourneyCard />}
      <CurrentTodos hasPlants={hasPlants} />
      {isOnJourney && hasPlants && <JourneyCard />}
      <TodayProgressTiles />
      <WeatherCard />
      <UpcomingTodos />
      <WeeklyPhotoTasks />
      {!isOnJourney && <JourneyCard />}
      <AlertLinksCard />
    </Screen>
  );
}
