import { expect, it } from 'vitest';
import { buildAlert, buildNight } from '../../test/alertBuilders';
import { buildPlant } from '../../test/builders';
import { describeAlert } from './alertText';
import { getAnomalyAlert } from './anomaly';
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

it('promises blooms, not flavour, for a flower', () => {
  const details = { type: 'harvest', startDate: '2027-07-01', endDate: '2027-07-16' };

  expect(buildAlert({ details, plants: [buildPlant({ cropId: 'zinnia' })] }).message).toContain(
    'best blooms',
  );
});

it('names the most confident finding of a photo', () => {
  const findings = [
    { code: 'leaf-holes', confidence: 0.7 },
    { code: 'early-blight', confidence: 0.9 },
  ];

  const alert = getAnomalyAlert(buildPlant(), { score: 55, findings, localDate: '2027-05-11' }, []);

  expect(describeAlert(alert, 'metric').message).toContain('scored 55. Check for early blight.');
});
