import { getButton, openTab } from '../support/actions';
import { getQuestionField, seedQuestions, sendQuestion } from '../support/coachActions';
import { expect, test } from '../support/fixtures';
import { createWateredBed, setWeather } from '../support/gardenScenarios';
import { chooseLeafPhoto } from '../support/photoActions';

const QUESTION = 'How do I stop slugs?';

test('acceptance check 4: a fourth question on Free opens the upgrade sheet, and is answered after midnight', async ({
  page,
  backend,
  openApp,
}) => {
  const user = await backend.createUser();
  await seedQuestions(user, Array(3).fill('How do I make compost?'));
  await openApp(user);
  await openTab(page, 'Coach');

  await sendQuestion(page, QUESTION);
  await expect(page.getByText('Ask the coach more')).toBeVisible();

  await backend.setClock('2027-05-12T00:01:00-05:00');
  await openApp(user);
  await openTab(page, 'Coach');
  await getButton(page, 'Send').tap();

  await expect(page.getByText(/^Hand-pick/)).toBeVisible();
  await expect(page.getByText('2 questions left today')).toBeVisible();
});

test('offers the gallery when the camera is denied', async ({ page, backend, openApp }) => {
  await page.addInitScript(() => localStorage.setItem('preview:isCameraDenied', 'true'));
  await openApp(await backend.createUser({ tier: 'grower' }));
  await openTab(page, 'Coach');
  await getButton(page, 'Add a photo').tap();

  await getButton(page, 'Take a photo').tap();
  await page.getByText(/can't use the camera/).waitFor();
  await chooseLeafPhoto(page);

  await expect(getButton(page, 'Remove photo')).toBeVisible();
});

test('logs watering from an answer', async ({ page, backend, openApp }) => {
  const user = await backend.createUser();
  await setWeather(backend);
  await createWateredBed(user);
  await openApp(user);
  await openTab(page, 'Coach');

  await getButton(page, /When should I water my tomatoes/).tap();
  await getButton(page, 'Log watering').tap();

  await expect(getButton(page, 'Log watering')).toBeHidden();
  await expect.poll(async () => (await user.get('/care-logs')).body).toMatchObject([{ type: 'water' }]);
});

test('adds a crop to a bed from an answer', async ({ page, backend, openApp }) => {
  const user = await backend.createUser();
  await createWateredBed(user);
  await seedQuestions(user, ['When should I plant basil?']);
  await openApp(user);
  await openTab(page, 'Coach');

  await getButton(page, 'Add to my bed').tap();
  await getButton(page, 'Add to plan').tap();

  await expect
    .poll(async () => (await user.get('/today')).body.beds[0].plants.map(({ cropId }) => cropId))
    .toContain('basil');
});

test('keeps the typed question while offline', async ({ page, backend, openApp, setOffline }) => {
  await openApp(await backend.createUser());
  await openTab(page, 'Coach');
  await page.getByText('No question is too small').waitFor();
  await setOffline(true);

  await sendQuestion(page, QUESTION);

  await expect(page.getByText("You're offline — try again when connected.")).toBeVisible();
  await expect(getQuestionField(page)).toHaveValue(QUESTION);
});

test('loads earlier messages on scrolling up', async ({ page, backend, openApp }) => {
  const user = await backend.createUser({ tier: 'cultivator' });
  await seedQuestions(user, [QUESTION, ...Array(10).fill('When do I plant garlic?')]);
  await openApp(user);
  await openTab(page, 'Coach');

  await expect(async () => {
    await page.getByText('When do I plant garlic?').last().scrollIntoViewIfNeeded();
    await expect(page.getByText(QUESTION)).toBeAttached({ timeout: 1000 });
  }).toPass();
});
