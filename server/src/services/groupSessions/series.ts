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

/** The future sessions of the series, from `occurrence` on. */
function isAtOrAfter({ clock }: Context, { seriesId, seriesDate }: Occurrence) {
  return and(
    eq(groupSessions.seriesId, seriesId),
    gte(groupSessions.seriesDate, seriesDate),
    gt(groupSessions.startsAt, clock.now()),
  );
}

export async function updateSeriesFrom(
  transaction: Context,
  occurrence: Occurrence,
  details: Omit<SessionDetails, 'startsAt'>,
): Promise<void> {
  await transaction.db.update(sessionSeries).set(details).where(eq(sessionSeries.id, occurrence.seriesId));
  await transaction.db.update(groupSessions).set(details).where(isAtOrAfter(transaction, occurrence));
}

/** Moves `occurrence` to `startsAt`, and each later session to the same weekday and wall-clock time. */
export async function moveSeriesFrom(
  transaction: Context,
  occurrence: Occurrence,
  startsAt: Date,
): Promise<void> {
  const { db } = transaction;
  const { timezone, nextDate } = await lockSeries(transaction, occurrence.seriesId);
  const localTime = toLocalTime(startsAt, timezone);
  const shiftDayCount = countDaysBetween(occurrence.seriesDate, toLocalDate(startsAt, timezone));
  await db
    .update(sessionSeries)
    .set({ localTime, nextDate: addLocalDays(nextDate, shiftDayCount) })
    .where(eq(sessionSeries.id, occurrence.seriesId));

  // The horizon bounds this loop.
  for (const session of await db.select().from(groupSessions).where(isAtOrAfter(transaction, occurrence))) {
    const seriesDate = addLocalDays(session.seriesDate ?? occurrence.seriesDate, shiftDayCount);
    await db
      .update(groupSessions)
      .set({ seriesDate, startsAt: toInstant(seriesDate, localTime, timezone), remindedAt: null })
      .where(eq(groupSessions.id, session.id));
  }
}

/** Deletes the template and the future sessions after `occurrence`. */
export async function endSeriesAfter(
  transaction: Context,
  { seriesId, seriesDate }: Occurrence,
): Promise<void> {
  await lockSeries(transaction, seriesId);
  await transaction.db
    .delete(groupSessions)
    .where(isAtOrAfter(transaction, { seriesId, seriesDate: addLocalDays(seriesDate, 1) }));
  await transaction.db.delete(sessionSeries).where(eq(sessionSeries.id, seriesId));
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
