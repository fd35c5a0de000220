import type { ExerciseMeasure } from '../../../../api/generated';
import type { LoadInput } from '../../../../stores/workoutDrafts';
import { findAdjacentLoad } from '../../../../utils/progression';
import { createLoadInput, LOAD_RANGE_KG, parseLoad, repsSchema } from '../setInputs';

const AMOUNT_STEPS = { reps: 1, seconds: 5 };

/** The adjacent owned weight, or no load below the lightest. Undefined when `load` is invalid or at its limit. */
export function stepLoad(load: LoadInput, direction: 1 | -1, ownedWeightsKg: number[]) {
  const { units } = load;
  const parsedLoad = parseLoad(load);
  if (parsedLoad.message) return undefined;
  const loadKg = parsedLoad.loadKg ?? 0;
  const nextKg = findAdjacentLoad(loadKg, direction, { ownedWeightsKg, units });
  const isAtLimit = direction === 1 ? nextKg === undefined || nextKg > LOAD_RANGE_KG.max : loadKg === 0;
  return isAtLimit ? undefined : { load: createLoadInput(nextKg, units) };
}

/** Empty `repsText` counts as 0. Undefined when the result is not a valid amount. */
export function stepAmount(repsText: string, direction: 1 | -1, measure: ExerciseMeasure) {
  const amount = repsSchema.safeParse(repsText).data ?? Number(repsText);
  const nextText = String(amount + direction * AMOUNT_STEPS[measure]);
  return repsSchema.safeParse(nextText).success ? { repsText: nextText } : undefined;
}
