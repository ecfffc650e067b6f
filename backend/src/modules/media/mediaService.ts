import { randomUUID } from 'node:crypto';
import type { ImageSize, MediaFile } from '../../adapters/media/mediaStore';
import type { Dependencies } from '../../dependencies';
import { requireRecord } from '../../http/apiError';
import type { UserRow } from '../users/userRepository';
import { runUserTransaction, type UserTransaction } from '../users/userTransaction';
import { findMediaFile, insertMediaFile } from './mediaRepository';
import { normaliseImage } from './normaliseImage';

/** `upload.id` becomes the key, so a retry returns the stored photo's key. */
export async function storePhoto(
  user: UserRow,
  upload: { id?: string; file: Buffer },
  dependencies: Dependencies,
): Promise<{ key: string }> {
  const key = upload.id ?? randomUUID();
  const images = await normaliseImage(upload.file);
  await runUserTransaction(user, dependencies, async ({ database, now }) => {
    if (await findMediaFile(database, user.id, key)) return;
    const file = requireRecord(
      await insertMediaFile(database, { key, userId: user.id, createdAt: now.toISOString() }),
      'Photo',
      key,
    );
    await dependencies.mediaStore.writeImage(file, 'full', images.full);
    await dependencies.mediaStore.writeImage(file, 'thumbnail', images.thumbnail);
  });
  return { key };
}

export async function requireOwnMediaFile(
  { database, user }: Pick<UserTransaction, 'database' | 'user'>,
  key: string,
): Promise<MediaFile> {
  return requireRecord(await findMediaFile(database, user.id, key), 'Photo', key);
}

/** Returns the JPEG of one of the user's own photos. */
export async function readPhoto(
  user: UserRow,
  key: string,
  size: ImageSize,
  { database, mediaStore }: Dependencies,
): Promise<Buffer> {
  return mediaStore.readImage(await requireOwnMediaFile({ database, user }, key), size);
}
