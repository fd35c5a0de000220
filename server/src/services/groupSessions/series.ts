import { and, eq, gt, gte } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { groupSessions, sessionSeries } from '../../db/schema/groupSessions.js';
import { addLocalDays, countDaysBetween, type LocalDate, toLocalDate } from '../../domain/dates.js';
import { toInstant, toLocalTime } from '../../domain/groupSessions.js';
import { defineJob } from '../jobQueue.js';

const HORIZON_DAYS = 8 * 7;

type Series = typeof sessionSeries.$inferSelect;

export interface SessionDetails {
  title: string;
  description: string;
  startsAt: Date;
  durationMin: number;
  joinUrl: string;
}

/** A session's position in its series. */
interface Occurrence {
  seriesId: string;
  seriesDate: LocalDate;
}

/** Creates the series' sessions up to the horizon, and returns them. The caller holds the series' row lock. */
async function extendSeries({ db, clock }: Context, series: Series, minimumLastDate: LocalDate = '') {
  const { id: seriesId, localTime, timezone, nextDate, ...details } = series;
  const horizon = addLocalDays(toLocalDate(clock.now(), timezone), HORIZON_DAYS);
  const sessions: (typeof groupSessions.$inferInsert)[] = [];
  let seriesDate = nextDate;
  for (; seriesDate <= horizon || seriesDate <= minimumLastDate; seriesDate = addLocalDays(seriesDate, 7)) {
    const startsAt = toInstant(seriesDate, localTime, timezone);
    sessions.push({ ...details, kind: 'weekly', seriesId, seriesDate, startsAt });
  }
  if (sessions.length === 0) return [];
  await db.update(sessionSeries).set({ nextDate: seriesDate }).where(eq(sessionSeries.id, seriesId));
  return db.insert(groupSessions).values(sessions).returning();
}

/** Returns the first session. Later ones keep its wall-clock time in `timezone`. */
export async function createSeries(
  transaction: Context,
  { startsAt, ...details }: SessionDetails & { hostId: string },
  timezone: string,
) {
  const firstDate = toLocalDate(startsAt, timezone);
  const series = getFirstRow(
    await transaction.db
      .insert(sessionSeries)
      .values({ ...details, timezone, localTime: toLocalTime(startsAt, timezone), nextDate: firstDate })
      .returning(),
  );
  return getFirstRow(await extendSeries(transaction, series, firstDate));
}

async function lockSeries({ db }: Context, seriesId: string): Promise<Series> {
  return getFirstRow(
    await db.select().from(sessionSeries).where(eq(sessionSeries.id, seriesId)).for('no key update'),
  );
}

/** Applies `details` to the series from `occurrence` on. Each later session moves by the same number of days. */
export async function updateSeriesFrom(
  transaction: Context,
  { seriesId, seriesDate }: Occurrence,
  { startsAt, ...details }: SessionDetails,
): Promise<void> {
  const { db, clock } = transaction;
  const { timezone, nextDate } = await lockSeries(transaction, seriesId);
  const localTime = toLocalTime(startsAt, timezone);
  const shiftDayCount = countDaysBetween(seriesDate, toLocalDate(startsAt, timezone));
  await db
    .update(sessionSeries)
    .set({ ...details, localTime, nextDate: addLocalDays(nextDate, shiftDayCount) })
    .where(eq(sessionSeries.id, seriesId));

  const sessions = await db
    .select()
    .from(groupSessions)
    .where(
      and(
        eq(groupSessions.seriesId, seriesId),
        gte(groupSessions.seriesDate, seriesDate),
        gt(groupSessions.startsAt, clock.now()),
      ),
    );
  // A series has only the sessions within its horizon ahead, so this loop is short.
  for (const session of sessions) {
    const newDate = addLocalDays(session.seriesDate ?? seriesDate, shiftDayCount);
    await db
      .update(groupSessions)
      .set({
        ...details,
        seriesDate: newDate,
        startsAt: toInstant(newDate, localTime, timezone),
        remindedAt: null,
      })
      .where(eq(groupSessions.id, session.id));
  }
}

/** Deletes the template and the future sessions after `occurrence`. */
export async function endSeriesAfter(
  transaction: Context,
  { seriesId, seriesDate }: Occurrence,
): Promise<void> {
  const { db, clock } = transaction;
  await lockSeries(transaction, seriesId);
  await db
    .delete(groupSessions)
    .where(
      and(
        eq(groupSessions.seriesId, seriesId),
        gt(groupSessions.seriesDate, seriesDate),
        gt(groupSessions.startsAt, clock.now()),
      ),
    );
  await db.delete(sessionSeries).where(eq(sessionSeries.id, seriesId));
}

export const extendSessionSeriesJob = defineJob({
  name: 'extendSessionSeries',
  schedule: '17 3 * * *',
  run: (context) =>
    runInTransaction(context, async (transaction) => {
      const allSeries = await transaction.db
        .select()
        .from(sessionSeries)
        .orderBy(sessionSeries.id)
        .for('no key update');
      for (const series of allSeries) await extendSeries(transaction, series);
    }),
});
