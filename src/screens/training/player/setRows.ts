import type { ExerciseSummary, LoggedExercise, LoggedSet, PersonalRecord } from '../../../api/generated';
import type { ExerciseDraft, ExerciseIdentity, SetDraft } from '../../../stores/workoutDrafts';
import {
  getBestSet,
  groupExerciseEntries,
  isBetterSet,
  isSameExercise,
  matchLoggedEntries,
  selectLastLog,
} from '../../../utils/exerciseSets';
import type { UnitSystem } from '../../../utils/units';
import { convertLoadInput, createLoadInput, parseSet, type ParsedSet, type SetInput } from './setInputs';

/** `typed` is a set with input but without a tick. `open` has neither, or was unticked. */
export type SetStatus = 'ticked' | 'typed' | 'open';

/** One set as the player shows it. */
export interface SetRow extends SetInput, ParsedSet {
  status: SetStatus;
  lastSet: LoggedSet | undefined;
  /** Set when the row belongs to an exercise that has since been swapped out. */
  doneAs?: ExerciseIdentity;
}

export interface ExerciseRows {
  /** Unique in the list, and independent of swaps and of the other exercises' indexes. */
  key: string;
  entry: ExerciseDraft;
  /** `entry.swap`, or else `entry.exercise`. */
  exercise: ExerciseDraft['exercise'];
  rows: SetRow[];
}

function getPerformedExercise({ swap, exercise }: ExerciseDraft): ExerciseDraft['exercise'] {
  return swap ?? exercise;
}

export function getExerciseIdentity({
  exerciseId,
  name,
  measure,
  loadType,
}: ExerciseIdentity): ExerciseIdentity {
  return { exerciseId, name, measure, loadType };
}

function getSetStatus({ load, repsText, isDone }: SetDraft, carriesTypedLoad: boolean): SetStatus {
  if (isDone !== undefined) return isDone ? 'ticked' : 'open';
  return load !== undefined || repsText !== undefined || carriesTypedLoad ? 'typed' : 'open';
}

/** An unedited set has the previous set's edited load and ticked repetitions, or else the proposed ones. */
function buildSetRows(entry: ExerciseDraft, lastSets: LoggedSet[], units: UnitSystem): SetRow[] {
  const exercise = getPerformedExercise(entry);
  let changedRow: SetRow | undefined;
  let changedRepsText: string | undefined;
  return Array.from({ length: Math.max(exercise.sets, entry.sets.length) }, (_, index) => {
    const draft = entry.sets[index] ?? {};
    const proposedSet = exercise.proposal?.sets[index] ?? exercise.proposal?.sets.at(-1);
    const loadKg = (proposedSet ?? lastSets[index] ?? lastSets.at(-1))?.loadKg;
    const proposedLoad = createLoadInput(exercise.isWeighted ? loadKg : null, units);
    const proposedRepsText = String(proposedSet?.reps ?? exercise.reps);
    const input = {
      load: convertLoadInput(draft.load ?? changedRow?.load ?? proposedLoad, units),
      repsText: draft.repsText ?? changedRepsText ?? proposedRepsText,
    };
    const status = getSetStatus(draft, changedRow?.status === 'typed');
    const row = { ...input, ...parseSet(input), status, lastSet: lastSets[index] };
    if (draft.doneAs && !isSameExercise(draft.doneAs, exercise)) return { ...row, doneAs: draft.doneAs };

    changedRow = input.load.text === proposedLoad.text ? undefined : row;
    const carriesReps = status === 'ticked' && exercise.measure === 'reps' && row.value !== null;
    if (carriesReps) changedRepsText = input.repsText === proposedRepsText ? undefined : input.repsText;
    return row;
  });
}

export function buildExerciseRows(
  drafts: ExerciseDraft[],
  summaries: ExerciseSummary[],
  units: UnitSystem,
): ExerciseRows[] {
  return drafts.map((entry) => {
    const exercise = getPerformedExercise(entry);
    const listedEntries = drafts.filter((other) => isSameExercise(other.exercise, entry.exercise));
    const performedEntries = drafts.filter((other) => isSameExercise(getPerformedExercise(other), exercise));
    const prescriptions = performedEntries.map(getPerformedExercise);
    const summary = summaries.find((other) => isSameExercise(other, exercise));
    const lastEntries = matchLoggedEntries(
      prescriptions.map(({ reps }) => reps),
      summary ? selectLastLog(summary, prescriptions).entries : [],
    );
    return {
      key: `${entry.exercise.measure}:${entry.exercise.name}:${listedEntries.indexOf(entry)}`,
      entry,
      exercise,
      rows: buildSetRows(entry, lastEntries[performedEntries.indexOf(entry)] ?? [], units),
    };
  });
}

export function countTickedSets({ rows }: ExerciseRows): number {
  return rows.filter(({ status }) => status === 'ticked').length;
}

export function isExerciseDone(exerciseRows: ExerciseRows): boolean {
  return countTickedSets(exerciseRows) === exerciseRows.rows.length;
}

/** The rows that can be logged: of a skipped exercise, only the ticked ones. */
export function listLoggableRows({ entry, rows }: ExerciseRows): SetRow[] {
  return rows.filter(({ status }) => status === 'ticked' || !entry.isSkipped);
}

/** An entry that was swapped between its sets is logged as one exercise for each that was performed. */
export function toLoggedExercises(
  exercises: ExerciseRows[],
  loggedStatuses: Record<SetStatus, boolean>,
): LoggedExercise[] {
  return exercises.flatMap((exerciseRows) => {
    const loggedSets = listLoggableRows(exerciseRows).flatMap(({ status, value, doneAs }) =>
      value && loggedStatuses[status]
        ? [{ ...getExerciseIdentity(doneAs ?? exerciseRows.exercise), sets: [value] }]
        : [],
    );
    return groupExerciseEntries(loggedSets).map(({ entries, ...identity }) => ({
      ...identity,
      sets: entries.flat(),
    }));
  });
}

/** The best set of each exercise, where it exceeds the `bestSet` of its summary. */
export function findRecords(exercises: LoggedExercise[], summaries: ExerciseSummary[]): PersonalRecord[] {
  return groupExerciseEntries(exercises).flatMap(({ entries, ...exercise }) => {
    const summary = summaries.find((other) => isSameExercise(other, exercise));
    const set = getBestSet(entries.flat(), exercise.loadType);
    return summary && isBetterSet(set, summary.bestSet, exercise.loadType) ? [{ ...exercise, set }] : [];
  });
}

const UNUSUAL_LOAD_FACTOR = 2;
/** Light loads can double from one workout to the next. */
const MIN_UNUSUAL_INCREASE_KG = 10;

/** The first record whose load is so far above the earlier best that it suggests a typo. */
export function findUnusualRecord(exercises: ExerciseRows[], summaries: ExerciseSummary[]) {
  const enteredExercises = toLoggedExercises(exercises, { ticked: true, typed: true, open: false });
  return findRecords(enteredExercises, summaries).find((record) => {
    const bestKg = summaries.find((summary) => isSameExercise(summary, record))?.bestSet.loadKg;
    const loadKg = record.set.loadKg ?? 0;
    return bestKg && loadKg > bestKg * UNUSUAL_LOAD_FACTOR && loadKg - bestKg >= MIN_UNUSUAL_INCREASE_KG;
  });
}
