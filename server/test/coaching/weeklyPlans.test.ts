import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { insertCheckIn, insertMacroTarget, DEFAULT_TARGET } from '../../dev/factories/coaching.js';
import { insertContentItem, insertProgramDay } from '../../dev/factories/training.js';
import { subscriptions } from '../../src/db/schema/billing.js';
import { intakes } from '../../src/db/schema/members.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { listWeeklyPlans } from '../../src/services/coaching/weeklyPlans.js';
import { TOMORROW } from '../nutrition/fixtures.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { saveTarget } from './fixtures.js';
import { createBalancedRecipes, createPlanningMember } from './weeklyPlanFixtures.js';

const server = await startTestServer();
const { context, db, createMember, createStaff, listNotificationTitles } = server;
await createBalancedRecipes(server);
const lead = await createStaff('lead');

async function createDraftedMember(memberOptions = {}) {
  const fixture = await createPlanningMember(server, memberOptions);
  await fixture.runDraftJob();
  const firstMeal = (await fixture.getWeek(TOMORROW)).days[0].meals[0];
  return { ...fixture, plan: await fixture.getPlan(), firstMeal, firstRecipe: { id: firstMeal.recipeId } };
}

async function pauseDays(memberId, dayCount) {
  for (let offset = 1; offset <= dayCount; offset++) {
    await insertProgramDay(context, {
      memberId,
      date: addLocalDays(TODAY, offset),
      isPlanned: false,
      isPaused: true,
    });
  }
}

const endSubscription = (memberId) =>
  db
    .update(subscriptions)
    .set({ activeUntil: START_TIME, accessEndsAt: START_TIME })
    .where(eq(subscriptions.userId, memberId));

describe('the list', () => {
  test('a fresh draft is ready, with the counts of its week', async () => {
    const { plan, getWeek } = await createDraftedMember();

    const { groceryItemCount } = await getWeek(TOMORROW);
    expect(plan).toMatchObject({
      status: 'ready',
      blockers: [],
      meals: { from: TOMORROW, to: '2027-01-18', groceryItemCount },
    });
  });

  test("a coach cannot list another coach's members", async () => {
    const { coach } = await createDraftedMember();
    const otherCoach = await createStaff('coach');

    const { body } = await otherCoach.api.get('/weekly-plans').query({ coachId: coach.id });

    expect(body).toMatchObject({ plans: [], coaches: [], plannedAheadCount: 0 });
  });

  test("a lead lists one coach's members", async () => {
    const { coach, member } = await createDraftedMember();

    const { body } = await lead.api.get('/weekly-plans').query({ coachId: coach.id });

    expect(body.plans.map((plan) => plan.member.id)).toEqual([member.id]);
    expect(body.coaches.map(({ id }) => id)).toContain(coach.id);
  });

  test('a covering coach lists and publishes the covered members', async () => {
    const { startCover, getPlan, publishPlan } = await createDraftedMember();
    const cover = await startCover();

    expect(await publishPlan(await getPlan(cover), cover)).toBe('published');
  });

  test('the query count does not depend on the member count', async () => {
    const { coach } = await createDraftedMember();
    async function countQueries() {
      const spy = vi.spyOn(db.$client, 'query');
      await listWeeklyPlans(context, coach);
      const queryCount = spy.mock.calls.length;
      spy.mockRestore();
      return queryCount;
    }
    const singleMemberCount = await countQueries();
    await insertMacroTarget(context, (await createMember({ coachId: coach.id })).id);

    expect([singleMemberCount, await countQueries()]).toEqual([3, 3]);
  });
});

describe('a change after the list was read', () => {
  const changedInput = (input) => ({
    status: 'blocked',
    blockers: [{ reason: 'input_changed', input }],
    isDraftNeeded: true,
  });
  const blockedBy = (reason) => ({ status: 'blocked', blockers: [{ reason }], isDraftNeeded: false });

  test.each([
    [
      'a new target',
      ({ coach, path }) => saveTarget(coach, path, { ...DEFAULT_TARGET, kcal: 2059, carbsG: 271 }),
      changedInput('target'),
    ],
    [
      'a new exclusion',
      ({ updateIntake }) => updateIntake({ exclusions: ['dairy'] }),
      changedInput('intake'),
    ],
    [
      'a new life stage',
      ({ updateIntake }) => updateIntake({ lifeStage: 'perimenopause' }),
      changedInput('lifeStage'),
    ],
    [
      'a new cooking preference',
      ({ member, path }) =>
        member.api.patch(`${path}/cooking-preferences`).send({ weeknightMinutes: 15 }).expect(200),
      changedInput('cookingPreferences'),
    ],
    [
      'an edited recipe',
      ({ editRecipe, firstRecipe }) =>
        editRecipe(firstRecipe, {
          steps: [randomUUID()],
          servingMacros: { proteinG: 35, carbsG: 43, fatG: 11.5 },
        }),
      changedInput('recipes'),
    ],
    [
      'a recipe rated not_again',
      ({ member, path, firstRecipe }) =>
        member.api
          .put(`${path}/recipe-ratings/${firstRecipe.id}`)
          .send({ rating: 'not_again', updatedAt: START_TIME })
          .expect(200),
      changedInput('recipes'),
    ],
    [
      'a check-in',
      ({ member }) => insertCheckIn(context, { memberId: member.id, date: TODAY }),
      blockedBy('check_in_waiting'),
    ],
    [
      'a staff edit',
      ({ draftMeal, firstRecipe, firstMeal }) => draftMeal(firstRecipe, { ...firstMeal, servings: 3 }),
      blockedBy('edited'),
    ],
    ['a 3-day pause', ({ member }) => pauseDays(member.id, 3), blockedBy('partly_paused')],
    [
      'a 4-day pause',
      ({ member }) => pauseDays(member.id, 4),
      { status: 'paused', pausedRange: { from: TOMORROW, to: '2027-01-15' } },
    ],
    ['a lapse', ({ member }) => endSubscription(member.id), { status: 'lapsed' }],
  ])('%s prevents publication', async (_name, applyChange, expectedPlan) => {
    const fixture = await createDraftedMember();

    await applyChange(fixture);

    expect(await fixture.publishPlan(fixture.plan)).toBe('changed');
    expect(await fixture.getPlan()).toMatchObject(expectedPlan);
  });

  test('a draft whose first day has passed is not ready', async () => {
    const { plan, publishPlan } = await createDraftedMember();
    server.clock.setTime(new Date('2027-01-13T00:00:00Z'));

    expect(await publishPlan(plan)).toBe('changed');
  });
});

