import { describe, expect, test } from 'vitest';
import { DEFAULT_TARGET, insertCheckIn, insertMacroTarget } from '../../dev/factories/coaching.js';
import { syncPregnancyReportsJob } from '../../src/services/nutrition/pregnancy.js';
import { getTarget, saveTarget } from '../coaching/fixtures.js';
import { TODAY } from '../support/fakeClock.js';
import { saveIntake } from '../support/intakes.js';
import { startTestServer } from '../support/testServer.js';
import { createMemberWithTarget, TOMORROW } from './fixtures.js';

const server = await startTestServer();
const { context, createCoachedMember, listNotificationTitles } = server;

const PREGNANT = { lifeStage: 'pregnant' };
const MAINTENANCE_TARGET = { kcal: 1952, proteinG: 140, carbsG: 226, fatG: 54 };

async function createPregnantMember(target = DEFAULT_TARGET) {
  const people = await createCoachedMember();
  await insertMacroTarget(context, people.member.id, target);
  await saveIntake(people.member, PREGNANT);
  return people;
}

const listNeedReasons = async ({ coach, path }) =>
  (await coach.api.get(`${path}/overview`)).body.needs.map(({ reason }) => reason);

describe('reporting a pregnancy', () => {
  test('raises the target to maintenance from today, with the reason', async () => {
    const { member, path } = await createPregnantMember();

    expect((await member.api.get(`${path}/macro-targets`)).body).toMatchObject([
      { ...MAINTENANCE_TARGET, effectiveFrom: TODAY, isRaisedForPregnancy: true },
      { ...DEFAULT_TARGET, isRaisedForPregnancy: false },
    ]);
  });

  test('keeps a target that is above maintenance', async () => {
    const { member, path } = await createPregnantMember({ ...DEFAULT_TARGET, kcal: 2100, carbsG: 281 });

    expect((await getTarget(member, path)).kcal).toBe(2100);
  });

  test('raises the target again when a later edit raises maintenance', async () => {
    const { member, path } = await createPregnantMember();

    await saveIntake(member, { ...PREGNANT, activityLevel: 1.55 });

    expect((await getTarget(member, path)).kcal).toBe(2201);
  });

  test('enlarges the published meals that are not eaten', async () => {
    const { createRecipe, publishMeal, markEaten, updateIntake, getDay } =
      await createMemberWithTarget(server);
    const recipe = await createRecipe();
    for (const date of [TODAY, TOMORROW]) await publishMeal(recipe, { date });
    await markEaten(recipe);

    await updateIntake(PREGNANT);

    expect((await getDay(TODAY)).meals).toMatchObject([{ servings: 1 }]);
    expect((await getDay(TOMORROW)).meals).toMatchObject([{ servings: 1.25 }]);
  });

  test('notifies the member and the coach once each', async () => {
    const { coach, member } = await createPregnantMember();

    expect(await listNotificationTitles(member)).toEqual(['Your daily targets went up']);
    expect(await listNotificationTitles(coach)).toEqual(["Maya Thompson's plan needs your review"]);
  });

  test('puts no health value in a notification', async () => {
    const { coach, member } = await createPregnantMember();

    const pages = await Promise.all([coach, member].map(({ api }) => api.get('/me/notifications')));

    const texts = pages.flatMap(({ body }) => body.items.flatMap((item) => [item.title, item.body]));
    expect(texts.join(' ')).not.toMatch(/pregnan|breastfe|\d/i);
  });

  test('raises a deficit again after the report was withdrawn', async () => {
    const { member, path } = await createPregnantMember();
    await saveIntake(member);
    await saveTarget(member, path, DEFAULT_TARGET);

    await saveIntake(member, PREGNANT);

    expect((await getTarget(member, path)).kcal).toBe(1952);
  });
});

