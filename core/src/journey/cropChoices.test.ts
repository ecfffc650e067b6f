import { buildBed, buildPlant } from '../../test/builders';
import { expect, it } from 'vitest';
import { getCrop } from '../catalogue/crops';
import { applyCropChoices, selectStarterCrops } from './cropChoices';

const POTATO = { id: 'potato-id', cropId: 'potato' };

function applyChoices(bed, choices) {
  return applyCropChoices(bed, { additions: [], removedPlantIds: [], ...choices }, 'north');
}

it('places an addition away from its antagonist', () => {
  const bed = buildBed({ widthCells: 3, lengthCells: 1, plants: [buildPlant({ cropId: 'tomato' })] });

  expect(applyChoices(bed, { additions: [POTATO] })).toContainEqual({ ...POTATO, cellX: 2, cellY: 0 });
});

it('skips an addition when the bed is full', () => {
  const bed = buildBed({ widthCells: 1, lengthCells: 1, plants: [buildPlant()] });

  expect(applyChoices(bed, { additions: [POTATO] })).toHaveLength(1);
});

it('skips an addition that is already saved', () => {
  expect(applyChoices(buildBed({ plants: [buildPlant(POTATO)] }), { additions: [POTATO] })).toHaveLength(1);
});

it.each([
  ['planned', 0],
  ['growing', 1],
])('removes a plant only while it is planned: %s leaves %d', (status, expectedCount) => {
  const plant = buildPlant({ status });

  expect(applyChoices(buildBed({ plants: [plant] }), { removedPlantIds: [plant.id] })).toHaveLength(
    expectedCount,
  );
});

it('selects starter crops from different families', () => {
  const crops = selectStarterCrops(['radish', 'kale', 'lettuce', 'pea'].map(getCrop), 2);

  expect(crops.map(({ id }) => id)).toEqual(['radish', 'lettuce']);
});

it('selects no perennial as a starter crop', () => {
  expect(selectStarterCrops([getCrop('blackcurrant')], 1)).toEqual([]);
});
