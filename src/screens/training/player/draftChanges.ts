import type {
  Countdown,
  ExerciseDraft,
  SetDraft,
  UndoEntry,
  WorkoutDraft,
} from '../../../stores/workoutDrafts';
import type { PerformedExercise } from '../../../utils/memberExercises';
import { createHoldCountdown, createRestCountdown } from './countdowns';
import { getExerciseIdentity, type ExerciseRows } from './setRows';
import { findNextStep, getRestSeconds, listPendingSteps, type WorkoutStep } from './workoutSteps';

type DraftChanges = Partial<WorkoutDraft>;

export interface WorkoutState {
  draft: WorkoutDraft;
  /** The rows of `draft`, matched to the workout's current exercises. */
  exercises: ExerciseRows[];
}

/** `alternatives` is large and is derived again on each opening, so it is not stored. */
function editEntry({ exercises }: WorkoutState, key: string, changes: Partial<ExerciseDraft>): DraftChanges {
  return {
    selectedKey: key,
    exercises: exercises.map(({ key: otherKey, entry }) => ({
      ...entry,
      exercise: { ...entry.exercise, alternatives: undefined },
      ...(otherKey === key && changes),
    })),
  };
}

/** A `setIndex` past the last set adds one. */
export function editSet(
  state: WorkoutState,
  { key, entry: { sets } }: ExerciseRows,
  setIndex: number,
  changes: SetDraft,
): DraftChanges {
  return editEntry(state, key, {
    sets: Array.from({ length: Math.max(sets.length, setIndex + 1) }, (_, index) => ({
      ...sets[index],
      ...(index === setIndex && changes),
    })),
  });
}

export function removeLastSet(state: WorkoutState, { key, entry }: ExerciseRows): DraftChanges {
  return editEntry(state, key, { sets: entry.sets.slice(0, -1) });
}

function appendUndoEntry({ undoEntries = [] }: WorkoutDraft, entry: UndoEntry): UndoEntry[] {
  return [
    ...undoEntries.filter(({ key, setIndex }) => key !== entry.key || setIndex !== entry.setIndex),
    entry,
  ];
}

/** Null unless `step` is a timed set with valid input. */
export function createStepCountdown({ key, setIndex, exercise, row }: WorkoutStep): Countdown | null {
  if (exercise.measure !== 'seconds' || !row.value) return null;
  return createHoldCountdown({ key, setIndex, seconds: row.value.reps, isPerSide: exercise.isPerSide });
}

/** Ticks `step`, selects the next one and starts the rest between them. */
export function tickSet(state: WorkoutState, step: WorkoutStep, repsText = step.row.repsText): DraftChanges {
  const { key, setIndex, row } = step;
  const nextStep = findNextStep(state.exercises, step);
  const restSeconds = getRestSeconds(step, nextStep);
  return {
    ...editSet(state, step, setIndex, { load: row.load, repsText, isDone: true }),
    selectedKey: nextStep?.key,
    countdown: restSeconds > 0 ? createRestCountdown(restSeconds) : null,
    undoEntries: appendUndoEntry(state.draft, { key, setIndex }),
  };
}

/** A set of a swapped-out exercise becomes an unedited set of the current one. */
export function untickSet(state: WorkoutState, exerciseRows: ExerciseRows, setIndex: number): DraftChanges {
  const clearedInput = exerciseRows.rows[setIndex]?.doneAs && { load: undefined, repsText: undefined };
  return editSet(state, exerciseRows, setIndex, { ...clearedInput, doneAs: undefined, isDone: false });
}

function cancelHold({ countdown }: WorkoutDraft, key: string): Countdown | null {
  return countdown?.hold?.key === key ? null : countdown;
}

export function skipExercise(state: WorkoutState, { key }: ExerciseRows): DraftChanges {
  const nextStep = listPendingSteps(state.exercises, key).find((step) => step.key !== key);
  return {
    ...editEntry(state, key, { isSkipped: true }),
    selectedKey: nextStep?.key,
    countdown: nextStep ? cancelHold(state.draft, key) : null,
    undoEntries: appendUndoEntry(state.draft, { key, setIndex: null }),
  };
}

export function restoreExercise(state: WorkoutState, { key }: ExerciseRows): DraftChanges {
  return editEntry(state, key, { isSkipped: false });
}

/** Ticked sets keep their exercise, and the others lose their input. An undefined `swap` restores the listed one. */
export function swapExercise(
  state: WorkoutState,
  { key, entry, exercise }: ExerciseRows,
  swap: PerformedExercise | undefined,
): DraftChanges {
  const sets = entry.sets.map((set) =>
    set.isDone ? { ...set, doneAs: set.doneAs ?? getExerciseIdentity(exercise) } : {},
  );
  return { ...editEntry(state, key, { swap, sets }), countdown: cancelHold(state.draft, key) };
}

/** Reverts the latest tick or skip that is still in effect. Undefined when there is none. */
export function undoLatestAction(state: WorkoutState): DraftChanges | undefined {
  for (const { key, setIndex } of [...(state.draft.undoEntries ?? [])].reverse()) {
    const exerciseRows = state.exercises.find((other) => other.key === key);
    if (setIndex === null && exerciseRows?.entry.isSkipped)
      return { ...restoreExercise(state, exerciseRows), countdown: null };
    if (setIndex !== null && exerciseRows?.rows[setIndex]?.status === 'ticked')
      return { ...untickSet(state, exerciseRows, setIndex), countdown: null };
  }
  return undefined;
}
