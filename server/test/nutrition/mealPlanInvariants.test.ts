import fc from 'fast-check';
import { expect, test } from 'vitest';
import { recipes } from '../../src/db/schema/nutrition.js';
import { addLocalDays, toLocalDate } from '../../src/domain/dates.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { createIngredient, createMemberWithTarget } from './fixtures.js';

const server = await startTestServer();

const SEED = 12;
const TAGS = ['peanut', 'soy', 'gluten'];
const SLOTS = ['lunch', 'dinner'];
const RECIPE_COUNT = 6;

const getToday = () => toLocalDate(server.clock.now(), 'UTC');
const getDate = (dayOffset) => addLocalDays(getToday(), dayOffset);

/** Each action resolves to its last response, or to undefined when it has nothing to act on. */
const ACTIONS = {
  editIntake: (plan, { tags }) => plan.updateIntake({ exclusions: tags }),
  async editRecipe(plan, { recipeIndex, tags, carbsG }) {
    await plan.editRecipe(plan.library[recipeIndex], {
      exclusionTags: tags,
      ingredients: [createIngredient('millet', carbsG)],
      servingMacros: { proteinG: 30, carbsG, fatG: 12 },
    });
  },
  draftMeal: (plan, { recipeIndex, dayOffset, slot }) =>
    plan.draftMeal(plan.library[recipeIndex], { date: getDate(dayOffset), slot }),
  draftWeek: async ({ coach, path, getDraftVersion }) =>
    coach.api.post(`${path}/meal-plan/draft`).send({ from: getToday(), version: await getDraftVersion() }),
  publishWeek: (plan) => plan.publishWeek(),
  async swapMeal({ member, path }, { dayOffset, slot }) {
    const mealPath = `${path}/meals/${getDate(dayOffset)}/${slot}`;
    const option = (await member.api.get(`${mealPath}/swap-options`)).body.options?.[0];
    return option && member.api.put(mealPath).send(option);
  },
  async toggleEaten({ member, path, getDay }, { slot }) {
    const { date, meals, foodLogs } = await getDay(getToday());
    const meal = meals.find((other) => other.slot === slot);
    const isDeleted = foodLogs.some(({ plannedSlot }) => plannedSlot === slot);
    const fields = { name: meal?.title, isDeleted, updatedAt: server.clock.now() };
    return meal && member.api.put(`${path}/eaten-meals/${date}/${slot}`).send({ ...meal, ...fields });
  },
  runJobs: async () => void (await server.runJobs()),
};

const actionArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(ACTIONS)),
  tags: fc.subarray(TAGS, { maxLength: 2 }),
  recipeIndex: fc.nat(RECIPE_COUNT - 1),
  carbsG: fc.integer({ min: 20, max: 110 }),
  dayOffset: fc.nat(2),
  slot: fc.constantFrom(...SLOTS),
});

/** The actions of one step run concurrently. The clock then advances by `hours`. */
const stepArbitrary = fc.record({
  actions: fc.uniqueArray(actionArbitrary, { minLength: 1, maxLength: 4, selector: ({ name }) => name }),
  hours: fc.constantFrom(0, 0, 1, 13),
});

async function createPublishedPlan() {
  server.clock.setTime(START_TIME);
  await server.db.update(recipes).set({ isArchived: true });
  const plan = await createMemberWithTarget(server);
  const library = await Promise.all(
    Array.from({ length: RECIPE_COUNT }, (_, index) =>
      plan.createRecipe({ slots: SLOTS, exclusionTags: TAGS.slice(index, index + 1) }),
    ),
  );
  await ACTIONS.draftWeek(plan);
  await plan.publishWeek();
  return { ...plan, library };
}

/** Computed from the stored tags and exclusions, without the server's rules. */
async function listConflictingIds({ member, path }) {
  const { exclusions } = (await member.api.get(`${path}/intake`)).body;
  const rows = await server.db.select().from(recipes);
  return rows
    .filter(({ exclusionTags }) => exclusionTags.some((tag) => exclusions.includes(tag)))
    .map(({ id }) => id);
}

/** Every uneaten meal or option that a read shows without a flag. */
async function listUnflaggedMeals({ coach, member, path, getWeek }) {
  const date = getToday();
  const [days, today, swaps, options, week] = await Promise.all([
    member.api.get(`${path}/days`).query({ from: TODAY, to: getDate(6) }),
    member.api.get(`${path}/today`).query({ date }),
    member.api.get(`${path}/meals/${date}/dinner/swap-options`),
    coach.api.get(`${path}/meal-plan/draft/${date}/lunch/options`),
    getWeek(date),
  ]);
  return [
    ...[...days.body, today.body.day, ...week.days].flatMap(({ meals }) => meals),
    ...(swaps.body.options ?? []),
    ...options.body,
  ].filter(({ isFlagged, isEaten }) => !isFlagged && !isEaten);
}

async function getDaySnapshot({ member, path, getDay, getWeek }, date) {
  const [{ meals, foodLogs }, week] = await Promise.all([getDay(date), getWeek(date)]);
  const getRecipe = async ({ recipeId, recipeRevisionId: revisionId }) =>
    (await member.api.get(`${path}/recipes/${recipeId}`).query({ revisionId }).expect(200)).body;
  return {
    // batchCandidates include later meals, which may still change. pictureId is the recipe's current picture.
    meals: meals.map(({ isFlagged, batchCandidates, pictureId, ...figures }) => figures),
    recipes: (await Promise.all(meals.map(getRecipe))).map(({ pictureId, ...recipe }) => recipe),
    foodLogs: foodLogs.map(({ pictureId, ...log }) => log),
    staffTotals: week.days[0].totals,
  };
}

test('no read shows an unflagged conflict, and no past day changes', { timeout: 180_000 }, async () => {
  let conflictStepCount = 0;
  let pastDayCount = 0;

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 14, maxLength: 14 }), async (steps) => {
      const plan = await createPublishedPlan();
      const figuresByPastDate = new Map();
      let previousIds = [];

      for (const { actions, hours } of steps) {
        const [concurrentlyReadMeals, ...responses] = await Promise.all([
          listUnflaggedMeals(plan),
          ...actions.map((action) => ACTIONS[action.name](plan, action)),
        ]);
        const conflictingIds = await listConflictingIds(plan);
        const lastingIds = conflictingIds.filter((id) => previousIds.includes(id));
        const unflaggedMeals = await listUnflaggedMeals(plan);

        expect(responses.filter((response) => response?.status >= 500)).toEqual([]);
        expect(concurrentlyReadMeals.filter(({ recipeId }) => lastingIds.includes(recipeId))).toEqual([]);
        expect(unflaggedMeals.filter(({ recipeId }) => conflictingIds.includes(recipeId))).toEqual([]);

        if (plan.library.some(({ id }) => conflictingIds.includes(id))) conflictStepCount += 1;
        previousIds = conflictingIds;
        const date = getToday();
        server.clock.advance({ hours });
        if (getToday() > date) figuresByPastDate.set(date, await getDaySnapshot(plan, date));
      }

      await server.runJobs();
      for (const [date, figures] of figuresByPastDate)
        expect(await getDaySnapshot(plan, date)).toEqual(figures);
      pastDayCount += figuresByPastDate.size;
    }),
    // Concurrent steps do not replay in one order, so shrinking would be unreliable.
    { seed: SEED, numRuns: 8, endOnFailure: true },
  );

  expect(conflictStepCount).toBeGreaterThan(20);
  expect(pastDayCount).toBeGreaterThan(8);
});
