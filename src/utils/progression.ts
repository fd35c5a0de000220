import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { getBestSet, type ExerciseSet, type LoadType } from './exerciseSets';
import { LIMITS } from './limits';
import { convertFromMetric, convertToMetric, formatLoad, type UnitSystem } from './units';

const HOLD_AFTER_DAYS = 14;
const EASE_AFTER_DAYS = 28;
const HOLD_FROM_RPE = 9;
const MAX_RPE = 10;
const SECONDS_STEP = 5;

/** For a member who has listed no weights: `small` below `threshold`, and `large` from it on. */
const DEFAULT_LOAD_STEPS = {
  metric: { small: 1, large: 2, threshold: 10 },
  imperial: { small: 2.5, large: 5, threshold: 20 },
};

type ProposalReason =
  | 'first_time'
  | 'repeat'
  | 'coach_load'
  | 'pain'
  | 'long_break'
  | 'top_effort'
  | 'more_reps'
  | 'next_weight'
  | 'top_of_range';

export interface Proposal {
  /** One for each prescribed set. */
  sets: ExerciseSet[];
  reason: ProposalReason;
  /** The reason as the member reads it. Null for `first_time` and `repeat`. */
  message: string | null;
}

export interface ProgressionInput {
  exercise: {
    sets: number;
    reps: number;
    maxReps: number | null;
    measure: 'reps' | 'seconds';
    loadType: LoadType;
  };
  /** The latest log of the exercise. `sets` is not empty. */
  last: { sets: ExerciseSet[]; rpe: number | null; completedAt: string } | undefined;
  coachLoadKg: number | null;
  hasPainReport: boolean;
  /** Ascending. Empty when the member has listed none for the exercise's equipment. */
  ownedWeightsKg: number[];
  units: UnitSystem;
}

/** The nearest load above (`direction` 1) or below (-1) `loadKg`. Undefined when there is none. */
export function findAdjacentLoad(
  loadKg: number,
  direction: 1 | -1,
  { ownedWeightsKg, units }: Pick<ProgressionInput, 'ownedWeightsKg' | 'units'>,
) {
  if (ownedWeightsKg.length > 0) {
    const candidates = ownedWeightsKg.filter(
      (ownedKg) => (ownedKg - loadKg) * direction > LIMITS.LOAD_TOLERANCE_KG,
    );
    return direction === 1 ? candidates[0] : candidates.at(-1);
  }
  const { small, large, threshold } = DEFAULT_LOAD_STEPS[units];
  const load = Math.round(convertFromMetric('weight', loadKg, units) * 4) / 4;
  const nextLoad = load + direction * (load + Math.min(direction, 0) < threshold ? small : large);
  return nextLoad > 0 ? convertToMetric('weight', nextLoad, units) : undefined;
}

/** Less assistance is harder. */
function findLoad(change: 'harder' | 'easier', loadKg: number | null, input: ProgressionInput) {
  if (!loadKg) return undefined;
  const isIncrease = (change === 'harder') !== (input.exercise.loadType === 'assisted');
  return findAdjacentLoad(loadKg, isIncrease ? 1 : -1, input);
}

function describeLoad(loadKg: number, { exercise, units }: ProgressionInput): string {
  return `${formatLoad(loadKg, units)}${exercise.loadType === 'assisted' ? ' of assistance' : ''}`;
}

/** The latest log's set for each prescribed set, with its amount limited to the prescribed range. */
function repeatSets({ exercise, last, coachLoadKg }: ProgressionInput): ExerciseSet[] {
  const { sets: setCount, reps, maxReps, loadType } = exercise;
  return Array.from({ length: setCount }, (_, index) => {
    const lastSet = last?.sets[index] ?? last?.sets.at(-1);
    return {
      loadKg: loadType === 'none' ? null : (coachLoadKg ?? lastSet?.loadKg ?? null),
      reps: Math.min(Math.max(lastSet?.reps ?? reps, reps), maxReps ?? reps),
    };
  });
}

