import { createBed, getSuccessBody } from '@plotling/backend/test/gardenFixtures';
import { createLeafPhoto } from '@plotling/backend/test/leafPhotos';
import { buildAnalysis, createPhotoInput } from '@plotling/backend/test/photoFixtures';
import { getButton } from './actions';
import { test as baseTest } from './fixtures';
import { acknowledgeCelebrations } from './gardenScenarios';

export const test = baseTest.extend({
  /** Replaces the backend's photo analysis until the test ends. */
  async stubAnalysis({ backend }, provideFixture) {
    const { aiProvider } = backend.dependencies;
    const { analysePlantPhoto } = aiProvider;
    await provideFixture((stub) => Object.assign(aiProvider, { analysePlantPhoto: stub }));
    Object.assign(aiProvider, { analysePlantPhoto });
  },

  /** Opens Today for a user whose first plant, a pepper, has the photos in `scoreByDate`. */
  async openGarden({ backend, openApp, stubAnalysis }, provideFixture) {
    await provideFixture(async ({ tier = 'grower', scoreByDate = {}, otherCropIds = [] } = {}) => {
      const user = await backend.createUser({ tier });
      const { plants } = await createBed(user, {
        cropIds: ['pepper', ...otherCropIds],
        plantedOn: '2027-04-01',
      });
      for (const [date, score] of Object.entries(scoreByDate)) {
        stubAnalysis(async () => buildAnalysis({ score }));
        const fields = { plantId: plants[0].id, takenAt: `${date}T09:00:00-05:00` };
        getSuccessBody(
          await user.post('/ai/plant-photo', await createPhotoInput(user, fields, { width: 800 })),
        );
      }
      await acknowledgeCelebrations(user);
      await openApp(user);
      return user;
    });
  },
});

export function openWeeklyPhoto(page) {
  return getButton(page, /^Pepper, .*\+20 XP/).tap();
}

/** `photoOptions` are those of `createLeafPhoto`. */
export async function chooseLeafPhoto(page, photoOptions) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from gallery').tap();
  await (
    await fileChooser
  ).setFiles({ name: 'leaf.jpg', mimeType: 'image/jpeg', buffer: await createLeafPhoto(photoOptions) });
}

export function getScoreRing(page) {
  return page.getByRole('img', { name: /^Estimated health/ });
}
