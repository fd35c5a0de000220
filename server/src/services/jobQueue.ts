import { sql } from 'drizzle-orm';
import type { Context } from '../context.js';

/** A background task. It can run more than once for one payload, so `run` must be idempotent. */
export interface Job<Payload = never> {
  name: string;
  /** A crontab schedule in UTC, for jobs that take no payload. */
  schedule?: string;
  maxAttempts?: number;
  run(context: Context, payload: Payload): Promise<void>;
}

export function defineJob<Payload = void>(job: Job<Payload>): Job<Payload> {
  return job;
}

interface EnqueueOptions {
  runAt?: Date;
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
}

/** Inside a transaction, the job is queued only if the transaction commits. */
export async function enqueueJob<Payload>(
  { db }: Context,
  job: Job<Payload>,
  payload: Payload,
  options: EnqueueOptions = {},
): Promise<void> {
  await db.execute(sql`select graphile_worker.add_job(
    ${job.name},
    ${JSON.stringify(payload ?? {})}::json,
    run_at => ${options.runAt?.toISOString() ?? null},
    job_key => ${options.jobKey ?? null},
    max_attempts => ${job.maxAttempts ?? null}
  )`);
}
