import type { Crop, SowKind } from '../catalogue/cropSchema';
import { DAYS_PER_WEEK, DAYS_PER_YEAR } from '../dates/durations';
import type { Climate } from '../contracts/climate';
import { getAnchoredRanges, isPlantedDormant } from './anchoredRanges';
import { countRangeDays, getDayIndex, shiftDayRange, type DayRange } from './dayRange';
import { getGrowingSeason } from './growingSeason';
import { hasEnoughWarmDays } from './summerWarmth';
import { getTemperatureRanges } from './temperatureRanges';

const MINIMUM_USEFUL_WINDOW_DAYS = 12;
const PERENNIAL_HEAT_TOLERANCE_C = 9;

/** A window that recurs each year. `startDay` is from 1 to 365, and `endDay` exceeds 365 across New Year. */
export interface AnnualWindow extends DayRange {
  kind: SowKind;
}

/** Zone limits exclude perennials only. */
export function isOutsideZoneLimits(crop: Crop, zone: string): boolean {
  const zoneNumber = Number.parseInt(zone, 10);
  return crop.lifecycle === 'perennial' && (zoneNumber < crop.zoneMin || zoneNumber > crop.zoneMax);
}

function getOutdoorRanges(crop: Crop, climate: Climate): DayRange[] {
  const season = getGrowingSeason(climate);
  if (isOutsideZoneLimits(crop, climate.zone) || !hasEnoughWarmDays(crop, season)) return [];
  if (!isPlantedDormant(crop))
    return season.isMild ? getTemperatureRanges(crop, season) : getAnchoredRanges(crop, season);

  const hasCoolWinter = season.coldestMeanC <= crop.temperatureRangeC.max;
  const survivesSummer =
    crop.lifecycle !== 'perennial' ||
    season.warmestMeanC <= crop.temperatureRangeC.max + PERENNIAL_HEAT_TOLERANCE_C;
  return hasCoolWinter && survivesSummer ? getAnchoredRanges(crop, season) : [];
}

function toAnnualWindow(kind: SowKind, range: DayRange): AnnualWindow {
  if (countRangeDays(range) >= DAYS_PER_YEAR) return { kind, startDay: 1, endDay: DAYS_PER_YEAR };
  return { kind, ...shiftDayRange(range, getDayIndex(range.startDay) + 1 - range.startDay) };
}

/** Returns the outdoor windows, each preceded by an indoor sowing if the crop has one. */
export function getAnnualWindows(crop: Crop, climate: Climate): AnnualWindow[] {
  const indoorWindow = crop.sowWindows.find(({ kind }) => kind === 'sowIndoors');
  const outdoorWindow = crop.sowWindows.find(({ kind }) => kind !== 'sowIndoors');
  if (!outdoorWindow) throw new Error(`crop "${crop.id}" has no outdoor entry in sowWindows`);

  const ranges = getOutdoorRanges(crop, climate).filter(
    (range) => countRangeDays(range) >= MINIMUM_USEFUL_WINDOW_DAYS,
  );
  const outdoorWindows = ranges.map((range) => toAnnualWindow(outdoorWindow.kind, range));
  if (!indoorWindow) return outdoorWindows;

  const leadDays =
    (outdoorWindow.startWeeksFromLastFrost - indoorWindow.startWeeksFromLastFrost) * DAYS_PER_WEEK;
  const indoorWindows = ranges.map((range) => toAnnualWindow('sowIndoors', shiftDayRange(range, -leadDays)));
  return [...indoorWindows, ...outdoorWindows];
}

/** Returns the one or two parts of `window` that lie within days 1 to 365. */
export function splitAtNewYear(window: AnnualWindow): AnnualWindow[] {
  if (window.endDay <= DAYS_PER_YEAR) return [window];
  return [
    { ...window, startDay: 1, endDay: window.endDay - DAYS_PER_YEAR },
    { ...window, endDay: DAYS_PER_YEAR },
  ];
}
