import { createBed, saveRoutine } from '@plotling/backend/test/gardenFixtures';
import { getButton } from '../support/actions';
import { dismissPestAlerts, DRY_SPELL, FROST_TONIGHT, setForecast } from '../support/alertFixtures';
import { expect, test } from '../support/fixtures';

test('a Cultivator goes from a spring frost to the next season', async ({ page, backend, openApp }) => {
  const user = await backend.createUser({ tier: 'cultivator' });
  const bed = await createBed(user, { cropIds: ['tomato', 'basil'], plantedOn: '2027-05-10' });
  await saveRoutine(user, bed.id, [{ type: 'water', intervalDays: 2 }]);
  const waterTask = page.getByRole('checkbox', { name: /^Water the Kitchen bed/ });

  async function openAppOn(date, forecast) {
    await page.goto('about:blank');
    await backend.setClock(`${date}T10:00:00-05:00`);
    await setForecast(backend, forecast);
    await backend.post('/dev/jobs/alerts');
    await dismissPestAlerts(user);
    await openApp(user);
  }

  function expectAlertResolved(alertType) {
    return expect
      .poll(async () => (await user.get('/alerts')).body.map(({ type }) => type))
      .not.toContain(alertType);
  }

  await test.step('covers the plants before a spring frost', async () => {
    await openAppOn('2027-05-11', FROST_TONIGHT);
    await getButton(page, "I've covered them").tap();
    await expectAlertResolved('frost');
  });

  await test.step('is asked to water only once after a dry week away', async () => {
    await openAppOn('2027-07-12', DRY_SPELL);
    await getButton(page, "I've watered").waitFor();
    await expect(waterTask).toBeHidden();
    await getButton(page, "I've watered").tap();
    await expect(waterTask).toBeChecked();
    await expectAlertResolved('drought');
  });

  await test.step('logs a harvest from its alert', async () => {
    await openAppOn('2027-07-24');
    await getButton(page, 'Log harvest').tap();
    await page.getByLabel('How many').fill('6');
    await getButton(page, 'Save harvest').tap();
    await expectAlertResolved('harvest');
  });

  await test.step('clears the basil from an autumn frost alert', async () => {
    await openAppOn('2027-10-26', FROST_TONIGHT);
    await getButton(page, /^Frost tonight/).tap();
    await getButton(page, /^Finished for the year/).tap();
    await page.getByRole('checkbox', { name: 'Basil' }).tap();
    await getButton(page, 'Clear 1 plant').tap();
    await expect.poll(async () => (await user.get('/beds')).body[0].plants).toHaveLength(1);
  });

  await test.step('clears the forgotten tomatoes in winter, without a watering task', async () => {
    await openAppOn('2027-12-10', FROST_TONIGHT);
    await getButton(page, /^Check for finished plants/).waitFor();
    await expect(waterTask).toBeHidden();
    await getButton(page, /^Check for finished plants/).tap();
    await page.getByRole('checkbox', { name: 'Tomato' }).tap();
    await getButton(page, 'Clear 1 plant').tap();
    await expectAlertResolved('frost');
  });

  await test.step('starts the next season from Today', async () => {
    await openAppOn('2028-03-10');
    await getButton(page, /^Start your new season/).tap();
    await getButton(page, 'Start the 2028 season').tap();
    await getButton(page, 'Start season').tap();
    await getButton(page, /^2028 season/).waitFor();
    await getButton(page, /^2027 season/).tap();
    await expect(getButton(page, 'Tomato, Harvested 10 Dec 2027')).toBeVisible();
  });
});
