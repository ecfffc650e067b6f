import { beforeAll, describe, expect, it } from 'vitest';
import { setUpTestApp } from '../../../test/testApp';

const testApp = setUpTestApp();
let user;

beforeAll(async () => {
  user = await testApp.createUser();
});

function getClimate(query) {
  return user.get(`/climate?${new URLSearchParams(query)}`);
}

async function searchPlaceNames(query) {
  const { body } = await user.get(`/towns?${new URLSearchParams({ query })}`);
  return body.map(({ placeName }) => placeName);
}

describe('GET /climate', () => {
  it.each([
    ['02134', 'Allston, MA'],
    [' 02134 ', 'Allston, MA'],
    ['02134-1001', 'Allston, MA'],
    ['m5v 3l9', 'Toronto, ON'],
    ['M5V3L9', 'Toronto, ON'],
  ])('finds the postcode "%s" in %s', async (postcode, expected) => {
    expect((await getClimate({ postcode })).body.placeName).toBe(expected);
  });

  it('returns the zone, time zone and frost dates of a postcode', async () => {
    expect((await getClimate({ postcode: '55401', country: 'us' })).body).toMatchObject({
      zone: '5a',
      timeZone: 'America/Chicago',
      lastFrostDate: expect.stringMatching(/^04-/),
      firstFrostDate: expect.stringMatching(/^10-/),
      isRough: false,
    });
  });

  it.each([
    { postcode: '00000' },
    { postcode: 'SW1A 1AA' },
    { postcode: '34001' },
    { postcode: '10115', country: 'DE' },
  ])('reports %j as an unknown postcode', async (query) => {
    expect(await getClimate(query)).toMatchObject({ status: 404, body: { code: 'unknown_postcode' } });
  });

  it('returns no frost dates for Miami', async () => {
    expect((await getClimate({ lat: 25.77, lon: -80.19 })).body).toMatchObject({
      lastFrostDate: null,
      firstFrostDate: null,
    });
  });

  it('puts the last frost of Canberra in the southern spring', async () => {
    expect((await getClimate({ lat: -35.28, lon: 149.13 })).body.lastFrostDate).toMatch(/^(09|10)-/);
  });

  it.each([
    { lat: -45, lon: -130 },
    { lat: 90, lon: 180 },
    { lat: -90, lon: -180 },
  ])('flags the estimate at %j as rough', async (query) => {
    expect((await getClimate(query)).body.isRough).toBe(true);
  });

  it.each([{}, { lat: 45 }, { lat: '', lon: '' }, { lat: 91, lon: 0 }, { lat: 'north', lon: 0 }])(
    'refuses the query %j',
    async (query) => {
      expect((await getClimate(query)).status).toBe(400);
    },
  );
});

describe('GET /towns', () => {
  it.each([
    ['london, uk', 'London, United Kingdom'],
    ['London Ontario Canada', 'London, ON'],
    ['Portland OR', 'Portland, OR'],
    ['portland, maine', 'Portland, ME'],
    ['Zurich', 'Zürich, Switzerland'],
    ['new york', 'New York City, NY'],
    ['Saint Louis, MO', 'St. Louis, MO'],
    ['washington dc', 'Washington, DC'],
    ['Geneva, Switzerland', 'Genève, Switzerland'],
  ])('finds only one town for "%s"', async (query, expected) => {
    expect(await searchPlaceNames(query)).toEqual([expected]);
  });

  it('lists towns of the same name by population', async () => {
    expect((await searchPlaceNames('London')).slice(0, 2)).toEqual(['London, United Kingdom', 'London, ON']);
  });

  it('completes an unfinished name', async () => {
    expect(await searchPlaceNames('minneap')).toContain('Minneapolis, MN');
  });

  it.each(['Xqzzy', '???', 'London, France'])('finds nothing for "%s"', async (query) => {
    expect(await searchPlaceNames(query)).toEqual([]);
  });
});
