import { getHemisphere, type Hemisphere } from '../climate/climate';
import type { Climate } from '../contracts/climate';
import type { Season } from '../contracts/seasons';
import {
  addLocalDays,
  getLaterDate,
  getMonth,
  getYear,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';

const FIRST_MONTH_OF_SOUTHERN_SEASON = 7;
const DAYS_FROM_SEASON_START_TO_LAST_FROST = 56;
const DAYS_PER_HALF_YEAR = 183;
const FIRST_MONTH_DAY = { north: '01-01', south: '07-01' } as const;
const UNBOUNDED_RANGE: DateRange = { startDate: '1900-01-01', endDate: '2999-12-31' };

/** Returns the year in which the gardening year around `date` began. */
function getSeasonYear(date: LocalDate, hemisphere: Hemisphere): number {
  return hemisphere === 'south' && getMonth(date) < FIRST_MONTH_OF_SOUTHERN_SEASON
    ? getYear(date) - 1
    : getYear(date);
}

/** Returns "2027" in the north and "2027–28" in the south, where summer crosses New Year. */
function formatSeasonName(year: number, hemisphere: Hemisphere): string {
  return hemisphere === 'north' ? String(year) : `${year}–${String(year + 1).slice(2)}`;
}

/** A season that the user started early is named after a later year than its start date. */
function getNamedYear({ name }: Season): number {
  return Number.parseInt(name, 10);
}

export function getSeasonName(startDate: LocalDate, hemisphere: Hemisphere): string {
  return formatSeasonName(getSeasonYear(startDate, hemisphere), hemisphere);
}

/** Keeps the name unless it has the form of the other hemisphere. */
export function getLocalisedSeasonName(season: Season, hemisphere: Hemisphere): string {
  const matchesHemisphere = season.name === formatSeasonName(getNamedYear(season), hemisphere);
  return matchesHemisphere ? season.name : getSeasonName(season.startDate, hemisphere);
}

/** Returns whether a later gardening year than that of `season` has begun. */
export function isSeasonOutdated(season: Season, today: LocalDate, hemisphere: Hemisphere): boolean {
  return getNamedYear(season) < getSeasonYear(today, hemisphere);
}

/**
 * Returns the season that would follow if the user started it on `today`. `activeSeason` keeps at
 * least its first day. Returns null until the gardening year of `activeSeason` has begun.
 */
export function getSuccessorSeason(
  activeSeason: Season,
  today: LocalDate,
  hemisphere: Hemisphere,
): Pick<Season, 'name' | 'startDate'> | null {
  const currentYear = getSeasonYear(today, hemisphere);
  const activeYear = getNamedYear(activeSeason);
  if (activeYear > currentYear) return null;
  return {
    name: formatSeasonName(Math.max(activeYear + 1, currentYear), hemisphere),
    startDate: getLaterDate(today, addLocalDays(activeSeason.startDate, 1)),
  };
}

/** Returns the start of indoor sowing in the next gardening year, or that year's first day if it is later. */
export function getNextSeasonStartDate(
  climate: Pick<Climate, 'lat' | 'lastFrostDate'>,
  today: LocalDate,
): LocalDate {
  const hemisphere = getHemisphere(climate.lat);
  const year = getSeasonYear(today, hemisphere) + 1;
  const firstDate = `${year}-${FIRST_MONTH_DAY[hemisphere]}`;
  if (climate.lastFrostDate === null) return firstDate;
  const sowingDate = addLocalDays(`${year}-${climate.lastFrostDate}`, -DAYS_FROM_SEASON_START_TO_LAST_FROST);
  const isInFirstHalfYear =
    sowingDate >= firstDate && sowingDate < addLocalDays(firstDate, DAYS_PER_HALF_YEAR);
  return isInFirstHalfYear ? sowingDate : firstDate;
}

/** Returns the dates whose records belong to `season`. The earliest season also holds back-dated records. */
export function getSeasonDateRange(season: Season, allSeasons: readonly Season[]): DateRange {
  const isEarliest = allSeasons.every(({ startDate }) => startDate >= season.startDate);
  return {
    startDate: isEarliest ? UNBOUNDED_RANGE.startDate : season.startDate,
    endDate: season.endDate ?? UNBOUNDED_RANGE.endDate,
  };
}
