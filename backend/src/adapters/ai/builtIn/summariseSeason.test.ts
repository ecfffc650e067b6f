import { buildCropFigures, buildSeasonFigures } from '@plotling/core/test/builders';
import { expect, it } from 'vitest';
import { summariseSeason } from './summariseSeason';

const TOMATO = buildCropFigures({ weightG: 4536, harvestCount: 9 });

function summariseFigures(overrides, units = 'metric') {
  return summariseSeason({ seasonName: '2027', units, figures: buildSeasonFigures(overrides) });
}

it('writes what did well, what struggled and what to change', async () => {
  const summary = await summariseFigures({ crops: [buildCropFigures()] });

  expect(summary.split('\n\n').map((paragraph) => paragraph.split('\n')[0])).toEqual([
    'What did well',
    'What struggled',
    'What to change',
  ]);
});

it("names the heaviest crop in the user's units", async () => {
  const crops = [TOMATO, buildCropFigures({ cropId: 'radish', weightG: 100, harvestCount: 1 })];
  const harvestMonths = [{ month: '2027-08', weightG: 4636, itemCount: 0, harvestCount: 10 }];

  expect(await summariseFigures({ crops, harvestMonths }, 'us')).toContain(
    'Your tomatoes led the way with 10 lb from 9 harvests.',
  );
});

it('names the crop with a low health score', async () => {
  const crops = [buildCropFigures({ cropId: 'basil', meanScore: 58.4, photoCount: 5 })];

  expect(await summariseFigures({ crops })).toContain('Your basil averaged only 58 out of 100');
});

it('does not call a crop that is still growing a problem', async () => {
  expect(await summariseFigures({ crops: [buildCropFigures()] })).toContain(
    'Nothing in your records points to a problem.',
  );
});

it('suggests pest checks when a month of care has none', async () => {
  const careDays = ['03', '10', '17', '24'].map((day) => ({ localDate: `2027-05-${day}`, logCount: 3 }));

  const summary = await summariseFigures({
    careDays,
    careCounts: { water: 10, feed: 2, pestCheck: 0, other: 0 },
  });

  expect(summary).toContain('You logged no pest checks.');
});

it('says that an empty season has no records', async () => {
  expect(await summariseFigures({})).toContain('Your 2027 season has no records yet.');
});
