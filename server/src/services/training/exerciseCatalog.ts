import { eq, getTableColumns, ne, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { type Context, runInTransaction } from '../../context.js';
import { defineJsonQuery, selectJsonRows } from '../../db/jsonRows.js';
import { getFirstRow } from '../../db/queries.js';
import { exercises } from '../../db/schema/exercises.js';
import { MAX_CATALOG_SIZE } from '../../domain/training/exercises.js';
import { splitWords } from '../../domain/words.js';
import { Problem } from '../../problems/index.js';
import type { catalogExerciseInputSchema } from '../../schemas/training/exercises.js';
import { assertBelowLimit } from '../limits.js';
import { assertNoEditConflict, calculateVersion } from '../versions.js';
import { replaceContentMedia } from './contentMedia.js';
import { assertExercisesExist } from './workoutExercises.js';

type CatalogExercise = typeof exercises.$inferSelect;

const queryCatalog = defineJsonQuery(
  'exerciseCatalog',
  selectJsonRows({
    select: getTableColumns(exercises),
    from: exercises,
    where: sql`true`,
    orderBy: [exercises.name, exercises.id],
  }),
);

/** Every exercise by name, including archived ones. */
export function listCatalogExercises({ db }: Context): Promise<CatalogExercise[]> {
  return queryCatalog(db, {});
}

function pickEditableFields({ id, demonstration, ...editableFields }: CatalogExercise) {
  return editableFields;
}

export function presentExercise(exercise: CatalogExercise) {
  return { ...exercise, version: calculateVersion(pickEditableFields(exercise)) };
}

/** Ignores case and punctuation, because "Push up" beside "Push-up" would split members' history. */
async function assertNameUnused(
  context: Context,
  { id, name, measure }: Pick<CatalogExercise, 'id' | 'name' | 'measure'>,
) {
  const normalizeName = (text: string) => splitWords(text).join('') || text;
  const duplicate = (await listCatalogExercises(context)).find(
    (other) =>
      other.id !== id && other.measure === measure && normalizeName(other.name) === normalizeName(name),
  );
  if (duplicate) throw new Problem('exercise_name_taken', `exercise ${duplicate.id} has the same name`);
}

/** An existing exercise keeps its `measure`, which gives logged sets their meaning. */
export function saveCatalogExercise(
  context: Context,
  exerciseId: string,
  { version, ...input }: z.output<typeof catalogExerciseInputSchema>,
): Promise<CatalogExercise> {
  const toLinkedIds = (ids: string[]) => [...new Set(ids)].filter((id) => id !== exerciseId);
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    const [stored] = await db
      .select()
      .from(exercises)
      .where(eq(exercises.id, exerciseId))
      .for('no key update');
    const fields = {
      ...input,
      // A repeated create with another `measure` must conflict.
      measure: stored && version ? stored.measure : input.measure,
      equipment: [...new Set(input.equipment)],
      joints: [...new Set(input.joints)],
      easierIds: toLinkedIds(input.easierIds),
      harderIds: toLinkedIds(input.harderIds),
    };
    assertNoEditConflict({ version, stored: stored && pickEditableFields(stored), submitted: fields });
    if (!stored) {
      await assertBelowLimit(transaction, {
        table: exercises,
        condition: ne(exercises.id, exerciseId),
        maxRowCount: MAX_CATALOG_SIZE,
        description: 'catalog exercises',
      });
    }
    if (fields.name !== stored?.name) await assertNameUnused(transaction, { ...fields, id: exerciseId });
    await assertExercisesExist(transaction, [...fields.easierIds, ...fields.harderIds]);
    await replaceContentMedia(transaction, {
      kind: 'content_video',
      oldId: stored?.clipId,
      newId: fields.clipId,
    });
    return getFirstRow(
      await db
        .insert(exercises)
        .values({ ...fields, id: exerciseId })
        .onConflictDoUpdate({ target: exercises.id, set: fields })
        .returning(),
    );
  });
}
