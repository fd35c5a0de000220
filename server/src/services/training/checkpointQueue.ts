import type { Context } from '../../context.js';
import { enqueueJob, enqueueJobs, type Job } from '../jobQueue.js';

interface CheckpointPayload {
  memberId: string;
}

const toJobKey = (job: Job<CheckpointPayload>, { memberId }: CheckpointPayload) => `${job.name}:${memberId}`;

/** For a member who is about to read. Replaces a waiting backfill of that member. */
export function enqueueCheckpointJob(
  context: Context,
  job: Job<CheckpointPayload>,
  payload: CheckpointPayload,
) {
  return enqueueJob(context, job, payload, { jobKey: toJobKey(job, payload) });
}

/** For many members, at low priority. */
export function enqueueCheckpointBackfill(
  context: Context,
  job: Job<CheckpointPayload>,
  payloads: CheckpointPayload[],
) {
  const entries = payloads.map((payload) => ({ payload, jobKey: toJobKey(job, payload) }));
  return enqueueJobs(context, { ...job, isLowPriority: true }, entries);
}
