import { createBed } from '@plotling/backend/test/gardenFixtures';
import { getButton, openTab } from '../support/actions';
import { getCropRow, searchCalendar } from '../support/calendarActions';
import { expect, test } from '../support/fixtures';

async function readCropIds(user, bed) {
  const beds = (await user.get('/beds')).body;
  return beds.find(({ id }) => id === bed.id).plants.map(({ cropId }) => cropId);
}

async function tapRadish(page) {
  await openTab(page, 'Calendar');
  await searchCalendar(page, 'radish');
  await getCropRow(page, 'Radish').tap();
}

test('tapping a crop adds it to the only bed, and Undo removes it', async ({ page, backend, openApp }) => {
  const user = await backend.createUser();
  const bed = await createBed(user);
  await openApp(user);

  await tapRadish(page);
  await expect.poll(() => readCropIds(user, bed)).toEqual(['radish']);

  await getButton(page, 'Undo').tap();
  await expect.poll(() => readCropIds(user, bed)).toEqual([]);
});

test('a retry adds the crop to a chosen bed that changed on another device', async ({
  page,
  backend,
  openApp,
}) => {
  const user = await backend.createUser({ tier: 'grower' });
  await createBed(user);
  const bed = await createBed(user, { name: 'Salad box' });
  await openApp(user);
  await tapRadish(page);
  await page.getByRole('radio', { name: /^Salad box/ }).tap();
  await user.put(`/beds/${bed.id}`, { ...bed, widthCells: 5 });
  await getButton(page, 'Add to plan').tap();
  await expect(page.getByText('20 free squares')).toBeVisible();

  await getButton(page, 'Add to plan').tap();

  await expect.poll(() => readCropIds(user, bed)).toEqual(['radish']);
});

test('the plant limit blocks the addition until an upgrade', async ({ page, backend, openApp }) => {
  const user = await backend.createUser();
  const bed = await createBed(user, { cropIds: Array(8).fill('lettuce') });
  await openApp(user);

  await tapRadish(page);
  await expect(page.getByText('Room for more plants')).toBeVisible();
  expect(await readCropIds(user, bed)).not.toContain('radish');

  await getButton(page, 'Continue with Grower').tap();
  await expect.poll(() => readCropIds(user, bed)).toContain('radish');
});

test("closing a neighbour's sheet returns to the first crop", async ({ page, backend, openApp }) => {
  await openApp(await backend.createUser());
  await openTab(page, 'Calendar');
  await searchCalendar(page, 'tomatos');
  await getButton(page, 'About Tomato').tap();
  await getButton(page, 'About Basil').tap();

  await getButton(page.getByRole('dialog', { name: 'Basil' }), 'Close').tap();

  await expect(page.getByRole('dialog', { name: 'Tomato' })).toBeVisible();
});
