import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { plantPhotos, plants } from '../../database/schema';

export type PlantPhotoRow = typeof plantPhotos.$inferSelect;

/** Returns the plant's photos, newest first. */
export function findPlantPhotos(database: Database, plantId: string): Promise<PlantPhotoRow[]> {
  return database
    .select()
    .from(plantPhotos)
    .where(eq(plantPhotos.plantId, plantId))
    .orderBy(desc(plantPhotos.isoWeek));
}

/** Stores `photo` as the only one of its plant and week. Returns undefined when `photo.id` is taken. */
export async function replaceWeekPhoto(
  database: Database,
  photo: PlantPhotoRow,
): Promise<PlantPhotoRow | undefined> {
  await database
    .delete(plantPhotos)
    .where(and(eq(plantPhotos.plantId, photo.plantId), eq(plantPhotos.isoWeek, photo.isoWeek)));
  const [storedPhoto] = await database.insert(plantPhotos).values(photo).onConflictDoNothing().returning();
  return storedPhoto;
}

export async function storePlantHealth(
  database: Database,
  { plantId, score, localDate }: PlantPhotoRow,
): Promise<void> {
  await database
    .update(plants)
    .set({ healthScore: score, lastPhotoOn: localDate })
    .where(eq(plants.id, plantId));
}
