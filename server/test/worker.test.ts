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

/** Starts a worker whose first run of the job lasts until the test ends, and so blocks its shutdown. */
async function startBlockedJob(name, jobKey) {
  let finishFirstRun;
  const run = vi.fn().mockReturnValueOnce(new Promise((resolve) => (finishFirstRun = resolve)));
  const job = defineJob({ name, run });
  const pool = createPool(context.config.DATABASE_URL, context.logger);
  await enqueueJob(context, job, {}, { jobKey });
  const stopWorker = superviseWorker(context, pool, [job]);
  onTestFinished(async () => {
    finishFirstRun();
    await stopWorker();
    await pool.end();
  });
  await expect.poll(() => run).toHaveBeenCalledTimes(1);
  return job;
}

test('a new worker repeats the job of an interrupted worker whose shutdown hangs', async () => {
  const job = await startBlockedJob('repeatedJob');

  await expect.poll(terminateLeaseClient).toMatchObject({ rowCount: 1 });

  await expect.poll(() => job.run).toHaveBeenCalledTimes(2);
});

test('a new worker deletes an interrupted job that was replaced while it ran', async () => {
  const job = await startBlockedJob('replacedJob', 'replacedKey');
  await enqueueJob(context, job, {}, { jobKey: 'replacedKey', runAt: new Date('2100-01-01') });
  const listQueuedJobs = () =>
    db.execute(sql`select key from graphile_worker.jobs where task_identifier = ${job.name}`);

  await expect.poll(terminateLeaseClient).toMatchObject({ rowCount: 1 });

  await expect.poll(listQueuedJobs).toMatchObject({ rows: [{ key: 'replacedKey' }] });
});
