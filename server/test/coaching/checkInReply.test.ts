import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { insertCheckIn } from '../../dev/factories/coaching.js';
import { runInTransaction } from '../../src/context.js';
import { postPlanUpdate } from '../../src/services/messages/sending.js';
import { lockRestrictions } from '../../src/services/nutrition/mealEntries.js';
import { loadStarterRecipes } from '../../src/services/nutrition/recipeLibrary.js';
import { createEmailFixtures } from '../notifications/fixtures.js';
import { TODAY } from '../support/fakeClock.js';
import { waitForBlockedQuery } from '../support/locks.js';
import { startTestServer } from '../support/testServer.js';
import { createCheckInFixtures, NEW_TARGET } from './checkInFixtures.js';
import { saveTarget } from './fixtures.js';

const server = await startTestServer();
const { context, createCoachedMember, listNotificationTitles } = server;
const { listEmailsAfter } = createEmailFixtures(server);
const { createCheckedInMember } = createCheckInFixtures(server);
await loadStarterRecipes(context);

const toMealFields = (week) => ({ mealPlanFrom: week.from, mealDraftVersion: week.draft.version });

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
