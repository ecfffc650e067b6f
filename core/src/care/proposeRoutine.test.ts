import { expect, it } from 'vitest';
import { buildBed, buildClimate, buildPlant } from '../../test/builders';
import { CROPS } from '../catalogue/crops';
import { proposeRoutine } from './proposeRoutine';

it.each([
  { waterNeeds: ['low'], today: '2027-05-11', expected: 5 },
  { waterNeeds: ['low', 'high'], today: '2027-05-11', expected: 2 },
  { waterNeeds: ['low', 'high'], today: '2027-07-11', expected: 1 },
  { waterNeeds: [], today: '2027-05-11', expected: 3 },
])(
  'waters crops with needs $waterNeeds every $expected days on $today',
  ({ waterNeeds, today, expected }) => {
    const plants = waterNeeds.map((need) =>
      buildPlant({ cropId: CROPS.find(({ waterNeed }) => waterNeed === need).id }),
    );

    expect(proposeRoutine(buildBed({ plants }), buildClimate(), today)).toContainEqual({
      type: 'water',
      plantId: null,
      intervalDays: expected,
    });
  },
);
