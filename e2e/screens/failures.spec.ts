import { getButton } from '../support/actions';
import { captureScreen, captureViewport } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('failed first snapshot', async ({ page, backend, openApp }) => {
  await page.route(`${backend.url}/today`, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await openApp(await backend.createUser());

  await getButton(page, 'Sign out').waitFor();
  await captureScreen(page, 'failures/first-snapshot');
});

test('failed save in a sheet', async ({ page, backend, openApp }) => {
  await openApp(await backend.createUser());
  await getButton(page, 'Settings').tap();
  await getButton(page, /^Add your name/).tap();
  await page.getByRole('textbox').fill('Gardener');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage is full');
    };
  });

  await getButton(page, 'Save').tap();

  await expect(page.getByRole('dialog').getByText(/wasn't saved/)).toBeVisible();
  await captureViewport(page, 'failures/sheet-toast');
});
