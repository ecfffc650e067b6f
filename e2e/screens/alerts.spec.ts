import { randomUUID } from 'node:crypto';
import { updateAlertsForEvent } from '@plotling/backend/modules/alerts/updateAlertsForEvent';
import { runUserTransaction } from '@plotling/backend/modules/users/userTransaction';
import { createBed } from '@plotling/backend/test/gardenFixtures';
import { getButton } from '../support/actions';
import { createAlertedUser, DRY_SPELL, FROST_TONIGHT } from '../support/alertFixtures';
import { captureFullLength, captureScreen, captureViewport } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { acknowledgeCelebrations } from '../support/gardenScenarios';

async function openHistory(page) {
  await getButton(page, 'Alert history').tap();
  await expect(page.getByRole('heading', { name: 'Alerts' })).toBeVisible();
}

function raiseAnomalyAlert(backend, user) {
  const photo = {
    id: randomUUID(),
    plantId: user.bed.plants[0].id,
    localDate: '2027-05-11',
    score: 60,
    findings: [{ code: 'early-blight', confidence: 0.85 }],
    anomaly: true,
  };
  return runUserTransaction(user, backend.dependencies, (transaction) =>
    updateAlertsForEvent(transaction, { type: 'photoScored', photo, earlierScores: [80, 82, 78] }),
  );
}

test('frost', async ({ page, backend, openApp }) => {
  await openApp(await createAlertedUser(backend, { forecast: FROST_TONIGHT }));
  await captureScreen(page, 'alerts/today-frost');

  await getButton(page, /^Frost tonight/).tap();
  await captureScreen(page, 'alerts/frost');
  await captureFullLength(page, 'alerts/frost-full');

  await getButton(page, 'Back').tap();
  await getButton(page, /^Turn on notifications/).tap();
  await expect(getButton(page, /^Notification: Frost/)).toBeVisible();
  await captureViewport(page, 'alerts/push-banner');
});

test('every type', async ({ page, backend, openApp }) => {
  const user = await createAlertedUser(backend, {
    forecast: { ...FROST_TONIGHT, ...DRY_SPELL },
    name: 'The long bed behind the old potting shed',
    cropIds: ['tomato', 'basil', 'pepper', 'radish', 'eggplant', 'cucumber', 'lettuce'],
    plantedOn: '2027-04-14',
    keepsPests: true,
  });
  await raiseAnomalyAlert(backend, user);
  await openApp(user);
  await captureScreen(page, 'alerts/today-many');

  await getButton(page, /more alerts$/).tap();
  await captureScreen(page, 'alerts/active');
  const titleByType = {
    drought: /dry days/,
    anomaly: /^Take a look/,
    harvest: /^Time to harvest/,
    fertiliser: /^Time to feed/,
    pest: /pests are in season/,
  };
  for (const [type, title] of Object.entries(titleByType)) {
    await getButton(page, title).tap();
    await captureScreen(page, `alerts/${type}`);
    await getButton(page, 'Back').tap();
  }
});

test('history', async ({ page, backend, openApp }) => {
  const user = await createAlertedUser(backend, { forecast: FROST_TONIGHT });
  await backend.setClock('2027-05-13T10:00:00-05:00');
  await openApp(user);
  await openHistory(page);
  await expect(page.getByRole('heading', { name: 'Earlier' })).toBeVisible();
  await captureScreen(page, 'alerts/history');

  await getButton(page, /^Frost on Tuesday night/).tap();
  await captureScreen(page, 'alerts/ended');
});

test('history without data', async ({ page, backend, openApp, setOffline }) => {
  await page.addInitScript(() => localStorage.setItem('preview:notificationPermission', 'denied'));
  await openApp(await backend.createUser({ tier: 'cultivator' }));
  await setOffline(true);
  await openHistory(page);
  await expect(page.getByText('No signal here')).toBeVisible();
  await captureScreen(page, 'alerts/history-offline');

  await setOffline(false);
  await expect(page.getByText('All quiet')).toBeVisible();
  await captureScreen(page, 'alerts/history-empty');
});

test('weather and teasers', async ({ page, backend, openApp }) => {
  const user = await backend.createUser();
  await createBed(user, { cropIds: ['basil'], plantedOn: '2027-05-05' });
  await acknowledgeCelebrations(user);
  await openApp(user);
  await page.getByText(/Open-Meteo/).evaluate((element) => element.parentElement.scrollIntoView());
  await captureScreen(page, 'alerts/weather');

  await openHistory(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
  await captureScreen(page, 'alerts/locked');

  await backend.put('/dev/forecast', { isFailing: true });
  await page.reload();
  await expect(page.getByText('Weather data unavailable')).toBeVisible();
  await getButton(page, 'Alert history').scrollIntoViewIfNeeded();
  await captureScreen(page, 'alerts/weather-unavailable');
});
