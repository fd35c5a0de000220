import { subDays } from 'date-fns/subDays';

import { proposeSets } from './progression';
import { convertToMetric } from './units';

function propose({ exercise = {}, loadKg = 22, reps = [12, 12, 12], rpe = 7, daysAgo = 3, ...input } = {}) {
  return proposeSets({
    exercise: { sets: 3, reps: 8, maxReps: 12, measure: 'reps', loadType: 'total', ...exercise },
    last: {
      sets: reps.map((count) => ({ loadKg, reps: count })),
      rpe,
      completedAt: subDays(new Date(), daysAgo).toISOString(),
    },
    coachLoadKg: null,
    hasPainReport: false,
    ownedWeightsKg: [18, 22, 24, 30],
    units: 'metric',
    ...input,
  });
}

test('3 × 12 at 22 kg proposes the next owned weight at the bottom of the range, and says why', () => {
  expect(propose()).toEqual({
    sets: Array(3).fill({ loadKg: 24, reps: 8 }),
    reason: 'next_weight',
    message: 'You did 3 × 12 at 22 kg last time, so try 24 kg today.',
  });
});

test('a set below the top keeps the load and adds a repetition', () => {
  expect(propose({ reps: [12, 11, 9] }).sets).toEqual([12, 12, 10].map((reps) => ({ loadKg: 22, reps })));
});

test.each([
  ['a skipped set', { reps: [12, 12] }, 'repeat', 22],
  ['a fixed prescription', { exercise: { reps: 12, maxReps: null } }, 'repeat', 22],
  ['the heaviest owned weight', { loadKg: 30 }, 'top_of_range', 30],
  ['a break of 13 days', { daysAgo: 13 }, 'next_weight', 24],
  ['a break of 14 days', { daysAgo: 14 }, 'long_break', 22],
  ['a break of 28 days', { daysAgo: 28 }, 'long_break', 18],
  ['a break of 28 days at the lightest weight', { daysAgo: 28, loadKg: 18 }, 'long_break', 18],
  ['an effort of 9', { rpe: 9 }, 'top_effort', 22],
  ['an effort of 10 with a set below the range', { rpe: 10, reps: [8, 8, 6] }, 'top_effort', 18],
  ['an open pain report', { hasPainReport: true }, 'pain', 22],
  ["a coach's load", { coachLoadKg: 10 }, 'coach_load', 10],
  ["a coach's load after a long break", { coachLoadKg: 20, daysAgo: 40 }, 'long_break', 20],
  ['no listed weights', { ownedWeightsKg: [], loadKg: 4 }, 'next_weight', 5],
  ['an assisted exercise', { ownedWeightsKg: [], exercise: { loadType: 'assisted' } }, 'next_weight', 20],
  ['an exercise without a load', { exercise: { loadType: 'none' } }, 'top_of_range', null],
  ['no earlier log', { last: undefined }, 'first_time', null],
])('%s', (_description, input, expectedReason, expectedLoadKg) => {
  const { reason, sets } = propose(input);

  expect({ reason, loadKg: sets[0].loadKg }).toEqual({ reason: expectedReason, loadKg: expectedLoadKg });
});

test('steps by 5 lb for a member who uses pounds and has listed no weights', () => {
  const loadKg = convertToMetric('weight', 25, 'imperial');

  expect(propose({ loadKg, ownedWeightsKg: [], units: 'imperial' }).message).toMatch(/try 30 lb/);
});
