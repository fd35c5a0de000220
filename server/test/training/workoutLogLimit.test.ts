import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { insertContentItem, insertWorkoutLog } from '../../dev/factories/training.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { MAX_WORKOUT_LOGS_PER_DAY } from '../../src/domain/training/training.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { putWorkoutLog } from './workoutLogRequests.js';

const { context, createMember } = await startTestServer();
const { id: contentId } = await insertContentItem(context);

const saveLog = (member, id = randomUUID(), fields = {}) =>
  putWorkoutLog(member, { id, contentId, rpe: 5, ...fields });

async function createMemberWithLogs(logCount) {
  const member = await createMember();
  const logs = await Promise.all(
    Array.from({ length: logCount }, () =>
      insertWorkoutLog(context, { memberId: member.id, date: TODAY, contentId, rpe: 5 }),
    ),
  );
  return { member, logId: logs[0].id };
}

test('refuses a log on a full day', async () => {
  const { member } = await createMemberWithLogs(MAX_WORKOUT_LOGS_PER_DAY);

  expect((await saveLog(member)).body.code).toBe('limit_reached');
});

test('refuses to move a log to a full day', async () => {
  const { member } = await createMemberWithLogs(MAX_WORKOUT_LOGS_PER_DAY);
  const { body: log } = await saveLog(member, randomUUID(), { date: addLocalDays(TODAY, -1) }).expect(200);

  expect((await saveLog(member, log.id)).body.code).toBe('limit_reached');
});

test('accepts one of several concurrent logs when one fits', async () => {
  const { member } = await createMemberWithLogs(MAX_WORKOUT_LOGS_PER_DAY - 1);

  const responses = await Promise.all([saveLog(member), saveLog(member), saveLog(member)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test('accepts a log after one of a full day is deleted', async () => {
  const { member, logId } = await createMemberWithLogs(MAX_WORKOUT_LOGS_PER_DAY);
  await saveLog(member, logId, { isDeleted: true });

  expect((await saveLog(member)).status).toBe(200);
});

test('accepts an edit on a day whose stored logs exceed the limit', async () => {
  const { member, logId } = await createMemberWithLogs(MAX_WORKOUT_LOGS_PER_DAY + 2);

  expect((await saveLog(member, logId, { rpe: 8 })).body.rpe).toBe(8);
});
