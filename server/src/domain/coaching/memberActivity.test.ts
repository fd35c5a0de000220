import { expect, test } from 'vitest';
import { countInactiveDays, findLatestLog } from './memberActivity.js';

test('a log dated tomorrow is 0 days old', () => {
  const log = { kind: 'food', name: 'Oats', date: '2027-01-12', updatedAt: '2027-01-11T20:00:00Z' };

  expect(findLatestLog([log], '2027-01-11').daysAgo).toBe(0);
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
