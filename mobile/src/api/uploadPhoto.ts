import type { Runtime } from '../store/runtime';

const UPLOAD_TIMEOUT_MS = 60_000;

/** Uploads a photo from `PhotoService` and returns its media key. A repeat stores nothing new. */
export async function uploadPhoto(
  { apiClient, services }: Pick<Runtime, 'apiClient' | 'services'>,
  photoId: string,
): Promise<string> {
  const form = new FormData();
  form.append('id', photoId);
  form.append('file', await services.photos.getUploadPart(photoId));
  return (await apiClient.postForm<{ key: string }>('/media', form, { timeout: UPLOAD_TIMEOUT_MS })).data.key;
}
