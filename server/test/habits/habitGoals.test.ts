import { expect, test } from 'vitest';
import { insertContentItem, insertProgramDay, insertWorkoutLog } from '../../dev/factories/training.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const { context, clock, createMember } = await startTestServer();

const DEFAULT_GOALS = { water_ml: 2000, sleep_min: 480, steps: 8000 };

const getDate = (dayOffset) => addLocalDays(TODAY, dayOffset);
const saveGoals = ({ id, api }, goals) => api.patch(`/members/${id}/habit-settings`).send({ goals });
const getAdherencePercent = async ({ id, api }) =>
  (await api.get(`/members/${id}/progress`)).body.adherencePercent;
const saveWater = ({ id, api }, dayOffset, value) =>
  api
    .put(`/members/${id}/habit-entries`)
    .send({ habitKey: 'water_ml', date: getDate(dayOffset), value, updatedAt: START_TIME });

/** 4 of 4 workouts and 2 of 6 water days: 60%. */
async function createMemberWithHistory() {
  const member = await createMember();
  const { id: contentId } = await insertContentItem(context);
  for (const date of [-1, -2, -3, -4].map(getDate)) {
    await insertProgramDay(context, { memberId: member.id, date, contentIds: [contentId] });
    await insertWorkoutLog(context, { memberId: member.id, date, contentId });
  }
  await Promise.all([saveWater(member, -1, 2000), saveWater(member, -2, 2000), saveWater(member, -3, 1500)]);
  return member;
}

test.each([3000, 1000])('adherence stays 60%% when the water goal changes from 2000 to %i', async (goal) => {
  const member = await createMemberWithHistory();

  await saveGoals(member, { water_ml: goal });

  expect(await getAdherencePercent(member)).toBe(60);
});

test('a changed water goal applies to today', async () => {
  const member = await createMemberWithHistory();
  await saveWater(member, 0, 1000);

  await saveGoals(member, { water_ml: 1000 });

  expect(await getAdherencePercent(member)).toBe(64);
});

test('the settings list the replaced goals with their last date', async () => {
  const member = await createMember();
  await saveGoals(member, { water_ml: 3000, steps: 9000 });
  clock.advance({ days: 2 });

  const { body } = await saveGoals(member, { sleep_min: 420 });

  expect(body).toMatchObject({
    goals: { water_ml: 3000, sleep_min: 420, steps: 9000 },
    earlierGoals: [
      { lastDate: getDate(-1), goals: DEFAULT_GOALS },
      { lastDate: getDate(1), goals: { water_ml: 3000, sleep_min: 480, steps: 9000 } },
    ],
  });
});

test('Today returns the goals of the requested date', async () => {
  const member = await createMember();
  await saveGoals(member, { steps: 12_000 });

  const { body } = await member.api.get(`/members/${member.id}/today`).query({ date: getDate(-1) });

  expect(body.habitGoals).toEqual(DEFAULT_GOALS);
});

test('a change replaces one whose effectiveFrom is after the local date', async () => {
  const member = await createMember();
  clock.advance({ days: 1 });
  await saveGoals(member, { steps: 12_000 });
  clock.setTime(START_TIME);

  const { body } = await saveGoals(member, { steps: 9000 });

  expect(body.goals.steps).toBe(9000);
});
