import type { CareTodo, Todo } from '@plotling/core/care/todo';
import { getCrop } from '@plotling/core/catalogue/crops';
import { DAYS_PER_WEEK } from '@plotling/core/dates/durations';
import { countDaysBetween, type LocalDate } from '@plotling/core/dates/localDate';
import { XP_AWARDS } from '@plotling/core/progress/xp';
import { formatBedName } from '@plotling/core/text/formatBedName';
import { formatCropNames } from '@plotling/core/text/formatCropNames';
import { formatRainfall, formatTemperature, type UnitSystem } from '@plotling/core/units/units';
import { getFixedT } from 'i18next';
import { formatRelativeDate } from '../../locales/formatDates';
import { joinDetails } from '../care/recordText';

const MAXIMUM_NAMED_CROPS = 2;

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

export function getTodoTitle(todo: Todo): string {
  switch (todo.kind) {
    case 'care':
      return todo.cropId
        ? t(`plantTasks.${todo.type}`, { crop: getCrop(todo.cropId).pluralName })
        : t(`bedTasks.${todo.type}`, { bed: formatBedName(todo.bedName) });
    case 'chore':
      return t(`chores.${todo.choreId}.title`);
    case 'planting':
      return t('plantingTask', { crops: formatCropNames(todo.plants, MAXIMUM_NAMED_CROPS) });
    case 'clearing':
      return t('chores.clearPlants.title');
    case 'routine':
      return t('routineTask');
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
      return t(`chores.${todo.choreId}.detail`, {
        crops: formatCropNames(todo.plants, MAXIMUM_NAMED_CROPS),
        bed: formatBedName(todo.bedName),
      });
    case 'planting':
      if (todo.isDelayedByFrost) return t('details.frostDelay');
      return joinDetails(todo.bedName, todo.status === 'due' && t('details.plantingOpen'));
    case 'clearing':
      return t('chores.clearPlants.detail', { crops: formatCropNames(todo.plants, MAXIMUM_NAMED_CROPS) });
    case 'routine':
      return t('details.routine', { bed: formatBedName(todo.bedName) });
  }
}
