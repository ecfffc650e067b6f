import type { CareLogInput } from '../contracts/care';
import type { HarvestInput } from '../contracts/harvests';
import type { Activity, GoalType } from '../contracts/missions';
import { getInstantDate, type Instant, type LocalDate } from '../dates/localDate';
import { getXpSourceKey } from './xp';

export function getCareActivity({ id, type, plantId, note }: CareLogInput, localDate: LocalDate): Activity {
  const goalTypes: GoalType[] = [type, 'anyCare', 'activeDay'];
  if (plantId !== null) goalTypes.push('plantCare');
  if (note.trim() !== '') goalTypes.push('note');
  return { sourceKey: getXpSourceKey('careLog', id), localDate, goalTypes };
}

export function getHarvestActivity({ id, weightG }: HarvestInput, localDate: LocalDate): Activity {
  return {
    sourceKey: getXpSourceKey('harvest', id),
    localDate,
    goalTypes: weightG > 0 ? ['harvest', 'weighedHarvest'] : ['harvest'],
  };
}

export function getCheckInActivity(at: Instant): Activity {
  const localDate = getInstantDate(at);
  return { sourceKey: getXpSourceKey('checkIn', localDate), localDate, goalTypes: ['checkIn', 'activeDay'] };
}

export function getPhotoActivity({ id, localDate }: { id: string; localDate: LocalDate }): Activity {
  return { sourceKey: getXpSourceKey('weeklyPhoto', id), localDate, goalTypes: ['photo'] };
}
