import type { LoggedSet } from '../../../api/generated';
import { zLoggedSet } from '../../../api/generated/zod.gen';
import type { LoadInput } from '../../../stores/workoutDrafts';
import { createIntegerSchema, getNumberRange } from '../../../utils/numbers';
import { createQuantitySchema, roundLoad, type UnitSystem } from '../../../utils/units';

export const LOAD_RANGE_KG = getNumberRange(zLoggedSet.shape.loadKg.unwrap());
export const repsSchema = createIntegerSchema(zLoggedSet.shape.reps);

/** The fields of one set, in the player and in the log editor. */
export interface SetInput {
  load: LoadInput;
  repsText: string;
}

export interface ParsedSet {
  /** Null while `error` is set. */
  value: LoggedSet | null;
  error?: { field: 'load' | 'reps'; message?: string };
}

export function createLoadInput(loadKg: number | null | undefined, units: UnitSystem): LoadInput {
  return loadKg ? { text: String(roundLoad(loadKg, units)), units, exactKg: loadKg } : { text: '', units };
}

export function parseLoad({ text, units, exactKg }: LoadInput): { loadKg: number | null; message?: string } {
  if (exactKg !== undefined || text.trim() === '') return { loadKg: exactKg ?? null };
  const { data, error } = createQuantitySchema('weight', units, LOAD_RANGE_KG).safeParse(text);
  return { loadKg: data || null, message: error?.issues[0]?.message };
}

/** The same load in `units`. Invalid text is kept, to be corrected. */
export function convertLoadInput(load: LoadInput, units: UnitSystem): LoadInput {
  if (load.units === units) return load;
  const { loadKg, message } = parseLoad(load);
  return message ? { text: load.text, units } : createLoadInput(loadKg, units);
}

export function parseSet({ load, repsText }: SetInput): ParsedSet {
  const { loadKg, message } = parseLoad(load);
  if (message) return { value: null, error: { field: 'load', message } };
  const reps = repsSchema.safeParse(repsText);
  if (reps.error) return { value: null, error: { field: 'reps', message: reps.error.issues[0]?.message } };
  return { value: { loadKg, reps: reps.data } };
}
