import { DAY_MS } from '@plotling/core/dates/durations';
import type { Dependencies } from '../../dependencies';
import type { Job } from '../../jobs/job';
import { getOffsetInstant } from '../../time/clock';
import { runUserTransaction } from '../users/userTransaction';
import { deleteUnreferencedRows, findUnreferencedFileOwners } from './mediaRepository';

const RETENTION_MS = 7 * DAY_MS;

/** Rows are committed as deleted only after their files are gone, so the next run completes an interrupted one. */
export async function deleteUnreferencedMedia(dependencies: Dependencies): Promise<void> {
  const createdBefore = getOffsetInstant(dependencies.clock.getNow(), -RETENTION_MS);
  for (const owner of await findUnreferencedFileOwners(dependencies.database, createdBefore)) {
    await runUserTransaction(owner, dependencies, async ({ database }) => {
      for (const file of await deleteUnreferencedRows(database, owner.id, createdBefore)) {
        await dependencies.mediaStore.deleteImages(file);
      }
    });
  }
}

export const MEDIA_JOBS: Job[] = [
  {
    name: 'deleteUnreferencedMedia',
    schedule: '20 3 * * *',
    runJob: (_payload, dependencies) => deleteUnreferencedMedia(dependencies),
  },
];
