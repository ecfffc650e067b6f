export type PhotoSource = 'camera' | 'gallery';

/** `photoId` is a UUID, and becomes the photo's media key when it is uploaded. */
export type PhotoPickResult = { status: 'picked'; photoId: string } | { status: 'cancelled' | 'denied' };

export const MAXIMUM_PHOTO_SIDE_PIXELS = 1280;
export const PHOTO_JPEG_QUALITY = 0.8;

export interface PhotoService {
  /** Stores a shrunken JPEG, which outlives a restart until `deletePhoto`. */
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickResult>;
  getPhotoUri: (photoId: string) => string;
  /** Returns the value to append to a multipart form. */
  getUploadPart: (photoId: string) => Promise<Blob>;
  deletePhoto: (photoId: string) => void;
  deleteAllPhotos: () => void;
}
