import { getCropIds } from '../care/plantCycle';
import { getCrop } from '../catalogue/crops';
import { formatList } from './formatList';

const DEFAULT_MAXIMUM_COUNT = 4;

/** Returns "basil and tomatoes", in alphabetical order. More than `maximumCount` crops end in "3 other crops". */
export function formatCropNames(
  plants: readonly { cropId: string }[],
  maximumCount = DEFAULT_MAXIMUM_COUNT,
): string {
  const cropIds = getCropIds(plants).sort();
  const names = cropIds.map((cropId) => getCrop(cropId).pluralName);
  if (names.length <= maximumCount) return formatList(names);
  const listedNames = names.slice(0, maximumCount - 1);
  return formatList([...listedNames, `${names.length - listedNames.length} other crops`]);
}
