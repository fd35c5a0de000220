import { expect, test } from 'vitest';
import { calculateAdherence } from './adherence.js';

const ACTIVATION_OFFSET = 30;

const createHistory = (overrides) => ({
  scheduledItemOffsets: [],
  completedItemOffsets: [],
  waterGoalOffsets: [],
  pausedOffsets: [],
  ...overrides,
});

test('today counts only what is already done', () => {
  const history = createHistory({
    scheduledItemOffsets: [0, 1, 1, 2, 2, 3, 3, 4, 4, 5, 6],
    completedItemOffsets: [1, 1, 2, 2, 3, 3, 4, 4],
    waterGoalOffsets: [0, 1, 2, 3, 4, 5],
  });

  expect(calculateAdherence(history, ACTIVATION_OFFSET)).toEqual({
    percent: 82,
    completedItemCount: 8,
    dueItemCount: 10,
    waterGoalDayCount: 6,
    dueDayCount: 7,
  });
});

test('days before activation do not count', () => {
  const history = createHistory({
    scheduledItemOffsets: [1, 2, 3],
    completedItemOffsets: [1],
    waterGoalOffsets: [1],
  });

  expect(calculateAdherence(history, 1).percent).toBe(100);
});

test('paused days do not count', () => {
  const history = createHistory({
    scheduledItemOffsets: [1, 2],
    completedItemOffsets: [1],
    pausedOffsets: [2, 3, 4, 5, 6],
  });

  expect(calculateAdherence(history, ACTIVATION_OFFSET).percent).toBe(50);
});

test('has no percent while nothing is scheduled', () => {
  expect(
    calculateAdherence(createHistory({ waterGoalOffsets: [1, 2] }), ACTIVATION_OFFSET).percent,
  ).toBeNull();
});

test('has no percent on the activation day before anything is done', () => {
  expect(calculateAdherence(createHistory({ scheduledItemOffsets: [0] }), 0).percent).toBeNull();
});

test('an earlier week counts all 7 of its days', () => {
  const history = createHistory({ scheduledItemOffsets: [6, 7, 13, 14], completedItemOffsets: [6, 13] });

  expect(calculateAdherence(history, ACTIVATION_OFFSET, 7)).toMatchObject({
    completedItemCount: 1,
    dueItemCount: 2,
    dueDayCount: 7,
  });
});
