import { and, asc, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery, isInMemberRange } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { contentItems, programDayItems, programDays } from '../../db/schema/training.js';
import type { DateRange, LocalDate } from '../../domain/dates.js';
import { createDetailsLookup } from '../../domain/training/contentRevisions.js';
import { attachExerciseDetails, type DetailedContentItem, exerciseDetailsField } from './workoutExercises.js';

type ProgramDay = typeof programDays.$inferSelect & {
  items: (DetailedContentItem & { movedFromDate: LocalDate | null })[];
};

const programDaysQuery = definePreparedQuery('programDays', (db) =>
  db
    .select({
      day: programDays,
      item: contentItems,
      exerciseDetails: exerciseDetailsField,
      movedFromDate: programDayItems.movedFromDate,
      timezone: users.timezone,
    })
    .from(programDays)
    .innerJoin(users, eq(users.id, programDays.memberId))
    .leftJoin(
      programDayItems,
      and(eq(programDayItems.memberId, programDays.memberId), eq(programDayItems.date, programDays.date)),
    )
    .leftJoin(contentItems, eq(contentItems.id, programDayItems.contentId))
    .where(isInMemberRange(programDays))
    .orderBy(asc(programDays.date), asc(programDayItems.position), asc(programDayItems.contentId)),
);

/** The items of a past day have the type, title and length that they had on that day. */
export async function listProgramDays(
  { db }: Context,
  memberId: string,
  range: DateRange,
): Promise<ProgramDay[]> {
  const daysByDate = new Map<LocalDate, ProgramDay>();
  for (const row of await programDaysQuery(db).execute({ memberId, ...range })) {
    const day = daysByDate.get(row.day.date) ?? { ...row.day, items: [] };
    if (row.item) {
      const details = createDetailsLookup(row.item, row.timezone)(day.date);
      day.items.push({
        ...attachExerciseDetails({ ...row, item: row.item }),
        ...details,
        movedFromDate: row.movedFromDate,
      });
    }
    daysByDate.set(day.date, day);
  }
  return [...daysByDate.values()];
}
