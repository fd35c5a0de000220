import { subDays } from 'date-fns/subDays';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { insertCheckIn } from '../../dev/factories/coaching.js';
import { checkIns } from '../../src/db/schema/coaching.js';
import { listDates } from '../../src/domain/dates.js';
import { loadStarterRecipes } from '../../src/services/nutrition/recipeLibrary.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { createCheckInFixtures, FULL_DAYS, NEW_TARGET } from './checkInFixtures.js';
import { saveWeight } from './fixtures.js';

const server = await startTestServer();
const { context, clock } = server;
const { createCheckedInMember } = createCheckInFixtures(server);
await loadStarterRecipes(context);

const toMealFields = (week) => ({ mealPlanFrom: week.from, mealDraftVersion: week.draft.version });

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
