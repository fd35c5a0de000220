import { describe, expect, test } from 'vitest';
import { listDates } from '../../src/domain/dates.js';
import { listPlannedMeals } from '../../src/services/nutrition/plannedMeals.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { createMemberWithTarget, TOMORROW } from './fixtures.js';

const server = await startTestServer();

/** A member with a 500 kcal lunch published for today, and a second recipe of the same calories. */
async function createPlannedLunch() {
  const plan = await createMemberWithTarget(server);
  const [lunch, other] = [await plan.createRecipe(), await plan.createRecipe()];
  await plan.publishMeal(lunch);
  return {
    ...plan,
    lunch,
    other,
    archiveRecipe: ({ id }) => plan.coach.api.patch(`/recipes/${id}`).send({ isArchived: true }).expect(200),
    swapToRecipe: ({ id }) =>
      plan.member.api
        .put(`${plan.path}/meals/${TODAY}/lunch`)
        .send({ recipeId: id, servings: 1 })
        .expect(200),
    postPlanAction: (action, body) => plan.coach.api.post(`${plan.path}/meal-plan/${action}`).send(body),
    putLunch: (body) => plan.coach.api.put(`${plan.path}/meal-plan/draft/${TODAY}/lunch`).send(body),
  };
}

describe('a draft for January 20 to 26', () => {
  const RANGE = { from: '2027-01-20', to: '2027-01-26' };

  async function createLaterDraft() {
    const plan = await createMemberWithTarget(server);
    const recipe = await plan.createRecipe();
    for (const date of listDates(RANGE)) await plan.draftMeal(recipe, { date });
    return plan;
  }

  test('is reported whole by the week from January 15', async () => {
    const plan = await createLaterDraft();

    expect((await plan.getWeek('2027-01-15')).draft).toMatchObject(RANGE);
  });

  test('is published whole from the week from January 15', async () => {
    const { coach, member, path, getWeek } = await createLaterDraft();
    const { version } = (await getWeek('2027-01-15')).draft;

    await coach.api.post(`${path}/meal-plan/publication`).send({ version });

    expect(await listPlannedMeals(server.context, member.id, RANGE)).toHaveLength(7);
  });

  test('is announced with a link to January 20', async () => {
    const plan = await createLaterDraft();

    await plan.publishWeek();

    expect(await server.listSentNotifications(plan.member.id)).toMatchObject([
      { target: { kind: 'meals', date: '2027-01-20' } },
    ]);
  });

  test('is discarded whole', async () => {
    const { coach, path, getWeek, getDraftVersion } = await createLaterDraft();

    await coach.api.delete(`${path}/meal-plan/draft`).query({ version: await getDraftVersion() });

    expect((await getWeek()).draft).toBeNull();
  });
});

test.each([
  ['the first planned day', TOMORROW, { kind: 'meals', date: TOMORROW }],
  ['the targets while nothing else is planned', undefined, { kind: 'macro_targets' }],
])('"Your plan is ready" links to %s', async (_description, date, expectedTarget) => {
  const plan = await createMemberWithTarget(server, { status: 'onboarding' });
  if (date) await plan.publishMeal(await plan.createRecipe(), { date });

  await plan.coach.api.put(`${plan.path}/plan-confirmation`);

  expect(await server.listSentNotifications(plan.member.id)).toContainEqual(
    expect.objectContaining({ title: 'Your plan is ready', target: expectedTarget }),
  );
});

describe('an archived recipe', () => {
  test('is left out of a copy, and named', async () => {
    const plan = await createPlannedLunch();
    await plan.publishMeal(plan.other, { slot: 'dinner' });
    await plan.archiveRecipe(plan.lunch);

    const { body } = await plan.postPlanAction('copies', {
      source: { from: TODAY, to: TODAY },
      startDates: [TOMORROW],
    });

    expect(body.omittedTitles).toEqual([plan.lunch.title]);
    expect((await plan.getWeek()).days[1].meals).toMatchObject([{ recipeId: plan.other.id }]);
  });

  test('blocks a draft that added it before it was archived', async () => {
    const plan = await createPlannedLunch();
    await plan.draftMeal(plan.other);
    await plan.archiveRecipe(plan.other);

    expect((await plan.publishWeek()).body.code).toBe('meal_plan_conflict');
  });

  test('can change its portion where it is already published', async () => {
    const plan = await createPlannedLunch();
    await plan.archiveRecipe(plan.lunch);

    await plan.publishMeal(plan.lunch, { servings: 1.5 });

    expect((await plan.getDay()).meals).toMatchObject([{ recipeId: plan.lunch.id, servings: 1.5 }]);
  });
});

