import { findNextOutdoorWindow, getPlantingWindows } from '../calendar/plantingWindows';
import { getCrop } from '../catalogue/crops';
import type { Crop } from '../catalogue/cropSchema';
import type { Bed } from '../contracts/beds';
import { WINTER_CHORE_IDS, type ChoreId } from '../contracts/care';
import type { Climate } from '../contracts/climate';
import { addLocalDays, countDaysBetween, getLaterDate, getMonth, type LocalDate } from '../dates/localDate';
import { getCropIds } from './plantCycle';
import { createTodoFields, type ChoreTodo, type PlantingTodo } from './todo';

const SUPPLIES_LEAD_DAYS = 90;
const SOIL_LEAD_DAYS = 28;
const HARDENING_LEAD_DAYS = 10;
const WINTER_MEAN_TEMPERATURE_C = 7;
const WINTER_CHORES_PER_DAY = 2;

/** Mulch that is spread closer to spring only slows the soil's warming. */
const MINIMUM_MULCH_DAYS = 45;

/** A finished chore can return after this many days. Later crops need the sowing chores again. */
const DEFAULT_REPEAT_DAYS = 180;
const REPEAT_DAYS_BY_CHORE: Partial<Record<ChoreId, number>> = { sowIndoors: 42, hardenOff: 21 };

/** Returns an empty list when the chore was finished before today and is not due again. */
function scheduleChore(choreId: ChoreId, bed: Bed, crops: Crop[], today: LocalDate): ChoreTodo[] {
  const log = bed.choreLogs?.find((choreLog) => choreLog.choreId === choreId);
  const elapsedDays = log ? countDaysBetween(log.localDate, today) : Infinity;
  if (elapsedDays > 0 && elapsedDays < (REPEAT_DAYS_BY_CHORE[choreId] ?? DEFAULT_REPEAT_DAYS)) return [];

  const careLogId = log && elapsedDays <= 0 ? log.id : null;
  return [
    {
      ...createTodoFields(bed, choreId, today, today),
      kind: 'chore',
      status: careLogId ? 'done' : 'due',
      choreId,
      cropIds: crops.map(({ id }) => id),
      careLogId,
    },
  ];
}

/** A crop without a window does not suit the climate. The user chose it anyway, so it is due at once. */
function getPlantingDate(crop: Crop, climate: Climate, today: LocalDate): LocalDate {
  return getLaterDate(today, findNextOutdoorWindow(crop, climate, today)?.startDate ?? null);
}

function canSowIndoors(crop: Crop, climate: Climate, today: LocalDate): boolean {
  return getPlantingWindows(crop, climate, today).some(
    ({ kind, startDate }) => kind === 'sowIndoors' && startDate <= today,
  );
}

/** Returns the chores that lead up to planting, and then the planting of the plants that are due first. */
export function getPreparationTodos(
  bed: Bed,
  climate: Climate,
  today: LocalDate,
): (ChoreTodo | PlantingTodo)[] {
  const plannedPlants = bed.plants.filter(({ status }) => status === 'planned');
  const plantings = getCropIds(plannedPlants)
    .map(getCrop)
    .map((crop) => ({ crop, date: getPlantingDate(crop, climate, today) }));
  const [firstDate] = plantings.map(({ date }) => date).sort();
  if (firstDate === undefined) return [];

  const findCropsDueBy = (lastDate: LocalDate): Crop[] =>
    plantings.filter(({ date }) => date <= lastDate).map(({ crop }) => crop);
  const laterCrops = plantings.filter(({ date }) => date > today).map(({ crop }) => crop);
  const isUnplanted = plannedPlants.length === bed.plants.length;
  const cropsByChore: [ChoreId, Crop[]][] = [
    ['gatherSupplies', isUnplanted ? findCropsDueBy(addLocalDays(today, SUPPLIES_LEAD_DAYS)) : []],
    ['sowIndoors', laterCrops.filter((crop) => canSowIndoors(crop, climate, today))],
    ['prepareSoil', isUnplanted ? findCropsDueBy(addLocalDays(today, SOIL_LEAD_DAYS)) : []],
    [
      'hardenOff',
      findCropsDueBy(addLocalDays(today, HARDENING_LEAD_DAYS)).filter(
        (crop) => crop.startsFrom === 'seedling' && laterCrops.includes(crop),
      ),
    ],
  ];
  const firstCropIds = findCropsDueBy(firstDate).map(({ id }) => id);

  return [
    ...cropsByChore.flatMap(([choreId, crops]) =>
      crops.length > 0 ? scheduleChore(choreId, bed, crops, today) : [],
    ),
    {
      ...createTodoFields(bed, 'planting', firstDate, today),
      kind: 'planting',
      plants: plannedPlants.filter(({ cropId }) => firstCropIds.includes(cropId)),
    },
  ];
}

/** Winter is each month whose normal mean temperature is too low for growth. */
export function isWinter({ monthlyNormals }: Climate, date: LocalDate): boolean {
  const monthIndex = getMonth(date) - 1;
  const meanC = ((monthlyNormals.minC[monthIndex] ?? 0) + (monthlyNormals.maxC[monthIndex] ?? 0)) / 2;
  return meanC < WINTER_MEAN_TEMPERATURE_C;
}

/** Winter chores concern the whole garden, and their logs belong to its first bed. */
export function getWinterTodos([firstBed]: readonly Bed[], climate: Climate, today: LocalDate): ChoreTodo[] {
  if (!firstBed || !isWinter(climate, today)) return [];
  const isMulchUseful = isWinter(climate, addLocalDays(today, MINIMUM_MULCH_DAYS));
  return WINTER_CHORE_IDS.filter((choreId) => choreId !== 'mulchBeds' || isMulchUseful)
    .flatMap((choreId) => scheduleChore(choreId, firstBed, [], today))
    .slice(0, WINTER_CHORES_PER_DAY);
}
