import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { describe, expect, test } from 'vitest';
import tickCases from '../../../rule-cases/workoutTick.json' with { type: 'json' };
import { insertContentItem, insertWorkoutLog } from '../../dev/factories/training.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { connectSocket, startTestServer } from '../support/testServer.js';
import { putWorkoutLog } from './workoutLogRequests.js';

const { clock, context, createMember, url } = await startTestServer();
const { id: contentId } = await insertContentItem(context);
const { id: otherContentId } = await insertContentItem(context);

const SQUATS = [{ name: 'Squat', measure: 'reps', sets: [{ loadKg: 20, reps: 10 }] }];

/** Before `START_TIME`, since the server clamps a later `updatedAt`. */
const getTimeAtMinute = (minute) => subMinutes(START_TIME, 60 - minute);

const createTick = (fields = {}) => ({
  id: randomUUID(),
  contentId,
  updatedAt: getTimeAtMinute(0),
  ...fields,
});
const createDetailedLog = (fields = {}) => createTick({ exercises: SQUATS, ...fields });
const toDeletion = (log, minute = 10) => ({ ...log, isDeleted: true, updatedAt: getTimeAtMinute(minute) });
const toRestoration = (log) => ({ ...log, updatedAt: getTimeAtMinute(20) });

const saveLog = (member, log) => putWorkoutLog(member, log).expect(200);

async function listHistory(member) {
  return (await member.api.get(`/members/${member.id}/workout-logs`)).body.items;
}

/** Saves `logs` in order for a new member, and returns the resulting history. */
async function saveLogs(...logs) {
  const member = await createMember();
  for (const log of logs) await saveLog(member, log);
  return listHistory(member);
}

/** The rows of an `each` table in which `log` arrives before, and after, `otherLog`. */
const listOrders = (log, otherLog) => [
  ['before', [log, otherLog]],
  ['after', [otherLog, log]],
];

const tick = createTick();
const newerTick = createTick({ updatedAt: getTimeAtMinute(5) });
const detailedLog = createDetailedLog();
const expectedHistory = [{ id: detailedLog.id, exercises: SQUATS }];

describe.each(listOrders(tick, detailedLog))('a tick that arrives %s a detailed log', (_order, logs) => {
  test('leaves only the detailed log', async () => {
    expect(await saveLogs(...logs)).toMatchObject(expectedHistory);
  });

  test('can be repeated', async () => {
    expect(await saveLogs(...logs, tick)).toMatchObject(expectedHistory);
  });

  test('is deleted without the detailed log', async () => {
    expect(await saveLogs(...logs, toDeletion(tick))).toMatchObject(expectedHistory);
  });

  test('adds no log when it is restored', async () => {
    expect(await saveLogs(...logs, toDeletion(tick), toRestoration(tick))).toMatchObject(expectedHistory);
  });

  test('does not reappear when the detailed log is deleted', async () => {
    expect(await saveLogs(...logs, toDeletion(detailedLog))).toEqual([]);
  });

  test('does not reappear when it is repeated after the detailed log is deleted', async () => {
    expect(await saveLogs(...logs, toDeletion(detailedLog), tick)).toEqual([]);
  });

  test('becomes a second log when it gains details', async () => {
    expect(await saveLogs(...logs, { ...tick, rpe: 8 })).toHaveLength(2);
  });
});

test('a tick and a detailed log that arrive concurrently leave the detailed log', async () => {
  const member = await createMember();

  await Promise.all([saveLog(member, tick), saveLog(member, detailedLog)]);

  expect(await listHistory(member)).toMatchObject(expectedHistory);
});

test('a tick of a completed item is answered with the existing log', async () => {
  const member = await createMember();
  await saveLog(member, detailedLog);

  expect((await saveLog(member, tick)).body).toMatchObject(expectedHistory[0]);
});

test("replacing a tick emits data:changed to the member's sockets", async () => {
  const member = await createMember();
  await saveLog(member, tick);
  const events = [];
  (await connectSocket(url, member.accessToken)).on('data:changed', (event) => events.push(event));

  await saveLog(member, detailedLog);

  await expect.poll(() => events).toMatchObject([{ topic: 'logs' }]);
});

test('a restored log replaces a tick made while it was deleted', async () => {
  const laterTick = createTick({ updatedAt: getTimeAtMinute(15) });

  expect(
    await saveLogs(detailedLog, toDeletion(detailedLog), laterTick, toRestoration(detailedLog)),
  ).toMatchObject(expectedHistory);
});

test('a deleted tick is restored by a newer updatedAt', async () => {
  expect(await saveLogs(tick, toDeletion(tick), toRestoration(tick))).toMatchObject([{ id: tick.id }]);
});

