import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { createId } from '../createId';
import { MAXIMUM_PHOTO_SIDE_PIXELS, PHOTO_JPEG_QUALITY, type PhotoService } from '../photos';

/** iOS moves the document directory when the app is updated, so paths are derived and never stored. */
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(photoId: string): File {
  return new File(getPhotoDirectory(), `${photoId}.jpg`);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function storeShrunkenJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAXIMUM_PHOTO_SIDE_PIXELS) {
    context.resize(
      width >= height ? { width: MAXIMUM_PHOTO_SIDE_PIXELS } : { height: MAXIMUM_PHOTO_SIDE_PIXELS },
    );
  }
  const image = await context.renderAsync();
  const cachedJpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
  // Frees the native bitmaps without waiting for garbage collection.
  context.release();
  image.release();

  const photoId = createId();
  getPhotoDirectory().create({ idempotent: true });
  await new File(cachedJpeg.uri).move(getPhotoFile(photoId));
  return photoId;
}

export const photoService: PhotoService = {
  async pickPhoto(source) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    return asset ? { status: 'picked', photoId: await storeShrunkenJpeg(asset) } : { status: 'cancelled' };
  },
  getPhotoUri: (photoId) => getPhotoFile(photoId).uri,
  // React Native's FormData takes a file as { uri, name, type } where the DOM type expects a Blob.
  getUploadPart: (photoId) =>
    Promise.resolve({
      uri: getPhotoFile(photoId).uri,
      name: `${photoId}.jpg`,
      type: 'image/jpeg',
    } as unknown as Blob),
  deletePhoto: (photoId) => deleteIfPresent(getPhotoFile(photoId)),
  deleteAllPhotos: () => deleteIfPresent(getPhotoDirectory()),
};
