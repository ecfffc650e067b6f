import { Directory, File, Paths } from 'expo-file-system';
import Share, { type ShareOptions } from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { SharingService } from '../sharing';

async function openShareSheet(options: ShareOptions): Promise<void> {
  await Share.open({ ...options, failOnCancel: false });
}

/** On Android, react-native-share exposes files from the cache directory. */
function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function createCacheFile(fileName: string): File {
  const file = new File(getSharedDirectory(), fileName);
  file.create({ overwrite: true, intermediates: true });
  return file;
}

export const sharingService: SharingService = {
  shareText: ({ title, text }) => openShareSheet({ title, subject: title, message: text }),
  async shareViewImage(view, fileName) {
    const file = createCacheFile(fileName);
    file.write(await captureRef(view, { format: 'png', result: 'base64' }), { encoding: 'base64' });
    await openShareSheet({ url: file.uri, type: 'image/png' });
  },
  async shareFile({ fileName, mimeType, bytes }) {
    const file = createCacheFile(fileName);
    file.write(bytes);
    await openShareSheet({ url: file.uri, type: mimeType });
  },
  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
