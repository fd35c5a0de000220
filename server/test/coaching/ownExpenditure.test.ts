import { gte } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { insertCheckIn } from '../../dev/factories/coaching.js';
import { confirmedFoodDays } from '../../src/db/schema/coaching.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { insertWaterHistory, logPeriods } from '../cycle/fixtures.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const { context, createMember } = await startTestServer();

const getExpenditure = async ({ id, api }: Awaited<ReturnType<typeof createMember>>) =>
  (await api.get(`/members/${id}/expenditure`).expect(200)).body;

test('names the missing data of a new member', async () => {
  expect(await getExpenditure(await createMember())).toEqual({
    estimate: null,
    missing: { confirmedDayCount: 12, weighInCount: 3, spanDays: 14 },
  });
});

test("uses the member's unshared cycle log", async () => {
  const member = await createMember();
  await insertWaterHistory(context, member.id);
  await logPeriods(member);

  expect((await getExpenditure(member)).estimate).toMatchObject({
    expenditureKcal: 1980,
    excludesPeriodWater: true,
  });
});

test('keeps the estimate of the latest check-in while later days are unconfirmed', async () => {
  const member = await createMember();
  const date = addLocalDays(TODAY, -10);
  await insertWaterHistory(context, member.id);
  await insertCheckIn(context, { memberId: member.id, date });
  await context.db.delete(confirmedFoodDays).where(gte(confirmedFoodDays.date, date));

  expect((await getExpenditure(member)).missing).toBeNull();
});
