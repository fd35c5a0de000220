import { and, eq, inArray, isNotNull, isNull, or } from 'drizzle-orm';
import type { Context, TransactionContext } from '../../context.js';
import { groupSessions, sessionSeries } from '../../db/schema/groupSessions.js';
import { isUnfinishedAt } from './nextSession.js';
import { notifyOfNewHost } from './notices.js';

/** Group sessions that are not cancelled and have not ended. */
function isUpcoming({ clock }: Context) {
  return and(isNull(groupSessions.cancelledAt), isUnfinishedAt(clock.now()));
}

/** Counts each active series of a host once, plus each upcoming group session outside that host's series. */
export async function countWeeklySessionsByHost(context: Context): Promise<Map<string | null, number>> {
  const { db } = context;
  const series = await db
    .select({ id: sessionSeries.id, hostId: sessionSeries.hostId })
    .from(sessionSeries)
    .where(isNotNull(sessionSeries.nextDate));
  const sessions = await db
    .select({ seriesId: groupSessions.seriesId, hostId: groupSessions.hostId })
    .from(groupSessions)
    .where(and(isNotNull(groupSessions.hostId), isUpcoming(context)));
  const otherSessions = sessions.filter(
    (session) => !series.some(({ id, hostId }) => id === session.seriesId && hostId === session.hostId),
  );
  const counts = new Map<string | null, number>();
  for (const { hostId } of [...series, ...otherSessions]) counts.set(hostId, (counts.get(hostId) ?? 0) + 1);
  return counts;
}

interface HandOver {
  formerHostId: string;
  /** A staff user whose role the caller has locked. */
  hostId: string;
  /** The user who made the change, who is not notified. */
  authorId: string;
}

/**
 * Reassigns the series and upcoming group sessions of `formerHostId` to `hostId`. Past ones keep their host.
 * Notifies the new host and the attendees once per series, and once per group session outside those.
 */
export async function handOverWeeklySessions(
  transaction: TransactionContext,
  { formerHostId, hostId, authorId }: HandOver,
): Promise<void> {
  const { db } = transaction;
  const isHandedOver = and(eq(groupSessions.hostId, formerHostId), isUpcoming(transaction));
  // Lock order: a series before its group sessions.
  await db
    .select({ id: sessionSeries.id })
    .from(sessionSeries)
    .where(
      or(
        eq(sessionSeries.hostId, formerHostId),
        inArray(
          sessionSeries.id,
          db.select({ id: groupSessions.seriesId }).from(groupSessions).where(isHandedOver),
        ),
      ),
    )
    .orderBy(sessionSeries.id)
    .for('no key update');
  const series = await db
    .update(sessionSeries)
    .set({ hostId })
    .where(eq(sessionSeries.hostId, formerHostId))
    .returning({ id: sessionSeries.id });
  const sessions = await db.update(groupSessions).set({ hostId }).where(isHandedOver).returning();

  sessions.sort((first, second) => first.startsAt.getTime() - second.startsAt.getTime());
  for (const session of sessions) {
    const isRepeating = series.some(({ id }) => id === session.seriesId);
    const isFirstOfSeries = session === sessions.find(({ seriesId }) => seriesId === session.seriesId);
    if (!isRepeating || isFirstOfSeries)
      await notifyOfNewHost(transaction, session, { authorId, isRepeating });
  }
}
