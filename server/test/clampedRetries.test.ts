import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, test } from 'vitest';
import { insertContentItem } from '../dev/factories/training.js';
import { getBuiltInExercise } from '../src/db/exerciseData.js';
import { clampUpdatedAt, deleteExpiredClampsJob } from '../src/services/clampedTimestamps.js';
import { getMember } from '../src/services/members.js';
import { createMemberWithTarget } from './nutrition/fixtures.js';
import { START_TIME, TODAY } from './support/fakeClock.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const { clock, context } = server;
const { id: contentId } = await insertContentItem(context);

const FUTURE_TIME = addMinutes(START_TIME, 5);
const DAYS_PATH = `days?from=${TODAY}&to=${TODAY}`;
const FOOD = { name: 'Yoghurt', grams: 200, proteinG: 20, carbsG: 30, fatG: 10 };
const COUNTED_HABIT = {
  title: 'Vegetables',
  kind: 'count',
  unit: 'servings',
  dailyGoal: 5,
  weekdays: [1],
  isStopped: false,
};

/** A member with a planned lunch, its grocery list, a counted habit and a cycle log. */
async function createFixture() {
  const { member, path, createRecipe, publishMeal } = await createMemberWithTarget(server);
  const { api } = member;
  const recipe = await createRecipe();
  await publishMeal(recipe);
  await api.put(`${path}/grocery-list`).send({ from: TODAY, to: TODAY }).expect(200);
  const habitId = randomUUID();
  await api.put(`${path}/custom-habits/${habitId}`).send(COUNTED_HABIT).expect(200);
  const { log: cycleLog } = (await api.put('/me/cycle-log').expect(200)).body;

  const toUrl = (resource) => (resource.startsWith('/') ? resource : `${path}/${resource}`);
  return {
    id: randomUUID(),
    recipeId: recipe.id,
    habitId,
    logId: cycleLog.id,
    readState: async (resource) => (await api.get(toUrl(resource)).expect(200)).body,
    async sendWrite({ method = 'put', resource, body }, updatedAt) {
      const { ok, text } = await api[method](toUrl(resource)).send({ ...body, updatedAt });
      expect(ok, text).toBe(true);
    },
  };
}

/** A write, and a later one of the same resource with `changes`. */
const createEditCase = (resource, body, changes, statePath = DAYS_PATH) => ({
  write: { resource, body },
  laterWrite: { resource, body: { ...body, ...changes } },
  statePath,
});

const createHabitCase = (habitKey, value, laterValue) =>
  createEditCase('habit-entries', { date: TODAY, habitKey, value }, { value: laterValue });

const createFoodCase = (id, changes) =>
  createEditCase(`food-logs/${id}`, { ...FOOD, date: TODAY, isDeleted: false }, changes);

const createGroceryCheck = (isChecked) => ({
  resource: 'grocery-list/checks',
  body: { name: 'millet', unit: 'g', isChecked },
});

const CASES = {
  'a food log, then its edit': ({ id }) => createFoodCase(id, { proteinG: 25 }),
  'a food log, then its deletion': ({ id }) => createFoodCase(id, { isDeleted: true }),
  'an eaten meal': ({ recipeId }) =>
    createEditCase(
      `eaten-meals/${TODAY}/lunch`,
      { ...FOOD, recipeId, servings: 1, isDeleted: false },
      { isDeleted: true },
    ),
  'an own food': ({ id }) =>
    createEditCase(
      `own-foods/${id}`,
      {
        kind: 'food',
        name: FOOD.name,
        items: [FOOD],
        portions: [],
        cookedGrams: null,
        servingCount: null,
        barcode: null,
        isStarred: false,
        isDeleted: false,
      },
      { isDeleted: true },
      'own-foods',
    ),
  'a meal adjustment': ({ recipeId }) =>
    createEditCase(
      `meals/${TODAY}/lunch/adjustment`,
      { status: 'skipped', recipeId, reducedServings: null },
      { status: 'eating_out' },
    ),
  'a recipe rating': ({ recipeId }) =>
    createEditCase(`recipe-ratings/${recipeId}`, { rating: 'love' }, { rating: null }, 'recipe-ratings'),
  'a grocery check': () => ({
    write: createGroceryCheck(true),
    laterWrite: createGroceryCheck(false),
    statePath: 'grocery-list',
  }),
  'a grocery reset': () => ({
    write: { method: 'post', resource: 'grocery-list/resets', body: {} },
    laterWrite: createGroceryCheck(true),
    statePath: 'grocery-list',
  }),
  'a manual grocery item': ({ id }) =>
    createEditCase(
      `grocery-list/items/${id}`,
      { name: 'Tea', isChecked: false, isDeleted: false },
      { isDeleted: true },
      'grocery-list',
    ),
  'a step count': () => createHabitCase('steps', 4000, 6000),
  'a weigh-in': () => createHabitCase('weight_kg', 70, null),
  'a water total': () => createHabitCase('water_ml', 500, 750),
  'a counted total': ({ habitId }) => createHabitCase(habitId, 2, 3),
  'a water addition': ({ id }) => ({
    write: { resource: `water-additions/${id}`, body: { date: TODAY, volumeMl: 250, isDeleted: false } },
    laterWrite: { resource: 'habit-entries', body: { date: TODAY, habitKey: 'water_ml', value: 750 } },
    statePath: DAYS_PATH,
  }),
  'a count addition': ({ id, habitId }) =>
    createEditCase(
      `count-additions/${id}`,
      { date: TODAY, habitKey: habitId, isDeleted: false },
      { isDeleted: true },
    ),
  'a measurement': () =>
    createEditCase('measurements', { date: TODAY, site: 'waist', value: 80 }, { value: 79 }, 'measurements'),
  'a cycle day': ({ logId }) =>
    createEditCase(
      '/me/cycle-log/days',
      { logId, date: TODAY, isPeriod: true, symptoms: [] },
      { isPeriod: false },
      '/me/cycle-log',
    ),
  'a pain report': ({ id }) =>
    createEditCase(
      `pain-reports/${id}`,
      {
        date: TODAY,
        exerciseId: getBuiltInExercise('gobletSquat').id,
        area: 'knee',
        note: '',
        isDeleted: false,
      },
      { isDeleted: true },
      'exercises',
    ),
  'a workout log': ({ id }) =>
    createEditCase(
      `workout-logs/${id}`,
      { date: TODAY, contentId, completedAt: START_TIME, rpe: 5, isDeleted: false },
      { rpe: 9 },
    ),
};

