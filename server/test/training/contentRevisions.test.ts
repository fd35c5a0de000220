import { beforeEach, expect, test } from 'vitest';
import { insertContentItem, insertProgramDay, insertWorkoutLog } from '../../dev/factories/training.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const { context, clock, createMember, createStaff } = await startTestServer();
const lead = await createStaff('lead');

const WORKOUT_DETAILS = { type: 'workout', workoutStyle: 'strength', title: 'Legs', durationMin: 35 };
const MEDITATION_DETAILS = { type: 'meditation', workoutStyle: null, title: 'Body scan', durationMin: 10 };

let member;
let contentId;
beforeEach(async () => {
  member = await createMember();
  contentId = (await insertContentItem(context, { ...WORKOUT_DETAILS, exercises: [] })).id;
});

const getDate = (dayOffset) => addLocalDays(TODAY, dayOffset);
const getResource = async (resource, query = {}) =>
  (await member.api.get(`/members/${member.id}/${resource}`).query(query).expect(200)).body;
const planDay = (dayOffset) =>
  insertProgramDay(context, { memberId: member.id, date: getDate(dayOffset), contentIds: [contentId] });
const logItem = (dayOffset) =>
  insertWorkoutLog(context, { memberId: member.id, date: getDate(dayOffset), contentId });

async function completeDay(dayOffset) {
  await planDay(dayOffset);
  await logItem(dayOffset);
}

async function editItem(details) {
  const { body: item } = await lead.api.get(`/content-items/${contentId}`);
  await lead.api
    .put(`/content-items/${contentId}`)
    .send({ ...item, ...details })
    .expect(200);
}

test('a streak that includes today survives the change of its workout to a meditation', async () => {
  await Promise.all([-2, -1, 0].map(completeDay));

  await editItem(MEDITATION_DETAILS);

  expect(await getResource('progress')).toMatchObject({
    streak: { current: 3, best: 3 },
    workoutDayCount: 3,
  });
});

test('a skipped meditation does not become a missed workout', async () => {
  await editItem(MEDITATION_DETAILS);
  await Promise.all([-1, 0, 1].map(planDay));
  clock.advance({ days: 1 });

  await editItem(WORKOUT_DETAILS);

  const days = await getResource('workout-days', { from: getDate(-1), to: getDate(1) });
  expect(days.map(({ status }) => status)).toEqual(['missed', 'rest', 'scheduled']);
});

test('the history keeps the type and title of each log', async () => {
  await logItem(-1);
  await editItem(MEDITATION_DETAILS);
  await logItem(1);

  const { items } = await getResource('workout-logs');

  expect(items).toMatchObject([
    { type: 'meditation', title: 'Body scan' },
    { type: 'workout', workoutStyle: 'strength', title: 'Legs' },
  ]);
});

test('a log that arrives after the edit keeps the type of its date', async () => {
  await editItem(MEDITATION_DETAILS);

  await completeDay(-1);

  expect((await getResource('progress')).streak.current).toBe(1);
});

test('an edit applies from today, not to a past day', async () => {
  await Promise.all([-1, 0].map(planDay));

  await editItem(MEDITATION_DETAILS);

  const days = await getResource('days', { from: getDate(-1), to: TODAY });
  expect(days.map(({ program }) => program.items)).toMatchObject([[WORKOUT_DETAILS], [MEDITATION_DETAILS]]);
});

test("a day is past once it has ended in the member's time zone", async () => {
  member = await createMember({ timezone: 'Pacific/Auckland' });
  await planDay(0);

  await editItem(MEDITATION_DETAILS);

  const [day] = await getResource('days', { from: TODAY, to: TODAY });
  expect(day.program.items).toMatchObject([WORKOUT_DETAILS]);
});
