import { countDaysBetween, type LocalDate } from '../dates.js';
import type { LoadType, LoggedSet } from './training.js';

/** An exercise counts when it was logged this recently, and its logs span at least `MIN_SPAN_DAYS`. */
const RECENT_DAY_COUNT = 56;
const MIN_SPAN_DAYS = 7;

export interface ExerciseEndpoints {
  loadType?: LoadType;
  firstSet: LoggedSet;
  firstDate: LocalDate;
  lastSet: LoggedSet;
  lastDate: LocalDate;
}

const isLoaded = ({ loadKg }: LoggedSet) => Boolean(loadKg);

/** Epley's one-repetition maximum for a loaded set; otherwise its repetitions or seconds. */
function scoreSet({ loadKg, reps }: LoggedSet): number {
  return loadKg ? loadKg * (1 + reps / 30) : reps;
}

function isComparable(summary: ExerciseEndpoints, today: LocalDate): boolean {
  const { firstSet, lastSet, firstDate, lastDate, loadType } = summary;
  return (
    loadType !== 'assisted' &&
    isLoaded(firstSet) === isLoaded(lastSet) &&
    scoreSet(firstSet) > 0 &&
    countDaysBetween(firstDate, lastDate) >= MIN_SPAN_DAYS &&
    countDaysBetween(lastDate, today) < RECENT_DAY_COUNT
  );
}

/**
 * The median change from each exercise's first top set to its latest, so that one mistyped load does not
 * move it. Unloaded exercises count only without a loaded one, since a class repeats the same count each time.
 * Null when no exercise is comparable.
 */
export function calculateStrengthChange<Summary extends ExerciseEndpoints>(
  summaries: Summary[],
  today: LocalDate,
) {
  const comparable = summaries.filter((summary) => isComparable(summary, today));
  const loaded = comparable.filter(({ lastSet }) => isLoaded(lastSet));
  const changes = (loaded.length > 0 ? loaded : comparable)
    .map((summary) => ({ summary, ratio: scoreSet(summary.lastSet) / scoreSet(summary.firstSet) }))
    .sort((first, second) => first.ratio - second.ratio);
  const lowerMedian = changes[Math.floor((changes.length - 1) / 2)];
  const upperMedian = changes[Math.floor(changes.length / 2)];
  if (!lowerMedian || !upperMedian) return null;
  return {
    changePercent: Math.round(100 * ((lowerMedian.ratio + upperMedian.ratio) / 2 - 1)),
    topGain: changes.findLast(({ ratio }) => ratio > 1)?.summary ?? null,
  };
}
