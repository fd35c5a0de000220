import { expect, test } from 'vitest';
import { calculateStrengthChange, type ExerciseEndpoints } from './strength.js';

const TODAY = '2027-01-11';

function createSummary(
  firstKg: number | null,
  lastKg: number | null,
  fields: Partial<ExerciseEndpoints> = {},
) {
  return {
    firstSet: { loadKg: firstKg, reps: 10 },
    lastSet: { loadKg: lastKg, reps: 10 },
    firstDate: '2026-12-01',
    lastDate: TODAY,
    ...fields,
  };
}

test('one mistyped load does not move the change', () => {
  const summaries = [createSummary(10, 11), createSummary(10, 12), createSummary(10, 120)];

  expect(calculateStrengthChange(summaries, TODAY)?.changePercent).toBe(20);
});

test('more repetitions at the same load are a gain', () => {
  const summary = createSummary(10, 10, { lastSet: { loadKg: 10, reps: 14 } });

  expect(calculateStrengthChange([summary], TODAY)?.changePercent).toBe(10);
});

test('unloaded exercises do not dilute the change of a loaded one', () => {
  const summaries = [createSummary(null, null), createSummary(null, null), createSummary(10, 12)];

  expect(calculateStrengthChange(summaries, TODAY)?.changePercent).toBe(20);
});

test('a decline has no topGain', () => {
  expect(calculateStrengthChange([createSummary(10, 9)], TODAY)).toMatchObject({
    changePercent: -10,
    topGain: null,
  });
});

test.each([
  ['assisted', createSummary(30, 20, { loadType: 'assisted' })],
  ['loaded in only one log', createSummary(null, 10)],
  ['first logged this week', createSummary(10, 12, { firstDate: '2027-01-08' })],
  ['last logged 3 months ago', createSummary(10, 12, { firstDate: '2026-09-01', lastDate: '2026-10-11' })],
])('leaves out an exercise that is %s', (_description, summary) => {
  expect(calculateStrengthChange([summary], TODAY)).toBeNull();
});
