import { describe, expect, test } from 'vitest';
import { DEFAULT_TARGET, insertDailyWeighIns, insertMacroTarget } from '../../dev/factories/coaching.js';
import { getTarget, saveTarget, saveWeight } from '../coaching/fixtures.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const { context, clock, createCoachedMember, listNotificationTitles } = await startTestServer();

const NEW_TARGET = { kcal: 1800, proteinG: 140, carbsG: 197, fatG: 50 };

describe('getTargetSuggestion', () => {
  test('uses the intake weight when there is no weigh-in', async () => {
    const { coach, path } = await createCoachedMember();

    const { body } = await coach.api.get(`${path}/target-suggestion`);

    expect(body).toMatchObject({ bmrKcal: 1420, target: DEFAULT_TARGET });
  });

  test('uses the latest weigh-in', async () => {
    const { coach, member, path } = await createCoachedMember({ intake: { startWeightKg: 80 } });
    await insertDailyWeighIns(context, member.id, TODAY, -0.5);

    const { body } = await coach.api.get(`${path}/target-suggestion`);

    expect(body).toMatchObject({ weightKg: 70, target: DEFAULT_TARGET });
  });

  test.each([
    ['a plausible latest weigh-in', 69.5, 69.5],
    ['the weigh-in before an outlier', 31.8, 70],
  ])('uses %s after months of weigh-ins', async (_description, latestKg, expectedKg) => {
    const { coach, member, path } = await createCoachedMember();
    for (const endDate of ['2026-11-29', '2026-12-20', '2027-01-10'])
      await insertDailyWeighIns(context, member.id, endDate, 0);
    await saveWeight(context, member.id, TODAY, latestKg);

    const { body } = await coach.api.get(`${path}/target-suggestion`);

    expect(body.weightKg).toBe(expectedKg);
  });

  test('ignores a weigh-in that is dated in the future', async () => {
    const { coach, member, path } = await createCoachedMember({ intake: { startWeightKg: 80 } });
    await insertDailyWeighIns(context, member.id, '2028-01-11', -0.5);

    const { body } = await coach.api.get(`${path}/target-suggestion`);

    expect(body.weightKg).toBe(80);
  });
});

test('listMacroTargets returns up to limit targets before the cursor', async () => {
  const { member, path } = await createCoachedMember();
  for (const effectiveFrom of ['2026-01-01', '2026-02-01', '2026-03-01', '2026-04-01'])
    await insertMacroTarget(context, member.id, { effectiveFrom });

  const { body } = await member.api.get(`${path}/macro-targets`).query({ cursor: '2026-04-01', limit: 2 });

  expect(body.map(({ effectiveFrom }) => effectiveFrom)).toEqual(['2026-03-01', '2026-02-01']);
});

