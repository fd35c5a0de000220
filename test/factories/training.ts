import type {
  ContentItem,
  Exercise,
  ExerciseSummary,
  ScheduleDay,
  TemplatePreview,
  WorkoutLog,
} from '../../src/api/generated';
import { listDates } from '../../src/utils/dates';
import { MEMBER_ID } from './accounts';

export function createExercise(overrides: Partial<Exercise> = {}): Exercise {
  return {
    name: 'Goblet squat',
    sets: 2,
    reps: 10,
    measure: 'reps',
    isWeighted: true,
    restSeconds: 60,
    cue: '',
    ...overrides,
  };
}

export function createContentItem(overrides: Partial<ContentItem> = {}): ContentItem {
  return {
    id: '00000000-0000-4000-8000-0000000000c1',
    type: 'workout',
    workoutStyle: 'strength',
    title: 'Lower body strength',
    description: '',
    durationMin: 35,
    equipment: [],
    exercises: [createExercise()],
    breathPattern: null,
    videoId: null,
    coverId: null,
    isArchived: false,
    ...overrides,
  };
}

export function createWorkoutLog(overrides: Partial<WorkoutLog> = {}): WorkoutLog {
  return {
    id: '00000000-0000-4000-8000-0000000000d1',
    date: '2027-01-11',
    contentId: createContentItem().id,
    completedAt: '2027-01-11T08:00:00.000Z',
    rpe: null,
    durationSeconds: null,
    exercises: [],
    isDeleted: false,
    updatedAt: '2027-01-11T08:00:00.000Z',
    ...overrides,
  };
}

export function createExerciseSummary(overrides: Partial<ExerciseSummary> = {}): ExerciseSummary {
  return {
    name: 'Goblet squat',
    measure: 'reps',
    lastEntries: [[{ loadKg: 14, reps: 10 }]],
    lastCompletedAt: '2027-01-04T08:00:00.000Z',
    bestSet: { loadKg: 14, reps: 10 },
    bestDate: '2027-01-04',
    bestLogId: '00000000-0000-4000-8000-0000000000d0',
    runnerUp: null,
    ...overrides,
  };
}

/** The response of `getSchedule` for `range`: unplanned days, except those in `daysByDate`. */
export function createSchedule(
  range: Record<string, string>,
  daysByDate: Record<string, object> = {},
): ScheduleDay[] {
  return listDates(range.from, 31)
    .filter((date) => date <= range.to)
    .map((date) => ({
      date,
      version: 'version-1',
      isPlanned: date in daysByDate,
      isPaused: false,
      pauseReason: null,
      isWithoutAccess: false,
      items: [],
      ...daysByDate[date],
    }));
}

export function createTemplatePreview(overrides: Partial<TemplatePreview> = {}): TemplatePreview {
  return {
    member: { id: MEMBER_ID, displayName: 'Maya Thompson' },
    replacedDayCount: 0,
    earlierRange: null,
    editedDays: [],
    ...overrides,
  };
}
