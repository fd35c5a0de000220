import { defineJob } from '../jobQueue.js';
import { enqueueCheckpointBackfill } from './checkpointQueue.js';
import { listMembersNeedingExerciseCheckpoints, saveExerciseCheckpointsJob } from './exerciseScan.js';
import { listMembersNeedingStreakCheckpoint, saveStreakCheckpointJob } from './streak.js';

/** Queues the checkpoints that are missing or outdated, such as after an upgrade, before a member reads. */
export const backfillCheckpointsJob = defineJob({
  name: 'backfillCheckpoints',
  schedule: '38 * * * *',
  async run(context) {
    const exerciseMembers = await listMembersNeedingExerciseCheckpoints(context);
    await enqueueCheckpointBackfill(context, saveExerciseCheckpointsJob, exerciseMembers);
    const streakMembers = await listMembersNeedingStreakCheckpoint(context);
    await enqueueCheckpointBackfill(context, saveStreakCheckpointJob, streakMembers);
  },
});
