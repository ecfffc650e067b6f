import type { Crop } from '../catalogue/cropSchema';

export type PlantingTechnique = Crop['startsFrom'] | 'harden-off' | 'spacing' | 'support' | 'water';

/** Returns what a beginner does on planting `crop`, in order. */
export function getPlantingTechniques(crop: Crop): PlantingTechnique[] {
  const techniques: PlantingTechnique[] = [];
  if (crop.startsFrom === 'seedling') techniques.push('harden-off');
  techniques.push('spacing', crop.startsFrom);
  if (crop.needsSupport) techniques.push('support');
  return [...techniques, 'water'];
}
