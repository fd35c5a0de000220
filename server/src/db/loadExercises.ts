import { eq, sql } from 'drizzle-orm';
import { deriveExerciseId } from '../domain/training/exercises.js';
import type { ExerciseMeasure, ExercisePrescription } from '../domain/training/training.js';
import type { Database } from './database.js';
import { listBuiltInExercises } from './exerciseData.js';
import { exercises } from './schema/exercises.js';
import { contentItems, workoutLogs } from './schema/training.js';

type ExerciseName = { name: string; measure: ExerciseMeasure };

/** An element of `content_items.exercises` as it was stored before the catalog. */
type FreeTextExercise = ExerciseName &
  Pick<ExercisePrescription, 'sets' | 'reps' | 'isWeighted' | 'restSeconds' | 'cue'>;

const PER_SIDE_PHRASE = /\b(each|per) (side|way|leg|arm)\b/i;
const MIGRATED_RANGE_WIDTH = 2;
/** A longer set trains endurance, and keeps its fixed repetitions. */
const MAX_PROGRESSIVE_REPS = 20;

/** Progression needs a range, so a loaded entry gets one that starts at its fixed repetitions. */
function deriveMaxReps({
  isWeighted,
  measure,
  reps,
}: Pick<FreeTextExercise, 'isWeighted' | 'measure' | 'reps'>) {
  const isProgressive = isWeighted && measure === 'reps' && reps <= MAX_PROGRESSIVE_REPS;
  return isProgressive ? reps + MIGRATED_RANGE_WIDTH : null;
}

function toPrescription({ name, measure, ...fields }: FreeTextExercise): ExercisePrescription {
  return {
    ...fields,
    exerciseId: deriveExerciseId({ name, measure }),
    maxReps: deriveMaxReps({ ...fields, measure }),
    isPerSide: PER_SIDE_PHRASE.test(`${name} ${fields.cue}`),
    isSupersetWithNext: false,
  };
}

/** A name that is not built in becomes an untagged exercise. */
async function migrateWorkouts(db: Database): Promise<void> {
  const { id, workoutStyle } = contentItems;
  const workouts = await db
    .select({ id, workoutStyle, entries: sql<FreeTextExercise[]>`${contentItems.exercises}` })
    .from(contentItems)
    .where(sql`${contentItems.exercises} <> '[]'`);
  for (const workout of workouts) {
    const untaggedExercises = workout.entries.map((entry): typeof exercises.$inferInsert => ({
      id: deriveExerciseId(entry),
      name: entry.name,
      measure: entry.measure,
      style: workout.workoutStyle ?? 'strength',
      loadType: entry.isWeighted ? 'total' : 'none',
      isPerSide: toPrescription(entry).isPerSide,
      suitsPregnancy: true,
      equipment: [],
      joints: [],
      cues: [],
      easierIds: [],
      harderIds: [],
    }));
    await db.insert(exercises).values(untaggedExercises).onConflictDoNothing();
    await db
      .update(contentItems)
      .set({ exercises: workout.entries.map(toPrescription) })
      .where(eq(id, workout.id));
  }
}

async function migrateWorkoutLogs(db: Database): Promise<void> {
  const { rows } = await db.execute<ExerciseName>(sql`
    select distinct entry.name, entry.measure
    from ${workoutLogs}, jsonb_to_recordset(${workoutLogs.exercises}) as entry (name text, measure text)`);
  const idsByKey = Object.fromEntries(
    rows.map((row) => [`${row.measure}:${row.name}`, deriveExerciseId(row)]),
  );
  const exerciseId = sql`${JSON.stringify(idsByKey)}::jsonb -> concat(entry ->> 'measure', ':', entry ->> 'name')`;
  await db
    .update(workoutLogs)
    .set({
      exercises: sql`(
        select jsonb_agg(entry || jsonb_build_object('exerciseId', ${exerciseId}) order by entry_index)
        from jsonb_array_elements(${workoutLogs.exercises}) with ordinality as entries (entry, entry_index))`,
    })
    .where(sql`${workoutLogs.exercises} <> '[]'`);
}

/**
 * Inserts the built-in exercises that the catalog lacks, and keeps staff's edits of the others. The first run
 * also gives ids to the names in workouts and logs. That is not an SQL migration, because PostgreSQL's
 * `lower` depends on the database's locale and could disagree with `deriveExerciseId`.
 */
export function loadExercises(db: Database): Promise<void> {
  return db.transaction(async (transaction) => {
    const isFirstRun = (await transaction.$count(exercises)) === 0;
    await transaction.insert(exercises).values(listBuiltInExercises()).onConflictDoNothing();
    if (!isFirstRun) return;
    await migrateWorkouts(transaction);
    await migrateWorkoutLogs(transaction);
  });
}
