import { Logger as WorkerLogger, parseCronItems, type RunnerOptions, type Task } from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../context.js';
import type { Job } from '../services/jobQueue.js';
import { jobs } from './index.js';

const WORKER_CONCURRENCY = 3;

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

export function createWorkerOptions(context: Context, pool: pg.Pool): RunnerOptions {
  return {
    pgPool: pool,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    logger: new WorkerLogger(
      () => (level, message) => context.logger[level === 'error' ? 'warn' : 'debug'](message),
    ),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  };
}
