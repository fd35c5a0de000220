export const WORKOUT_STYLES = ['strength', 'pilates'] as const;
export const EQUIPMENT = [
  'mat',
  'dumbbells',
  'kettlebell',
  'resistance_band',
  'bench',
  'pilates_ring',
  'pull_up_bar',
] as const;
export const EXERCISE_MEASURES = ['reps', 'seconds'] as const;
export const LOAD_TYPES = ['total', 'per_hand', 'none', 'assisted'] as const;
export const PAUSE_REASONS = ['ill', 'away', 'other'] as const;
export const MAX_SET_COUNT = 20;
export const MAX_ITEMS_PER_DAY = 6;
export const MAX_WORKOUT_LOGS_PER_DAY = 30;
export const MAX_TEMPLATE_WEEK_COUNT = 16;

export type WorkoutStyle = (typeof WORKOUT_STYLES)[number];
export type Equipment = (typeof EQUIPMENT)[number];
export type ExerciseMeasure = (typeof EXERCISE_MEASURES)[number];
export type LoadType = (typeof LOAD_TYPES)[number];
export type PauseReason = (typeof PAUSE_REASONS)[number];

/** One entry of a workout. */
export interface ExercisePrescription {
  exerciseId: string;
  sets: number;
  /** Repetitions or seconds per set, by the exercise's `measure`. The bottom of the range when `maxReps` is set. */
  reps: number;
  maxReps: number | null;
  isWeighted: boolean;
  /** Each set is done on both sides, with `reps` for each. */
  isPerSide: boolean;
  /** Sets alternate with those of the next entry, with rest after the last entry of the superset. */
  isSupersetWithNext: boolean;
  restSeconds: number;
  cue: string;
}

/** The position of a day in the template that filled it, as the template was when it was applied. */
export interface ProgramWeek {
  title: string;
  weekNumber: number;
  weekCount: number;
}

/** Seconds per phase of one breath. A hold of 0 is skipped. */
export interface BreathPattern {
  inhaleSeconds: number;
  holdInSeconds: number;
  exhaleSeconds: number;
  holdOutSeconds: number;
}

export interface LoggedSet {
  loadKg: number | null;
  reps: number;
}

/** A snapshot, so that editing the content item changes no earlier log. */
export interface LoggedExercise {
  exerciseId: string;
  name: string;
  measure: ExerciseMeasure;
  /** Absent from logs made before the catalog. */
  loadType?: LoadType;
  sets: LoggedSet[];
}
