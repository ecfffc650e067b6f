import { createBed, getSuccessBody } from '@plotling/backend/test/gardenFixtures';
import { acknowledgeCelebrations } from './gardenScenarios';

const MILD_MINIMA_C = [11, 12, 13, 12, 14, 15, 14, 13, 12, 12];
const SHOWERS_MM = [0, 0, 0, 0, 8, 3, 0, 0, 4, 0];

/** 1 °C tomorrow morning. */
export const FROST_TONIGHT = { dailyMinTemperatureC: [6, 1, 7, 9, 11, 12, 12, 13, 12, 12] };
export const DRY_SPELL = { dailyRainMm: [0, 0, 0, 0, 0, 0, 0, 0, 0, 6] };

/** Values that `forecast` omits are mild and showery. */
export async function setForecast(backend, forecast = {}) {
  getSuccessBody(
    await backend.put('/dev/forecast', {
      dailyMinTemperatureC: MILD_MINIMA_C,
      dailyRainMm: SHOWERS_MM,
      ...forecast,
    }),
  );
}

export async function dismissPestAlerts(user) {
  for (const { id, type } of getSuccessBody(await user.get('/alerts'))) {
    if (type === 'pest') await user.patch(`/alerts/${id}`, { state: 'dismissed' });
  }
}

/** Returns a user whose garden has been through one alert run. Pest alerts are dismissed unless `keepsPests` is set. */
export async function createAlertedUser(
  backend,
  { tier = 'cultivator', forecast, keepsPests = false, ...bedFields } = {},
) {
  await setForecast(backend, forecast);
  const user = await backend.createUser({ tier });
  const bed = await createBed(user, { cropIds: ['basil', 'tomato'], plantedOn: '2027-05-05', ...bedFields });
  getSuccessBody(await backend.post('/dev/jobs/alerts'));
  if (!keepsPests) await dismissPestAlerts(user);
  await acknowledgeCelebrations(user);
  return { ...user, bed };
}
