import { inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { selectJsonRows } from '../../db/jsonRows.js';
import { exercises } from '../../db/schema/exercises.js';
import { contentItems } from '../../db/schema/training.js';
import { Problem } from '../../problems/index.js';

/** Matches the catalog exercises that the enclosing query's `contentItems` row lists. */
export const isListedInItem = sql`${exercises.id} = any(array(
  select (entry ->> 'exerciseId')::uuid from jsonb_array_elements(${contentItems.exercises}) as entry))`;

const { id, name, measure, demonstration, loadType } = exercises;

/** Select it beside a `contentItems` row, and pass both to `attachExerciseDetails`. */
export const exerciseDetailsField = selectJsonRows({
  select: { exerciseId: id, name, measure, demonstration, loadType },
  from: exercises,
  where: isListedInItem,
});

interface ItemRow {
  item: typeof contentItems.$inferSelect;
  exerciseDetails: (typeof exerciseDetailsField)['_']['type'];
}

/** Adds the catalog's current name and demonstration to each exercise. `isWeighted` overrides `loadType`. */
export function attachExerciseDetails({ item, exerciseDetails }: ItemRow) {
  return {
    ...item,
    exercises: item.exercises.map((prescription) => {
      const details = exerciseDetails.find(({ exerciseId }) => exerciseId === prescription.exerciseId);
      if (!details)
        throw new Error(`exerciseId ${prescription.exerciseId} of item ${item.id} does not exist`);
      const weightedLoadType = details.loadType === 'none' ? ('total' as const) : details.loadType;
      return {
        ...prescription,
        ...details,
        loadType: prescription.isWeighted ? weightedLoadType : ('none' as const),
      };
    }),
  };
}

export async function assertExercisesExist({ db }: Context, exerciseIds: string[]): Promise<void> {
  const rows = await db.select({ id }).from(exercises).where(inArray(id, exerciseIds));
  const missingId = exerciseIds.find((exerciseId) => !rows.some((row) => row.id === exerciseId));
  if (missingId) throw new Problem('not_found', `exercise ${missingId} does not exist`);
}
