import { randomUUID } from 'node:crypto';
import { getBuiltInExercise } from '../../src/db/exerciseData.js';
import { getFirstRow } from '../../src/db/queries.js';
import { contentItems, programDayItems, programDays, workoutLogs } from '../../src/db/schema/training.js';
import type { LocalDate } from '../../src/domain/dates.js';
import { identifyExercise, type SubmittedExercise } from '../../src/domain/training/exercises.js';
import type { ExercisePrescription } from '../../src/domain/training/training.js';
import type { DevContext } from '../fakeAdapters.js';

/** `key` is a key of data/exercises.json. */
export function createPrescription(
  key: string,
  fields: Partial<ExercisePrescription> = {},
): ExercisePrescription {
  const { id, loadType, isPerSide } = getBuiltInExercise(key);
  return {
    exerciseId: id,
    sets: 3,
    reps: 10,
    maxReps: null,
    isWeighted: loadType !== 'none',
    isPerSide,
    isSupersetWithNext: false,
    restSeconds: 60,
    cue: '',
    ...fields,
  };
}

export async function insertContentItem(
  { db, clock }: DevContext,
  fields: Partial<typeof contentItems.$inferInsert> = {},
) {
  const isWorkout = (fields.type ?? 'workout') === 'workout';
  return getFirstRow(
    await db
      .insert(contentItems)
      .values({
        type: 'workout',
        workoutStyle: isWorkout ? 'strength' : null,
        title: 'Lower body strength',
        durationMin: 35,
        equipment: [],
        exercises: isWorkout ? [createPrescription('gobletSquat')] : [],
        createdAt: clock.now(),
        ...fields,
      })
      .returning(),
  );
}

export async function insertProgramDay(
  { db }: DevContext,
  { contentIds = [], ...day }: typeof programDays.$inferInsert & { contentIds?: string[] },
): Promise<void> {
  await db.insert(programDays).values(day);
  for (const [position, contentId] of contentIds.entries())
    await db.insert(programDayItems).values({ memberId: day.memberId, date: day.date, contentId, position });
}

type WorkoutLogFields = Partial<Omit<typeof workoutLogs.$inferInsert, 'exercises'>> & {
  memberId: string;
  contentId: string;
  date: LocalDate;
  exercises?: SubmittedExercise[];
};

export async function insertWorkoutLog({ db }: DevContext, { exercises = [], ...log }: WorkoutLogFields) {
  const completedAt = new Date(`${log.date}T08:00:00Z`);
  return getFirstRow(
    await db
      .insert(workoutLogs)
      .values({
        id: randomUUID(),
        completedAt,
        updatedAt: completedAt,
        isDeleted: false,
        exercises: exercises.map(identifyExercise),
        ...log,
      })
      .returning(),
  );
}
