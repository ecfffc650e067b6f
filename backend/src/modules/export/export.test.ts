import { unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { createBed, logCare, logHarvest } from '../../../test/gardenFixtures';
import { insertLargeGarden } from '../../../test/largeGarden';
import { insertPhotoScore } from '../../../test/progressFixtures';
import { setUpTestApp } from '../../../test/testApp';

const testApp = setUpTestApp();

function createCultivator() {
  return testApp.createUser({ tier: 'cultivator' });
}

/** Returns the text of each file in the zip, by file name. */
async function downloadExport(user) {
  const files = unzipSync((await user.get('/export')).body);
  return Object.fromEntries(
    Object.entries(files).map(([name, bytes]) => [name, Buffer.from(bytes).toString()]),
  );
}

function getDataLines(csv) {
  return csv.trim().split('\n').slice(1);
}

it('acceptance check 11: exports beds, plants, care, photos and harvests with readable names', async () => {
  const user = await createCultivator();
  const bed = await createBed(user, { cropIds: ['tomato'], plantedOn: '2027-05-01' });
  const plantId = bed.plants[0].id;
  await logCare(user, { bedId: bed.id, plantId, type: 'feed', at: '2027-05-09T21:00:00-05:00' });
  await logHarvest(user, { plantId, weightG: 250 });
  await insertPhotoScore(testApp.dependencies, user, { plantId, localDate: '2027-05-10', score: 82 });

  expect(await downloadExport(user)).toEqual({
    'beds.csv': expect.stringContaining('\nKitchen bed,'),
    'plants.csv': expect.stringContaining('\nTomato,,Kitchen bed,growing,2027-05-01,'),
    'care.csv': expect.stringContaining('\n2027-05-09,feed,Tomato,,Kitchen bed,'),
    'photos.csv': expect.stringContaining('\n2027-05-10,Tomato,,Kitchen bed,82,,false,'),
    'harvests.csv': expect.stringContaining('\n2027-05-11,Tomato,,Kitchen bed,250,'),
  });
});

it.each(['free', 'grower'])('refuses tier %s', async (tier) => {
  const user = await testApp.createUser({ tier });

  expect(await user.get('/export')).toMatchObject({ status: 403, body: { gate: 'export' } });
});

it('starts a file without rows with a byte order mark and its header', async () => {
  const files = await downloadExport(await createCultivator());

  expect(files['beds.csv']).toMatch(/^\uFEFFname,season,.*\n$/);
});

it.each([
  ['Jalapeño 🌶', 'Jalapeño 🌶'],
  ['=1+1', "'=1+1"],
  ['@home', "'@home"],
  ['North, "big"', '"North, ""big"""'],
  ['North;=1+1', '"North;=1+1"'],
])('writes the name %s as the cell %s', async (name, expectedCell) => {
  const user = await createCultivator();
  await createBed(user, { name });

  expect((await downloadExport(user))['beds.csv']).toContain(`\n${expectedCell},`);
});

it('exports each row once when equal instants span several batches', async () => {
  const user = await createCultivator();
  await insertLargeGarden(testApp.dependencies.database.$client, user.id, {
    bedCount: 3,
    plantsPerBed: 2,
    logsPerBed: 700,
  });

  const lines = getDataLines((await downloadExport(user))['care.csv']);

  expect([lines.length, new Set(lines).size]).toEqual([2100, 2100]);
});

it("omits another user's rows", async () => {
  await createBed(await createCultivator());

  const files = await downloadExport(await createCultivator());

  expect(Object.values(files).flatMap(getDataLines)).toEqual([]);
});

it('aborts the download when a row cannot be written', async () => {
  const user = await createCultivator();
  await createBed(user, { cropIds: ['tomato'] });
  await testApp.queryRows(`update plants set crop_id = 'unknown' where user_id = $1`, [user.id]);

  await expect(user.get('/export')).rejects.toThrow();
});
