import { and, eq } from 'drizzle-orm';
import type { MediaFile } from '../../adapters/media/mediaStore';
import type { Database } from '../../database/connection';
import { mediaFiles } from '../../database/schema';

export async function findMediaFile(
  database: Database,
  userId: string,
  key: string,
): Promise<MediaFile | undefined> {
  const [file] = await database
    .select()
    .from(mediaFiles)
    .where(and(eq(mediaFiles.userId, userId), eq(mediaFiles.key, key)));
  return file;
}

/** Returns undefined when `file.key` is taken. */
export async function insertMediaFile(
  database: Database,
  file: typeof mediaFiles.$inferInsert,
): Promise<MediaFile | undefined> {
  const [storedFile] = await database.insert(mediaFiles).values(file).onConflictDoNothing().returning();
  return storedFile;
}
