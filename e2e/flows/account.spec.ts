import { readFile } from 'node:fs/promises';
import { getButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createWateredBed } from '../support/gardenScenarios';
import { openSupport, signInToInbox } from '../support/supportActions';

function listAccountKeys(page) {
  return page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('account:')));
}

function getMessageField(page) {
  return page.getByRole('textbox', { name: 'Your message' });
}

for (const providerName of ['Apple', 'Google']) {
  test(`a new user signs in with ${providerName} and reaches onboarding`, async ({ page, openApp }) => {
    await openApp();

    await getButton(page, `Continue with ${providerName}`).tap();

    await expect(page.getByLabel('Postcode or town')).toBeVisible({ timeout: 90_000 });
  });
}

test('a ticket from the app is answered in the inbox, and its notification opens the reply', async ({
  page,
  context,
  backend,
  openApp,
}) => {
  await page.addInitScript(() => localStorage.setItem('preview:notificationPermission', 'granted'));
  await openApp(await backend.createUser({ tier: 'cultivator' }));
  await openSupport(page);
  await getMessageField(page).fill('Why are my <b>tomato</b> leaves curling?');
  await getButton(page, 'Send message').tap();
  await expect(getButton(page, /^Waiting for a reply/)).toBeVisible();

  const inboxPage = await context.newPage();
  await signInToInbox(inboxPage, backend);
  await inboxPage.getByText('Why are my <b>tomato</b> leaves curling?').tap();
  await inboxPage.getByLabel('Your reply').fill('That is heat. Water in the morning.');
  await getButton(inboxPage, 'Send reply').tap();
  await expect(inboxPage.getByText('Reply sent.')).toBeVisible();
  await inboxPage.close();

  await page.reload();
  await getButton(page, 'Notification: Plotling support has replied').tap({ timeout: 60_000 });
  await expect(page.getByText('That is heat. Water in the morning.')).toBeVisible();
});

test('an unsent ticket survives a restart', async ({ page, backend, openApp }) => {
  await openApp(await backend.createUser({ tier: 'cultivator' }));
  await openSupport(page);
  await getMessageField(page).fill('Half a question');

  await page.reload();

  await openSupport(page);
  await expect(getMessageField(page)).toHaveValue('Half a question');
});

test('acceptance check 11: a Cultivator taps Export and gets a zip of CSV files', async ({
  page,
  backend,
  openApp,
}) => {
  await openApp(await backend.createUser({ tier: 'cultivator' }));
  await getButton(page, 'Settings').tap();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Export your data/).tap(),
  ]);

  const zipText = await readFile(await download.path(), 'latin1');
  expect(download.suggestedFilename()).toBe('plotling-2027-05-11.zip');
  for (const name of ['beds', 'plants', 'care', 'photos', 'harvests'])
    expect(zipText).toContain(`${name}.csv`);
});

test('signing out offline asks about unsynced entries and erases the stored data', async ({
  page,
  backend,
  openApp,
  setOffline,
}) => {
  const user = await backend.createUser();
  await createWateredBed(user);
  await openApp(user);
  await setOffline(true);
  await page.getByRole('checkbox', { name: /^Water/ }).tap();
  await getButton(page, 'Settings').tap();

  await getButton(page, 'Sign out').tap();
  await getButton(page, 'Sign out anyway').tap();

  await expect(getButton(page, 'Send me a code')).toBeVisible();
  expect(await listAccountKeys(page)).toEqual([]);
});

test('deleting the account revokes its tokens and erases the stored data', async ({
  page,
  backend,
  openApp,
}) => {
  const user = await backend.createUser();
  await openApp(user);
  await getButton(page, 'Settings').tap();

  await getButton(page, /^Delete account/).tap();
  await getButton(page, 'Delete my account').tap();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect((await user.get('/me')).status).toBe(401);
  expect(await listAccountKeys(page)).toEqual([]);
});
