import type { AlertDetails } from '../contracts/alerts';
import { addLocalDays, type LocalDate } from '../dates/localDate';
import { isFrostTemperature } from '../weather/thresholds';
import { NIGHT_START_HOUR } from './frost';

const QUIET_START_HOUR = 21;
const QUIET_END_HOUR = 7;
const FROST_REMINDER_HOUR = 15;
const DROUGHT_REPEAT_DAYS = 7;

/** A whole hour on the user's clock. */
export interface LocalTime {
  date: LocalDate;
  hour: number;
}

/** Returns when an alert that is created `today` expires, or null when only the user's care ends it. */
export function getExpiryTime(details: AlertDetails, today: LocalDate): LocalTime | null {
  switch (details.type) {
    case 'frost':
      return { date: addLocalDays(details.nightDate, 1), hour: NIGHT_START_HOUR };
    case 'drought':
      return { date: addLocalDays(today, DROUGHT_REPEAT_DAYS), hour: 0 };
    case 'harvest':
    case 'pest':
      return { date: addLocalDays(details.endDate, 1), hour: 0 };
    case 'fertiliser':
    case 'anomaly':
      return null;
  }
}

/** Returns the end of the quiet hours, or null to deliver at once. Frost for the current night never waits. */
export function getDeliveryTime(details: AlertDetails, { date, hour }: LocalTime): LocalTime | null {
  if (hour >= QUIET_END_HOUR && hour < QUIET_START_HOUR) return null;
  const morningDate = hour >= QUIET_START_HOUR ? addLocalDays(date, 1) : date;
  if (details.type === 'frost' && details.nightDate < morningDate) return null;
  return { date: morningDate, hour: QUIET_END_HOUR };
}

/** Returns the afternoon before a frost, or null for an alert without a reminder. */
export function getReminderTime(details: AlertDetails): LocalTime | null {
  if (details.type !== 'frost' || !isFrostTemperature(details.minC)) return null;
  return { date: details.nightDate, hour: FROST_REMINDER_HOUR };
}
