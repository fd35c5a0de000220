import { expect, test } from 'vitest';
import { insertContentItem, insertProgramDay } from '../../dev/factories/training.js';
import { accessGaps } from '../../src/db/schema/billing.js';
import { habitEntries, habitGoals } from '../../src/db/schema/habits.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const { context, db, createMember, createCoachedMember } = await startTestServer();
const workout = await insertContentItem(context);
const YESTERDAY = addLocalDays(TODAY, -1);

const insertPausedDay = (memberId) =>
  insertProgramDay(context, { memberId, date: YESTERDAY, contentIds: [], isPaused: true });
const insertAccessGap = (memberId) =>
  db.insert(accessGaps).values({ memberId, firstDate: YESTERDAY, lastDate: YESTERDAY });
const insertHigherGoal = (memberId) =>
  db.insert(habitGoals).values({ memberId, habitKey: 'water_ml', dailyGoal: 5000, effectiveFrom: YESTERDAY });

/** A missed workout and 1 water goal day of 6 due days: 1 of 7, or 14%. */
async function insertWeek(memberId) {
  await insertProgramDay(context, { memberId, date: addLocalDays(TODAY, -2), contentIds: [workout.id] });
  await db.insert(habitEntries).values({
    memberId,
    date: YESTERDAY,
    habitKey: 'water_ml',
    source: 'manual',
    value: 4000,
    updatedAt: START_TIME,
  });
}

test.each([
  ['a paused day', insertPausedDay],
  ['an access gap', insertAccessGap],
  ['a water goal', insertHigherGoal],
])('%s changes the adherence of only its own member', async (_, insertRow) => {
  const { coach, member } = await createCoachedMember();
  const otherMember = await createMember({ coachId: coach.id });
  await Promise.all([insertWeek(member.id), insertWeek(otherMember.id)]);
  await insertRow(member.id);

  const { body: roster } = await coach.api.get('/roster');

  const percents = Object.fromEntries(roster.map(({ id, adherencePercent }) => [id, adherencePercent]));
  expect(percents).toEqual({ [member.id]: 0, [otherMember.id]: 14 });
});
