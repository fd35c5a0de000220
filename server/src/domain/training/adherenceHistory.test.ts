import { expect, test } from 'vitest';
import { buildAdherenceHistory } from './adherenceHistory.js';

const NO_RECORDS = {
  scheduledItemOffsets: [],
  completedItemOffsets: [],
  waterEntries: [],
  goalChanges: [],
  pausedOffsets: [],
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
