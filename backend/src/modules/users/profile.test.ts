import { getUserClimate } from '@plotling/core/climate/climate';
import { countGrowingDays } from '@plotling/core/climate/frostDates';
import { describe, expect, it } from 'vitest';
import { getSuccessBody } from '../../../test/gardenFixtures';
import { setUpTestApp } from '../../../test/testApp';

const LONDON = { lat: 51.51, lon: -0.13 };
const CUSTOM_DATES = { lastFrostDate: '05-20', firstFrostDate: '09-15' };
const BEFORE_ONBOARDING = {
  zone: null,
  lat: null,
  lon: null,
  lastFrostDate: null,
  firstFrostDate: null,
  monthlyNormals: null,
};

const testApp = setUpTestApp(() => ({
  environment: { SUPPORT_AGENT_EMAILS: 'first@example.com, second@example.com' },
}));

/** Sends each body in turn for a new user, and returns the last response. */
async function patchNewUser(...bodies) {
  const user = await testApp.createUser(BEFORE_ONBOARDING);
  let profile;
  for (const body of bodies) profile = getSuccessBody(await user.patch('/me', body));
  return profile;
}

describe('a new location', () => {
  it('derives the climate and the place name', async () => {
    expect(await patchNewUser(LONDON)).toMatchObject({
      zone: '9a',
      timeZone: 'Europe/London',
      placeName: 'London, United Kingdom',
      lastFrostDate: expect.stringMatching(/^03-/),
      monthlyNormals: { minC: expect.any(Array) },
    });
  });

  it('keeps the values that the request gives', async () => {
    const fields = { zone: '8a', timeZone: 'Europe/Paris', placeName: 'The allotment', ...CUSTOM_DATES };

    expect(await patchNewUser({ ...LONDON, ...fields })).toMatchObject(fields);
  });

  it('discards the custom frost dates of the previous location', async () => {
    const profile = await patchNewUser({ ...LONDON, ...CUSTOM_DATES }, { lat: 25.77, lon: -80.19 });

    expect(profile).toMatchObject({ lastFrostDate: null, hasCustomFrostDates: false });
  });
});

describe('editing the zone', () => {
  it('shifts the frost dates', async () => {
    const estimate = await patchNewUser(LONDON);

    const profile = await patchNewUser(LONDON, { zone: '7a' });

    expect(countGrowingDays(profile)).toBeLessThan(countGrowingDays(estimate));
  });

  it('restores the estimated dates with the estimated zone', async () => {
    const { zone, lastFrostDate } = await patchNewUser(LONDON);

    expect(await patchNewUser(LONDON, { zone: '13b' }, { zone })).toMatchObject({ lastFrostDate });
  });

  it('keeps frost dates that the user has set', async () => {
    expect(await patchNewUser(LONDON, CUSTOM_DATES, { zone: '7a' })).toMatchObject(CUSTOM_DATES);
  });

  it('survives a request that repeats the location', async () => {
    expect((await patchNewUser(LONDON, { zone: '7a' }, LONDON)).zone).toBe('7a');
  });
});

it('returns to the estimated frost dates on request', async () => {
  const { lastFrostDate } = await patchNewUser(LONDON);

  expect(await patchNewUser(LONDON, CUSTOM_DATES, { hasCustomFrostDates: false })).toMatchObject({
    lastFrostDate,
  });
});

describe('a zone without a location', () => {
  it('gives a typical climate for the hemisphere', async () => {
    const profile = await patchNewUser({ zone: '8b', hemisphere: 'south' });

    expect(getUserClimate(profile).lastFrostDate).toMatch(/^09-/);
  });

  it('belongs to no forecast cell', async () => {
    const { id } = await patchNewUser({ zone: '6a' });

    const rows = await testApp.queryRows('select forecast_cell_key from users where id = $1', [id]);

    expect(rows).toEqual([{ forecast_cell_key: null }]);
  });
});

it('canonicalises the time zone', async () => {
  expect((await patchNewUser({ timeZone: ' america/new_york ' })).timeZone).toBe('America/New_York');
});

it('changes nothing for an empty body', async () => {
  const user = await testApp.createUser();
  const expected = (await user.get('/me')).body;

  expect((await user.patch('/me', {})).body).toEqual(expected);
});

it('ignores a tier in the body', async () => {
  expect((await patchNewUser({ tier: 'cultivator' })).tier).toBe('free');
});

it.each([
  { timeZone: 'Mars/Olympus' },
  { timeZone: '+05:00' },
  { timeZone: '' },
  { zone: '14a' },
  { lat: 45 },
  { lastFrostDate: '04-01' },
  { lastFrostDate: '02-30', firstFrostDate: '10-01' },
])('refuses %j and writes nothing', async (fields) => {
  const user = await testApp.createUser(BEFORE_ONBOARDING);

  const response = await user.patch('/me', { displayName: 'Changed', ...fields });

  expect(response.status).toBe(400);
  expect((await user.get('/me')).body.displayName).toBe('');
});

it('gives the first support agent as the support contact', async () => {
  const user = await testApp.createUser();

  expect((await user.get('/support-contact')).body).toEqual({ email: 'first@example.com' });
});
