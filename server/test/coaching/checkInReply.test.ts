import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import {
  insertCheckIn,
  insertDailyFoodLogs,
  insertDailyWeighIns,
  insertMacroTarget,
} from '../../dev/factories/coaching.js';
import { runInTransaction } from '../../src/context.js';
import { checkIns } from '../../src/db/schema/coaching.js';
import { listDates } from '../../src/domain/dates.js';
import { postPlanUpdate } from '../../src/services/messages/sending.js';
import { lockRestrictions } from '../../src/services/nutrition/mealEntries.js';
import { loadStarterRecipes } from '../../src/services/nutrition/recipeLibrary.js';
import { createEmailFixtures } from '../notifications/fixtures.js';
import { TODAY } from '../support/fakeClock.js';
import { waitForBlockedQuery } from '../support/locks.js';
import { startTestServer } from '../support/testServer.js';
import { getTarget, saveTarget, saveWeight } from './fixtures.js';

const server = await startTestServer();
const { context, clock, createCoachedMember, listNotificationTitles } = server;
const { listEmailsAfter } = createEmailFixtures(server);
await loadStarterRecipes(context);

const FULL_DAYS = { from: '2026-12-28', to: '2027-01-08' };
const NEW_TARGET = { kcal: 1683, proteinG: 140, carbsG: 176, fatG: 47 };

const toMealFields = (week) => ({ mealPlanFrom: week.from, mealDraftVersion: week.draft.version });

/** A member with 12 days at 1,650 kcal, 2 half-logged days and daily weigh-ins. */
async function createCheckedInMember(confirmedDates = listDates(FULL_DAYS), weeklyRateKg = -0.3) {
  const people = await createCoachedMember();
  const { coach, member, path } = people;
  await insertMacroTarget(context, member.id);
  await insertDailyFoodLogs(context, member.id, FULL_DAYS, 1650);
  await insertDailyFoodLogs(context, member.id, { from: '2027-01-09', to: '2027-01-10' }, 700);
  await insertDailyWeighIns(context, member.id, TODAY, weeklyRateKg);
  const { body: checkIn } = await member.api
    .post(`${path}/check-ins`)
    .send({ id: randomUUID(), energy: 4, hunger: 2, stress: 3, win: '', question: '', confirmedDates });
  const { version } = await getTarget(coach, path);
  const checkInPath = `${path}/check-ins/${checkIn.id}`;
  return {
    ...people,
    checkIn,
    checkInPath,
    draftMeals: (target) => coach.api.post(`${path}/weekly-adjustment/meal-draft`).send({ target }),
    /** `target` is sent as an edit of the target that the member had when checking in. */
    sendReply: ({ target = null, ...fields } = {}) =>
      coach.api.post(`${checkInPath}/reply`).send({
        id: randomUUID(),
        reply: 'Great week!',
        target: target && { ...target, version },
        mealPlanFrom: null,
        ...fields,
      }),
    getAdjustment: async () => (await coach.api.get(`${path}/weekly-adjustment`)).body,
    getDay: async (date) => (await member.api.get(`${path}/days`).query({ from: date, to: date })).body[0],
  };
}

