import { expect, test } from 'vitest';
import { buildAdherenceHistory } from './adherenceHistory.js';

const NO_RECORDS = {
  scheduledItems: [],
  waterEntries: [],
  goalChanges: [],
  pausedDays: [],
  accessGaps: [],
};
const buildHistory = (records) => buildAdherenceHistory({ ...NO_RECORDS, ...records }, '2027-01-11');

test('only a scheduled item with a log is completed', () => {
  const scheduledItems = [
    { date: '2027-01-09', hasLog: false },
    { date: '2027-01-10', hasLog: true },
  ];

  expect(buildHistory({ scheduledItems }).completedItemOffsets).toEqual([1]);
});

test('water is compared with the goal of its date', () => {
  const waterEntries = ['2027-01-09', '2027-01-10'].map((date) => ({ date, source: 'manual', value: 2000 }));
  const goalChanges = [{ habitKey: 'water_ml', dailyGoal: 3000, effectiveFrom: '2027-01-10' }];

  expect(buildHistory({ waterEntries, goalChanges }).waterGoalOffsets).toEqual([2]);
});

test('the dates of an access gap count as paused', () => {
  const accessGaps = [{ from: '2027-01-08', to: '2027-01-09' }];

  expect(buildHistory({ accessGaps }).pausedOffsets).toEqual([2, 3]);
});
