import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { groupByKey } from '@plotling/core/alerts/alertGroups';
import type { ForecastDay } from '@plotling/core/contracts/forecast';
import { addLocalDays, getYear } from '@plotling/core/dates/localDate';
import { parse } from 'csv-parse/sync';
import { replayWeather, type RaisedAlert } from './replayWeather';

const TIME_ZONE_BY_CITY: Record<string, string> = {
  Seattle: 'America/Los_Angeles',
  SaltLakeCity: 'America/Denver',
  Denver: 'America/Denver',
  Phoenix: 'America/Phoenix',
  Minneapolis: 'America/Chicago',
  Chicago: 'America/Chicago',
  Raleigh: 'America/New_York',
  Boston: 'America/New_York',
  Atlanta: 'America/New_York',
  Miami: 'America/New_York',
};

/** Restated, so that the check does not depend on the rule's own constant. */
const COLD_NIGHT_C = 2;

type Observation = Record<'location' | 'date' | 'tmin_c' | 'tmax_c' | 'precipitation_mm', string>;
type FrostCounts = Record<'coldNights' | 'alerts' | 'missed' | 'duplicated' | 'onOtherNights', number>;

function toForecastDay({ date, tmin_c, tmax_c, precipitation_mm }: Observation): ForecastDay {
  const parseValue = (text: string): number | null => (text === '' ? null : Number(text));
  return {
    date,
    minC: parseValue(tmin_c),
    maxC: parseValue(tmax_c),
    rainMm: parseValue(precipitation_mm),
    weatherCode: null,
  };
}

/** A day's minimum belongs to the night that began on the day before. The first day's night precedes the replay. */
function countFrostResults(days: ForecastDay[], alerts: RaisedAlert[]): FrostCounts {
  const coldMornings = days.slice(1).filter(({ minC }) => minC !== null && minC <= COLD_NIGHT_C);
  const coldNights = new Set(coldMornings.map(({ date }) => addLocalDays(date, -1)));
  const alertDates = alerts.filter(({ type }) => type === 'frost').map(({ date }) => date);
  const alertedNights = new Set(alertDates);
  return {
    coldNights: coldNights.size,
    alerts: alertDates.length,
    missed: [...coldNights].filter((date) => !alertedNights.has(date)).length,
    duplicated: alertDates.length - alertedNights.size,
    onOtherNights: alertDates.filter((date) => !coldNights.has(date)).length,
  };
}

function evaluateAlerts(dataDirectory: string): void {
  const observations = parse<Observation>(readFileSync(join(dataDirectory, 'daily_us.csv')), {
    columns: true,
  });
  const frostByCity: Record<string, FrostCounts> = {};
  const droughtsByYear: Record<number, Record<string, number>> = {};

  for (const [city, cityObservations] of groupByKey(observations, ({ location }) => location)) {
    const timeZone = TIME_ZONE_BY_CITY[city];
    if (!timeZone) throw new Error(`location "${city}" is not in TIME_ZONE_BY_CITY`);
    const days = cityObservations.map(toForecastDay);
    const alerts = replayWeather(days, timeZone);
    frostByCity[city] = countFrostResults(days, alerts);
    for (const year of new Set(days.map(({ date }) => getYear(date)))) {
      const droughts = alerts.filter(({ type, date }) => type === 'drought' && getYear(date) === year);
      droughtsByYear[year] = { ...droughtsByYear[year], [city]: droughts.length };
    }
  }

  console.log('Drought alerts for a garden that is never watered');
  console.table(droughtsByYear);
  console.log('Frost alerts');
  console.table(frostByCity);
  if (
    Object.values(frostByCity).some(
      ({ missed, duplicated, onOtherNights }) => missed + duplicated + onOtherNights > 0,
    )
  )
    process.exitCode = 1;
}

const [dataDirectory] = process.argv.slice(2);
if (dataDirectory) {
  evaluateAlerts(dataDirectory);
} else {
  console.error('Usage: npm run eval:alerts -- <directory that holds daily_us.csv>');
  process.exitCode = 1;
}
