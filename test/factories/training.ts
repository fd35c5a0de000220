import { createHash } from 'node:crypto';

import type {
  ContentItem,
  Exercise,
  ExerciseSummary,
  MemberCatalog,
  PersonalizedExercise,
  ScheduleDay,
  TemplatePreview,
  WorkoutLog,
} from '../../src/api/generated';
import { listDates } from '../../src/utils/dates';
import { MEMBER_ID } from './accounts';

/** A stable id for each exercise name. */
export function createExerciseId(name: string): string {
  const suffix = createHash('sha256').update(name.toLowerCase()).digest('hex').slice(0, 12);
  return `00000000-0000-4000-8000-${suffix}`;
}

export function createExercise(overrides: Partial<Exercise> = {}): Exercise {
  return {
    exerciseId: createExerciseId(overrides.name ?? 'Goblet squat'),
    name: 'Goblet squat',
    demonstration: null,
    loadType: overrides.isWeighted === false ? 'none' : 'total',
    sets: 2,
    reps: 10,
    maxReps: null,
    isPerSide: false,
    isSupersetWithNext: false,
    measure: 'reps',
    isWeighted: true,
    restSeconds: 60,
    cue: '',
    ...overrides,
  };
}

/** Also serves as a `CatalogExercise`. */
export function createPersonalizedExercise({
  performed,
  ...overrides
}: Partial<Omit<PersonalizedExercise, 'performed'>> & {
  performed?: Partial<PersonalizedExercise['performed']>;
} = {}): PersonalizedExercise {
  const id = createExerciseId(overrides.name ?? 'Goblet squat');
  return {
    id,
    name: 'Goblet squat',
    demonstration: null,
    clipId: null,
    style: 'strength',
    pattern: 'squat',
    equipment: ['dumbbells'],
    joints: ['knee'],
    suitsPregnancy: true,
    loadType: 'total',
    measure: 'reps',
    isPerSide: false,
    isArchived: false,
    cues: [],
    easierIds: [],
    harderIds: [],
    conflicts: [],
    alternativeIds: [],
    isScheduled: true,
    performed: {
      exerciseId: id,
      reason: null,
      loadKg: null,
      cue: '',
      openConflicts: overrides.conflicts ?? [],
      ...performed,
    },
    ...overrides,
  };
}

export function createMemberCatalog(overrides: Partial<MemberCatalog> = {}): MemberCatalog {
  return {
    profile: null,
    mentionedAreas: [],
    isPregnant: false,
    exercises: [createPersonalizedExercise()],
    adjustments: [],
    painReports: [],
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
    exerciseId: createExerciseId(overrides.name ?? 'Goblet squat'),
    name: 'Goblet squat',
    lastRpe: null,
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
      programWeek: null,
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
