import { expect, test } from 'vitest';
import { buildAdherenceHistory, getActivationOffset } from './adherenceHistory.js';

const NO_RECORDS = {
  scheduledItemOffsets: [],
  completedItemOffsets: [],
  waterEntries: [],
  goalChanges: [],
  pausedDates: [],
  accessGaps: [],
};
const buildHistory = (records) => buildAdherenceHistory({ ...NO_RECORDS, ...records }, '2027-01-11');

test('water is compared with the goal of its date', () => {
  const waterEntries = ['2027-01-09', '2027-01-10'].map((date) => ({ date, source: 'manual', value: 2000 }));
  const goalChanges = [{ habitKey: 'water_ml', dailyGoal: 3000, effectiveFrom: '2027-01-10' }];

  expect(buildHistory({ waterEntries, goalChanges }).waterGoalOffsets).toEqual([2]);
});

test('the dates of an access gap count as paused', () => {
  const accessGaps = [{ from: '2027-01-08', to: '2027-01-09' }];

  expect(buildHistory({ accessGaps }).pausedOffsets).toEqual([2, 3]);
});

test('a paused date outside the history is ignored', () => {
  const pausedDates = ['2026-12-28', '2026-12-29', '2027-01-11', '2027-01-12'];

  expect(buildHistory({ pausedDates }).pausedOffsets).toEqual([0, 13]);
});

test.each([
  { activatedAt: '2027-01-09T02:00:00Z', expectedOffset: 3 },
  { activatedAt: '2026-10-01T02:00:00Z', expectedOffset: Infinity },
])(
  'activation at $activatedAt has the offset $expectedOffset in New York',
  ({ activatedAt, expectedOffset }) => {
    expect(getActivationOffset(new Date(activatedAt), 'America/New_York', '2027-01-11')).toBe(expectedOffset);
  },
);
