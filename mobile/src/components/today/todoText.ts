import type { CareTodo, Todo } from '@plotling/core/care/todo';
import { getCropIds } from '@plotling/core/care/plantCycle';
import { getCrop } from '@plotling/core/catalogue/crops';
import { countDaysBetween, type LocalDate } from '@plotling/core/dates/localDate';
import { XP_AWARDS } from '@plotling/core/progress/xp';
import { formatList } from '@plotling/core/text/formatList';
import { formatRainfall, formatTemperature, type UnitSystem } from '@plotling/core/units/units';
import { getFixedT } from 'i18next';
import { formatRelativeDate } from '../../locales/formatDates';
import { joinDetails } from '../care/recordText';

const DAYS_PER_WEEK = 7;
const MAXIMUM_NAMED_CROPS = 3;

const t = getFixedT(null, ['today', 'care']);

/** Returns a day for use inside a sentence: "yesterday", "3 weeks ago", "Friday". */
export function formatDayInSentence(date: LocalDate, today: LocalDate): string {
  const elapsedDays = countDaysBetween(date, today);
  if (elapsedDays >= 2 * DAYS_PER_WEEK)
    return t('days.weeksAgo', { count: Math.floor(elapsedDays / DAYS_PER_WEEK) });
  if (elapsedDays > 1) return t('days.daysAgo', { count: elapsedDays });
  if (elapsedDays === 1) return t('days.yesterday');
  if (elapsedDays === 0) return t('days.today');
  return elapsedDays === -1 ? t('days.tomorrow') : formatRelativeDate(date, today);
}

function formatCrops(cropIds: string[]): string {
  const names = cropIds.map((cropId) => getCrop(cropId).pluralName);
  if (names.length <= MAXIMUM_NAMED_CROPS) return formatList(names);
  const firstNames = names.slice(0, MAXIMUM_NAMED_CROPS - 1);
  return formatList([...firstNames, t('care:otherCrops', { count: names.length - firstNames.length })]);
}

export function getTodoTitle(todo: Todo): string {
  switch (todo.kind) {
    case 'care':
      return todo.cropId
        ? t(`plantTasks.${todo.type}`, { crop: getCrop(todo.cropId).pluralName })
        : t(`bedTasks.${todo.type}`, { bed: todo.bedName });
    case 'chore':
      return t(`chores.${todo.choreId}.title`);
    case 'planting':
      return t('plantingTask', { crops: formatCrops(getCropIds(todo.plants)) });
    case 'routine':
      return t('routineTask', { bed: todo.bedName });
  }
}

function formatReason(reason: NonNullable<CareTodo['reason']>, today: LocalDate, units: UnitSystem): string {
  if (reason.type === 'snooze') return t('details.snoozed');
  if (reason.type !== 'rain')
    return t(`details.${reason.type}`, { temperature: formatTemperature(reason.maxC, units) });
  return t(reason.date < today ? 'details.rainFell' : 'details.rainDue', {
    rainfall: formatRainfall(reason.rainMm, units),
    day: formatDayInSentence(reason.date, today),
  });
}

function getCareDetail(todo: CareTodo, today: LocalDate, units: UnitSystem): string {
  const reasonText = todo.reason && formatReason(todo.reason, today, units);
  if (todo.status === 'overdue') {
    const overdueText = t('details.overdue', { count: countDaysBetween(todo.dueOn, today) });
    return joinDetails(overdueText, reasonText);
  }
  if (reasonText) return reasonText;
  if (todo.status === 'due' && todo.nextRainOn)
    return t('details.nextRain', { day: formatDayInSentence(todo.nextRainOn, today) });
  if (todo.lastDoneOn)
    return t(`details.lastDone.${todo.type}`, { day: formatDayInSentence(todo.lastDoneOn, today) });
  return t('care:interval', { count: todo.intervalDays });
}

/** The title of a pest check has no room for the bed's name. */
function getPestCheckDetail(todo: CareTodo, today: LocalDate, units: UnitSystem): string {
  const isOnSchedule = todo.status !== 'overdue' && todo.reason === null;
  return isOnSchedule ? todo.bedName : joinDetails(todo.bedName, getCareDetail(todo, today, units));
}

/** Returns the line that says why the item is due, postponed or done. */
export function getTodoDetail(todo: Todo, today: LocalDate, units: UnitSystem): string {
  if (todo.status === 'done') return t('details.done', { xp: XP_AWARDS.careLog });
  switch (todo.kind) {
    case 'care':
      return todo.type === 'pestCheck'
        ? getPestCheckDetail(todo, today, units)
        : getCareDetail(todo, today, units);
    case 'chore':
      return t(`chores.${todo.choreId}.detail`, { crops: formatCrops(todo.cropIds), bed: todo.bedName });
    case 'planting':
      return todo.status === 'due' ? t('details.plantingOpen', { bed: todo.bedName }) : todo.bedName;
    case 'routine':
      return t('details.routine');
  }
}
