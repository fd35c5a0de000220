import { deriveId } from '../derivedIds.js';
import type { Equipment, ExerciseMeasure, LoadType, LoggedExercise } from './training.js';

export const MOVEMENT_PATTERNS = [
  'squat',
  'hinge',
  'lunge',
  'push',
  'pull',
  'carry',
  'core',
  'hip',
  'calf',
  'mobility',
] as const;
export const JOINTS = ['neck', 'shoulder', 'elbow', 'wrist', 'lower_back', 'hip', 'knee', 'ankle'] as const;
export const MAX_CATALOG_SIZE = 500;

export type Joint = (typeof JOINTS)[number];

/** The fields of a catalog exercise that the rules read. */
export interface TaggedExercise {
  id: string;
  /** Null until staff tag an exercise that was migrated from free text. Its other tags are then unknown. */
  pattern: (typeof MOVEMENT_PATTERNS)[number] | null;
  equipment: Equipment[];
  joints: Joint[];
  suitsPregnancy: boolean;
  loadType: LoadType;
  easierIds: string[];
  harderIds: string[];
  isArchived: boolean;
}

/**
 * The id of a built-in exercise, or of one that release 0.1.0 identified by `name` and `measure`: a
 * version 8 UUID. A queued log without ids therefore finds its exercise even after a rename.
 */
export function deriveExerciseId({ name, measure }: { name: string; measure: ExerciseMeasure }): string {
  return deriveId(`${measure}:${name.toLowerCase()}`);
}

export type SubmittedExercise = Omit<LoggedExercise, 'exerciseId'> & { exerciseId?: string };

export function identifyExercise(exercise: SubmittedExercise): LoggedExercise {
  return { ...exercise, exerciseId: exercise.exerciseId ?? deriveExerciseId(exercise) };
}
