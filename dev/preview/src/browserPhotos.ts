import { createId } from '@plotling/mobile/device/createId';
import {
  MAXIMUM_PHOTO_SIDE_PIXELS,
  PHOTO_JPEG_QUALITY,
  type PhotoService,
} from '@plotling/mobile/device/photos';

const STORAGE_PREFIX = 'preview:photo:';

/** Set this localStorage key to any value to play a denied camera permission. */
const CAMERA_DENIED_STORAGE_KEY = 'preview:isCameraDenied';

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  input.click();
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
  });
}

async function encodeJpegDataUrl(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAXIMUM_PHOTO_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: bitmap.width * scale,
    height: bitmap.height * scale,
  });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY);
}

/** A reload would abort `fetch(dataUrl)`, and the queue would treat that as a permanent failure. */
function decodeDataUrl(dataUrl: string): Blob {
  const binaryText = atob(dataUrl.slice(dataUrl.indexOf(',') + 1));
  return new Blob([Uint8Array.from(binaryText, (character) => character.charCodeAt(0))], {
    type: 'image/jpeg',
  });
}

function getPhotoUri(photoId: string): string {
  return localStorage.getItem(STORAGE_PREFIX + photoId) ?? '';
}

/** The camera and the gallery both open the browser's file chooser. */
export const browserPhotos: PhotoService = {
  async pickPhoto(source) {
    if (source === 'camera' && localStorage.getItem(CAMERA_DENIED_STORAGE_KEY)) return { status: 'denied' };
    const file = await chooseFile();
    if (!file) return { status: 'cancelled' };
    const photoId = createId();
    localStorage.setItem(STORAGE_PREFIX + photoId, await encodeJpegDataUrl(file));
    return { status: 'picked', photoId };
  },
  getPhotoUri,
  getUploadPart: async (photoId) => decodeDataUrl(getPhotoUri(photoId)),
  deletePhoto: (photoId) => localStorage.removeItem(STORAGE_PREFIX + photoId),
  deleteAllPhotos() {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(STORAGE_PREFIX)) localStorage.removeItem(key);
    }
  },
};