test('a draft that misses the target is not ready', async () => {
  const { member, runDraftJob, getPlan } = await createPlanningMember(server);
  await insertMacroTarget(context, member.id, { proteinG: 200, carbsG: 111, effectiveFrom: TODAY });

  await runDraftJob();

  expect((await getPlan()).blockers).toMatchObject([
    { reason: 'off_target', nutrient: 'proteinG', dayCount: 7 },
  ]);
});

describe('publication', () => {
  test('shows the meals to the member, and empties the list', async () => {
    const { plan, publishPlan, getDay, coach } = await createDraftedMember();

    await publishPlan(plan);

    expect((await getDay(TOMORROW)).meals).not.toEqual([]);
    expect((await coach.api.get('/weekly-plans')).body).toMatchObject({ plans: [], plannedAheadCount: 1 });
  });

  test('a repeated request notifies once', async () => {
    const { plan, publishPlan, member } = await createDraftedMember();

    const outcomes = [await publishPlan(plan), await publishPlan(plan)];

    expect(outcomes).toEqual(['published', 'already_published']);
    expect(await listNotificationTitles(member)).toEqual(['Your next week is ready']);
  });

  test('concurrent requests of two staff users notify once', async () => {
    const { plan, publishPlan, member } = await createDraftedMember();

    const outcomes = await Promise.all([publishPlan(plan), publishPlan(plan, lead)]);

    expect(outcomes.sort()).toEqual(['already_published', 'published']);
    expect(await listNotificationTitles(member)).toHaveLength(1);
  });

  test('an inaccessible member does not affect the others', async () => {
    const [own, other] = [await createDraftedMember(), await createDraftedMember()];
    const plans = [other, own].map(({ member, plan }) => ({ memberId: member.id, version: plan.version }));

    const { body } = await own.coach.api.post('/weekly-plans/publications').send({ plans });

    expect(body).toEqual([
      { memberId: other.member.id, outcome: 'unavailable' },
      { memberId: own.member.id, outcome: 'published' },
    ]);
  });
});

describe('an ending program', () => {
  const LAST_DATE = '2027-01-13';

  async function createTemplate(title, successorId) {
    const [templateId, item] = [randomUUID(), await insertContentItem(context, { title })];
    const days = [[item.id], [], [], [], [], [], []];
    await lead.api
      .put(`/program-templates/${templateId}`)
      .send({ title, description: '', days, successorId })
      .expect(204);
    return templateId;
  }

  async function createEndingProgram({ hasSuccessor = true } = {}) {
    const fixture = await createDraftedMember();
    const successorId = hasSuccessor ? await createTemplate('Level 2', null) : null;
    const templateId = await createTemplate('Level 1', successorId);
    await insertProgramDay(context, { memberId: fixture.member.id, date: LAST_DATE, templateId });
    return fixture;
  }

  test('its successor is published with the meals, in one notification', async () => {
    const { member, path, getPlan, publishPlan } = await createEndingProgram();

    await publishPlan(await getPlan());

    const { body } = await member.api.get(`${path}/schedule`).query({ from: '2027-01-14', to: '2027-01-14' });
    expect(body).toMatchObject([{ items: [{ title: 'Level 2' }] }]);
    expect(await listNotificationTitles(member)).toEqual(['Your next week is ready']);
  });

  test('a successor that the caller has not seen is not published', async () => {
    const { plan, publishPlan } = await createEndingProgram();

    expect(await publishPlan(plan)).toBe('changed');
  });

  test('it needs the coach without a successor', async () => {
    const { getPlan } = await createEndingProgram({ hasSuccessor: false });

    expect(await getPlan()).toMatchObject({
      blockers: [{ reason: 'no_successor' }],
      program: { lastDate: LAST_DATE },
    });
  });

  test('it needs the coach in pregnancy', async () => {
    const { member, getPlan } = await createEndingProgram();
    await db.update(intakes).set({ lifeStage: 'pregnant' }).where(eq(intakes.memberId, member.id));

    expect((await getPlan()).blockers).toContainEqual({ reason: 'program_in_pregnancy' });
  });

  test('it is not listed once staff have planned a later day', async () => {
    const { member, getPlan } = await createEndingProgram();
    await insertProgramDay(context, { memberId: member.id, date: '2027-01-15', isStaffEdited: true });

    expect((await getPlan()).program).toBeNull();
  });
});
