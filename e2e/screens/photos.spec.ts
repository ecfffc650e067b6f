import { buildAnalysis } from '@plotling/backend/test/photoFixtures';
import { getButton } from '../support/actions';
import { captureFullLength, captureScreen } from '../support/captureScreen';
import { openBed, openPlant } from '../support/gardenScenarios';
import { chooseLeafPhoto, getScoreRing, openWeeklyPhoto, test } from '../support/photoActions';
import { waitUntilSheetsClose } from '../support/plannerActions';

const SCORE_BY_DATE = {
  '2027-04-06': 68,
  '2027-04-13': 72,
  '2027-04-20': 80,
  '2027-04-27': 76,
  '2027-05-04': 82,
};
const FINDINGS = [
  { code: 'bacterial-spot', confidence: 0.82 },
  { code: 'yellowing', confidence: 0.5 },
];

function scrollToCentre(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('a healthy week', async ({ page, openGarden, stubAnalysis }) => {
  await openGarden({
    scoreByDate: SCORE_BY_DATE,
    otherCropIds: [null, 'basil', 'basil', null, null, 'lettuce', 'carrot'],
  });
  await scrollToCentre(page.getByRole('heading', { name: 'Weekly photos' }));
  await captureScreen(page, 'photos/tasks');

  await openWeeklyPhoto(page);
  await page.getByText(/^Last photo/).waitFor();
  await captureScreen(page, 'photos/guidance');

  let finishAnalysis;
  stubAnalysis(() => new Promise((resolve) => (finishAnalysis = resolve)));
  await chooseLeafPhoto(page);
  await page.getByText('Looking at the leaves').waitFor();
  await captureScreen(page, 'photos/analysing');

  stubAnalysis(async () => buildAnalysis({ score: 86 }));
  finishAnalysis(buildAnalysis({ score: 86 }));
  await getScoreRing(page).waitFor();
  await captureScreen(page, 'photos/result');

  await getButton(page, 'Done').tap();
  await openBed(page);
  await openPlant(page, 'Pepper');
  await page.getByRole('heading', { name: 'Photos', exact: true }).waitFor();
  await captureScreen(page, 'photos/plant');
});

test('an anomaly', async ({ page, openGarden, stubAnalysis }) => {
  await openGarden({ scoreByDate: { ...SCORE_BY_DATE, '2027-05-10': 80 } });
  stubAnalysis(async () => buildAnalysis({ score: 48, findings: FINDINGS }));
  await openBed(page);
  await openPlant(page, 'Pepper');
  await getButton(page, 'Weekly photo').tap();
  await getButton(page, 'Retake').tap();
  await chooseLeafPhoto(page, { isYellow: true, hasHoles: true });
  await page.getByText('Bacterial spot').waitFor();
  await waitUntilSheetsClose(page);
  await captureFullLength(page, 'photos/findings');

  await getButton(page, 'Done').tap();
  await scrollToCentre(page.getByRole('heading', { name: 'Photos', exact: true }));
  await captureScreen(page, 'photos/plant-anomaly');
  await getButton(page, 'View').tap();
  await captureScreen(page, 'photos/detail');
});

test('a first photo', async ({ page, openGarden, setOffline }) => {
  await openGarden();
  await openBed(page);
  await openPlant(page, 'Pepper');
  await captureScreen(page, 'photos/plant-empty');

  await getButton(page, 'Take the first photo').tap();
  await page.evaluate(() => localStorage.setItem('preview:isCameraDenied', 'true'));
  await getButton(page, 'Take a photo').tap();
  await captureScreen(page, 'photos/camera-denied');

  await chooseLeafPhoto(page, { blurSigma: 10 });
  await page.getByText('A little too blurred').waitFor();
  await captureScreen(page, 'photos/retake');

  await setOffline(true);
  await chooseLeafPhoto(page);
  await page.getByText('Your photo is saved').waitFor();
  await captureScreen(page, 'photos/offline');
  await getButton(page, 'Done').tap();
  await captureScreen(page, 'photos/plant-pending');
});

test('the Free tier', async ({ page, openGarden }) => {
  await openGarden({ tier: 'free' });
  await openBed(page);
  await openPlant(page, 'Pepper');
  await captureScreen(page, 'photos/plant-locked');
});
