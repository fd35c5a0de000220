import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { defineJsonQuery, type JsonResult, selectJsonObject, selectJsonRows } from '../../db/jsonRows.js';
import { isInMemberRange } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { contentItems, programDayItems, programDays } from '../../db/schema/training.js';
import type { DateRange } from '../../domain/dates.js';
import { createDetailsLookup } from '../../domain/training/contentRevisions.js';
import { attachExerciseDetails, exerciseDetailsField } from './workoutExercises.js';

const dayItemsField = selectJsonRows({
  select: {
    item: selectJsonObject(getTableColumns(contentItems)),
    exerciseDetails: exerciseDetailsField,
    movedFromDate: programDayItems.movedFromDate,
  },
  from: sql`${programDayItems} join ${contentItems} on ${contentItems.id} = ${programDayItems.contentId}`,
  where: and(eq(programDayItems.memberId, programDays.memberId), eq(programDayItems.date, programDays.date)),
  orderBy: [programDayItems.position, programDayItems.contentId],
});

export const programDaysField = selectJsonRows({
  select: {
    day: selectJsonObject(getTableColumns(programDays)),
    items: dayItemsField,
    timezone: users.timezone,
  },
  from: sql`${programDays} join ${users} on ${users.id} = ${programDays.memberId}`,
  where: isInMemberRange(programDays),
  orderBy: [programDays.date],
});

const queryProgramDays = defineJsonQuery('programDays', programDaysField);

/** The items of a past day have the type, title and length that they had on that day. */
export function toProgramDays(rows: JsonResult<typeof programDaysField>) {
  return rows.map(({ day, items, timezone }) => ({
    ...day,
    items: items.map(({ item, exerciseDetails, movedFromDate }) => ({
      ...attachExerciseDetails({ item: { ...item, createdAt: new Date(item.createdAt) }, exerciseDetails }),
      ...createDetailsLookup(item, timezone)(day.date),
      movedFromDate,
    })),
  }));
}

export async function listProgramDays({ db }: Context, memberId: string, range: DateRange) {
  return toProgramDays(await queryProgramDays(db, { memberId, ...range }));
}
