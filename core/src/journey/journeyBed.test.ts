import { buildBed, buildJourney, buildPlant } from '../../test/builders';
import { expect, it } from 'vitest';
import { findJourneyBed, findJourneyBedWithPlants } from './journeyBed';

const beds = [buildBed({ id: 'planted', plants: [buildPlant()] }), buildBed({ id: 'empty' })];

it('returns the bed saved in step 2', () => {
  expect(findJourneyBed({ journey: buildJourney({ bedId: 'empty' }), beds }).id).toBe('empty');
});

it('returns the first bed when the saved one was deleted', () => {
  expect(findJourneyBed({ journey: buildJourney({ bedId: 'deleted' }), beds }).id).toBe('planted');
});

it('returns another bed with plants when the saved one is empty', () => {
  expect(findJourneyBedWithPlants({ journey: buildJourney({ bedId: 'empty' }), beds }).id).toBe('planted');
});
