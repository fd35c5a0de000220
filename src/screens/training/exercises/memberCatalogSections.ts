import type { MemberCatalog, PersonalizedExercise } from '../../../api/generated';
import { findCatalogExercise } from '../../../utils/memberExercises';
import { formatLoad, type UnitSystem } from '../../../utils/units';
import { describeConflicts } from '../shared/exerciseLabels';

/** The exercises that staff see for a member. Each is in at most one section, and none that has a pain report. */
export function groupExercises({ exercises, adjustments, painReports }: MemberCatalog) {
  const getSection = ({ id, isScheduled, performed }: PersonalizedExercise) => {
    if (painReports.some(({ exerciseId }) => exerciseId === id)) return null;
    if (isScheduled && performed.openConflicts.some((conflict) => conflict !== 'pain')) return 'conflicting';
    if (isScheduled && performed.reason === 'pregnancy') return 'replaced';
    return adjustments.some(({ exerciseId }) => exerciseId === id) ? 'adjusted' : null;
  };
  const listSection = (section: ReturnType<typeof getSection>) =>
    exercises.filter((exercise) => getSection(exercise) === section);
  return {
    conflicting: listSection('conflicting'),
    replaced: listSection('replaced'),
    adjusted: listSection('adjusted'),
  };
}

/** What the member does for `exercise`, and any conflict that is still open. */
export function describePerformed(
  { performed }: PersonalizedExercise,
  catalog: MemberCatalog,
  units: UnitSystem,
): string {
  const replacementName = findCatalogExercise(catalog, performed.exerciseId)?.name;
  const parts = [
    performed.reason &&
      (replacementName ? `She does ${replacementName} instead` : 'Left out of her workouts'),
    performed.loadKg && formatLoad(performed.loadKg, units),
    performed.cue && `“${performed.cue}”`,
    describeConflicts(performed.openConflicts),
  ];
  return parts.filter(Boolean).join(' · ') || 'Kept as written';
}
