import { expect, test } from 'vitest';
import { insertWaterHistory, logPeriods } from '../cycle/fixtures.js';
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
