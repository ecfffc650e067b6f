import type { Crop, CropRecord } from './cropSchema';
import alliums from './data/crops/alliums.json' with { type: 'json' };
import brassicas from './data/crops/brassicas.json' with { type: 'json' };
import flowers from './data/crops/flowers.json' with { type: 'json' };
import fruitingVegetables from './data/crops/fruitingVegetables.json' with { type: 'json' };
import fruits from './data/crops/fruits.json' with { type: 'json' };
import herbs from './data/crops/herbs.json' with { type: 'json' };
import leafyGreens from './data/crops/leafyGreens.json' with { type: 'json' };
import legumes from './data/crops/legumes.json' with { type: 'json' };
import roots from './data/crops/roots.json' with { type: 'json' };
import stems from './data/crops/stems.json' with { type: 'json' };
import { getPartnerIds } from './pairings';
import { PESTS } from './pests';

// TypeScript widens the enum values of imported JSON to string. crops.test.ts validates every record.
const CROP_RECORDS = [
  ...fruitingVegetables,
  ...leafyGreens,
  ...roots,
  ...legumes,
  ...alliums,
  ...brassicas,
  ...stems,
  ...herbs,
  ...fruits,
  ...flowers,
] as CropRecord[];

export const CROPS: readonly Crop[] = CROP_RECORDS.map((record) => ({
  ...record,
  companions: getPartnerIds(record.id, 'companion'),
  antagonists: getPartnerIds(record.id, 'antagonist'),
  pests: PESTS.filter(({ hostCropIds }) => hostCropIds.includes(record.id)).map(({ id }) => id),
}));

const CROPS_BY_ID = new Map(CROPS.map((crop) => [crop.id, crop]));

export function isCropId(value: string): boolean {
  return CROPS_BY_ID.has(value);
}

export function getCrop(cropId: string): Crop {
  const crop = CROPS_BY_ID.get(cropId);
  if (!crop) throw new Error(`cropId "${cropId}" is not in the catalogue`);
  return crop;
}
