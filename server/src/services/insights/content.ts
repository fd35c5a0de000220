import { subHours } from 'date-fns/subHours';
import { and, between, count, eq, max, not, notExists, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { countWhere } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { accessGaps, complimentaryGrants, subscriptions } from '../../db/schema/billing.js';
import { contentItems, programDayItems, programDays, workoutLogs } from '../../db/schema/training.js';
import { addLocalDays, type DateRange, toLocalDate } from '../../domain/dates.js';
import { ACTIVITY_DAY_COUNT, calculatePercent } from '../../domain/insights/insights.js';

/** A date ends last at UTC−12. */
const MAX_HOURS_BEHIND_UTC = 12;

/** The latest dates that have ended in every time zone, so that no member can still finish an item on time. */
function getEndedDates(now: Date): DateRange {
  const earliestToday = toLocalDate(subHours(now, MAX_HOURS_BEHIND_UTC), 'UTC');
  return { from: addLocalDays(earliestToday, -ACTIVITY_DAY_COUNT), to: addLocalDays(earliestToday, -1) };
}

/** Each member's first date without access, in the earliest time zone. */
function selectAccessEnds({ db }: Context) {
  const accessEndsAt = sql`greatest(${max(subscriptions.accessEndsAt)}, ${max(complimentaryGrants.endsAt)})`;
  const endDate = sql`(${accessEndsAt} at time zone 'UTC' - make_interval(hours => ${MAX_HOURS_BEHIND_UTC}))::date`;
  return db
    .select({ userId: users.id, endDate: endDate.as('access_end_date') })
    .from(users)
    .leftJoin(subscriptions, eq(subscriptions.userId, users.id))
    .leftJoin(complimentaryGrants, eq(complimentaryGrants.userId, users.id))
    .groupBy(users.id)
    .as('access_ends');
}

/** The planned items of days that were neither paused nor without access. */
function selectDueItems(context: Context, { from, to }: DateRange) {
  const { db } = context;
  const { memberId, date, contentId } = programDayItems;
  const accessEnds = selectAccessEnds(context);
  const pauses = db
    .select()
    .from(programDays)
    .where(and(eq(programDays.memberId, memberId), eq(programDays.date, date), programDays.isPaused));
  const gaps = db
    .select()
    .from(accessGaps)
    .where(and(eq(accessGaps.memberId, memberId), between(date, accessGaps.firstDate, accessGaps.lastDate)));
  return db
    .select({ memberId, date, contentId })
    .from(programDayItems)
    .innerJoin(accessEnds, eq(accessEnds.userId, memberId))
    .where(
      and(between(date, from, to), sql`${date} < ${accessEnds.endDate}`, notExists(pauses), notExists(gaps)),
    )
    .as('due_items');
}

/** Every item that was planned or logged in the window, by title. */
export async function listContentCompletion(context: Context) {
  const { db, clock } = context;
  const dates = getEndedDates(clock.now());
  const dueItems = selectDueItems(context, dates);
  const logs = db
    .selectDistinct({
      memberId: workoutLogs.memberId,
      date: workoutLogs.date,
      contentId: workoutLogs.contentId,
    })
    .from(workoutLogs)
    .where(and(between(workoutLogs.date, dates.from, dates.to), not(workoutLogs.isDeleted)))
    .as('logs');
  const contentId = sql`coalesce(${dueItems.contentId}, ${logs.contentId})`;
  const totals = db
    .select({
      contentId: contentId.as('counted_content_id'),
      plannedCount: count(dueItems.contentId).as('planned_count'),
      finishedCount: countWhere(eq(dueItems.contentId, logs.contentId)).as('finished_count'),
      logCount: count(logs.contentId).as('log_count'),
    })
    .from(dueItems)
    .fullJoin(
      logs,
      and(
        eq(logs.memberId, dueItems.memberId),
        eq(logs.date, dueItems.date),
        eq(logs.contentId, dueItems.contentId),
      ),
    )
    .groupBy(contentId)
    .as('totals');
  const { id, title, type } = contentItems;
  const { plannedCount, finishedCount, logCount } = totals;
  const rows = await db
    .select({ id, title, type, plannedCount, finishedCount, logCount })
    .from(totals)
    .innerJoin(contentItems, eq(id, totals.contentId))
    .orderBy(title, id);
  return rows.map((row) => ({
    ...row,
    finishedPercent: calculatePercent(row.finishedCount, row.plannedCount),
  }));
}