/** Holds or eases after pain, a long break or a top effort rating. Undefined when none applies. */
function proposeCaution(input: ProgressionInput, sets: ExerciseSet[]): Proposal | undefined {
  const { exercise, last, hasPainReport } = input;
  if (hasPainReport)
    return {
      sets,
      reason: 'pain',
      message: 'You said this one hurts, so nothing goes up. Swap or skip it if you need to.',
    };
  if (!last) return undefined;

  const breakDayCount = differenceInCalendarDays(new Date(), last.completedAt);
  const isAfterBreak = breakDayCount >= HOLD_AFTER_DAYS;
  if (!isAfterBreak && (last.rpe ?? 0) < HOLD_FROM_RPE) return undefined;

  const reason = isAfterBreak ? 'long_break' : 'top_effort';
  const cause = isAfterBreak
    ? `It's been ${Math.floor(breakDayCount / 7)} weeks`
    : `Last time felt like ${last.rpe} out of 10`;
  const isEased = isAfterBreak
    ? breakDayCount >= EASE_AFTER_DAYS
    : last.rpe === MAX_RPE && last.sets.some(({ reps }) => reps < exercise.reps);
  const easierKg =
    isEased &&
    input.coachLoadKg === null &&
    findLoad('easier', getBestSet(sets, exercise.loadType).loadKg, input);
  if (!isEased) return { sets, reason, message: `${cause}, so nothing goes up today.` };
  return {
    sets: sets.map(({ loadKg }) => ({
      loadKg: (easierKg && findLoad('easier', loadKg, input)) || loadKg,
      reps: exercise.reps,
    })),
    reason,
    message: easierKg
      ? `${cause}, so ease back to ${describeLoad(easierKg, input)}.`
      : `${cause}, so take it easy today.`,
  };
}

/** Double progression: the amount rises to `maxReps`, then the load rises and the amount restarts at `reps`. */
function proposeIncrease(input: ProgressionInput, sets: ExerciseSet[], lastSets: ExerciseSet[]): Proposal {
  const { sets: setCount, reps, maxReps, measure, loadType } = input.exercise;
  const isCompleteAt = (amount: number) => lastSets.filter((set) => set.reps >= amount).length >= setCount;
  if (maxReps === null || !isCompleteAt(reps)) return { sets, reason: 'repeat', message: null };

  const top = measure === 'seconds' ? `${maxReps} s` : String(maxReps);
  if (!isCompleteAt(maxReps)) {
    const step = measure === 'seconds' ? SECONDS_STEP : 1;
    return {
      sets: sets.map((set) => ({ ...set, reps: Math.min(set.reps + step, maxReps) })),
      reason: 'more_reps',
      message: `Aim for ${measure === 'seconds' ? `${step} seconds` : 'one rep'} more than last time, up to ${top}.`,
    };
  }

  const { loadKg } = getBestSet(sets, loadType);
  const achievement = `You did ${setCount} × ${top}${loadKg ? ` at ${formatLoad(loadKg, input.units)}` : ''} last time`;
  const harderKg = findLoad('harder', loadKg, input);
  if (!harderKg) {
    const limit = loadKg && loadType !== 'assisted' ? ", and you've listed nothing heavier" : '';
    return {
      sets,
      reason: 'top_of_range',
      message: `${achievement}${limit}. Slow each one down for more of a challenge.`,
    };
  }
  return {
    sets: sets.map((set) => ({ loadKg: findLoad('harder', set.loadKg, input) ?? set.loadKg, reps })),
    reason: 'next_weight',
    message: `${achievement}, so try ${describeLoad(harderKg, input)} today.`,
  };
}

/** The sets to propose for the next workout session. A coach's load replaces the progression of the load. */
export function proposeSets(input: ProgressionInput): Proposal {
  const { last, coachLoadKg, exercise } = input;
  const sets = repeatSets(input);
  const caution = proposeCaution(input, sets);
  if (caution) return caution;
  if (coachLoadKg !== null && exercise.loadType !== 'none')
    return {
      sets,
      reason: 'coach_load',
      message: `Your coach set this at ${describeLoad(coachLoadKg, input)}.`,
    };
  return last ? proposeIncrease(input, sets, last.sets) : { sets, reason: 'first_time', message: null };
}
