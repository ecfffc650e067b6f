import { expect, it } from 'vitest';
import { buildClimate } from '../../test/builders';
import { CROPS } from '../catalogue/crops';
import { filterCropOptions, listCropOptions, searchCropOptions } from './cropOptions';

const options = listCropOptions(buildClimate(), '2027-04-01', 'shade');

function collectValues(filters, field) {
  return new Set(filterCropOptions(options, filters).map(({ crop }) => crop[field]));
}

it('lists every crop, also those that do not suit the bed', () => {
  expect(options).toHaveLength(CROPS.length);
});

it('accepts any of the selected types', () => {
  expect(collectValues(['herb', 'flower'], 'type')).toEqual(new Set(['herb', 'flower']));
});

it.each([
  ['easy', 'difficulty', 'easy'],
  ['suitsSun', 'sunNeed', 'shade'],
  ['plantNow', 'frostTender', false],
])('the %s filter leaves crops whose %s is %s', (filter, field, expectedValue) => {
  expect(collectValues([filter], field)).toEqual(new Set([expectedValue]));
});

it('finds a crop by a regional name', () => {
  expect(searchCropOptions(options, 'courgette')[0].crop.id).toBe('zucchini');
});
