import { addLocalDays } from '@plotling/core/dates/localDate';
import { beforeEach, vi } from 'vitest';
import { runAlerts } from '../src/modules/alerts/alertJobs';
import { createBed, getSuccessBody } from './gardenFixtures';
import { setUpTestApp } from './testApp';

/** Ten mild, rainy days in Chicago's summer time, except for the given values. Each minimum falls at 05:00. */
export function buildForecast({ startDate = '2027-05-11', minimaC = [], rainMm = [] } = {}) {
  const days = Array.from({ length: 10 }, (_, index) => ({
    date: addLocalDays(startDate, index),
    minC: index < minimaC.length ? minimaC[index] : 10,
    maxC: 20,
    rainMm: index < rainMm.length ? rainMm[index] : 5,
    weatherCode: 0,
  }));
  const temperaturesC = days.flatMap(({ minC, maxC }) =>
    Array.from({ length: 24 }, (_, hour) => (hour === 5 ? minC : maxC)),
  );
  return { days, hourly: { startMs: Date.parse(`${startDate}T00:00:00-05:00`), temperaturesC } };
}

/** Extends the test app with a forecast stub. Each test starts without users or cached forecasts. */
export function setUpAlertTestApp() {
  const fetchForecasts = vi.fn();
  const testApp = setUpTestApp(() => ({ dependencies: { forecastClient: { fetchForecasts } } }));

  async function setForecast(values) {
    fetchForecasts
      .mockReset()
      .mockImplementation(async (locations) => locations.map(() => buildForecast(values)));
    await testApp.queryRows('delete from forecasts');
  }

  /** Returns a Cultivator's client, with a `bed` of growing plants. */
  async function createGardener({ cropIds = ['basil'], plantedOn = '2027-05-10', ...columns } = {}) {
    const user = await testApp.createUser({ tier: 'cultivator', ...columns });
    const getBody = async (url) => getSuccessBody(await user.get(url));
    return {
      ...user,
      bed: await createBed(user, { cropIds, plantedOn }),
      getAlerts: async (alertType) => (await getBody('/alerts')).filter(({ type }) => type === alertType),
      getHistory: async (alertType) =>
        (await getBody('/alerts/history')).filter(({ type }) => type === alertType),
      getMessages: async (alertType) =>
        (await getBody('/pushes')).filter(({ channel }) => channel === alertType),
      getStoredPushes: (alertType) =>
        testApp.queryRows(
          `select title, body, deliver_at as "deliverAt"
           from push_messages join alerts on alerts.id = alert_id
           where alerts.user_id = $1 and type = $2`,
          [user.id, alertType],
        ),
    };
  }

  beforeEach(async () => {
    vi.restoreAllMocks();
    await testApp.queryRows('delete from users');
    await setForecast();
  });

  return Object.assign(testApp, {
    fetchForecasts,
    setForecast,
    createGardener,
    runAlerts: () => runAlerts(testApp.dependencies),
  });
}
