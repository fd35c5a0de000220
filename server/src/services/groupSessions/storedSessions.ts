import { addMinutes } from 'date-fns/addMinutes';
import { eq, inArray } from 'drizzle-orm';
import type { Context, TransactionContext } from '../../context.js';
import { groupSessions, sessionSeries } from '../../db/schema/groupSessions.js';
import { Problem } from '../../problems/index.js';
import type { SessionRow } from './notices.js';

/** `following` also covers every later group session of the series. */
export type Scope = 'single' | 'following';

/** The fields that a group session's `version` covers: all that an edit, a cancellation or a recording changes. */
export function pickVersionedFields(session: SessionRow) {
  const { title, description, startsAt, durationMin, joinUrl, hostId, recordingId, cancelledAt } = session;
  return {
    title,
    description,
    startsAt,
    durationMin,
    joinUrl,
    hostId,
    recordingId,
    isCancelled: cancelledAt !== null,
  };
}

/** Locks the series first, since a series edit then locks its other group sessions. */
export async function lockWeeklySession({ db }: TransactionContext, sessionId: string) {
  const isSession = eq(groupSessions.id, sessionId);
  const [series] = await db
    .select()
    .from(sessionSeries)
    .where(
      inArray(
        sessionSeries.id,
        db.select({ id: groupSessions.seriesId }).from(groupSessions).where(isSession),
      ),
    )
    .for('no key update');
  const [session] = await db.select().from(groupSessions).where(isSession).for('no key update');
  if (session?.kind !== 'weekly') {
    throw new Problem('not_found', `weekly group session ${sessionId} does not exist`);
  }
  return { session, series };
}

/** A group session is editable until it ends, so that a broken link can be replaced while it is in progress. */
export function assertNotEnded({ clock }: Context, { id, startsAt, durationMin }: SessionRow): void {
  if (addMinutes(startsAt, durationMin) <= clock.now()) {
    throw new Problem('session_not_editable', `group session ${id} has ended`);
  }
}
