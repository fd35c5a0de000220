import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import type pg from 'pg';
import type { Context } from '../context.js';
import { defineJob } from '../services/jobQueue.js';

/** graphile-worker itself keeps the jobs of a killed or disconnected worker pool locked for 4 hours. */
export const unlockOrphanedJobsJob = defineJob({
  name: 'unlockOrphanedJobs',
  schedule: '* * * * *',
  async run({ db }) {
    await db.execute(sql`select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_by is not null and pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
    ))`);
    // A job that is replaced while it runs loses its attempts, so an interrupted one would stay forever.
    await db.execute(sql`select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where locked_by is null and attempts >= max_attempts and last_error is null
    ))`);
  },
});

/**
 * Marks `workerPoolId` as alive with an advisory lock on `client`, and unlocks orphaned jobs. Settles when
 * the connection, and with it the lock, is lost.
 */
export async function holdWorkerLease(
  context: Context,
  client: pg.PoolClient,
  workerPoolId: string,
): Promise<void> {
  await Promise.all([
    once(client, 'end'),
    client
      .query('select pg_advisory_lock(hashtextextended($1, 0))', [workerPoolId])
      .then(() => unlockOrphanedJobsJob.run(context)),
  ]);
}
