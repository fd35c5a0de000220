import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { deriveExerciseId, JOINTS, MOVEMENT_PATTERNS } from '../domain/training/exercises.js';
import { EQUIPMENT, EXERCISE_MEASURES, LOAD_TYPES, WORKOUT_STYLES } from '../domain/training/training.js';

const entrySchema = z.object({
  key: z.string(),
  name: z.string(),
  style: z.enum(WORKOUT_STYLES),
  pattern: z.enum(MOVEMENT_PATTERNS),
  equipment: z.array(z.enum(EQUIPMENT)),
  joints: z.array(z.enum(JOINTS)),
  suitsPregnancy: z.boolean(),
  loadType: z.enum(LOAD_TYPES),
  measure: z.enum(EXERCISE_MEASURES),
  isPerSide: z.boolean(),
  cues: z.array(z.string()),
  easier: z.array(z.string()),
  harder: z.array(z.string()),
});

/** An entry's id derives from its `name` and `measure`, so a released entry must keep both. */
const entries = z
  .array(entrySchema)
  .parse(JSON.parse(readFileSync(new URL('../../data/exercises.json', import.meta.url), 'utf8')))
  .map((entry) => ({ ...entry, id: deriveExerciseId(entry) }));

/** The entry of data/exercises.json with `key`, and its `id` in the `exercises` table. */
export function getBuiltInExercise(key: string) {
  const entry = entries.find((other) => other.key === key);
  if (!entry) throw new Error(`key "${key}" is not in exercises.json`);
  return entry;
}

/** The rows of the `exercises` table for data/exercises.json. */
export function listBuiltInExercises() {
  const toIds = (keys: string[]) => keys.map((key) => getBuiltInExercise(key).id);
  return entries.map(({ key, easier, harder, ...fields }) => ({
    ...fields,
    demonstration: key,
    easierIds: toIds(easier),
    harderIds: toIds(harder),
  }));
}
