import fc from 'fast-check';

import { formatHabitValue, isGoalMet } from './habits';

test.each([
  ['water_ml', 'imperial'],
  ['water_ml', 'metric'],
  ['sleep_min', 'metric'],
  ['steps', 'metric'],
])('a %s value that reads as its goal in %s units meets it', (habitKey, units) => {
  fc.assert(
    fc.property(fc.integer({ min: 180, max: 8000 }), fc.nat(40), (goal, shortfallTenths) => {
      const value = goal - shortfallTenths / 10;
      fc.pre(formatHabitValue(habitKey, value, units) === formatHabitValue(habitKey, goal, units));

      expect(isGoalMet(habitKey, value, goal)).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
