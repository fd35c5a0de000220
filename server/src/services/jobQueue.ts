import { sql } from 'drizzle-orm';
import type { Context } from '../context.js';

/** A background task. It can run more than once for one payload, so `run` must be idempotent. */
export interface Job<Payload = never> {
  name: string;
  /** A crontab schedule in UTC, for jobs that take no payload. */
  schedule?: string;
  maxAttempts?: number;
  /** Runs only while its worker has no other job that is due. */
  isLowPriority?: true;
  run(context: Context, payload: Payload): Promise<void>;
}

export function defineJob<Payload = void>(job: Job<Payload>): Job<Payload> {
  return job;
}

/** A statement locks the job keys of its batch until it ends. */
const ENQUEUE_BATCH_SIZE = 500;

const getPriority = ({ isLowPriority }: Pick<Job, 'isLowPriority'>) => (isLowPriority ? 1 : 0);

interface EnqueueOptions {
  runAt?: Date;
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
}

/** Inside a transaction, the job is queued only if the transaction commits. */
export async function enqueueJob<Payload>(
  { db }: Pick<Context, 'db'>,
  job: Job<Payload>,
  payload: Payload,
  options: EnqueueOptions = {},
): Promise<void> {
  await db.execute(sql`select graphile_worker.add_job(
    ${job.name},
    ${JSON.stringify(payload ?? {})}::json,
    run_at => ${options.runAt?.toISOString() ?? null},
    job_key => ${options.jobKey ?? null},
    max_attempts => ${job.maxAttempts ?? null},
    priority => ${getPriority(job)}
  )`);
}

/** `enqueueJob` for many payloads, with one statement per ENQUEUE_BATCH_SIZE of them. */
export async function enqueueJobs<Payload>(
  { db }: Context,
  job: Job<Payload>,
  entries: { payload: Payload; jobKey: string }[],
): Promise<void> {
  for (let offset = 0; offset < entries.length; offset += ENQUEUE_BATCH_SIZE) {
    const batch = entries.slice(offset, offset + ENQUEUE_BATCH_SIZE);
    await db.execute(sql`select count(graphile_worker.add_job(
    ${job.name},
    entry -> 'payload',
    job_key => entry ->> 'jobKey',
    max_attempts => ${job.maxAttempts ?? null},
    priority => ${getPriority(job)}
  )) from json_array_elements(${JSON.stringify(batch)}::json) as entry`);
  }
}