describe('the roster need', () => {
  test.each(['pregnant', 'breastfeeding'])('has the lifeStage %s', async (lifeStage) => {
    const { coach, member } = await createCoachedMember();
    await saveIntake(member, { lifeStage });

    const [{ needs }] = (await coach.api.get('/roster')).body;

    expect(needs[0]).toMatchObject({ reason: 'pregnancy_review', lifeStage });
  });

  test('precedes a waiting check-in', async () => {
    const people = await createPregnantMember();
    await insertCheckIn(context, { memberId: people.member.id, date: TODAY });

    const [firstReason, ...otherReasons] = await listNeedReasons(people);

    expect(firstReason).toBe('pregnancy_review');
    expect(otherReasons).toContain('check_in_waiting');
  });

  test.each([
    ['staff mark it as reviewed', ({ coach, path }) => coach.api.put(`${path}/pregnancy-review`)],
    [
      'staff save a target',
      ({ coach, path }) => saveTarget(coach, path, { ...MAINTENANCE_TARGET, kcal: 2000 }),
    ],
    ['the report is withdrawn', ({ member }) => saveIntake(member)],
  ])('ends when %s', async (_description, act) => {
    const people = await createPregnantMember();

    await act(people);

    expect(await listNeedReasons(people)).not.toContain('pregnancy_review');
  });

  test("stays after the member's own target", async () => {
    const people = await createPregnantMember();

    await saveTarget(people.member, people.path, { ...MAINTENANCE_TARGET, kcal: 2000 });

    expect(await listNeedReasons(people)).toContain('pregnancy_review');
  });
});

describe('a deficit', () => {
  const CONFIRMED_DEFICIT = { ...DEFAULT_TARGET, isDeficitConfirmed: true };

  test('is refused to the member, even with isDeficitConfirmed', async () => {
    const { member, path } = await createPregnantMember();

    expect((await saveTarget(member, path, CONFIRMED_DEFICIT)).body.code).toBe('deficit_not_allowed');
  });

  test('is refused to staff without isDeficitConfirmed', async () => {
    const { coach, path } = await createPregnantMember();

    expect((await saveTarget(coach, path, DEFAULT_TARGET)).body.code).toBe('deficit_not_confirmed');
  });

  test('is refused in a check-in reply without isDeficitConfirmed', async () => {
    const { coach, member, path } = await createPregnantMember();
    const checkInId = await insertCheckIn(context, { memberId: member.id, date: TODAY });
    const target = { ...DEFAULT_TARGET, version: (await getTarget(coach, path)).version };

    const { body } = await coach.api
      .post(`${path}/check-ins/${checkInId}/reply`)
      .send({ id: crypto.randomUUID(), reply: 'Well done', target, mealPlanFrom: null });

    expect(body.code).toBe('deficit_not_confirmed');
  });

  test('that staff confirmed survives a later intake edit and the job', async () => {
    const { coach, member, path } = await createPregnantMember();
    await saveTarget(coach, path, CONFIRMED_DEFICIT);

    await saveIntake(member, { ...PREGNANT, activityLevel: 1.55 });
    await syncPregnancyReportsJob.run(context);

    expect(await getTarget(member, path)).toMatchObject({ kcal: 1659, isRaisedForPregnancy: false });
  });
});

test.each([
  ['breastfeeding', 'pregnant', true],
  ['pregnant_or_breastfeeding', 'pregnant', false],
  ['pregnant', 'breastfeeding', false],
])('a change from %s to %s needs a new review: %s', async (previousStage, lifeStage, isReviewExpected) => {
  const people = await createCoachedMember();
  await saveIntake(people.member, { lifeStage: previousStage });
  await people.coach.api.put(`${people.path}/pregnancy-review`);

  await saveIntake(people.member, { lifeStage });

  expect((await listNeedReasons(people)).includes('pregnancy_review')).toBe(isReviewExpected);
});

test('syncPregnancyReportsJob skips a lapsed member', async () => {
  const { member, path } = await createCoachedMember({ status: 'lapsed', intake: PREGNANT });
  await insertMacroTarget(context, member.id);

  await syncPregnancyReportsJob.run(context);

  expect((await getTarget(member, path)).kcal).toBe(1659);
});
