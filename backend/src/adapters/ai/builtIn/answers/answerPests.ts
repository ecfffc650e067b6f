import { getPestActiveMonths, occursInRegion, PESTS } from '@plotling/core/catalogue/pests';
import type { CoachAnswer } from '@plotling/core/contracts/coach';
import { getMonth } from '@plotling/core/dates/localDate';
import { formatList } from '@plotling/core/text/formatList';
import type { GardenContext } from '../../coachRequest';
import { formatRelativeDate, joinParagraphs, MAXIMUM_DETAIL_COUNT } from './answerText';
import { getGardenCropIds } from './gardenPlants';

const INSPECTION = 'Look under the leaves, and again by torchlight for slugs and caterpillars.';

/** Ranks the pests of the crops: those in season first, then by the number of crops that they attack. */
export function answerPests(cropIds: string[], context: GardenContext): CoachAnswer {
  const { climate, recentCareLogs, today } = context;
  const hostCropIds = cropIds.length > 0 ? cropIds : getGardenCropIds(context);
  const pests = PESTS.filter((pest) => occursInRegion(pest, climate))
    .map((pest) => ({
      ...pest,
      hostCount: hostCropIds.filter((cropId) => pest.hostCropIds.includes(cropId)).length,
      isActive: getPestActiveMonths(pest, climate).includes(getMonth(today)),
    }))
    .filter(({ hostCount }) => hostCount > 0)
    .sort(
      (first, second) =>
        Number(second.isActive) - Number(first.isActive) || second.hostCount - first.hostCount,
    )
    .slice(0, MAXIMUM_DETAIL_COUNT);
  const lastCheck = recentCareLogs.find(({ type }) => type === 'pestCheck');
  return {
    verdict:
      pests.length > 0
        ? `Check for ${formatList(pests.map(({ pluralName }) => pluralName))}.`
        : 'Find the culprit before you treat anything.',
    text: joinParagraphs([
      ...pests.map(({ name, signs, controls }) => `${name}: ${signs} ${controls[0]}`),
      lastCheck
        ? `You last checked ${formatRelativeDate(lastCheck.localDate, today)}. ${INSPECTION}`
        : INSPECTION,
    ]),
    sources: ['climate', 'catalogue'],
  };
}