describe('saveMacroTarget', () => {
  test('leaves the target of earlier days unchanged', async () => {
    const { coach, member, path } = await createCoachedMember();
    await insertMacroTarget(context, member.id);

    await saveTarget(coach, path, NEW_TARGET);

    const { body: days } = await member.api.get(`${path}/days`).query({ from: '2027-01-10', to: TODAY });
    expect(days.map(({ target }) => target.kcal)).toEqual([1659, 1800]);
  });

  test("starts on the member's local date", async () => {
    const { coach, path } = await createCoachedMember({ timezone: 'Pacific/Auckland' });

    const { body } = await coach.api.put(`${path}/macro-target`).send(NEW_TARGET);

    expect(body.effectiveFrom).toBe('2027-01-12');
  });

  test('replaces a target set earlier the same day', async () => {
    const { coach, member, path } = await createCoachedMember();
    await coach.api.put(`${path}/macro-target`).send(DEFAULT_TARGET);

    await saveTarget(member, path, NEW_TARGET);

    const { body } = await coach.api.get(`${path}/macro-targets`);
    expect(body).toMatchObject([{ ...NEW_TARGET, setBy: member.id }]);
  });

  test("a coach's target notifies only the member", async () => {
    const { coach, member, path } = await createCoachedMember();

    await coach.api.put(`${path}/macro-target`).send(NEW_TARGET);

    expect(await listNotificationTitles(member)).toEqual(['Your daily targets were updated']);
    expect(await listNotificationTitles(coach)).toEqual([]);
  });

  test("a member's own target notifies only the coach", async () => {
    const { coach, member, path } = await createCoachedMember();

    await member.api.put(`${path}/macro-target`).send(NEW_TARGET);

    expect(await listNotificationTitles(coach)).toEqual(['Maya Thompson changed her targets']);
    expect(await listNotificationTitles(member)).toEqual([]);
  });

  test("refuses a coach's save that is based on the target before the member's", async () => {
    const { coach, member, path } = await createCoachedMember();
    await insertMacroTarget(context, member.id);
    const { version } = await getTarget(coach, path);
    await saveTarget(member, path, NEW_TARGET);

    const { body } = await saveTarget(coach, path, { ...DEFAULT_TARGET, kcal: 1700, version });

    expect(body.code).toBe('edit_conflict');
    expect(await getTarget(coach, path)).toMatchObject(NEW_TARGET);
  });

  test('a repeated save is idempotent', async () => {
    const { coach, member, path } = await createCoachedMember();
    await coach.api.put(`${path}/macro-target`).send(NEW_TARGET);

    await coach.api.put(`${path}/macro-target`).send(NEW_TARGET).expect(200);

    expect(await listNotificationTitles(member)).toHaveLength(1);
  });

  test('names the protein and the fat of a target with 0 g of each', async () => {
    const { member, path } = await createCoachedMember();

    const { body } = await saveTarget(member, path, { kcal: 1600, proteinG: 0, carbsG: 400, fatG: 0 });

    expect(body.errors.map((error) => error.path)).toEqual(['proteinG', 'fatG']);
  });

  test.each([
    ['under 1,200 kcal', { kcal: 1199, proteinG: 96, carbsG: 129, fatG: 33 }],
    ['more than 5% from its macros', { ...DEFAULT_TARGET, kcal: 1800 }],
  ])('refuses a target %s', async (_description, target) => {
    const { coach, path } = await createCoachedMember();

    const { body } = await coach.api.put(`${path}/macro-target`).send(target);

    expect(body.code).toBe('invalid_request');
  });
});

describe('confirmPlan', () => {
  async function createPlannedMember() {
    const people = await createCoachedMember({ status: 'onboarding' });
    await insertMacroTarget(context, people.member.id);
    return people;
  }
  const getStatus = async (member) => (await member.api.get('/me')).body.member.status;

  test('activates the member immediately when the welcome session has passed', async () => {
    const { coach, member, path } = await createPlannedMember();
    clock.advance({ days: 4 });

    await coach.api.put(`${path}/plan-confirmation`);

    expect(await getStatus(member)).toBe('active');
  });

  test('keeps the member onboarding before the welcome session', async () => {
    const { coach, member, path } = await createPlannedMember();

    await coach.api.put(`${path}/plan-confirmation`);

    expect(await getStatus(member)).toBe('onboarding');
  });

  test('activates the member once a later welcome session has passed', async () => {
    const { coach, member, path } = await createPlannedMember();

    await coach.api.put(`${path}/plan-confirmation`);
    clock.advance({ days: 3 });

    expect(await getStatus(member)).toBe('active');
  });

  test('notifies the member once when repeated', async () => {
    const { coach, member, path } = await createPlannedMember();

    await coach.api.put(`${path}/plan-confirmation`);
    await coach.api.put(`${path}/plan-confirmation`);

    expect(await listNotificationTitles(member)).toEqual(['Your plan is ready']);
  });

  test('is refused after a lapse', async () => {
    const { coach, path } = await createPlannedMember();
    clock.advance({ years: 1 });

    const { body } = await coach.api.put(`${path}/plan-confirmation`);

    expect(body.code).toBe('member_not_subscribed');
  });

  test('is refused when the member has no target', async () => {
    const { coach, path } = await createCoachedMember({ status: 'onboarding' });

    const { body } = await coach.api.put(`${path}/plan-confirmation`);

    expect(body.code).toBe('target_required');
  });
});
