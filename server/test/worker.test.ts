import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createPool } from '../src/db/database.js';
import { superviseWorker } from '../src/jobs/worker.js';
import { defineJob, enqueueJob } from '../src/services/jobQueue.js';
import { startTestServer } from './support/testServer.js';

const { context, db } = await startTestServer();

const terminateLeaseClient = () =>
  db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'select pg_advisory_lock(%'`);

test('a new worker repeats the job of an interrupted worker whose shutdown hangs', async () => {
  // graphile-worker's shutdown waits for the first run, which lasts until the test ends.
  let finishFirstRun;
  const run = vi.fn().mockReturnValueOnce(new Promise((resolve) => (finishFirstRun = resolve)));
  const job = defineJob({ name: 'blockingJob', run });
  const pool = createPool(context.config.DATABASE_URL, context.logger);
  await enqueueJob(context, job, {});
  const stopWorker = superviseWorker(context, pool, [job]);
  onTestFinished(async () => {
    finishFirstRun();
    await stopWorker();
    await pool.end();
  });
  await expect.poll(() => run).toHaveBeenCalledTimes(1);

  await expect.poll(terminateLeaseClient).toMatchObject({ rowCount: 1 });

  await expect.poll(() => run).toHaveBeenCalledTimes(2);
});