describe('getWeeklyAdjustment', () => {
  test('estimates from confirmed days only', async () => {
    const { coach, path } = await createCheckedInMember();

    const { body } = await coach.api.get(`${path}/weekly-adjustment`);

    expect(body).toMatchObject({ estimate: { expenditureKcal: 1980 }, proposal: { target: NEW_TARGET } });
  });

  test('does not count a confirmed day that has no logs', async () => {
    const { coach, path } = await createCheckedInMember(['2026-12-27', ...listDates(FULL_DAYS).slice(1)]);

    const { body } = await coach.api.get(`${path}/weekly-adjustment`);

    expect(body).toMatchObject({ proposal: null, missing: { confirmedDayCount: 1 } });
  });

  test.each([31.75, 83.6])('ignores a weigh-in of %d kg', async (typoKg) => {
    const { member, getAdjustment } = await createCheckedInMember();
    await saveWeight(context, member.id, TODAY, typoKg);

    expect(await getAdjustment()).toMatchObject({
      estimate: { expenditureKcal: 1980 },
      proposal: { target: NEW_TARGET },
    });
  });

  test.each([
    [60, 'too_high'],
    [80, 'too_low'],
  ])('proposes nothing when 3 weigh-ins of %i kg make the estimate %s', async (weightKg, implausibility) => {
    const { member, getAdjustment } = await createCheckedInMember();
    for (const date of ['2027-01-09', '2027-01-10', TODAY])
      await saveWeight(context, member.id, date, weightKg);

    expect(await getAdjustment()).toMatchObject({ implausibility, proposal: null });
  });

  describe('with a goal over 300 kcal below the target', () => {
    async function createMemberWithTargetStep() {
      const people = await createCheckedInMember(listDates(FULL_DAYS), 0.075);
      await people.sendReply({ target: (await people.getAdjustment()).proposal.target });
      return people;
    }

    test('a second unanswered check-in proposes no second step', async () => {
      const { member, getAdjustment } = await createMemberWithTargetStep();
      await insertCheckIn(context, { memberId: member.id, date: '2027-01-04' });

      expect((await getAdjustment()).proposal).toMatchObject({
        target: { kcal: 1509 },
        limit: 'recent_step',
      });
    });

    test.each([
      [6, 1509],
      [7, 1359],
    ])('the proposal %i days after a step is %i kcal', async (dayCount, expectedKcal) => {
      const { checkIn, getAdjustment } = await createMemberWithTargetStep();
      const repliedAt = subDays(clock.now(), dayCount);
      await context.db.update(checkIns).set({ repliedAt }).where(eq(checkIns.id, checkIn.id));

      expect((await getAdjustment()).proposal.target.kcal).toBe(expectedKcal);
    });
  });
});

describe('draftNextWeekMeals', () => {
  test('does not change the target or the published meals', async () => {
    const { draftMeals, getDay } = await createCheckedInMember();

    await draftMeals(NEW_TARGET).expect(200);

    expect(await getDay('2027-01-12')).toMatchObject({ meals: [], target: { kcal: 1659 } });
  });

  test.each([
    ['after the published meals when the target is unchanged', null, '2027-01-19'],
    ['after the published meals when the target changes', NEW_TARGET, '2027-01-19'],
  ])('starts %s', async (_description, target, expectedFrom) => {
    const { draftMeals, sendReply } = await createCheckedInMember();
    await sendReply(toMealFields((await draftMeals(null)).body));

    expect((await draftMeals(target)).body.from).toBe(expectedFrom);
  });
});

