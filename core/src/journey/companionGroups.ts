import { findPairing, type Pairing } from '../catalogue/pairings';

/** One crop with the crops that have the same relation to it. */
export interface NeighbourGroup {
  cropId: string;
  partners: { cropId: string; pairing: Pairing }[];
}

function buildGroup(
  cropId: string,
  cropIds: readonly string[],
  relation: Pairing['relation'],
): NeighbourGroup {
  const partners = cropIds.flatMap((partnerId) => {
    const pairing = findPairing(cropId, partnerId);
    return partnerId !== cropId && pairing?.relation === relation ? [{ cropId: partnerId, pairing }] : [];
  });
  return { cropId, partners };
}

function findLargestGroup(
  cropIds: readonly string[],
  relation: Pairing['relation'],
): NeighbourGroup | undefined {
  return cropIds
    .map((cropId) => buildGroup(cropId, cropIds, relation))
    .filter(({ partners }) => partners.length > 0)
    .sort((first, second) => second.partners.length - first.partners.length)[0];
}

export function getGroupCropIds(group: NeighbourGroup): string[] {
  return [group.cropId, ...group.partners.map(({ cropId }) => cropId)];
}

/** Returns disjoint groups of companions among the distinct `cropIds`, largest first. */
export function findCompanionGroups(cropIds: readonly string[]): NeighbourGroup[] {
  const group = findLargestGroup(cropIds, 'companion');
  if (!group) return [];
  return [
    group,
    ...findCompanionGroups(cropIds.filter((cropId) => !getGroupCropIds(group).includes(cropId))),
  ];
}

/** Returns every antagonistic pair among the distinct `cropIds` once, so groups may share a crop. */
export function findAntagonistGroups(cropIds: readonly string[]): NeighbourGroup[] {
  const group = findLargestGroup(cropIds, 'antagonist');
  if (!group) return [];
  return [group, ...findAntagonistGroups(cropIds.filter((cropId) => cropId !== group.cropId))];
}
