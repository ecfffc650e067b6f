import type { Placement } from '@plotling/core/contracts/beds';
import type { BedSize } from '@plotling/core/planner/cells';
import {
  calculateSoil,
  formatCellLength,
  listBoards,
  listCropPurchases,
} from '@plotling/core/planner/shoppingList';
import type { UnitSystem } from '@plotling/core/units/units';
import { t } from 'i18next';
import type { IconName } from '../../ui/Icon';

const CORNER_COUNT = 4;

export type ShoppingItem = { name: string; amount: string } & ({ icon: IconName } | { cropId: string });

export function describeMaterials(size: BedSize, units: UnitSystem): ShoppingItem[] {
  const soil = calculateSoil(size, units);
  const formatVolume = (volume: number): string => t(`planner:shopping.soilVolume.${units}`, { volume });
  const formatPieces = (count: number, lengthCells: number): string =>
    t('planner:shopping.boardAmount', { count, length: formatCellLength(lengthCells, units) });
  const soilValues = {
    count: soil.bagCount,
    volume: formatVolume(soil.volume),
    bagVolume: formatVolume(soil.bagVolume),
  };

  return [
    {
      icon: 'layers',
      name: t('planner:shopping.soil'),
      amount: t('planner:shopping.soilAmount', soilValues),
    },
    ...listBoards(size).map(({ count, lengthCells }): ShoppingItem => ({
      icon: 'hammer',
      name: t(`planner:shopping.boards.${units}`),
      amount: formatPieces(count, lengthCells),
    })),
    { icon: 'construct', name: t('planner:shopping.posts'), amount: formatPieces(CORNER_COUNT, 1) },
  ];
}

export function describeCropPurchases(plants: Placement[]): ShoppingItem[] {
  return listCropPurchases(plants).map(({ crop, quantity }) => ({
    cropId: crop.id,
    name: crop.name,
    amount: t(`planner:shopping.${crop.startsFrom}`, { count: quantity }),
  }));
}

export function formatShoppingList(title: string, items: ShoppingItem[]): string {
  return [title, '', ...items.map(({ name, amount }) => `- ${name}: ${amount}`)].join('\n');
}
