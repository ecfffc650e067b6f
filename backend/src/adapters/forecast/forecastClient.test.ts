import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { getZonedCalendar, toWeather } from '../../modules/forecasts/toWeather';
import { createForecastClient, ForecastUnavailableError } from './forecastClient';

const DENVER = { lat: 39.7, lon: -105 };

/** Denver's clocks go back on 7 November 2027. The response keeps the earlier offset throughout. */
const FIRST_MIDNIGHT = Date.parse('2027-11-06T00:00:00-06:00') / 1000;

/** Each hourly temperature equals its index. */
function buildLocation(dailyOverrides = {}) {
  const hourIndexes = [...Array(72).keys()];
  return {
    latitude: 39.71,
    longitude: -104.99,
    utc_offset_seconds: -6 * 3600,
    timezone: 'America/Denver',
    hourly: { time: hourIndexes.map((index) => FIRST_MIDNIGHT + index * 3600), temperature_2m: hourIndexes },
    daily: {
      time: [0, 1, 2].map((index) => FIRST_MIDNIGHT + index * 86_400),
      temperature_2m_min: [3, 1, -2],
      temperature_2m_max: [14, 11, 8],
      precipitation_sum: [0, 0.4, 6],
      weather_code: [0, 3, 71],
      ...dailyOverrides,
    },
  };
}

async function createClient(handleRequest, timeoutMs) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return createForecastClient(`http://127.0.0.1:${server.address().port}`, timeoutMs);
}

function createJsonClient(body, status = 200) {
  return createClient((_request, response) => response.writeHead(status).end(JSON.stringify(body)));
}

it('requests all locations with explicit units and Unix times', async () => {
  let query;
  const client = await createClient((request, response) => {
    query = Object.fromEntries(new URLSearchParams(request.url.replace('/v1/forecast', '')));
    response.end(JSON.stringify([buildLocation(), buildLocation()]));
  });

  await client.fetchForecasts([DENVER, { lat: -37.8, lon: 145 }]);

  expect(query).toMatchObject({
    latitude: '39.7,-37.8',
    longitude: '-105,145',
    temperature_unit: 'celsius',
    precipitation_unit: 'mm',
    timezone: 'auto',
    timeformat: 'unixtime',
  });
});

it('keeps null values', async () => {
  const client = await createJsonClient(
    buildLocation({ temperature_2m_min: [null, 1, 2], precipitation_sum: [null, 0, 0] }),
  );

  const [{ days }] = await client.fetchForecasts([DENVER]);

  expect(days[0]).toEqual({ date: '2027-11-06', minC: null, maxC: 14, rainMm: null, weatherCode: 0 });
});

it('keeps dates consecutive across a DST change', async () => {
  const client = await createJsonClient(buildLocation());

  const [{ days }] = await client.fetchForecasts([DENVER]);

  expect(days.map(({ date }) => date)).toEqual(['2027-11-06', '2027-11-07', '2027-11-08']);
});

it('gives the night of a DST change 25 hours, from noon to noon', async () => {
  const client = await createJsonClient(buildLocation());
  const now = new Date('2027-11-06T10:00:00-06:00');
  const [forecast] = await client.fetchForecasts([DENVER]);

  const { nights } = toWeather(
    { ...forecast, fetchedAt: now.toISOString() },
    getZonedCalendar(now, 'America/Denver'),
  );

  const { temperaturesC } = nights.find(({ date }) => date === '2027-11-06');
  expect([temperaturesC[0], temperaturesC.at(-1)]).toEqual([12, 36]);
});

it('reports a 429 as an unavailable server', async () => {
  const client = await createJsonClient({ error: true, reason: 'Limit exceeded' }, 429);

  await expect(client.fetchForecasts([DENVER])).rejects.toThrow(ForecastUnavailableError);
});

it('reports the reason of a 400', async () => {
  const client = await createJsonClient({ error: true, reason: 'Latitude is out of range' }, 400);

  await expect(client.fetchForecasts([DENVER])).rejects.toThrow('Latitude is out of range');
});

it('rejects a truncated body', async () => {
  const client = await createClient((_request, response) =>
    response.end(JSON.stringify(buildLocation()).slice(0, 300)),
  );

  await expect(client.fetchForecasts([DENVER])).rejects.toThrow(SyntaxError);
});

it('rejects a response with fewer locations than requested', async () => {
  const client = await createJsonClient([buildLocation()]);

  await expect(client.fetchForecasts([DENVER, DENVER])).rejects.toThrow('too_small');
});

it('gives up after the timeout', async () => {
  const client = await createClient(() => {}, 50);

  await expect(client.fetchForecasts([DENVER])).rejects.toThrow(ForecastUnavailableError);
});
