import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run as startRunner,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../context.js';
import type { Job } from '../services/jobQueue.js';
import { holdWorkerLease } from './workerLease.js';

const WORKER_CONCURRENCY = 3;
const RESTART_DELAY_MS = 2000;

function createTask(context: Context, job: Job): Task {
  return async (payload) => {
    try {
      await job.run(context, payload as never);
    } catch (error) {
      context.logger.error({ err: error, job: job.name }, 'job failed');
      // The worker stores and logs the message, and a query error's message holds its parameters.
      // eslint-disable-next-line preserve-caught-error
      throw new Error(`job ${job.name} failed; see the server log`);
    }
  };
}

export function createWorkerOptions(context: Context, pool: pg.Pool, jobs: Job[]): RunnerOptions {
  return {
    pgPool: pool,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    // Batched, a failure to record a job's result stops the runner. Unbatched, it is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new WorkerLogger(
      () => (level, message) => context.logger[level === 'error' ? 'warn' : 'debug'](message),
    ),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  };
}

/** Runs `jobs` until `stopRequest` resolves, the runner stops itself or the lease is lost. */
async function runWorker(context: Context, pool: pg.Pool, jobs: Job[], stopRequest: Promise<unknown>) {
  const leaseClient = await pool.connect();
  try {
    const events: WorkerEvents = new EventEmitter();
    const poolCreation = once(events, 'pool:create');
    const runner = await startRunner({ ...createWorkerOptions(context, pool, jobs), events });
    const [{ workerPool }] = await poolCreation;
    const interruption = Promise.race([runner.promise, holdWorkerLease(context, leaseClient, workerPool.id)]);
    try {
      await Promise.race([stopRequest, interruption]);
    } finally {
      // `stop` rejects when the runner has already stopped itself. After an `interruption` it may never
      // settle, and the next worker unlocks and repeats the unfinished jobs.
      await Promise.race([Promise.allSettled([runner.stop(), runner.promise]), interruption]);
    }
  } finally {
    leaseClient.release(true);
  }
}

/** Keeps a worker running through database outages. The returned function finishes its jobs and stops it. */
export function superviseWorker(context: Context, pool: pg.Pool, jobs: Job[]): () => Promise<void> {
  const controller = new AbortController();
  const stopRequest = once(controller.signal, 'abort');

  async function restartUntilStopped() {
    while (!controller.signal.aborted) {
      await runWorker(context, pool, jobs, stopRequest).catch((error) =>
        context.logger.warn({ err: error }, 'worker interrupted'),
      );
      await Promise.race([stopRequest, sleep(RESTART_DELAY_MS)]);
    }
  }

  const supervision = restartUntilStopped();
  return () => {
    controller.abort();
    return supervision;
  };
}