describe('replyToCheckIn', () => {
  test('applies the target and the meals', async () => {
    const { member, checkInPath, draftMeals, sendReply, getDay } = await createCheckedInMember();
    const { body: week } = await draftMeals(NEW_TARGET);

    await sendReply({ target: NEW_TARGET, ...toMealFields(week) });

    expect((await member.api.get(checkInPath)).body).toMatchObject({
      reply: 'Great week!',
      targetChange: { previous: { kcal: 1659 }, next: NEW_TARGET },
      mealPlanRange: { from: '2027-01-12', to: '2027-01-18' },
    });
    expect(await getDay('2027-01-18')).toMatchObject({ target: NEW_TARGET, meals: { length: 4 } });
  });

  test('sends one notification for a reply with a target and meals', async () => {
    const { member, draftMeals, sendReply } = await createCheckedInMember();
    const { body: week } = await draftMeals(NEW_TARGET);

    await sendReply({ target: NEW_TARGET, ...toMealFields(week) });

    expect(await listNotificationTitles(member)).toEqual(['Dana Reyes replied to your check-in']);
  });

  test('emails a reply that is unread after two hours', async () => {
    const { member, sendReply } = await createCheckedInMember();

    await sendReply({});

    expect(await listEmailsAfter(120, member)).toMatchObject([
      { subject: 'Dana Reyes replied to your check-in' },
    ]);
  });

  test("includes the reply in the member's Today", async () => {
    const { member, path, checkIn, sendReply } = await createCheckedInMember();

    await sendReply();

    const { body } = await member.api.get(`${path}/today`).query({ date: TODAY });
    expect(body.checkInPrompt).toEqual({ isDue: false, repliedCheckInId: checkIn.id });
  });

  test('changes nothing when the meals cannot be published', async () => {
    const { member, checkInPath, sendReply, getDay } = await createCheckedInMember();

    await sendReply({ target: NEW_TARGET, mealPlanFrom: '2027-01-12' }).expect(409);

    expect((await member.api.get(checkInPath)).body.reply).toBeNull();
    expect((await getDay(TODAY)).target.kcal).toBe(1659);
  });

  test('refuses meals whose draft has changed since it was read', async () => {
    const { draftMeals, sendReply } = await createCheckedInMember();
    const { body: week } = await draftMeals(null);
    await draftMeals(NEW_TARGET);

    expect((await sendReply(toMealFields(week))).body.code).toBe('edit_conflict');
  });

  test('accepts one of two concurrent replies', async () => {
    const { sendReply } = await createCheckedInMember();

    const responses = await Promise.all([sendReply(), sendReply()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a repeat succeeds without a second notification', async () => {
    const { member, draftMeals, sendReply } = await createCheckedInMember();
    const fields = {
      id: randomUUID(),
      target: NEW_TARGET,
      ...toMealFields((await draftMeals(NEW_TARGET)).body),
    };
    const firstResponse = await sendReply(fields);

    const { body } = await sendReply(fields);

    expect(body).toEqual(firstResponse.body);
    expect(await listNotificationTitles(member)).toHaveLength(1);
  });

  test('a repeat with corrected text replaces the text and keeps the target change', async () => {
    const { sendReply } = await createCheckedInMember();
    const fields = { id: randomUUID(), target: NEW_TARGET };
    await sendReply(fields);

    const { body } = await sendReply({ ...fields, reply: 'Corrected' });

    expect(body).toMatchObject({ reply: 'Corrected', targetChange: { previous: { kcal: 1659 } } });
  });

  test('refuses a target that was edited before the member set another', async () => {
    const { member, path, sendReply } = await createCheckedInMember();
    await saveTarget(member, path, { ...NEW_TARGET, kcal: 1750 });

    expect((await sendReply({ target: NEW_TARGET })).body.code).toBe('edit_conflict');
  });

  test('refuses a target for a lapsed member', async () => {
    const { coach, member, path } = await createCoachedMember({ status: 'lapsed' });
    const checkInId = await insertCheckIn(context, { memberId: member.id, date: '2027-01-04' });

    const { body } = await coach.api
      .post(`${path}/check-ins/${checkInId}/reply`)
      .send({ id: randomUUID(), reply: 'Hello', target: NEW_TARGET, mealPlanFrom: null });

    expect(body.code).toBe('member_not_subscribed');
  });

  test('does not deadlock with a concurrent meal plan publication', async () => {
    const { coach, member, draftMeals, sendReply } = await createCheckedInMember();
    const { body: week } = await draftMeals(NEW_TARGET);
    let reply;

    await runInTransaction(context, async (transaction) => {
      await lockRestrictions(transaction, member.id);
      reply = sendReply({ target: NEW_TARGET, ...toMealFields(week) }).then(({ status }) => status);
      await waitForBlockedQuery(context.db);
      await postPlanUpdate(transaction, coach.id, member.id, { kind: 'meal_plan', from: TODAY, to: TODAY });
    });

    expect(await reply).toBe(200);
  });

  test("refuses a check-in addressed through another member's path", async () => {
    const { checkIn } = await createCheckedInMember();
    const { coach, path } = await createCoachedMember();

    const response = await coach.api
      .post(`${path}/check-ins/${checkIn.id}/reply`)
      .send({ id: randomUUID(), reply: 'Hello', target: null, mealPlanFrom: null });

    expect(response.status).toBe(404);
  });
});

describe('a reply with a new target', () => {
  const HIGHER_TARGET = { kcal: 1809, proteinG: 140, carbsG: 199, fatG: 50 };
  const listPortions = ({ meals }) => meals.map(({ recipeId, servings }) => ({ recipeId, servings }));
  const sumServings = ({ meals }) => meals.reduce((total, { servings }) => total + servings, 0);

  test('enlarges the meals that were already published', async () => {
    const { coach, path, draftMeals, sendReply, getDay } = await createCheckedInMember();
    const { body: week } = await draftMeals(null);
    await coach.api.post(`${path}/meal-plan/publication`).send({ version: week.draft.version }).expect(204);

    await sendReply({ target: HIGHER_TARGET }).expect(200);

    expect(sumServings(await getDay(week.from))).toBeGreaterThan(sumServings(week.days[0]));
  });

  test('publishes the meals that were drafted for it unchanged', async () => {
    const { draftMeals, sendReply, getDay } = await createCheckedInMember();
    const { body: week } = await draftMeals(HIGHER_TARGET);

    await sendReply({ target: HIGHER_TARGET, ...toMealFields(week) }).expect(200);

    const days = await Promise.all(week.days.map(({ date }) => getDay(date)));
    expect(days.map(listPortions)).toEqual(week.days.map(listPortions));
  });
});
