import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery } from '../../db/queries.js';
import { habitEntries } from '../../db/schema/habits.js';
import type { DateRange } from '../../domain/dates.js';
import type { HabitKey } from '../../domain/enums.js';
import type { WeighIn } from '../../domain/weightTrend.js';

/** A subquery of `(date, value)`, one row per day: the manual value, or else the newest synced one. */
export function selectShownHabitValues(
  habitKey: HabitKey,
  scope: { memberId: SQLWrapper; from: SQLWrapper; to: SQLWrapper },
): SQL {
  return sql`(
    select distinct on (date) date, value from ${habitEntries}
    where member_id = ${scope.memberId} and date between ${scope.from} and ${scope.to}
      and habit_key = ${sql`${habitKey}`.inlineParams()} and value is not null
    order by date, source = 'manual' desc, updated_at desc
  )`;
}

const weighInsQuery = definePreparedQuery('weighIns', (db) =>
  db
    .select({ date: sql<string>`date::text`, weightKg: sql<number>`value` })
    .from(
      sql`${selectShownHabitValues('weight_kg', {
        memberId: sql.placeholder('memberId'),
        from: sql.placeholder('from'),
        to: sql.placeholder('to'),
      })} weigh_in`,
    )
    .orderBy(sql`weigh_in.date`),
);

const ALL_DATES: DateRange = { from: '-infinity', to: 'infinity' };

/** One weigh-in per day, oldest first. */
export function listWeighIns({ db }: Context, memberId: string, range = ALL_DATES): Promise<WeighIn[]> {
  return weighInsQuery(db).execute({ memberId, ...range });
}
