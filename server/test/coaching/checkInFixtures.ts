import { randomUUID } from 'node:crypto';
import { insertDailyFoodLogs, insertDailyWeighIns, insertMacroTarget } from '../../dev/factories/coaching.js';
import { listDates } from '../../src/domain/dates.js';
import { TODAY } from '../support/fakeClock.js';
import { getTarget } from './fixtures.js';

export const FULL_DAYS = { from: '2026-12-28', to: '2027-01-08' };
export const NEW_TARGET = { kcal: 1683, proteinG: 140, carbsG: 176, fatG: 47 };

export function createCheckInFixtures({ context, createCoachedMember }) {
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

  return { createCheckedInMember };
}
