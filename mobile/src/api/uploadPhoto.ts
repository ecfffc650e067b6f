import type { Runtime } from '../store/runtime';

const UPLOAD_TIMEOUT_MS = 60_000;

/**
 * Uploads a photo from `PhotoService` and returns its media key. A repeat stores nothing new.
 * `onProgress` receives values from 0 to 1.
 */
export async function uploadPhoto(
  { apiClient, services }: Pick<Runtime, 'apiClient' | 'services'>,
  photoId: string,
  onProgress?: (progress: number) => void,
): Promise<string> {
  const form = new FormData();
  form.append('id', photoId);
  form.append('file', await services.photos.getUploadPart(photoId));
  const response = await apiClient.postForm<{ key: string }>('/media', form, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return response.data.key;
}
