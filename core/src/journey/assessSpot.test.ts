import { expect, it } from 'vitest';
import { assessSpot } from './assessSpot';

it.each([
  [0, 'shade'],
  [2.9, 'shade'],
  [3, 'partial'],
  [5.9, 'partial'],
  [6, 'full'],
])('classifies %d hours without photos as %s', (hours, expectedClass) => {
  expect(assessSpot(hours, []).sunClass).toBe(expectedClass);
});

it.each([
  [5, ['direct', 'direct'], 'full'],
  [2, ['direct', 'direct'], 'partial'],
  [6, ['dappled', 'diffuse'], 'partial'],
  [3, ['diffuse', 'diffuse'], 'shade'],
])('moves a borderline %d hours with photos %j to %s', (hours, lights, expectedClass) => {
  expect(assessSpot(hours, lights)).toMatchObject({ sunClass: expectedClass, hasMismatch: false });
});

it.each([[['direct']], [['direct', 'unusable']], [['direct', 'diffuse']]])(
  'keeps a borderline class with the weak evidence %j',
  (lights) => {
    expect(assessSpot(5, lights).sunClass).toBe('partial');
  },
);

it.each([
  [9, ['diffuse', 'diffuse'], 'full'],
  [1, ['direct'], 'shade'],
  [4, ['direct', 'direct', 'direct'], 'partial'],
])('flags a mismatch between %d hours and photos %j, and keeps the class %s', (hours, lights, sunClass) => {
  expect(assessSpot(hours, lights)).toMatchObject({ sunClass, hasMismatch: true });
});

it('explains how the photos relate to the hours', () => {
  expect(assessSpot(7, ['direct', 'direct']).notes).toBe(
    'Both photos show direct light, which fits your 7 hours. Almost anything will grow here.',
  );
});

it('says that an unusable photo was skipped', () => {
  expect(assessSpot(7, ['unusable']).notes).toContain('We skipped a photo');
});
