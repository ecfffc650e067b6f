import { buildAnalysis } from '@plotling/backend/test/photoFixtures';
import { getButton } from '../support/actions';
import { expect } from '../support/fixtures';
import { openBed, openPlant } from '../support/gardenScenarios';
import { chooseLeafPhoto, getScoreRing, openWeeklyPhoto, test } from '../support/photoActions';

function countLocalPhotos(page) {
  return page.evaluate(
    () => Object.keys(localStorage).filter((key) => key.startsWith('preview:photo:')).length,
  );
}

test('a dark photo is retaken and scored, and leaves no local file', async ({ page, openGarden }) => {
  await openGarden();
  await openWeeklyPhoto(page);

  await chooseLeafPhoto(page, { brightness: 0.2 });
  await expect(page.getByText('A little too dark')).toBeVisible();
  await chooseLeafPhoto(page);
  await expect(page.getByText('No problems spotted')).toBeVisible();

  await getButton(page, 'Done').tap();
  await expect(page.getByText("That's every plant for this week.")).toBeVisible();
  expect(await countLocalPhotos(page)).toBe(0);
});

test('an offline photo survives a restart and is scored on reconnection', async ({
  page,
  openGarden,
  setOffline,
}) => {
  await openGarden();
  await openWeeklyPhoto(page);
  await setOffline(true);
  await chooseLeafPhoto(page);
  await expect(page.getByText("You're offline — try again when connected.")).toBeVisible();

  await page.reload();
  await openBed(page);
  await openPlant(page, 'Pepper');
  await expect(page.getByText('Waiting to be scored')).toBeVisible();
  await setOffline(false);

  await expect(getButton(page, /^11 May, score \d+/)).toBeVisible();
});

test('acceptance check 8: a score of 60 after 80, 82 and 78 is flagged and raises an alert', async ({
  page,
  openGarden,
  stubAnalysis,
}) => {
  const user = await openGarden({
    tier: 'cultivator',
    scoreByDate: { '2027-04-20': 80, '2027-04-27': 82, '2027-05-04': 78 },
  });
  stubAnalysis(async () => buildAnalysis({ score: 60 }));

  await openWeeklyPhoto(page);
  await chooseLeafPhoto(page);

  await expect(getScoreRing(page)).toContainText('60');
  await expect(page.getByText('Well below its recent scores')).toBeVisible();
  expect((await user.get('/alerts')).body.filter(({ type }) => type === 'anomaly')).toHaveLength(1);
});
