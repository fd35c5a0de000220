import type { WorkoutDraft } from '../../../stores/workoutDrafts';
import type { ExerciseRows, SetRow } from './setRows';

/** One set, in the order of guided mode. */
export interface WorkoutStep extends ExerciseRows {
  setIndex: number;
  row: SetRow;
  /** The exercises of the step's superset, or its exercise alone. Skipped ones are omitted. */
  group: ExerciseRows[];
}

function groupSupersets(exercises: ExerciseRows[]): ExerciseRows[][] {
  const groups: ExerciseRows[][] = [];
  exercises.forEach((exerciseRows, index) => {
    if (!exercises[index - 1]?.exercise.isSupersetWithNext) groups.push([]);
    if (!exerciseRows.entry.isSkipped) groups.at(-1)?.push(exerciseRows);
  });
  return groups;
}

/** The other exercises of the superset that holds the exercise with `key`. */
export function listSupersetPartners(exercises: ExerciseRows[], key: string): ExerciseRows[] {
  const group = groupSupersets(exercises).find((members) => members.some((other) => other.key === key));
  return group?.filter((other) => other.key !== key) ?? [];
}

function listGroupSteps(group: ExerciseRows[]): WorkoutStep[] {
  return group
    .flatMap((exerciseRows) =>
      exerciseRows.rows.map((row, setIndex) => ({ ...exerciseRows, setIndex, row, group })),
    )
    .sort((first, second) => first.setIndex - second.setIndex);
}

/** The sets that are neither ticked nor skipped. Those of the group that holds `selectedKey` come first. */
export function listPendingSteps(exercises: ExerciseRows[], selectedKey?: string): WorkoutStep[] {
  const isSelected = ({ group }: WorkoutStep) => group.some(({ key }) => key === selectedKey);
  const steps = groupSupersets(exercises)
    .flatMap(listGroupSteps)
    .filter(({ row }) => row.status !== 'ticked');
  return [...steps.filter(isSelected), ...steps.filter((step) => !isSelected(step))];
}

export function isSameSet(
  step: WorkoutStep,
  { key, setIndex }: Pick<WorkoutStep, 'key' | 'setIndex'>,
): boolean {
  return step.key === key && step.setIndex === setIndex;
}

/** The set that is being timed, or else the first pending one. */
export function findCurrentStep(exercises: ExerciseRows[], draft: WorkoutDraft): WorkoutStep | undefined {
  const steps = listPendingSteps(exercises, draft.selectedKey);
  const hold = draft.countdown?.hold;
  return (hold && steps.find((step) => isSameSet(step, hold))) ?? steps[0];
}

export function findNextStep(exercises: ExerciseRows[], step: WorkoutStep): WorkoutStep | undefined {
  return listPendingSteps(exercises, step.key).find((other) => !isSameSet(other, step));
}

/** 0 after the last set and within a superset's round. A round is followed by its exercises' longest rest. */
export function getRestSeconds(step: WorkoutStep, nextStep: WorkoutStep | undefined): number {
  if (!nextStep) return 0;
  const isSameRound =
    nextStep.setIndex === step.setIndex && step.group.some(({ key }) => key === nextStep.key);
  return isSameRound ? 0 : Math.max(...step.group.map(({ exercise }) => exercise.restSeconds));
}
