import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { DEV_PASSWORD } from '../../dev/factories/accounts.js';
import { customHabits } from '../../src/db/schema/habits.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { MAX_ACTIVE_CUSTOM_HABITS } from '../../src/domain/habits/customHabits.js';
import { downloadExport } from '../settings/downloadExport.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const { clock, db, createMember, createStaff } = await startTestServer();

const SCHEDULE = { dailyGoal: 5, weekdays: [1, 3, 5], isStopped: false };
const VEGETABLES = { title: 'Vegetables', kind: 'count', unit: 'servings', ...SCHEDULE };

/** Creates a habit, or edits the one whose `id` and `version` are in `fields`. */
async function saveHabit(member, { id = randomUUID(), ...fields } = {}, actor = member) {
  const path = `/members/${member.id}/custom-habits/${id}`;
  return (await actor.api.put(path).send({ ...VEGETABLES, ...fields })).body;
}
const saveEntry = ({ id, api }, habitKey, value) =>
  api.put(`/members/${id}/habit-entries`).send({ habitKey, date: TODAY, value, updatedAt: START_TIME });
const saveAddition = ({ id, api }, habitKey, { additionId = randomUUID(), isDeleted = false } = {}) =>
  api
    .put(`/members/${id}/count-additions/${additionId}`)
    .send({ habitKey, date: TODAY, isDeleted, updatedAt: START_TIME });
const listEntries = async ({ id, api }) =>
  (await api.get(`/members/${id}/habit-entries`).query({ from: TODAY, to: TODAY })).body;
const getSettings = async ({ id, api }) => (await api.get(`/members/${id}/habit-settings`)).body;
const getToday = async ({ id, api }) => (await api.get(`/members/${id}/today`).query({ date: TODAY })).body;
const listNotifications = async ({ api }) => (await api.get('/me/notifications')).body.items;

async function createCoachedMember() {
  const coach = await createStaff('coach');
  return { coach, member: await createMember({ coachId: coach.id }) };
}

describe('saving a habit', () => {
  test("an assigned habit is in the member's Today summary", async () => {
    const { coach, member } = await createCoachedMember();

    await saveHabit(member, {}, coach);

    expect((await getToday(member)).customHabits).toMatchObject([{ ...VEGETABLES, isAssigned: true }]);
  });

  test('a repeated assignment sends one notification, without the title', async () => {
    const { coach, member } = await createCoachedMember();
    const id = randomUUID();

    await saveHabit(member, { id }, coach);
    await saveHabit(member, { id }, coach);

    const notifications = await listNotifications(member);
    expect(notifications).toMatchObject([{ target: { kind: 'habit', habitKey: id } }]);
    expect(JSON.stringify(notifications)).not.toContain(VEGETABLES.title);
  });

  test('a yes_no habit has the goal 1 and no unit', async () => {
    expect(await saveHabit(await createMember(), { kind: 'yes_no' })).toMatchObject({
      dailyGoal: 1,
      unit: '',
    });
  });

  test('sorts and deduplicates weekdays', async () => {
    expect((await saveHabit(await createMember(), { weekdays: [5, 0, 5] })).weekdays).toEqual([0, 5]);
  });

  test.each([{ dailyGoal: 3 }, { weekdays: [2] }, { isStopped: true }])(
    'the change %o keeps the schedule of earlier dates',
    async (change) => {
      const member = await createMember();
      const habit = await saveHabit(member);
      clock.advance({ days: 2 });

      const { schedules } = await saveHabit(member, { ...habit, ...change });

      expect(schedules).toEqual([
        { effectiveFrom: TODAY, ...SCHEDULE },
        { effectiveFrom: addLocalDays(TODAY, 2), ...SCHEDULE, ...change },
      ]);
    },
  );

  test('a stopped habit is in the settings and not in the Today summary', async () => {
    const member = await createMember();

    await saveHabit(member, { ...(await saveHabit(member)), isStopped: true });

    expect((await getSettings(member)).customHabits).toHaveLength(1);
    expect((await getToday(member)).customHabits).toEqual([]);
  });

  test('adds no earlier goals to the built-in habits', async () => {
    const member = await createMember();

    await saveHabit(member);

    expect((await getSettings(member)).earlierGoals).toEqual([]);
  });

  test('refuses a stale version', async () => {
    const { coach, member } = await createCoachedMember();
    const habit = await saveHabit(member);
    await saveHabit(member, { ...habit, dailyGoal: 3 }, coach);

    expect((await saveHabit(member, { ...habit, title: 'Greens' })).code).toBe('edit_conflict');
  });

  test('refuses a change of kind', async () => {
    const member = await createMember();
    const habit = await saveHabit(member);

    expect((await saveHabit(member, { ...habit, kind: 'yes_no' })).code).toBe('invalid_request');
  });

  test("refuses the id of another member's habit", async () => {
    const { id } = await saveHabit(await createMember());

    expect((await saveHabit(await createMember(), { id })).code).toBe('not_found');
  });

  test('concurrent creates stop at MAX_ACTIVE_CUSTOM_HABITS, which excludes stopped habits', async () => {
    const member = await createMember();
    await saveHabit(member, { isStopped: true });

    const results = await Promise.all(
      Array.from({ length: MAX_ACTIVE_CUSTOM_HABITS + 1 }, () => saveHabit(member)),
    );

    expect(results.flatMap(({ code }) => code ?? [])).toEqual(['habit_limit_reached']);
  });
});

