import { expect, it } from 'vitest';
import { formatLayout, parseLayout } from '../../test/layouts';
import { addPlant, listRemovedPlants, movePlant, resizeBed } from './editLayout';

function shrinkToTwoCells(layout, fixedIds = []) {
  return resizeBed(
    layout,
    { widthCells: 2, lengthCells: 1 },
    { hemisphere: 'north', fixedPlantIds: new Set(fixedIds) },
  );
}

it('replaces the plant in the cell of an added plant', () => {
  const basil = { id: 'new', cropId: 'basil', cellX: 0, cellY: 0 };

  expect(addPlant(parseLayout('tomato .'), basil).plants).toEqual([basil]);
});

it('swaps a moved plant with the plant in its target cell', () => {
  const layout = movePlant(parseLayout('tomato . basil'), 'tomato@0,0', { cellX: 2, cellY: 0 });

  expect(formatLayout(layout)).toEqual(['basil . tomato']);
});

it('moves a plant outside the smaller bed to a free cell', () => {
  expect(formatLayout(shrinkToTwoCells(parseLayout('tomato . basil')))).toEqual(['tomato basil']);
});

it('reports a fixed plant outside the smaller bed as removed', () => {
  const layout = parseLayout('tomato . basil');

  expect(listRemovedPlants(layout, shrinkToTwoCells(layout, ['basil@2,0']))).toMatchObject([
    { cropId: 'basil' },
  ]);
});
