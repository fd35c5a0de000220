import type { ExerciseSummary, LoggedExercise, LoggedSet, PersonalRecord } from '../../../api/generated';
import type { ExerciseDraft, SetDraft } from '../../../stores/workoutDrafts';
import {
  getBestSet,
  groupExerciseEntries,
  isBetterSet,
  isSameExercise,
  matchLoggedEntries,
} from '../../../utils/exerciseSets';
import type { UnitSystem } from '../../../utils/units';
import { convertLoadInput, createLoadInput, parseSet, type ParsedSet, type SetInput } from './setInputs';

/** `typed` is a set with input but without a tick. `open` has neither, or was unticked. */
export type SetStatus = 'ticked' | 'typed' | 'open';

/** One set as the player shows it. */
interface SetRow extends SetInput, ParsedSet {
  status: SetStatus;
  lastSet: LoggedSet | undefined;
}

export interface ExerciseRows extends ExerciseDraft {
  /** Unique in the list, and independent of the other exercises' indexes. */
  key: string;
  rows: SetRow[];
}

function getSetStatus({ load, repsText, isDone }: SetDraft, carriesTypedLoad: boolean): SetStatus {
  if (isDone !== undefined) return isDone ? 'ticked' : 'open';
  return load !== undefined || repsText !== undefined || carriesTypedLoad ? 'typed' : 'open';
}

/** An unedited set has the proposed amount, and the previous set's edited load or else the proposed load. */
function buildSetRows({ exercise, sets }: ExerciseDraft, lastSets: LoggedSet[], units: UnitSystem): SetRow[] {
  let changedRow: SetRow | undefined;
  return Array.from({ length: Math.max(exercise.sets, sets.length) }, (_, index) => {
    const draft = sets[index] ?? {};
    const proposedSet = exercise.proposal?.sets[index] ?? exercise.proposal?.sets.at(-1);
    const loadKg = (proposedSet ?? lastSets[index] ?? lastSets.at(-1))?.loadKg;
    const proposedLoad = createLoadInput(exercise.isWeighted ? loadKg : null, units);
    const input = {
      load: convertLoadInput(draft.load ?? changedRow?.load ?? proposedLoad, units),
      repsText: draft.repsText ?? String(proposedSet?.reps ?? exercise.reps),
    };
    const status = getSetStatus(draft, changedRow?.status === 'typed');
    const row = { ...input, ...parseSet(input), status, lastSet: lastSets[index] };
    changedRow = input.load.text === proposedLoad.text ? undefined : row;
    return row;
  });
}

export function buildExerciseRows(
  drafts: ExerciseDraft[],
  summaries: ExerciseSummary[],
  units: UnitSystem,
): ExerciseRows[] {
  return drafts.map((draft) => {
    const { exercise } = draft;
    const entries = drafts.filter((other) => isSameExercise(other.exercise, exercise));
    const entryIndex = entries.indexOf(draft);
    const lastEntries = matchLoggedEntries(
      entries.map((entry) => entry.exercise.reps),
      summaries.find((summary) => isSameExercise(summary, exercise))?.lastEntries ?? [],
    );
    return {
      ...draft,
      key: `${exercise.measure}:${exercise.name}:${entryIndex}`,
      rows: buildSetRows(draft, lastEntries[entryIndex] ?? [], units),
    };
  });
}

export function isExerciseDone({ rows }: ExerciseRows): boolean {
  return rows.every(({ status }) => status === 'ticked');
}

export function toLoggedExercises(
  exerciseRows: ExerciseRows[],
  loggedStatuses: Record<SetStatus, boolean>,
): LoggedExercise[] {
  return exerciseRows
    .map(({ exercise: { exerciseId, name, measure, loadType }, rows }) => ({
      exerciseId,
      name,
      measure,
      loadType,
      sets: rows.flatMap(({ status, value }) => (value && loggedStatuses[status] ? [value] : [])),
    }))
    .filter(({ sets }) => sets.length > 0);
}

/** The best set of each exercise, where it exceeds the `bestSet` of its summary. */
export function findRecords(exercises: LoggedExercise[], summaries: ExerciseSummary[]): PersonalRecord[] {
  return groupExerciseEntries(exercises).flatMap(({ entries, ...exercise }) => {
    const summary = summaries.find((other) => isSameExercise(other, exercise));
    const set = getBestSet(entries.flat(), exercise.loadType);
    return summary && isBetterSet(set, summary.bestSet, exercise.loadType) ? [{ ...exercise, set }] : [];
  });
}