describe('additions', () => {
  test('concurrent additions all count on top of the entered total', async () => {
    const member = await createMember();
    const { id } = await saveHabit(member);
    await saveEntry(member, id, 2);

    await Promise.all([saveAddition(member, id), saveAddition(member, id)]);

    expect(await listEntries(member)).toMatchObject([{ value: 4 }]);
  });

  test('an undo removes only its own addition', async () => {
    const member = await createMember();
    const { id } = await saveHabit(member);
    const additionId = randomUUID();
    await saveAddition(member, id, { additionId });
    await saveAddition(member, id);

    await saveAddition(member, id, { additionId, isDeleted: true });

    expect(await listEntries(member)).toMatchObject([{ value: 1 }]);
  });

  test('the total stops at the maximum count', async () => {
    const member = await createMember();
    const { id } = await saveHabit(member);
    await saveEntry(member, id, 999);

    expect((await saveAddition(member, id)).body.value).toBe(999);
  });

  test('refuses a yes_no habit', async () => {
    const member = await createMember();
    const { id } = await saveHabit(member, { kind: 'yes_no' });

    expect((await saveAddition(member, id)).body.code).toBe('invalid_request');
  });

  test("refuses the key of another member's habit", async () => {
    const { id } = await saveHabit(await createMember());

    expect((await saveAddition(await createMember(), id)).body.code).toBe('not_found');
  });
});

describe('entries', () => {
  test('an entry that arrives after its habit was stopped is stored', async () => {
    const member = await createMember();
    const { id } = await saveHabit(member, { ...(await saveHabit(member)), isStopped: true });

    await saveEntry(member, id, 4);

    expect(await listEntries(member)).toMatchObject([{ habitKey: id, value: 4, source: 'manual' }]);
  });

  test("refuses the key of another member's habit", async () => {
    const { id } = await saveHabit(await createMember());

    expect((await saveEntry(await createMember(), id, 1)).body.code).toBe('not_found');
  });

  test('refuses a value above 1 for a yes_no habit', async () => {
    const member = await createMember();
    const { id } = await saveHabit(member, { kind: 'yes_no' });

    expect((await saveEntry(member, id, 2)).body.code).toBe('invalid_request');
  });

  test('an entry leaves the progress summary unchanged', async () => {
    const member = await createMember();
    const getProgress = async () => (await member.api.get(`/members/${member.id}/progress`)).body;
    await saveEntry(member, 'water_ml', 2000);
    const expectedProgress = await getProgress();

    await saveEntry(member, (await saveHabit(member)).id, 5);

    expect(await getProgress()).toEqual(expectedProgress);
  });

  test("the member's latest log names the habit", async () => {
    const { coach, member } = await createCoachedMember();

    await saveEntry(member, (await saveHabit(member)).id, 5);

    const { body } = await coach.api.get(`/members/${member.id}/overview`);
    expect(body.latestLog).toEqual({ kind: 'custom_habit', daysAgo: 0, name: 'Vegetables' });
  });
});

test("the export has the habit, its schedule, and its entries with the habit's title", async () => {
  const member = await createMember();
  await saveEntry(member, (await saveHabit(member)).id, 4);

  const { readRows } = await downloadExport(member);

  expect(readRows('custom_habits')).toMatchObject([{ title: 'Vegetables', unit: 'servings' }]);
  expect(readRows('habit_goals')).toMatchObject([{ weekdays: '[1,3,5]' }]);
  expect(readRows('habit_entries')).toMatchObject([{ title: 'Vegetables', value: '4' }]);
});

test('deleting the account deletes its habits', async () => {
  const member = await createMember();
  const { id } = await saveHabit(member);

  await member.api.post('/me/deletion').send({ password: DEV_PASSWORD, shouldErasePosts: false }).expect(204);

  expect(await db.$count(customHabits, eq(customHabits.id, id))).toBe(0);
});

describe('reminders', () => {
  const saveReminder = ({ id, api }, habitKey) =>
    api
      .patch(`/members/${id}/habit-settings`)
      .send({ reminder: { habitKey, time: '07:00', isEnabled: true } });

  test('a reminder hides the title by default', async () => {
    const member = await createMember();
    const { id } = await saveHabit(member);

    const { body } = await saveReminder(member, id);

    expect(body.reminders.at(-1)).toEqual({
      habitKey: id,
      time: '07:00',
      isEnabled: true,
      isNameShown: false,
    });
  });

  test('refuses an unknown habitKey', async () => {
    expect((await saveReminder(await createMember(), randomUUID())).body.code).toBe('not_found');
  });
});