describe('a newer tick of the same item and date', () => {
  const olderDeletion = toDeletion(tick, 4);
  const newerDeletion = toDeletion(tick, 6);

  test.each(listOrders(newerTick, tick))(
    'replaces the older tick when it arrives %s it',
    async (_order, logs) => {
      expect(await saveLogs(...logs)).toMatchObject([{ id: newerTick.id }]);
    },
  );

  test.each(listOrders(newerTick, olderDeletion))(
    'is kept when it arrives %s an older deletion of the other tick',
    async (_order, logs) => {
      expect(await saveLogs(tick, ...logs)).toMatchObject([{ id: newerTick.id }]);
    },
  );

  test.each(listOrders(newerTick, newerDeletion))(
    'is deleted when it arrives %s a newer deletion of the other tick',
    async (_order, logs) => {
      expect(await saveLogs(tick, ...logs)).toEqual([]);
    },
  );
});

describe('a tick and the deletion of a detailed log', () => {
  const olderDeletion = toDeletion(detailedLog, 4);
  const newerDeletion = toDeletion(detailedLog, 6);

  test.each(listOrders(newerTick, olderDeletion))(
    'keep a newer tick that arrives %s the deletion',
    async (_order, logs) => {
      expect(await saveLogs(detailedLog, ...logs)).toMatchObject([{ id: newerTick.id }]);
    },
  );

  test.each(listOrders(newerTick, newerDeletion))(
    'remove an older tick that arrives %s the deletion',
    async (_order, logs) => {
      expect(await saveLogs(detailedLog, ...logs)).toEqual([]);
    },
  );

  test('do not restore a tick that was unticked after it merged', async () => {
    expect(await saveLogs(detailedLog, newerTick, toDeletion(newerTick), olderDeletion)).toEqual([]);
  });
});

describe('a log whose details are cleared', () => {
  const secondLog = createDetailedLog();
  const clearedLog = { ...secondLog, exercises: [], updatedAt: getTimeAtMinute(5) };

  test('stays as a tick when it is the only log of its item and date', async () => {
    expect(await saveLogs(secondLog, clearedLog)).toMatchObject([{ id: secondLog.id, exercises: [] }]);
  });

  test('merges into another log of its item and date', async () => {
    expect(await saveLogs(detailedLog, secondLog, clearedLog)).toMatchObject(expectedHistory);
  });
});

describe.each([
  ['still in the future', 2],
  ['no longer in the future', 6],
])('a retry whose updatedAt was clamped and is %s', (_state, retryMinute) => {
  const futureTime = addMinutes(START_TIME, 5);

  /** Saves `log`, then `laterLog` with server time, then `log` again. Returns the resulting history. */
  async function retryAfterLog(log, laterLog) {
    const member = await createMember();
    await saveLog(member, { ...log, updatedAt: futureTime });
    clock.advance({ minutes: 1 });
    await saveLog(member, { ...laterLog, updatedAt: clock.now() });
    clock.setTime(addMinutes(START_TIME, retryMinute));
    await saveLog(member, { ...log, updatedAt: futureTime });
    return listHistory(member);
  }

  test('does not restore an unticked tick', async () => {
    expect(await retryAfterLog(tick, toDeletion(tick))).toEqual([]);
  });

  test('does not delete a later tick', async () => {
    const laterTick = createTick();

    expect(await retryAfterLog(toDeletion(tick), laterTick)).toMatchObject([{ id: laterTick.id }]);
  });

  test('does not revert a later edit', async () => {
    expect(await retryAfterLog(detailedLog, { ...detailedLog, rpe: 9 })).toMatchObject([{ rpe: 9 }]);
  });
});

describe('two ticks that a version up to 0.2.1 stored', () => {
  async function createMemberWithTicks(...ids) {
    const member = await createMember();
    const fields = { memberId: member.id, date: TODAY, contentId, updatedAt: getTimeAtMinute(0) };
    for (const id of ids) await insertWorkoutLog(context, { ...fields, id });
    return member;
  }

  test.each([
    ['once', [toDeletion(tick)]],
    ['twice', [toDeletion(tick), toDeletion(tick)]],
  ])('keep one when the deletion of the other is sent %s', async (_count, logs) => {
    const keptId = randomUUID();
    const member = await createMemberWithTicks(keptId, tick.id);

    for (const log of logs) await saveLog(member, log);

    expect(await listHistory(member)).toMatchObject([{ id: keptId }]);
  });

  test('give the same progress figures as one tick', async () => {
    const getProgress = async ({ id, api }) => (await api.get(`/members/${id}/progress`).expect(200)).body;
    const expectedProgress = await getProgress(await createMemberWithTicks(tick.id));

    expect(await getProgress(await createMemberWithTicks(tick.id, randomUUID()))).toEqual(expectedProgress);
  });
});

test("a detailed log with the tick's id, as versions up to 0.2.1 send it, overwrites the tick", async () => {
  expect(await saveLogs(tick, { ...detailedLog, id: tick.id })).toMatchObject([
    { id: tick.id, exercises: SQUATS },
  ]);
});

test.each(tickCases)('a detailed log replaces only a tick: $title', async ({ log, isTick }) => {
  expect(await saveLogs(createTick(log), detailedLog)).toHaveLength(isTick ? 1 : 2);
});

test.each([
  ['date', { date: addLocalDays(TODAY, -1) }],
  ['contentId', { contentId: otherContentId }],
])('a tick with another %s is kept', async (_field, fields) => {
  expect(await saveLogs(createTick(fields), detailedLog)).toHaveLength(2);
});
