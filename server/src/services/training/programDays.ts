import { and, asc, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery, isInMemberRange } from '../../db/queries.js';
import { contentItems, programDayItems, programDays } from '../../db/schema/training.js';
import type { DateRange, LocalDate } from '../../domain/dates.js';

type ProgramDay = typeof programDays.$inferSelect & {
  items: (typeof contentItems.$inferSelect & { movedFromDate: LocalDate | null })[];
};

const programDaysQuery = definePreparedQuery('programDays', (db) =>
  db
    .select({ day: programDays, item: contentItems, movedFromDate: programDayItems.movedFromDate })
    .from(programDays)
    .leftJoin(
      programDayItems,
      and(eq(programDayItems.memberId, programDays.memberId), eq(programDayItems.date, programDays.date)),
    )
    .leftJoin(contentItems, eq(contentItems.id, programDayItems.contentId))
    .where(isInMemberRange(programDays))
    .orderBy(asc(programDays.date), asc(programDayItems.position), asc(programDayItems.contentId)),
);

export async function listProgramDays(
  { db }: Context,
  memberId: string,
  range: DateRange,
): Promise<ProgramDay[]> {
  const daysByDate = new Map<LocalDate, ProgramDay>();
  for (const row of await programDaysQuery(db).execute({ memberId, ...range })) {
    const day = daysByDate.get(row.day.date) ?? { ...row.day, items: [] };
    if (row.item) day.items.push({ ...row.item, movedFromDate: row.movedFromDate });
    daysByDate.set(day.date, day);
  }
  return [...daysByDate.values()];
}
