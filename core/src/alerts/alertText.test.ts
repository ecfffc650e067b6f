import { expect, it } from 'vitest';
import { buildAlert, buildNight } from '../../test/alertBuilders';
import { buildPlant } from '../../test/builders';
import { describeAlert, formatCropNames } from './alertText';
import { getFrostDetails } from './frost';

const plants = ['tomato', 'basil', 'pepper', 'cucumber', 'potato', 'tomato'].map((cropId) =>
  buildPlant({ cropId }),
);

it('names the night and its low in the units of the user', () => {
  expect(describeAlert(buildAlert(), 'us').title).toBe('Frost on Tuesday night, 34 °F');
});

it('names every tender crop once', () => {
  expect(buildAlert({ plants }).message).toContain('basil, cucumbers, peppers, potatoes and tomatoes.');
});

it('says when a newer forecast has no frost', () => {
  expect(buildAlert({ details: getFrostDetails(buildNight(6)) }).title).toBe(
    'Frost is now unlikely on Tuesday night',
  );
});

it('shortens a long list of crops', () => {
  expect(formatCropNames(plants)).toBe('basil, cucumbers, peppers and 2 other crops');
});
