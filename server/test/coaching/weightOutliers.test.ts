import { describe, expect, test } from 'vitest';
import { DEFAULT_TARGET, insertDailyWeighIns } from '../../dev/factories/coaching.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { saveWeight } from './fixtures.js';

const { context, createCoachedMember } = await startTestServer();

describe.each([
  ['70 lb', 31.75],
  ['184.3 lb', 83.6],
])('after a typo of %s for 154.3 lb', (_description, typoKg) => {
  async function createMemberWithTypo(weeklyRateKg) {
    const people = await createCoachedMember();
    await insertDailyWeighIns(context, people.member.id, '2027-01-10', weeklyRateKg);
    await saveWeight(context, people.member.id, TODAY, typoKg);
    return people;
  }

  test('the weight trend treats it as an outlier', async () => {
    const { member, path } = await createMemberWithTypo(-0.3);

    const { body } = await member.api.get(`${path}/weight-trend`);

    expect(body.points.at(-1)).toMatchObject({ date: '2027-01-10', weightKg: 70 });
    expect(body.weeklyRateKg).toBeCloseTo(-0.3);
    expect(body.outliers).toEqual([{ date: TODAY, weightKg: typoKg }]);
  });

  test('the roster reports the rate of the other weigh-ins', async () => {
    const { coach } = await createMemberWithTypo(-1.4);

    const { body } = await coach.api.get('/roster');

    expect(body[0].needs[0]).toEqual({ reason: 'fast_weight_loss', percentPerWeek: expect.closeTo(1.95, 1) });
  });

  test('Suggest uses the weigh-in before it', async () => {
    const { coach, path } = await createMemberWithTypo(-0.3);

    expect((await coach.api.get(`${path}/target-suggestion`)).body.target).toEqual(DEFAULT_TARGET);
  });

  test('Suggest uses the starting weight when it is the only weigh-in', async () => {
    const { coach, member, path } = await createCoachedMember();
    await saveWeight(context, member.id, TODAY, typoKg);

    expect((await coach.api.get(`${path}/target-suggestion`)).body.target).toEqual(DEFAULT_TARGET);
  });
});

test('Suggest ignores 3 weigh-ins in a row that were typed in the wrong unit', async () => {
  const { coach, member, path } = await createCoachedMember();
  await insertDailyWeighIns(context, member.id, '2027-01-08', 0);
  for (const date of ['2027-01-09', '2027-01-10', TODAY]) await saveWeight(context, member.id, date, 31.75);

  expect((await coach.api.get(`${path}/target-suggestion`)).body.target).toEqual(DEFAULT_TARGET);
});

test('Suggest accepts a jump that persists for 3 weigh-ins', async () => {
  const { coach, member, path } = await createCoachedMember();
  await insertDailyWeighIns(context, member.id, '2027-01-08', 0);
  for (const date of ['2027-01-09', '2027-01-10', TODAY]) await saveWeight(context, member.id, date, 64);

  expect((await coach.api.get(`${path}/target-suggestion`)).body.weightKg).toBe(64);
});
