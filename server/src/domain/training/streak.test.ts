import { describe, expect, test } from 'vitest';
import { calculateStreak, getWorkoutDayStatus } from './streak.js';

const TODAY = '2027-01-11';

describe('getWorkoutDayStatus', () => {
  const openDay = {
    date: '2027-01-10',
    isPaused: false,
    scheduledCount: 1,
    completedCount: 0,
    hasLog: false,
  };

  test.each([
    ['missed', 'an unfinished past day', {}],
    ['scheduled', 'an unfinished today', { date: TODAY }],
    ['completed', 'a day with every workout logged', { completedCount: 1, hasLog: true }],
    [
      'missed',
      'a past day with one of two workouts logged',
      { scheduledCount: 2, completedCount: 1, hasLog: true },
    ],
    ['paused', 'an unfinished paused day', { isPaused: true }],
    ['rest', 'a day without workouts', { scheduledCount: 0 }],
    ['extra', 'an unscheduled workout on a rest day', { scheduledCount: 0, hasLog: true }],
  ])('is %s for %s', (expectedStatus, _description, fields) => {
    expect(getWorkoutDayStatus({ ...openDay, ...fields }, TODAY)).toBe(expectedStatus);
  });
});

describe('calculateStreak', () => {
  test.each(['rest', 'paused', 'extra', 'scheduled'])(
    'does not change the count on a day that is %s',
    (status) => {
      expect(calculateStreak(['completed', status, 'completed']).current).toBe(2);
    },
  );

  test('restarts current after a missed day', () => {
    expect(calculateStreak(['completed', 'completed', 'missed', 'completed']).current).toBe(1);
  });

  test('keeps best after a missed day', () => {
    expect(calculateStreak(['completed', 'completed', 'missed', 'completed']).best).toBe(2);
  });
});
