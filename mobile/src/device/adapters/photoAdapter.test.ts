import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { photoService } from './photoAdapter';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const HEIC_ASSET = {
  uri: 'file:///gallery/IMG_1.heic',
  mimeType: 'image/heic',
  fileSize: 15e6,
  width: 8064,
  height: 6048,
};

const image = {
  release: jest.fn(),
  saveAsync: jest.fn(async () => {
    const file = new File(Paths.cache, 'manipulated.jpg');
    file.create();
    return { uri: file.uri };
  }),
};
const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };

function pickFromGallery(overrides = {}) {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ ...HEIC_ASSET, ...overrides }] });
  return photoService.pickPhoto('gallery');
}

beforeEach(() => {
  jest.clearAllMocks();
  ImageManipulator.manipulate.mockReturnValue(context);
});

it('does not open a denied camera', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoService.pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

it('reports a cancelled camera', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoService.pickPhoto('camera')).toEqual({ status: 'cancelled' });
});

it('opens the gallery without the camera permission', async () => {
  expect((await pickFromGallery()).status).toBe('picked');
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('turns a 15 MB HEIC into a shrunken JPEG upload', async () => {
  const { photoId } = await pickFromGallery();

  expect(context.resize).toHaveBeenCalledWith({ width: 1280 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect(await photoService.getUploadPart(photoId)).toEqual({
    uri: photoService.getPhotoUri(photoId),
    name: `${photoId}.jpg`,
    type: 'image/jpeg',
  });
});

it('limits the height of a portrait photo', async () => {
  await pickFromGallery({ width: 3000, height: 4000 });

  expect(context.resize).toHaveBeenCalledWith({ height: 1280 });
});

it('does not enlarge a small photo', async () => {
  await pickFromGallery({ width: 640, height: 480 });

  expect(context.resize).not.toHaveBeenCalled();
});

it('moves the photo out of the cache directory', async () => {
  const { photoId } = await pickFromGallery();

  expect(new File(Paths.document, 'photos', `${photoId}.jpg`).exists).toBe(true);
});

it('accepts a repeated deletion', async () => {
  const { photoId } = await pickFromGallery();

  photoService.deletePhoto(photoId);
  photoService.deletePhoto(photoId);

  expect(new File(photoService.getPhotoUri(photoId)).exists).toBe(false);
});
