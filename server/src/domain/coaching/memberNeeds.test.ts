import { describe, expect, test } from 'vitest';
import { compareNeeds, listMemberNeeds } from './memberNeeds.js';

const listNeeds = (overrides) =>
  listMemberNeeds({
    status: 'active',
    isInGrace: false,
    isAwaitingConfirmation: false,
    pregnancyWaitingSince: null,
    lifeStage: null,
    messageWaitingSince: null,
    checkInWaitingSince: null,
    waitingCheckInId: null,
    reviewWaitingSince: null,
    pendingReviewCount: 0,
    mealDaysLeft: 4,
    programDaysLeft: 4,
    inactiveDayCount: 2,
    adherencePercent: 61,
    previousAdherencePercent: 80,
    weeklyRatePercent: -1,
    ...overrides,
  });

describe('listMemberNeeds', () => {
  test('a member within every threshold has no need', () => {
    expect(listNeeds({})).toEqual([]);
  });

  test.each([
    [{ mealDaysLeft: 3 }, { reason: 'plan_ending', plan: 'meals', daysLeft: 3 }],
    [
      { mealDaysLeft: 3, programDaysLeft: -1 },
      { reason: 'plan_ending', plan: 'workouts', daysLeft: -1 },
    ],
    [
      { mealDaysLeft: null, programDaysLeft: null },
      { reason: 'plan_ending', plan: 'both', daysLeft: null },
    ],
    [{ inactiveDayCount: 3 }, { reason: 'no_logs', dayCount: 3 }],
    [{ adherencePercent: 60 }, { reason: 'adherence_drop', pointCount: 20 }],
    [
      { adherencePercent: 0, previousAdherencePercent: 0 },
      { reason: 'low_adherence', percent: 0 },
    ],
    [
      { adherencePercent: 49, previousAdherencePercent: 30 },
      { reason: 'low_adherence', percent: 49 },
    ],
    [{ weeklyRatePercent: -1.1 }, { reason: 'fast_weight_loss', percentPerWeek: 1.1 }],
    [{ isInGrace: true }, { reason: 'payment_grace' }],
  ])('%j gives %j', (signals, expectedNeed) => {
    expect(listNeeds(signals)).toEqual([expectedNeed]);
  });

  test.each([
    [50, 40],
    [40, 50],
    [0, null],
  ])('adherence of %s after %s is not steadily low', (adherencePercent, previousAdherencePercent) => {
    expect(listNeeds({ adherencePercent, previousAdherencePercent })).toEqual([]);
  });

  test('an onboarding member is not flagged for having no plan or logs', () => {
    expect(listNeeds({ status: 'onboarding', mealDaysLeft: null, inactiveDayCount: null })).toEqual([]);
  });

  test('a lapsed member has no need', () => {
    expect(listNeeds({ status: 'lapsed', messageWaitingSince: new Date(0) })).toEqual([]);
  });
});

test('compareNeeds orders by reason, then by the longest wait', () => {
  const earlyMessage = [{ reason: 'unanswered_message', since: new Date(1) }];
  const lateMessage = [{ reason: 'unanswered_message', since: new Date(2) }];
  const noLogs = [{ reason: 'no_logs', dayCount: 9 }];

  expect([[], noLogs, lateMessage, earlyMessage].sort(compareNeeds)).toEqual([
    earlyMessage,
    lateMessage,
    noLogs,
    [],
  ]);
});

test('a member without logs ranks above one with only a waiting check-in', () => {
  const checkInNeeds = listNeeds({ checkInWaitingSince: new Date(1), waitingCheckInId: 'id' });
  const inactiveNeeds = listNeeds({ inactiveDayCount: 5, mealDaysLeft: 0 });

  expect([checkInNeeds, inactiveNeeds].sort(compareNeeds)).toEqual([inactiveNeeds, checkInNeeds]);
});
