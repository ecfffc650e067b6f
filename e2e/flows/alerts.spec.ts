import { getButton } from '../support/actions';
import { createAlertedUser, DRY_SPELL, FROST_TONIGHT } from '../support/alertFixtures';
import { expect, test } from '../support/fixtures';

async function getOpenTypes(user) {
  return (await user.get('/alerts')).body.map(({ type }) => type);
}

test('acceptance check 7: a frost push opens its alert, which the user confirms', async ({
  page,
  backend,
  openApp,
}) => {
  const user = await createAlertedUser(backend, { forecast: FROST_TONIGHT, cropIds: ['basil'] });
  const pushes = (await backend.get(`/dev/pushes?${new URLSearchParams({ email: user.email })}`)).body;
  expect(pushes.filter(({ title }) => title.startsWith('Frost'))).toHaveLength(1);

  await openApp(user);
  await getButton(page, /^Turn on notifications/).tap();
  await getButton(page, 'Notification: Frost on Tuesday night, 34 °F').tap();
  await expect(page.getByRole('img', { name: /The low is 34 °F around 5 am/ })).toBeVisible();
  await getButton(page, "I've covered them").tap();

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect.poll(() => getOpenTypes(user)).toEqual([]);
});

test('watering offline closes a drought alert at once, and syncs later', async ({
  page,
  backend,
  openApp,
  setOffline,
}) => {
  const user = await createAlertedUser(backend, { tier: 'grower', forecast: DRY_SPELL });
  await openApp(user);
  await setOffline(true);

  await getButton(page, "I've watered").tap();
  await expect(getButton(page, /dry days/)).toBeHidden();

  await setOffline(false);
  await expect.poll(() => getOpenTypes(user)).toEqual([]);
});

test('undoing the watering brings the drought alert back', async ({ page, backend, openApp }) => {
  await openApp(await createAlertedUser(backend, { tier: 'grower', forecast: DRY_SPELL }));
  await getButton(page, "I've watered").tap();

  await getButton(page, 'Undo').tap();

  await expect(getButton(page, /dry days/)).toBeVisible();
});

test('logging a harvest from its alert resolves it', async ({ page, backend, openApp }) => {
  const user = await createAlertedUser(backend, {
    tier: 'grower',
    cropIds: ['radish'],
    plantedOn: '2027-04-16',
  });
  await openApp(user);

  await getButton(page, 'Log harvest').tap();
  await page.getByLabel('Weight', { exact: true }).fill('4');
  await getButton(page, 'Save harvest').tap();

  await expect(getButton(page, /^Time to harvest/)).toBeHidden();
  await expect.poll(() => getOpenTypes(user)).toEqual([]);
});

test('Today says so when the forecast fails', async ({ page, backend, openApp }) => {
  const user = await backend.createUser();
  await backend.put('/dev/forecast', { isFailing: true });

  await openApp(user);

  await expect(page.getByText('Weather data unavailable')).toBeVisible();
});
