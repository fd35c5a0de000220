import { deriveId } from '../../domain/derivedIds.js';
import { EQUIPMENT, type WorkoutStyle } from '../../domain/training/training.js';
import { estimateDurationMin } from '../../domain/training/workoutDuration.js';
import { getBuiltInExercise } from '../exerciseData.js';
import type { contentItems } from '../schema/training.js';

export type StarterItem = typeof contentItems.$inferInsert & { id: string };

/** A key of data/exercises.json, and its repetitions or seconds per set. */
type Entry = [exerciseKey: string, reps: number, maxReps?: number];

/** An id derives from the title that the entry was released with, so a released entry must keep its title. */
export function deriveStarterId(title: string): string {
  return deriveId(`starter:${title}`);
}

/** `sets` rounds of `entries`, with `restSeconds` after each round. Several entries form a superset. */
export function createBlock(sets: number, restSeconds: number, ...entries: Entry[]) {
  return entries.map(([exerciseKey, reps, maxReps = null], index) => {
    const { id, loadType, isPerSide, measure, equipment } = getBuiltInExercise(exerciseKey);
    return {
      exerciseId: id,
      sets,
      reps,
      maxReps,
      isWeighted: loadType !== 'none',
      isPerSide,
      isSupersetWithNext: index < entries.length - 1,
      restSeconds,
      cue: '',
      measure,
      equipment,
    };
  });
}

/** One set of each entry, with a short transition between them. */
export function createSequence(...entries: Entry[]) {
  return entries.flatMap((entry) => createBlock(1, 10, entry));
}

/** Derives the equipment and the duration from `blocks`. */
export function createWorkout(
  workoutStyle: WorkoutStyle,
  title: string,
  description: string,
  blocks: ReturnType<typeof createBlock>[],
): StarterItem {
  const entries = blocks.flat();
  return {
    id: deriveStarterId(title),
    type: 'workout',
    workoutStyle,
    title,
    description,
    durationMin: estimateDurationMin(workoutStyle, entries),
    equipment: EQUIPMENT.filter((key) => entries.some(({ equipment }) => equipment.includes(key))),
    exercises: entries.map(({ measure, equipment, ...prescription }) => prescription),
  };
}
