import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { habitEntries } from '../../src/db/schema/habits.js';
import { intakes } from '../../src/db/schema/members.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const { db, createMember } = await startTestServer();

let member: Awaited<ReturnType<typeof createMember>>;

const updateIntake = (changes: Partial<typeof intakes.$inferInsert>) =>
  db.update(intakes).set(changes).where(eq(intakes.memberId, member.id));
const getResource = async (resource: string) =>
  (await member.api.get(`/members/${member.id}/${resource}`).expect(200)).body;
const getResults = async () => (await getResource('results')).results;
const saveGoal = (goalKg: number) => member.api.put(`/members/${member.id}/weight-goal`).send({ goalKg });

/** One weigh-in a day, ending today. */
function insertWeighIns(weightsKg: number[]) {
  return db.insert(habitEntries).values(
    weightsKg.map((value, index) => ({
      memberId: member.id,
      date: addLocalDays(TODAY, index + 1 - weightsKg.length),
      habitKey: 'weight_kg' as const,
      source: 'manual' as const,
      value,
      updatedAt: START_TIME,
    })),
  );
}

const listDecliningWeights = (dayCount: number) =>
  Array.from({ length: dayCount }, (_, day) => 70 - day * 0.02);

beforeEach(async () => {
  member = await createMember();
  await updateIntake({ heightCm: 165, startWeightKg: 70, submittedAt: new Date('2025-06-01T12:00:00Z') });
});

describe('weightChangeKg', () => {
  test.each([20, 400])("equals the change of the chart's trend over %i days", async (dayCount) => {
    await insertWeighIns(listDecliningWeights(dayCount));

    const { points } = await getResource('weight-trend');

    expect((await getResults()).weightChangeKg).toBeCloseTo(points.at(-1).trendKg - points[0].trendKg, 3);
  });

  test('ignores a mistyped first weigh-in', async () => {
    await insertWeighIns([170, 70, 70, 70]);

    expect((await getResults()).weightChangeKg).toBe(0);
  });

  test('is null with one weigh-in', async () => {
    await insertWeighIns([69]);

    expect((await getResults()).weightChangeKg).toBeNull();
  });
});

describe('the goal weight', () => {
  test('is refused below BMI 18.5', async () => {
    expect((await saveGoal(50.3).expect(422)).body.code).toBe('goal_weight_too_low');
  });

  test('is refused below the current weight in pregnancy', async () => {
    await updateIntake({ lifeStage: 'pregnant' });

    expect((await saveGoal(65).expect(409)).body.code).toBe('loss_goal_not_allowed');
  });

  test.each([
    ['pregnancy', { lifeStage: 'pregnant' as const }],
    ['goal_underweight', { heightCm: 190 }],
  ])('is paused with the reason %s after an intake edit', async (reason, changes) => {
    await saveGoal(65).expect(204);

    await updateIntake(changes);

    expect((await getResults()).goal).toEqual({ status: 'paused', reason });
  });

  test('counts the progress made before it was set', async () => {
    await insertWeighIns(listDecliningWeights(60));

    await saveGoal(65).expect(204);

    expect((await getResults()).goal.progress).toBeCloseTo(0.2, 2);
  });

  test('can be removed', async () => {
    await saveGoal(65).expect(204);

    await member.api.delete(`/members/${member.id}/weight-goal`).expect(204);

    expect((await getResults()).goal).toBeNull();
  });
});
