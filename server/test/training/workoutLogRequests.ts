import { randomUUID } from 'node:crypto';
import { START_TIME, TODAY } from '../support/fakeClock.js';

/** Saves a new log that was completed at `START_TIME`, with `fields` changed. `fields` must hold `contentId`. */
export const putWorkoutLog = (member, { id = randomUUID(), ...fields }) =>
  member.api.put(`/members/${member.id}/workout-logs/${id}`).send({
    date: TODAY,
    completedAt: START_TIME,
    updatedAt: START_TIME,
    rpe: null,
    isDeleted: false,
    ...fields,
  });