describe('a swap after drafting', () => {
  test('survives the publication of a portion change, at the drafted calories', async () => {
    const plan = await createPlannedLunch();
    await plan.draftMeal(plan.lunch, { servings: 1.5 });
    await plan.swapToRecipe(plan.other);

    await plan.publishWeek();

    expect((await plan.getDay()).meals).toMatchObject([{ recipeId: plan.other.id, servings: 1.5 }]);
  });

  test('makes a publication of the earlier version an edit conflict', async () => {
    const plan = await createPlannedLunch();
    await plan.draftMeal(await plan.createRecipe());
    const version = await plan.getDraftVersion();
    await plan.swapToRecipe(plan.other);

    expect((await plan.postPlanAction('publication', { version })).body.code).toBe('edit_conflict');
  });

  test('is named when the draft would replace it with another recipe', async () => {
    const plan = await createPlannedLunch();
    await plan.draftMeal(await plan.createRecipe());

    await plan.swapToRecipe(plan.other);

    expect((await plan.getWeek()).draft.changes).toMatchObject([{ replacedSwapTitle: plan.other.title }]);
  });
});

describe('two editors of one draft', () => {
  test('a stale save of a slot is an edit conflict', async () => {
    const plan = await createPlannedLunch();
    const version = await plan.getMealVersion(TODAY, 'lunch');
    await plan.draftMeal(plan.other);

    const { body } = await plan.putLunch({ recipeId: plan.lunch.id, servings: 2, version });

    expect(body.code).toBe('edit_conflict');
  });

  test('a repeated save of a slot succeeds', async () => {
    const plan = await createPlannedLunch();
    const save = { recipeId: plan.lunch.id, servings: 2, version: await plan.getMealVersion(TODAY, 'lunch') };
    await plan.putLunch(save);

    expect((await plan.putLunch(save)).status).toBe(204);
  });

  test('a save of another slot does not conflict', async () => {
    const plan = await createPlannedLunch();
    const version = await plan.getMealVersion(TODAY, 'lunch');
    await plan.draftMeal(plan.other, { slot: 'dinner' });

    expect((await plan.putLunch({ recipeId: plan.lunch.id, servings: 2, version })).status).toBe(204);
  });

  test.each([
    ['publication', {}],
    ['draft', { from: TODAY }],
    ['copies', { source: { from: TODAY, to: TODAY }, startDates: [TOMORROW] }],
  ])('a stale post to %s is an edit conflict', async (action, body) => {
    const plan = await createPlannedLunch();
    await plan.draftMeal(plan.other);
    const version = await plan.getDraftVersion();
    await plan.draftMeal(plan.lunch, { date: TOMORROW });

    expect((await plan.postPlanAction(action, { ...body, version })).body.code).toBe('edit_conflict');
  });

  test('a stale discard is an edit conflict', async () => {
    const plan = await createPlannedLunch();
    await plan.draftMeal(plan.other);
    const version = await plan.getDraftVersion();
    await plan.draftMeal(plan.lunch, { date: TOMORROW });

    const { body } = await plan.coach.api.delete(`${plan.path}/meal-plan/draft`).query({ version });

    expect(body.code).toBe('edit_conflict');
  });
});

describe('a request that is repeated after a lost response', () => {
  async function sendRequestTwice(plan, action, fields = {}) {
    const body = { ...fields, version: await plan.getDraftVersion() };
    const first = await plan.postPlanAction(action, body);
    return { first, repeat: await plan.postPlanAction(action, body) };
  }

  test('succeeds for a publication, without a second notification', async () => {
    const plan = await createPlannedLunch();
    await plan.draftMeal(plan.other);
    const earlierTitles = await server.listNotificationTitles(plan.member);

    const { repeat } = await sendRequestTwice(plan, 'publication');

    expect(repeat.status).toBe(204);
    expect(await server.listNotificationTitles(plan.member)).toHaveLength(earlierTitles.length + 1);
  });

  test('returns the same drafted week', async () => {
    const { first, repeat } = await sendRequestTwice(await createPlannedLunch(), 'draft', { from: TODAY });

    expect(repeat.body.draft.version).toBe(first.body.draft.version);
  });

  test('names the same recipes that a copy omitted', async () => {
    const plan = await createPlannedLunch();
    await plan.archiveRecipe(plan.lunch);
    const copy = { source: { from: TODAY, to: TODAY }, startDates: [TOMORROW] };

    const { repeat } = await sendRequestTwice(plan, 'copies', copy);

    expect(repeat.body).toEqual({ omittedTitles: [plan.lunch.title] });
  });

  test('is an edit conflict once the draft has changed again', async () => {
    const plan = await createPlannedLunch();
    await plan.postPlanAction('draft', { from: TODAY });
    await plan.draftMeal(plan.other, { date: '2027-01-25' });

    expect((await plan.postPlanAction('draft', { from: TODAY })).body.code).toBe('edit_conflict');
  });
});
