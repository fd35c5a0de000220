import { randomUUID } from 'node:crypto';
import { getFirstRow } from '../../src/db/queries.js';
import { contentItems, programDayItems, programDays, workoutLogs } from '../../src/db/schema/training.js';
import type { LocalDate } from '../../src/domain/dates.js';
import type { Exercise } from '../../src/domain/training/training.js';
import type { DevContext } from '../fakeAdapters.js';

export const DEFAULT_EXERCISE: Exercise = {
  name: 'Goblet squat',
  sets: 3,
  reps: 10,
  measure: 'reps',
  isWeighted: true,
  restSeconds: 60,
  cue: '',
};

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
        exercises: isWorkout ? [DEFAULT_EXERCISE] : [],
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

export async function insertWorkoutLog(
  { db }: DevContext,
  log: Partial<typeof workoutLogs.$inferInsert> & { memberId: string; contentId: string; date: LocalDate },
) {
  const completedAt = new Date(`${log.date}T08:00:00Z`);
  return getFirstRow(
    await db
      .insert(workoutLogs)
      .values({ id: randomUUID(), completedAt, updatedAt: completedAt, isDeleted: false, ...log })
      .returning(),
  );
}
