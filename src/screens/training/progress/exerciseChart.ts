import type { ExerciseHistoryEntry, ExerciseSummary } from '../../../api/generated';
import { formatShortDate } from '../../../utils/dates';
import { getBestSet } from '../../../utils/exerciseSets';
import { getUnitLabel, roundLoad, type UnitSystem } from '../../../utils/units';

function describeMetric(hasLoad: boolean, { measure, loadType }: ExerciseSummary, units: UnitSystem) {
  if (hasLoad)
    return {
      title: loadType === 'assisted' ? 'Least assistance' : 'Heaviest set',
      unit: getUnitLabel('weight', units),
    };
  return measure === 'seconds' ? { title: 'Longest hold', unit: 's' } : { title: 'Most reps', unit: 'reps' };
}

/** Each day's best load, or its best amount if no set has a load. Null with fewer than two days. */
export function createExerciseChart(
  entries: ExerciseHistoryEntry[],
  exercise: ExerciseSummary,
  units: UnitSystem,
) {
  const hasLoad = entries.some(({ sets }) => sets.some(({ loadKg }) => loadKg));
  const points = [...new Set(entries.map(({ date }) => date))].sort().map((date) => {
    const sets = entries.filter((entry) => entry.date === date).flatMap((entry) => entry.sets);
    const { loadKg, reps } = getBestSet(sets, exercise.loadType);
    return { date, value: hasLoad ? roundLoad(loadKg ?? 0, units) : reps };
  });
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last || first === last) return null;

  const { title, unit } = describeMetric(hasLoad, exercise, units);
  const change =
    first.value === last.value
      ? `${last.value} ${unit}, as on`
      : `From ${first.value} to ${last.value} ${unit} since`;
  return { title, points, summary: `${change} ${formatShortDate(first.date)}` };
}
