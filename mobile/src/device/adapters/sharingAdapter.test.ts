import { File } from 'expo-file-system';
import Share from 'react-native-share';
import { sharingService } from './sharingAdapter';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'AQID' }));

const BYTES = [1, 2, 3];

function shareZip() {
  return sharingService.shareFile({
    fileName: 'export.zip',
    mimeType: 'application/zip',
    bytes: new Uint8Array(BYTES),
  });
}

function getSharedFile() {
  return new File(Share.open.mock.lastCall[0].url);
}

it('does not treat a cancelled share sheet as an error', async () => {
  await sharingService.shareText({ title: 'Shopping list', text: 'Soil' });

  expect(Share.open.mock.lastCall).toMatchObject([{ message: 'Soil', failOnCancel: false }]);
});

it('shares a captured view as a decoded file', async () => {
  await sharingService.shareViewImage({ current: null }, 'progress.png');

  expect([...(await getSharedFile().bytes())]).toEqual(BYTES);
});

it('overwrites an earlier file of the same name', async () => {
  await shareZip();

  await shareZip();

  expect([...(await getSharedFile().bytes())]).toEqual(BYTES);
});

it('deletes the files that it has shared', async () => {
  await shareZip();

  sharingService.deleteSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});
