import { formatWeekday } from '@plotling/core/dates/formatDate';
import { countDaysBetween, type LocalDate } from '@plotling/core/dates/localDate';
import { chooseWeatherAdvice } from '@plotling/core/weather/weatherAdvice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../api/snapshot';
import { useToday } from '../../hooks/useToday';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';
import { ForecastStrip, STRIP_DAY_COUNT } from './ForecastStrip';
import { MissingWeatherCard } from './MissingWeatherCard';
import { NoLocationCard } from './NoLocationCard';
import { WeatherCredit } from './WeatherCredit';

function getDayKey(date: LocalDate, today: LocalDate): 'today' | 'tomorrow' | 'weekday' {
  if (date === today) return 'today';
  return countDaysBetween(today, date) === 1 ? 'tomorrow' : 'weekday';
}

/** One piece of advice, the 7-day strip and the data's credit. */
export function WeatherCard(): ReactElement {
  const { t } = useTranslation('alerts');
  const today = useToday();
  // A cached snapshot may start on an earlier day.
  const days = useSnapshot(
    ({ forecast }) => forecast?.days.filter(({ date }) => date >= today).slice(0, STRIP_DAY_COUNT) ?? [],
  );
  const hasLocation = useSnapshot(({ user }) => user.lon !== null);
  if (!hasLocation) return <NoLocationCard />;
  if (days.length === 0) return <MissingWeatherCard />;

  const { topic, date } = chooseWeatherAdvice(days, today);
  const when = t(`weather.when.${getDayKey(date, today)}`, { weekday: formatWeekday(date) });
  return (
    <Card>
      <Column>
        <Text variant="bodyStrong">{t(`weather.advice.${topic}.title`, { when })}</Text>
        <Text variant="label" color="textMuted">
          {t(`weather.advice.${topic}.message`)}
        </Text>
      </Column>
      <ForecastStrip days={days} />
      <WeatherCredit />
    </Card>
  );
}
