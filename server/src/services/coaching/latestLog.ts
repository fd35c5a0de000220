import { and, between, type Column, desc, eq, not, type SQL, sql, type Table } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { selectJsonRow } from '../../db/jsonRows.js';
import { customHabits, habitEntries } from '../../db/schema/habits.js';
import { foodLogs } from '../../db/schema/nutrition.js';
import { contentItems, workoutLogs } from '../../db/schema/training.js';
import type { LogRecord } from '../../domain/coaching/memberActivity.js';
import {
  addDaysToBatchToday,
  isOfBatchMember,
  selectNewestInTwoRanges,
  toDayOffset,
} from '../memberBatch.js';

type LogTable = Table & Record<'memberId' | 'date' | 'updatedAt', Column>;

/** Food that was logged days in advance shows no activity on its date. One day covers every time zone. */
const isLoggedAhead = sql`(${foodLogs.date} > (${foodLogs.updatedAt} at time zone 'UTC')::date + 1)`;

/** Without parameters, so that a prepared statement can use `habit_entries_manual_index`. */
const isManualValue = sql`${habitEntries.source} = 'manual' and ${habitEntries.value} is not null`;

/** The newest row of each kind from `firstDate` on, as the table `log`. */
function selectCandidates(firstDate: SQL) {
  // Includes tomorrow, the date that a log can have after a time zone change to the west.
  const matchNewestRow = (table: LogTable, condition: SQL | undefined, ...tieBreakers: SQL[]) => sql`
    from ${table}
    where ${and(isOfBatchMember(table), between(table.date, firstDate, addDaysToBatchToday(1)), condition)}
    order by ${sql.join([desc(table.date), desc(table.updatedAt), ...tieBreakers], sql`, `)} limit 1`;
  return sql`(
    (select 'food', date, updated_at, name, null::uuid, null, null::float8
      ${matchNewestRow(foodLogs, and(not(foodLogs.isDeleted), not(isLoggedAhead)))})
    union all
    (select 'workout', date, updated_at, null, content_id, null, null
      ${matchNewestRow(workoutLogs, not(workoutLogs.isDeleted))})
    union all
    (select 'habit', date, updated_at, null, null, habit_key, value
      ${matchNewestRow(habitEntries, isManualValue, desc(habitEntries.habitKey))})
  ) as log (kind, date, updated_at, food_name, content_id, habit_key, value)`;
}

const queryBuilder = new QueryBuilder({ casing: 'snake_case' });
const workoutTitle = queryBuilder
  .select({ title: contentItems.title })
  .from(contentItems)
  .where(eq(contentItems.id, sql`log.content_id`));
const customHabitTitle = queryBuilder
  .select({ title: customHabits.title })
  .from(customHabits)
  .where(eq(customHabits.id, sql`log.habit_key`));

function selectLatestLog(firstDate: SQL) {
  return selectJsonRow({
    select: {
      kind: sql`log.kind`,
      dayOffset: toDayOffset(sql`log.date`),
      name: sql`case log.kind when 'food' then log.food_name when 'workout' then ${workoutTitle}
        else ${customHabitTitle} end`,
      habitKey: sql`log.habit_key`,
      value: sql`log.value`,
    },
    from: selectCandidates(firstDate),
    orderBy: [sql`log.date desc, log.updated_at desc`],
    limit: 1,
  }) as SQL<LogRecord | null>;
}

/** A field of a `memberBatch` query; null without a log. Synced habit values are not logs. */
export const latestLogField = selectNewestInTwoRanges(selectLatestLog);
