import type {
  CheckIn,
  MacroTarget,
  MemberOverview,
  RosterMember,
  WeekFigures,
} from '../../src/api/generated';
import { toLocalDate } from '../../src/utils/dates';
import { COACH_ID, MEMBER_ID } from './accounts';

export const TARGET = { kcal: 1659, proteinG: 140, carbsG: 171, fatG: 46 };

export function createMacroTarget(overrides: Partial<MacroTarget> = {}): MacroTarget {
  return {
    ...TARGET,
    id: 'target-1',
    effectiveFrom: '2020-01-01',
    setBy: COACH_ID,
    isRaisedForPregnancy: false,
    version: 'version-1',
    ...overrides,
  };
}

export const WEEK_FIGURES: WeekFigures = {
  adherencePercent: 82,
  completedItemCount: 8,
  dueItemCount: 10,
  meanKcal: 1650,
  meanProteinG: 132,
  meanSteps: null,
  meanSleepMin: 440,
  weeklyRateKg: -0.3,
};

export function createRosterMember(overrides: Partial<RosterMember> = {}): RosterMember {
  return {
    id: MEMBER_ID,
    displayName: 'Maya Thompson',
    status: 'active',
    suspension: null,
    coach: { id: COACH_ID, displayName: 'Dana Reyes' },
    hasIntake: true,
    adherencePercent: 82,
    foodDayCount: 5,
    proteinDayCount: 3,
    unreadMessageCount: 0,
    pendingReviewCount: 0,
    latestLog: null,
    needs: [],
    ...overrides,
  };
}

export function createMemberOverview(overrides: Partial<MemberOverview> = {}): MemberOverview {
  return {
    ...createRosterMember(),
    email: 'maya@example.com',
    today: toLocalDate(),
    welcomeSessionAt: '2020-01-01T18:00:00Z',
    planConfirmedAt: '2020-01-01T18:00:00Z',
    activatedAt: '2020-01-01T18:00:00Z',
    intake: {
      ageYears: 30,
      heightCm: 165,
      startWeightKg: 70,
      goal: 'lose',
      activityLevel: 1.375,
      experienceLevel: 'beginner',
      injuries: '',
      exclusions: [],
      dislikedIngredients: [],
      lifeStage: null,
      submittedAt: '2020-01-01T09:00:00Z',
    },
    weightKg: 70,
    isWeightHidden: false,
    target: createMacroTarget(),
    hasUpcomingMeals: true,
    hasUpcomingProgram: true,
    adherence: { completedItemCount: 8, dueItemCount: 10, waterGoalDayCount: 6, dueDayCount: 7 },
    ...overrides,
  };
}

export function createCheckIn(overrides: Partial<CheckIn> = {}): CheckIn {
  return {
    id: 'check-in-1',
    date: '2027-01-11',
    submittedAt: '2027-01-11T08:00:00Z',
    energy: 4,
    hunger: 2,
    stress: 3,
    win: '',
    question: '',
    figures: WEEK_FIGURES,
    reply: null,
    repliedAt: null,
    coach: null,
    targetChange: null,
    mealPlanRange: null,
    ...overrides,
  };
}
