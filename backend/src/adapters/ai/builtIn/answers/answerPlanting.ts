import {
  getCalendarMonth,
  getMonthEntries,
  listCalendarMonths,
  type CalendarEntry,
} from '@plotling/core/calendar/monthEntries';
import {
  findNextOutdoorWindow,
  getPlantingWindows,
  isYearRound,
  type PlantingWindow,
} from '@plotling/core/calendar/plantingWindows';
import { CROPS, getCrop } from '@plotling/core/catalogue/crops';
import type { Crop } from '@plotling/core/catalogue/cropSchema';
import type { CoachAnswer } from '@plotling/core/contracts/coach';
import { formatMonth } from '@plotling/core/dates/formatDate';
import { getMonth, type DateRange, type LocalDate } from '@plotling/core/dates/localDate';
import { getBeginnerCost } from '@plotling/core/journey/recommendCrops';
import { hasEnoughSun } from '@plotling/core/journey/sunClass';
import type { GardenContext } from '../../coachRequest';
import { describeFrostDates } from './answerFrost';
import { formatCropNames, formatWindow, joinParagraphs, MAXIMUM_DETAIL_COUNT } from './answerText';

const CROPS_BY_EASE = CROPS.toSorted((first, second) => getBeginnerCost(first) - getBeginnerCost(second));
const MONTH_NAME =
  /\b(?:in|for|during|early|mid|late|it'?s) (jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/i;

function findRequestedMonth(question: string, today: LocalDate): DateRange {
  const monthName = MONTH_NAME.exec(question)?.[1]?.toLowerCase();
  const namedMonth =
    monthName &&
    listCalendarMonths(today).find(
      ({ startDate }) => formatMonth(getMonth(startDate), 'short').toLowerCase() === monthName,
    );
  return namedMonth || getCalendarMonth(today, /\bnext month\b/i.test(question) ? 1 : 0);
}

function describeWindow({ pluralName }: Crop, window: PlantingWindow, today: LocalDate): string {
  const instructions = {
    sowIndoors: `Start ${pluralName} indoors`,
    sowOutdoors: `Sow ${pluralName} outdoors`,
    transplant: `Plant out ${pluralName}`,
  };
  return `${instructions[window.kind]} ${isYearRound(window) ? 'at any time of year' : formatWindow(window, today)}.`;
}

function describeNextWindow(crop: Crop, { climate, today }: GardenContext): string {
  const window = findNextOutdoorWindow(crop, climate, today);
  return window
    ? describeWindow(crop, window, today)
    : `Your climate has no good outdoor season for ${crop.pluralName}.`;
}

function answerForCrops(crop: Crop, otherCrops: Crop[], context: GardenContext): CoachAnswer {
  const { climate, today } = context;
  const windows = getPlantingWindows(crop, climate, today);
  const indoorWindow = windows.find(({ kind }) => kind === 'sowIndoors');
  const indoorAdvice = indoorWindow
    ? ` Raising your own seedlings? ${describeWindow(crop, indoorWindow, today)}`
    : '';
  return {
    verdict: describeNextWindow(crop, context),
    text: joinParagraphs([
      describeFrostDates(climate) + indoorAdvice,
      crop.guidance.planting,
      otherCrops.map((otherCrop) => describeNextWindow(otherCrop, context)).join(' '),
    ]),
    sources: ['climate', 'catalogue'],
    action: windows.length > 0 ? { type: 'addToBed', cropId: crop.id } : undefined,
  };
}

function describeMonth(entries: CalendarEntry[], zone: string): string {
  const hasOutdoorWindow = entries.some(({ windows }) => windows.some(({ kind }) => kind !== 'sowIndoors'));
  const otherCropIds = entries.slice(MAXIMUM_DETAIL_COUNT).map(({ crop }) => crop.id);
  const introduction = hasOutdoorWindow
    ? `They are the easiest choices for zone ${zone}.`
    : `Sow them indoors, since nothing goes outside yet in zone ${zone}.`;
  return joinParagraphs([
    `${introduction} Tap a crop for its exact dates.`,
    otherCropIds.length > 0 ? `You could also start ${formatCropNames(otherCropIds)}.` : '',
  ]);
}

function answerForMonth(month: DateRange, { beds, climate, today }: GardenContext): CoachAnswer {
  const crops = CROPS_BY_EASE.filter(
    ({ sunNeed }) => beds.length === 0 || beds.some(({ sunClass }) => hasEnoughSun(sunClass, sunNeed)),
  );
  const { inMonth, later } = getMonthEntries(crops, climate, month);
  const bestCropIds = inMonth.slice(0, MAXIMUM_DETAIL_COUNT).map(({ crop }) => crop.id);
  const [bestCropId] = bestCropIds;
  const monthName = formatMonth(getMonth(month.startDate));

  if (!bestCropId) {
    const nextWindows = later
      .slice(0, MAXIMUM_DETAIL_COUNT)
      .flatMap(({ crop, windows }) => windows.map((window) => describeWindow(crop, window, today)));
    return {
      verdict: `${monthName} is for planning, not planting.`,
      text: joinParagraphs([describeFrostDates(climate), nextWindows.join(' ')]),
      sources: ['climate', 'catalogue'],
    };
  }
  return {
    verdict: `In ${monthName}, start with ${formatCropNames(bestCropIds)}.`,
    text: describeMonth(inMonth, climate.zone),
    sources: ['climate', 'catalogue'],
    cropIds: bestCropIds,
    action: { type: 'addToBed', cropId: bestCropId },
  };
}

export function answerPlanting(cropIds: string[], context: GardenContext, question: string): CoachAnswer {
  const [crop, ...otherCrops] = cropIds.map(getCrop);
  return crop
    ? answerForCrops(crop, otherCrops, context)
    : answerForMonth(findRequestedMonth(question, context.today), context);
}
