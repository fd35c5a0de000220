import type { LoadType, MemberCatalog } from '../../../api/generated';
import { findCatalogExercise, type PerformedExercise } from '../../../utils/memberExercises';
import { formatCount } from '../../../utils/numbers';
import { getUnitLabel, type UnitSystem } from '../../../utils/units';
import { describePrescription } from '../shared/contentLabels';
import { isJoint, JOINT_LABELS } from '../shared/exerciseLabels';
import { countTickedSets, type ExerciseRows } from './setRows';

const LOAD_SUFFIXES: Record<LoadType, string> = {
  total: '',
  none: '',
  per_hand: ' PER HAND',
  assisted: ' ASSIST',
};

/** `KG`, `LB PER HAND` or `KG ASSIST`. */
export function describeLoadColumn(loadType: LoadType | undefined, units: UnitSystem): string {
  return getUnitLabel('weight', units).toUpperCase() + LOAD_SUFFIXES[loadType ?? 'total'];
}

/** `In place of Reverse lunge, for your knee.` */
export function describeReplacement(
  { exerciseId, name, reason }: NonNullable<PerformedExercise['replaces']>,
  catalog: MemberCatalog | undefined,
): string {
  if (reason === 'swap') return `In place of ${name}, just for today.`;
  if (reason === 'pregnancy') return `In place of ${name}, to suit your pregnancy.`;
  const soreJoint = findCatalogExercise(catalog, exerciseId)?.conflicts.find(isJoint);
  const cause = soreJoint ? `for your ${JOINT_LABELS[soreJoint].toLowerCase()}` : 'chosen by your coach';
  return `In place of ${name}, ${cause}.`;
}

/** `1 of 3 sets done`, `Skipped`, or the prescription before the first tick. Names swapped-out exercises. */
export function describeExerciseProgress(exerciseRows: ExerciseRows): string {
  const { entry, exercise, rows } = exerciseRows;
  const tickedCount = countTickedSets(exerciseRows);
  if (tickedCount === 0) return entry.isSkipped ? 'Skipped' : describePrescription(exercise);
  const earlierNames = rows.flatMap(({ doneAs }) => doneAs?.name ?? []);
  const swapNote =
    earlierNames.length > 0 ? `, ${earlierNames.length} as ${[...new Set(earlierNames)].join(' or ')}` : '';
  return `${tickedCount} of ${formatCount(rows.length, 'set')} done${swapNote}`;
}
