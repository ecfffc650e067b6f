import type { Instant } from '@plotling/core/dates/localDate';
import { and, eq, isNull, lt, notExists, sql, type SQL } from 'drizzle-orm';
import type { MediaFile } from '../../adapters/media/mediaStore';
import type { Database } from '../../database/connection';
import { coachMessages, mediaFiles, plantPhotos, spotAssessments, users } from '../../database/schema';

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

/** Every table that stores a media key must appear in this condition. */
function getUnreferencedCondition(database: Database, createdBefore: Instant): SQL | undefined {
  const isSpotPhoto = and(
    eq(spotAssessments.userId, mediaFiles.userId),
    sql`${spotAssessments.photoKeys} ? ${mediaFiles.key}::text`,
  );
  return and(
    lt(mediaFiles.createdAt, createdBefore),
    notExists(database.select().from(plantPhotos).where(eq(plantPhotos.key, mediaFiles.key))),
    notExists(database.select().from(coachMessages).where(eq(coachMessages.photoKey, mediaFiles.key))),
    notExists(database.select().from(spotAssessments).where(isSpotPhoto)),
  );
}

/** Omits deleted accounts, whose files the erasure job removes. */
export function findUnreferencedFileOwners(
  database: Database,
  createdBefore: Instant,
): Promise<{ id: string }[]> {
  return database
    .selectDistinct({ id: mediaFiles.userId })
    .from(mediaFiles)
    .innerJoin(users, eq(users.id, mediaFiles.userId))
    .where(and(isNull(users.deletedAt), getUnreferencedCondition(database, createdBefore)));
}

export function deleteUnreferencedRows(
  database: Database,
  userId: string,
  createdBefore: Instant,
): Promise<MediaFile[]> {
  return database
    .delete(mediaFiles)
    .where(and(eq(mediaFiles.userId, userId), getUnreferencedCondition(database, createdBefore)))
    .returning();
}
