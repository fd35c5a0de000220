import { and, asc, eq } from 'drizzle-orm';
import type { Context } from '../context.js';
import { definePreparedQuery, isInMemberRange } from '../db/queries.js';
import { contentItems, programDayItems, programDays } from '../db/schema/training.js';
import type { DateRange, LocalDate } from '../domain/dates.js';

interface ProgramDay {
  date: LocalDate;
  isPaused: boolean;
  items: (typeof contentItems.$inferSelect)[];
}

const programDaysQuery = definePreparedQuery('programDays', (db) =>
  db
    .select({ date: programDays.date, isPaused: programDays.isPaused, item: contentItems })
    .from(programDays)
    .leftJoin(
      programDayItems,
      and(eq(programDayItems.memberId, programDays.memberId), eq(programDayItems.date, programDays.date)),
    )
    .leftJoin(contentItems, eq(contentItems.id, programDayItems.contentId))
    .where(isInMemberRange(programDays))
    .orderBy(asc(programDays.date), asc(programDayItems.position)),
);

export async function listProgramDays(
  { db }: Context,
  memberId: string,
  range: DateRange,
): Promise<ProgramDay[]> {
  const daysByDate = new Map<LocalDate, ProgramDay>();
  for (const { date, isPaused, item } of await programDaysQuery(db).execute({ memberId, ...range })) {
    const day = daysByDate.get(date) ?? { date, isPaused, items: [] };
    if (item) day.items.push(item);
    daysByDate.set(date, day);
  }
  return [...daysByDate.values()];
}
