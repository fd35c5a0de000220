export const WORKOUT_STYLES = ['strength', 'pilates'] as const;
export const EQUIPMENT = [
  'mat',
  'dumbbells',
  'kettlebell',
  'resistance_band',
  'bench',
  'pilates_ring',
] as const;
export const EXERCISE_MEASURES = ['reps', 'seconds'] as const;
export const PAUSE_REASONS = ['ill', 'away', 'other'] as const;
export const MAX_SET_COUNT = 20;
export const MAX_ITEMS_PER_DAY = 6;
export const MAX_WORKOUT_LOGS_PER_DAY = 30;
export const MAX_TEMPLATE_WEEK_COUNT = 16;

export type WorkoutStyle = (typeof WORKOUT_STYLES)[number];
export type Equipment = (typeof EQUIPMENT)[number];
export type ExerciseMeasure = (typeof EXERCISE_MEASURES)[number];
export type PauseReason = (typeof PAUSE_REASONS)[number];

export interface Exercise {
  name: string;
  sets: number;
  /** Repetitions per set, or seconds when `measure` is `seconds`. */
  reps: number;
  measure: ExerciseMeasure;
  isWeighted: boolean;
  restSeconds: number;
  cue: string;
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
  name: string;
  measure: ExerciseMeasure;
  sets: LoggedSet[];
}
