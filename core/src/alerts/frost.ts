import { getCrop } from '../catalogue/crops';
import type { AlertDetails, AlertPlant } from '../contracts/alerts';
import { HOUR_MS } from '../dates/durations';
import type { LocalDate } from '../dates/localDate';
import { isFrostTemperature } from '../weather/thresholds';
import type { AlertCandidate } from './alertCandidate';

export const NIGHT_START_HOUR = 12;
const WARNING_HOUR_COUNT = 48;

/** 08:00, counted from the night's start. It is then too late to cover anything. */
const MORNING_HOUR_INDEX = 20;

/** The hourly forecast from one local noon to the next. A DST change makes it 23 or 25 hours long. */
export interface Night {
  date: LocalDate;
  startMs: number;
  /** The local hour of each value in `temperaturesC`. */
  hours: number[];
  temperaturesC: (number | null)[];
}

/** Returns the nights that reach 2 °C or lower within 48 hours of `now`. */
export function findFrostNights(nights: Night[], now: Date): Night[] {
  return nights.filter(({ startMs, temperaturesC }) => {
    const currentIndex = Math.floor((now.getTime() - startMs) / HOUR_MS);
    const isInWarningPeriod = (index: number): boolean =>
      index >= currentIndex && index <= currentIndex + WARNING_HOUR_COUNT;
    return (
      currentIndex < MORNING_HOUR_INDEX &&
      temperaturesC.some(
        (temperatureC, index) => isFrostTemperature(temperatureC) && isInWarningPeriod(index),
      )
    );
  });
}

export function findTenderPlants(plants: AlertPlant[]): AlertPlant[] {
  return plants.filter(({ cropId }) => getCrop(cropId).frostTender);
}

/** `night` needs at least one known temperature. */
export function getFrostDetails({ date, hours, temperaturesC }: Night): AlertDetails<'frost'> {
  const minC = Math.min(...temperaturesC.filter((temperatureC) => temperatureC !== null));
  const coldestHour = hours[temperaturesC.indexOf(minC)];
  if (coldestHour === undefined) throw new Error(`The night of ${date} has no known temperature`);
  return { type: 'frost', nightDate: date, minC, coldestHour, hours, temperaturesC };
}

export function findFrostAlerts(plants: AlertPlant[], nights: Night[], now: Date): AlertCandidate[] {
  const tenderPlants = findTenderPlants(plants);
  if (tenderPlants.length === 0) return [];
  return findFrostNights(nights, now).map((night) => ({
    targetId: 'garden',
    occurrence: night.date,
    plants: tenderPlants,
    details: getFrostDetails(night),
  }));
}