describe.each(Object.entries(CASES))('with a clamped updatedAt: %s', (_kind, createCase) => {
  /** Sends `write` with `FUTURE_TIME`, and advances the clock by a minute. */
  async function sendClampedWrite() {
    const fixture = await createFixture();
    const { write, laterWrite, statePath } = createCase(fixture);
    await fixture.sendWrite(write, FUTURE_TIME);
    clock.advance({ minutes: 1 });
    return { ...fixture, write, laterWrite, readState: () => fixture.readState(statePath) };
  }

  test.each([
    ['the clock that is ahead', addMinutes(FUTURE_TIME, 1)],
    ['a correct clock', addMinutes(START_TIME, 1)],
  ])('is overwritten by a later write from %s', async (_clock, updatedAt) => {
    const { sendWrite, readState, laterWrite } = await sendClampedWrite();
    const previousState = await readState();

    await sendWrite(laterWrite, updatedAt);

    expect(await readState()).not.toEqual(previousState);
  });

  test.each([
    ['before', addMinutes(FUTURE_TIME, -1)],
    ['after', addMinutes(FUTURE_TIME, 1)],
  ])(
    'does not overwrite a later write when retried %s server time reaches its updatedAt',
    async (_order, retryTime) => {
      const { sendWrite, readState, write, laterWrite } = await sendClampedWrite();
      await sendWrite(laterWrite, clock.now());
      const expectedState = await readState();
      clock.setTime(retryTime);

      await sendWrite(write, FUTURE_TIME);

      expect(await readState()).toEqual(expectedState);
    },
  );
});

describe('clampUpdatedAt', () => {
  const clampFor = async ({ id }, sentUpdatedAt) =>
    clampUpdatedAt(context, await getMember(context, id), sentUpdatedAt);

  async function createMemberWithClamp(sentUpdatedAt = FUTURE_TIME) {
    const member = await server.createMember();
    await clampFor(member, sentUpdatedAt);
    clock.advance({ minutes: 1 });
    return member;
  }

  test('keeps a past sentUpdatedAt that precedes a clamped one', async () => {
    const sentUpdatedAt = addMinutes(START_TIME, -1);

    expect(await clampFor(await createMemberWithClamp(), sentUpdatedAt)).toEqual(sentUpdatedAt);
  });

  test('ignores the clamp of another member', async () => {
    await createMemberWithClamp();

    expect(await clampFor(await server.createMember(), FUTURE_TIME)).toEqual(clock.now());
  });

  test('finds a clamp after an earlier sentUpdatedAt was clamped', async () => {
    const member = await createMemberWithClamp();
    await clampFor(member, addMinutes(FUTURE_TIME, -1));
    clock.setTime(FUTURE_TIME);

    expect(await clampFor(member, FUTURE_TIME)).toEqual(START_TIME);
  });

  test('runs no query for a past sentUpdatedAt that follows every clamped one', async () => {
    const member = await getMember(context, (await createMemberWithClamp()).id);
    clock.advance({ hours: 1 });

    expect(await clampUpdatedAt({ clock, db: null }, member, clock.now())).toEqual(clock.now());
  });

  test.each([
    ['finds', 89, START_TIME],
    ['no longer finds', 91, FUTURE_TIME],
  ])('%s a clamp when deleteExpiredClampsJob runs after %i days', async (_result, dayCount, expectedTime) => {
    const member = await createMemberWithClamp();
    clock.setTime(addDays(START_TIME, dayCount));

    await deleteExpiredClampsJob.run(context);

    expect(await clampFor(member, FUTURE_TIME)).toEqual(expectedTime);
  });
});
