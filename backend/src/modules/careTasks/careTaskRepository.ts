import type { CareTask, CareTaskChanges } from '@plotling/core/contracts/care';
import { and, eq, inArray, notInArray, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { careTasks } from '../../database/schema';

export function findBedTasks(database: Database, bedId: string): Promise<CareTask[]> {
  return database.select().from(careTasks).where(eq(careTasks.bedId, bedId)).orderBy(careTasks.id);
}

/** Returns the count of rows written. An id that belongs to another bed is skipped. */
export async function upsertTasks(
  database: Database,
  tasks: (typeof careTasks.$inferInsert)[],
): Promise<number> {
  if (tasks.length === 0) return 0;
  const { rowCount } = await database
    .insert(careTasks)
    .values(tasks)
    .onConflictDoUpdate({
      target: careTasks.id,
      set: {
        type: sql`excluded.type`,
        plantId: sql`excluded.plant_id`,
        intervalDays: sql`excluded.interval_days`,
      },
      setWhere: sql`${careTasks.bedId} = excluded.bed_id`,
    });
  return rowCount ?? 0;
}

export async function updateTaskRow(
  database: Database,
  userId: string,
  taskId: string,
  changes: CareTaskChanges,
): Promise<CareTask | undefined> {
  const [task] = await database
    .update(careTasks)
    .set(changes)
    .where(and(eq(careTasks.userId, userId), eq(careTasks.id, taskId)))
    .returning();
  return task;
}

export async function deleteBedTasks(
  database: Database,
  bedId: string,
  retainedTaskIds: string[] = [],
): Promise<void> {
  await database
    .delete(careTasks)
    .where(and(eq(careTasks.bedId, bedId), notInArray(careTasks.id, retainedTaskIds)));
}

export async function deletePlantTasks(database: Database, plantIds: string[]): Promise<void> {
  await database.delete(careTasks).where(inArray(careTasks.plantId, plantIds));
}
