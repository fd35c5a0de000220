import { expect, test } from 'vitest';
import { countInactiveDays, describeLog } from './memberActivity.js';

test('a log dated tomorrow is 0 days old', () => {
  expect(describeLog({ kind: 'food', name: 'Oats', dayOffset: -1 }).daysAgo).toBe(0);
});

test.each([
  { activationOffset: 4, expectedDayCount: 4 },
  { activationOffset: 90, expectedDayCount: null },
])(
  'without a log, activationOffset $activationOffset gives $expectedDayCount inactive days',
  ({ activationOffset, expectedDayCount }) => {
    expect(countInactiveDays({ latestLogOffset: null, activationOffset, pausedOffsets: [] })).toBe(
      expectedDayCount,
    );
  },
);
