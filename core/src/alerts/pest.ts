import { getPestActiveMonths, occursInRegion, PESTS, type Pest } from '../catalogue/pests';
import type { AlertPlant } from '../contracts/alerts';
import type { Climate } from '../contracts/climate';
import { getMonth, getYear, toLocalDate, type DateRange, type LocalDate } from '../dates/localDate';
import type { AlertCandidate } from './alertCandidate';

export interface PestSeason extends DateRange {
  pestId: string;
  hostCropIds: Set<string>;
}

function findCurrentSeason(pest: Pest, activeMonths: number[], today: LocalDate): PestSeason | null {
  const elapsedMonthCount = activeMonths.indexOf(getMonth(today));
  if (elapsedMonthCount === -1) return null;
  const firstMonthIndex = getMonth(today) - 1 - elapsedMonthCount;
  return {
    pestId: pest.id,
    hostCropIds: new Set(pest.hostCropIds),
    startDate: toLocalDate(new Date(getYear(today), firstMonthIndex, 1)),
    endDate: toLocalDate(new Date(getYear(today), firstMonthIndex + activeMonths.length, 0)),
  };
}

/** Returns the active periods that include `today`. The newest comes first, then the pest with more hosts. */
export function findPestSeasons(
  climate: Pick<Climate, 'zone' | 'lat' | 'timeZone'>,
  today: LocalDate,
): PestSeason[] {
  return PESTS.filter((pest) => occursInRegion(pest, climate))
    .flatMap((pest) => findCurrentSeason(pest, getPestActiveMonths(pest, climate), today) ?? [])
    .sort(
      (first, second) =>
        second.startDate.localeCompare(first.startDate) || second.hostCropIds.size - first.hostCropIds.size,
    );
}

export function findPestAlerts(plants: AlertPlant[], seasons: PestSeason[]): AlertCandidate[] {
  const candidates: AlertCandidate[] = [];
  for (const { pestId, hostCropIds, startDate, endDate } of seasons) {
    const hostPlants = plants.filter(({ cropId }) => hostCropIds.has(cropId));
    if (hostPlants.length === 0) continue;
    candidates.push({
      targetId: pestId,
      occurrence: startDate,
      plants: hostPlants,
      details: { type: 'pest', pestId, startDate, endDate },
    });
  }
  return candidates;
}
