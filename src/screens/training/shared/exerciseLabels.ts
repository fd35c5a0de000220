import type {
  ExerciseConflict,
  ExerciseSummary,
  Joint,
  LoadType,
  MovementPattern,
} from '../../../api/generated';
import type { CatalogExercise } from '../../../utils/memberExercises';
import { describeEquipment, EQUIPMENT_LABELS } from './contentLabels';

export const JOINT_LABELS: Record<Joint, string> = {
  neck: 'Neck',
  shoulder: 'Shoulder',
  elbow: 'Elbow',
  wrist: 'Wrist',
  lower_back: 'Lower back',
  hip: 'Hip',
  knee: 'Knee',
  ankle: 'Ankle',
};

export const PATTERN_LABELS: Record<MovementPattern, string> = {
  squat: 'Squat',
  hinge: 'Hinge',
  lunge: 'Lunge',
  push: 'Push',
  pull: 'Pull',
  carry: 'Carry',
  core: 'Core',
  hip: 'Hips and glutes',
  calf: 'Calves',
  mobility: 'Mobility',
};

export const LOAD_TYPE_LABELS: Record<LoadType, string> = {
  none: 'No weight',
  total: 'Total weight',
  per_hand: 'Weight per hand',
  assisted: 'Assistance',
};

export function toOptions<Value extends string>(labels: Record<Value, string>) {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export const JOINT_OPTIONS = toOptions(JOINT_LABELS);

export function describeJoints(joints: Joint[]): string {
  return joints.map((joint) => JOINT_LABELS[joint]).join(', ');
}

/** `Lunge · Dumbbells, Bench`. */
export function describeCatalogExercise({ pattern, equipment }: CatalogExercise): string {
  return pattern ? `${PATTERN_LABELS[pattern]} · ${describeEquipment(equipment)}` : 'Not tagged yet';
}

const RECORD_LOAD_NOTES: Partial<Record<LoadType, string>> = {
  per_hand: 'per hand',
  assisted: 'assisted',
};

/** What the load of a record means, where that is not its total. */
export function describeRecordLoad({ bestSet, loadType = 'total' }: ExerciseSummary): string | undefined {
  return bestSet.loadKg ? RECORD_LOAD_NOTES[loadType] : undefined;
}

export const isJoint = (conflict: ExerciseConflict): conflict is Joint => conflict in JOINT_LABELS;

function describeConflict(conflict: ExerciseConflict): string {
  if (conflict === 'pain') return 'She says it hurts';
  if (conflict === 'pregnancy') return 'Not suited to pregnancy';
  if (conflict === 'untagged') return 'Not tagged, so not checked';
  return isJoint(conflict)
    ? `Loads her ${JOINT_LABELS[conflict].toLowerCase()}`
    : `She has no ${EQUIPMENT_LABELS[conflict].toLowerCase()}`;
}

/** For staff. */
export function describeConflicts(conflicts: ExerciseConflict[]): string {
  return conflicts.map(describeConflict).join(' · ');
}
