import { and, asc, eq, gt, isNotNull, ne } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { groupSessions, sessionSeries } from '../../db/schema/groupSessions.js';
import { addLocalDays, type LocalDate, toLocalDate } from '../../domain/dates.js';
import { toInstant, toLocalTime } from '../../domain/groupSessions/groupSessions.js';
import {
  findFreeWeek,
  findNextFreeWeek,
  type Occurrence,
  type SessionFields,
} from '../../domain/groupSessions/sessionSeries.js';
import { defineJob } from '../jobQueue.js';
import type { SessionRow } from './notices.js';

const HORIZON_DAYS = 8 * 7;

export type SeriesRow = typeof sessionSeries.$inferSelect;

export function toOccurrence(session: SessionRow): Occurrence {
  const { id, seriesDate } = session;
  if (!seriesDate) throw new Error(`group session ${id} has no seriesDate`);
  return { ...session, seriesDate };
}

/** The group sessions of the series other than `sessionId`, in order of `startsAt`. */
export async function listOtherOccurrences({ db }: Context, seriesId: string, sessionId: string) {
  const sessions = await db
    .select()
    .from(groupSessions)
    .where(and(eq(groupSessions.seriesId, seriesId), ne(groupSessions.id, sessionId)))
    .orderBy(asc(groupSessions.startsAt));
  return sessions.map(toOccurrence);
}

/** Creates the group sessions of `series` through `lastDate`. The caller holds the series' row lock. */
async function extendSeries({ db }: Context, series: SeriesRow, lastDate: LocalDate): Promise<void> {
  const { id: seriesId, localTime, timezone, nextDate, ...details } = series;
  if (!nextDate || nextDate > lastDate) return;
  // A move to earlier dates can leave cancelled and overridden group sessions beyond `nextDate`.
  const nearbySessions = await db
    .select()
    .from(groupSessions)
    .where(
      and(eq(groupSessions.seriesId, seriesId), gt(groupSessions.seriesDate, addLocalDays(nextDate, -7))),
    );
  const occupiedDates = nearbySessions.map((session) => toOccurrence(session).seriesDate);

  let seriesDate = findFreeWeek(nextDate, occupiedDates);
  for (; seriesDate <= lastDate; seriesDate = findNextFreeWeek(seriesDate, occupiedDates)) {
    const startsAt = toInstant(seriesDate, localTime, timezone);
    await db.insert(groupSessions).values({ ...details, kind: 'weekly', seriesId, seriesDate, startsAt });
  }
  await db.update(sessionSeries).set({ nextDate: seriesDate }).where(eq(sessionSeries.id, seriesId));
}

/**
 * Creates a series with its first eight weeks, and returns the first group session, which gets `id`. Later
 * ones keep its wall-clock time in `timezone`.
 */
export async function createSeries(
  transaction: TransactionContext,
  { id, startsAt, ...details }: SessionFields & { id: string },
  timezone: string,
): Promise<SessionRow> {
  const { db } = transaction;
  const seriesDate = toLocalDate(startsAt, timezone);
  const schedule = {
    timezone,
    localTime: toLocalTime(startsAt, timezone),
    nextDate: addLocalDays(seriesDate, 7),
  };
  const series = getFirstRow(
    await db
      .insert(sessionSeries)
      .values({ ...details, ...schedule })
      .returning(),
  );
  const session = getFirstRow(
    await db
      .insert(groupSessions)
      .values({ ...details, id, kind: 'weekly', startsAt, seriesId: series.id, seriesDate })
      .returning(),
  );
  await extendSeries(transaction, series, addLocalDays(seriesDate, HORIZON_DAYS - 1));
  return session;
}

/** Ends the series, and deletes and returns its future group sessions that start after `session`. */
export async function endSeriesAfter(
  { db, clock }: Context,
  seriesId: string,
  session: SessionRow,
): Promise<SessionRow[]> {
  await db.update(sessionSeries).set({ nextDate: null }).where(eq(sessionSeries.id, seriesId));
  return db
    .delete(groupSessions)
    .where(
      and(
        eq(groupSessions.seriesId, seriesId),
        gt(groupSessions.startsAt, session.startsAt),
        gt(groupSessions.startsAt, clock.now()),
      ),
    )
    .returning();
}

export const extendSessionSeriesJob = defineJob({
  name: 'extendSessionSeries',
  schedule: '17 3 * * *',
  run: (context) =>
    runInTransaction(context, async (transaction) => {
      const runningSeries = await transaction.db
        .select()
        .from(sessionSeries)
        .where(isNotNull(sessionSeries.nextDate))
        .orderBy(sessionSeries.id)
        .for('no key update');
      for (const series of runningSeries) {
        const today = toLocalDate(transaction.clock.now(), series.timezone);
        await extendSeries(transaction, series, addLocalDays(today, HORIZON_DAYS));
      }
    }),
});
