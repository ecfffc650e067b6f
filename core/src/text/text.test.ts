import { expect, it } from 'vitest';
import { formatBedName } from './formatBedName';
import { formatCropNames } from './formatCropNames';

it.each([
  ['Kitchen bed', 'the Kitchen bed'],
  ['My first bed', 'my first bed'],
  ['By the fence', '“By the fence”'],
  ["Sam's bed", "“Sam's bed”"],
])('writes the bed name %s inside a sentence as %s', (name, expected) => {
  expect(formatBedName(name)).toBe(expected);
});

it('shortens a long list of crops', () => {
  const plants = ['tomato', 'basil', 'pepper', 'cucumber', 'swiss-chard', 'tomato'].map((cropId) => ({
    cropId,
  }));

  expect(formatCropNames(plants)).toBe('basil, cucumbers, peppers and 2 other crops');
});
