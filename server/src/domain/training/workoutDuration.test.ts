import { expect, test } from 'vitest';
import { estimateDurationMin } from './workoutDuration.js';

const HOLD = { sets: 3, reps: 50, maxReps: null, measure: 'seconds', restSeconds: 60 };

test.each([
  ['adds setup and rest to each set', [HOLD], 6],
  ['counts both sides', [{ ...HOLD, isPerSide: true }], 9],
  ['rests once per superset round', [{ ...HOLD, isSupersetWithNext: true }, HOLD], 9],
  ['times the middle of a repetition range', [{ ...HOLD, measure: 'reps', reps: 10, maxReps: 15 }], 6],
])('%s', (_title, prescriptions, expectedMinutes) => {
  expect(estimateDurationMin('strength', prescriptions)).toBe(expectedMinutes);
});
