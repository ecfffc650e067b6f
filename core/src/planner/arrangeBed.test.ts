import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatLayout, layoutArbitrary, parseLayout } from '../../test/layouts';
import { arrangeBed } from './arrangeBed';
import { indexPlantsByCell, isInsideBed } from './cells';
import { findCompanions, findConflicts } from './neighbourPairs';

function listGrowingPlants(layout) {
  return layout.plants.filter(({ status }) => status === 'growing');
}

function arrangeLayout(layout, hemisphere = 'north') {
  return arrangeBed(layout, {
    hemisphere,
    fixedPlantIds: new Set(listGrowingPlants(layout).map(({ id }) => id)),
  });
}

describe('for any bed', { timeout: 60_000 }, () => {
  function checkProperty(assertResult) {
    const property = fc.property(layoutArbitrary, (layout) => assertResult(layout, arrangeLayout(layout)));
    fc.assert(property, { seed: 2027, numRuns: 150 });
  }

  it('never adds a conflict', () => {
    checkProperty((layout, arranged) => {
      expect(findConflicts(arranged).length).toBeLessThanOrEqual(findConflicts(layout).length);
    });
  });

  it('never loses a plant', () => {
    checkProperty((layout, arranged) => {
      const plantsWithOwnCell = [...indexPlantsByCell(arranged).values()].filter((plant) =>
        isInsideBed(layout, plant),
      );
      expect(plantsWithOwnCell).toMatchObject(layout.plants.map(({ id, cropId }) => ({ id, cropId })));
    });
  });

  it('never moves a growing plant', () => {
    checkProperty((layout, arranged) => {
      expect(listGrowingPlants(arranged)).toEqual(listGrowingPlants(layout));
    });
  });

  it('is deterministic', () => {
    checkProperty((layout, arranged) => {
      expect(arrangeLayout(layout)).toEqual(arranged);
    });
  });
});

it('separates antagonists in a full bed', () => {
  const layout = parseLayout('tomato potato tomato', 'potato tomato potato', 'radish radish radish');

  expect(findConflicts(arrangeLayout(layout))).toEqual([]);
});

it('brings companions together', () => {
  expect(findCompanions(arrangeLayout(parseLayout('tomato . . basil')))).toHaveLength(1);
});

it.each([
  ['north', ['sunflower', '.', 'radish']],
  ['south', ['radish', '.', 'sunflower']],
])('puts the tall crop on the poleward side in the %s', (hemisphere, expectedRows) => {
  expect(formatLayout(arrangeLayout(parseLayout('radish', 'sunflower', '.'), hemisphere))).toEqual(
    expectedRows,
  );
});
