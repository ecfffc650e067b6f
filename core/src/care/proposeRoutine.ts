import type { Bed } from '../contracts/beds';
import type { CareTaskInput } from '../contracts/care';
import type { Climate } from '../contracts/climate';
import type { LocalDate } from '../dates/localDate';

// SCAFFOLD: the exported signature stays.
export function proposeRoutine(_bed: Bed, _climate: Climate, _today: LocalDate): Omit<CareTaskInput, 'id'>[] {
  return [
    { type: 'water', plantId: null, intervalDays: 2 },
    { type: 'feed', plantId: null, intervalDays: 14 },
    { type: 'pestCheck', plantId: null, intervalDays: 7 },
  ];
}
