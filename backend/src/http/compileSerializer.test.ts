import { celebrationSchema } from '@plotling/core/contracts/celebrations';
import { userSchema } from '@plotling/core/contracts/users';
import { buildUser } from '@plotling/core/test/builders';
import { expect, it } from 'vitest';
import { compileSerializer } from './compileSerializer';

function serialiseAndParse(schema, payload) {
  return JSON.parse(compileSerializer({ schema })(payload));
}

it('omits a column that the contract does not list', () => {
  const row = buildUser({ forecastCellKey: '450,-933' });

  expect(serialiseAndParse(userSchema, row)).toEqual(buildUser());
});

it('keeps null in a nullable string, number, date and object', () => {
  const user = buildUser({ zone: null, lat: null, lastCheckIn: null, monthlyNormals: null });

  expect(serialiseAndParse(userSchema, user)).toEqual(user);
});

it('writes the matching member of a union', () => {
  const celebration = { id: 'rank-card-2', type: 'rankCard', rank: 2 };

  expect(serialiseAndParse(celebrationSchema, celebration)).toEqual(celebration);
});
