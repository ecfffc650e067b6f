import { sql } from 'drizzle-orm';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';

/** A background job. The worker retries a job that throws, so `runJob` must be idempotent. */
export interface Job {
  name: string;
  /** A cron expression in UTC, for a job that also runs on a schedule. */
  schedule?: string;
  runJob: (payload: unknown, dependencies: Dependencies) => Promise<void>;
}

/** Inside a transaction, the job exists only once that commits. It replaces a waiting job with the same name and payload. */
export async function enqueueJob(
  database: Database,
  jobName: string,
  payload: Record<string, string>,
  delaySeconds = 0,
): Promise<void> {
  const payloadJson = JSON.stringify(payload);
  await database.execute(sql`
    select graphile_worker.add_job(${jobName}, ${payloadJson}::json,
      job_key => ${jobName + payloadJson}, run_at => now() + make_interval(secs => ${delaySeconds}))`);
}
