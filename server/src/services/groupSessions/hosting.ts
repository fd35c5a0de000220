import { and, eq, gt, inArray, isNotNull, isNull, or } from 'drizzle-orm';
import type { Context, TransactionContext } from '../../context.js';
import { groupSessions, sessionSeries } from '../../db/schema/groupSessions.js';
import { sessionEndsAt } from './nextSession.js';
import { notifyOfNewHost } from './notices.js';

/** The weekly group sessions of `hostId` that are not cancelled and have not ended. */
function isUpcomingAndHostedBy({ clock }: Context, hostId: string) {
  return and(
    eq(groupSessions.hostId, hostId),
    isNull(groupSessions.cancelledAt),
    gt(sessionEndsAt, clock.now().toISOString()),
  );
}

/** Counts each active series of `hostId` once, plus each upcoming group session outside those series. */
export async function countHostedWeeklySessions(context: Context, hostId: string): Promise<number> {
  const { db } = context;
  const series = await db
    .select({ id: sessionSeries.id })
    .from(sessionSeries)
    .where(and(eq(sessionSeries.hostId, hostId), isNotNull(sessionSeries.nextDate)));
  const sessions = await db
    .select({ id: groupSessions.id, seriesId: groupSessions.seriesId })
    .from(groupSessions)
    .where(isUpcomingAndHostedBy(context, hostId));
  const otherSessions = sessions.filter(({ seriesId }) => !series.some(({ id }) => id === seriesId));
  return series.length + otherSessions.length;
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
  const isHandedOver = isUpcomingAndHostedBy(transaction, formerHostId);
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
