import { groupByKey, type Group } from '@plotling/core/alerts/alertGroups';
import { getCrop } from '@plotling/core/catalogue/crops';
import type { Hemisphere } from '@plotling/core/climate/climate';
import type { BedLayout } from '@plotling/core/contracts/beds';
import type { Hint } from '@plotling/core/planner/findHints';
import { findConflicts, type PlantPairing } from '@plotling/core/planner/neighbourPairs';
import { formatLength, type UnitSystem } from '@plotling/core/units/units';
import { t } from 'i18next';
import type { IconName } from '../../ui/Icon';

const ICON_BY_HINT_TYPE: Record<Hint['type'], IconName> = {
  sun: 'partly-sunny',
  crowding: 'resize',
  shading: 'contrast',
  rotation: 'sync',
};

/** A conflict or hint in the user's words, with all the plants that have it. */
export interface PlanIssue {
  key: string;
  tone: 'danger' | 'warning';
  icon: IconName;
  title: string;
  message: string;
  /** Follows `message` where there is room. */
  note?: string;
  plantIds: string[];
  /** The conflicts in which at least one plant is not growing yet. */
  fixableConflicts: PlantPairing[];
}

interface IssueContext {
  hemisphere: Hemisphere;
  units: UnitSystem;
  growingPlantIds: ReadonlySet<string>;
}

function getConflictKey({ plant, otherPlant }: PlantPairing): string {
  return [plant.cropId, otherPlant.cropId].sort().join();
}

function getHintKey({ type, plant, otherCropId }: Hint): string {
  // The text of a crowding hint does not name the neighbour.
  return [type, plant.cropId, type === 'crowding' ? '' : otherCropId].join();
}

function describeConflicts(
  [key, conflicts]: [string, Group<PlantPairing>],
  { growingPlantIds }: IssueContext,
): PlanIssue {
  const { reason, basis } = conflicts[0].pairing;
  const crop = getCrop(conflicts[0].otherPlant.cropId).pluralName;
  const otherCrop = getCrop(conflicts[0].plant.cropId).pluralName;
  return {
    key,
    tone: 'danger',
    icon: 'warning',
    title: t(`planner:issues.conflict.${basis}.title`, { crop, otherCrop }),
    message: reason,
    note: t(`planner:issues.conflict.${basis}.note`),
    plantIds: conflicts.flatMap(({ plant, otherPlant }) => [plant.id, otherPlant.id]),
    fixableConflicts: conflicts.filter(
      ({ plant, otherPlant }) => !growingPlantIds.has(plant.id) || !growingPlantIds.has(otherPlant.id),
    ),
  };
}

function describeHints([key, hints]: [string, Group<Hint>], { hemisphere, units }: IssueContext): PlanIssue {
  const { type, plant, otherCropId } = hints[0];
  const crop = getCrop(plant.cropId);
  const values = {
    crop: crop.pluralName,
    otherCrop: otherCropId ? getCrop(otherCropId).pluralName : '',
    spacing: formatLength(crop.spacingCm, units),
    side: hemisphere,
  };
  return {
    key,
    tone: 'warning',
    icon: ICON_BY_HINT_TYPE[type],
    title: t(`planner:issues.${type}.title`, values),
    message: t(`planner:issues.${type}.message`, values),
    plantIds: hints.map((hint) => hint.plant.id),
    fixableConflicts: [],
  };
}

/** Returns conflicts, then hints. Within each, those of the most recently added plant come first. */
export function describeIssues(layout: BedLayout, hints: Hint[], context: IssueContext): PlanIssue[] {
  const latestPlantId = layout.plants.at(-1)?.id ?? '';
  const compareIssues = (first: PlanIssue, second: PlanIssue): number =>
    Number(second.plantIds.includes(latestPlantId)) - Number(first.plantIds.includes(latestPlantId));
  const conflictGroups = [...groupByKey(findConflicts(layout), getConflictKey)];
  const hintGroups = [...groupByKey(hints, getHintKey)];
  return [
    ...conflictGroups.map((group) => describeConflicts(group, context)).sort(compareIssues),
    ...hintGroups.map((group) => describeHints(group, context)).sort(compareIssues),
  ];
}
