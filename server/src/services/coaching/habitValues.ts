import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery } from '../../db/queries.js';
import { habitEntries } from '../../db/schema/habits.js';
import type { DateRange, LocalDate } from '../../domain/dates.js';
import type { HabitKey } from '../../domain/enums.js';

/** A subquery of `(date, value)`, one row per day: the manual value, or else the newest synced one. */
export function selectShownHabitValues(
  scope: Record<'habitKey' | 'memberId' | 'from' | 'to', SQLWrapper>,
): SQL {
  return sql`(
    select distinct on (date) date, value from ${habitEntries}
    where member_id = ${scope.memberId} and date between ${scope.from} and ${scope.to}
      and habit_key = ${scope.habitKey} and value is not null
    order by date, source = 'manual' desc, updated_at desc
  )`;
}

const shownHabitValuesQuery = definePreparedQuery('shownHabitValues', (db) =>
  db
    .select({ date: sql<LocalDate>`date`, value: sql<number>`value` })
    .from(
      sql`${selectShownHabitValues({
        habitKey: sql.placeholder('habitKey'),
        memberId: sql.placeholder('memberId'),
        from: sql.placeholder('from'),
        to: sql.placeholder('to'),
      })} shown_value`,
    )
    .orderBy(sql`date`),
);

/** One value per day, oldest first. */
export function listShownHabitValues(
  { db }: Context,
  memberId: string,
  habitKey: HabitKey,
  range: DateRange,
) {
  return shownHabitValuesQuery(db).execute({ memberId, habitKey, ...range });
}
