import { addMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { groupSessions, sessionSeries } from '../../db/schema/groupSessions.js';
import { Problem } from '../../problems/index.js';
import { deleteMedia } from '../media/deletion.js';
import { attachMedia } from '../media/files.js';
import type { User } from '../members.js';
import { notifyAttendees, type SessionRow } from './notices.js';
import {
  createSeries,
  endSeriesAfter,
  moveSeriesFrom,
  type SessionDetails,
  updateSeriesFrom,
} from './series.js';

/** `following` also covers every later session of the series. */
type Scope = 'single' | 'following';

export function assertInFuture({ clock }: Context, startsAt: Date): void {
  if (startsAt <= clock.now()) {
    throw new Problem('session_in_past', `startsAt ${startsAt.toISOString()} is not in the future`);
  }
}

/** Returns the id of the session, or of the first one in a series. */
export function createWeeklySession(
  context: Context,
  host: User,
  { isRepeating, ...details }: SessionDetails & { isRepeating: boolean },
): Promise<string> {
  assertInFuture(context, details.startsAt);
  return runInTransaction(context, async (transaction) => {
    const values = { ...details, hostId: host.id };
    const session = isRepeating
      ? await createSeries(transaction, values, host.timezone)
      : getFirstRow(
          await transaction.db
            .insert(groupSessions)
            .values({ ...values, kind: 'weekly' })
            .returning(),
        );
    await notifyAttendees(transaction, session, {
      authorId: host.id,
      title: `New session: ${session.title}`,
      formatBody: (sessionTime) => (isRepeating ? `Every week from ${sessionTime}.` : `${sessionTime}.`),
    });
    return session.id;
  });
}

/** Locks its series first, since a change to the series goes on to lock its other sessions. */
async function lockWeeklySession({ db }: Context, sessionId: string): Promise<SessionRow> {
  await db
    .select({ id: sessionSeries.id })
    .from(sessionSeries)
    .innerJoin(groupSessions, eq(groupSessions.seriesId, sessionSeries.id))
    .where(eq(groupSessions.id, sessionId))
    .for('no key update', { of: sessionSeries });
  const [session] = await db
    .select()
    .from(groupSessions)
    .where(eq(groupSessions.id, sessionId))
    .for('no key update');
  if (session?.kind !== 'weekly')
    throw new Problem('not_found', `weekly session ${sessionId} does not exist`);
  return session;
}

/** A session can change until it ends, so that a broken link can be replaced while it runs. */
async function lockEditableSession(transaction: Context, sessionId: string): Promise<SessionRow> {
  const session = await lockWeeklySession(transaction, sessionId);
  if (session.cancelledAt || addMinutes(session.startsAt, session.durationMin) <= transaction.clock.now()) {
    throw new Problem('session_not_editable', `session ${sessionId} is cancelled or has ended`);
  }
  return session;
}

function findOccurrence({ seriesId, seriesDate }: SessionRow, scope: Scope) {
  return scope === 'following' && seriesId && seriesDate ? { seriesId, seriesDate } : undefined;
}

/** Attendees are told of a new time, length or link, and not of new wording. */
export function updateWeeklySession(
  context: Context,
  editor: User,
  sessionId: string,
  { scope, startsAt, ...details }: SessionDetails & { scope: Scope },
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const session = await lockEditableSession(transaction, sessionId);
    const isMoved = session.startsAt.getTime() !== startsAt.getTime();
    if (isMoved) assertInFuture(transaction, startsAt);
    const occurrence = findOccurrence(session, scope);
    if (occurrence) await updateSeriesFrom(transaction, occurrence, details);
    if (occurrence && isMoved) await moveSeriesFrom(transaction, occurrence, startsAt);
    await transaction.db
      .update(groupSessions)
      .set({ ...details, startsAt, remindedAt: isMoved ? null : session.remindedAt })
      .where(eq(groupSessions.id, sessionId));

    if (!isMoved && session.durationMin === details.durationMin && session.joinUrl === details.joinUrl)
      return;
    await notifyAttendees(
      transaction,
      { ...session, startsAt },
      {
        authorId: editor.id,
        title: `${details.title} has ${isMoved ? 'moved' : 'changed'}`,
        formatBody(sessionTime) {
          if (!isMoved) return `Check the details for ${sessionTime}.`;
          return occurrence ? `It's now every week from ${sessionTime}.` : `It's now ${sessionTime}.`;
        },
      },
    );
  });
}

/** The session stays listed as cancelled until its time has passed. */
export function cancelWeeklySession(
  context: Context,
  editor: User,
  sessionId: string,
  scope: Scope,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const session = await lockEditableSession(transaction, sessionId);
    const occurrence = findOccurrence(session, scope);
    if (occurrence) await endSeriesAfter(transaction, occurrence);
    await transaction.db
      .update(groupSessions)
      .set({ cancelledAt: transaction.clock.now() })
      .where(eq(groupSessions.id, sessionId));
    await notifyAttendees(transaction, session, {
      authorId: editor.id,
      title: `${session.title} is cancelled`,
      formatBody: (sessionTime) =>
        occurrence ? `It won't meet on ${sessionTime} or after that.` : `It won't meet on ${sessionTime}.`,
    });
  });
}

/** Replaces or removes a recording. Onboarding sessions have none, since members discuss their health there. */
export function saveRecording(
  context: Context,
  editor: User,
  sessionId: string,
  recordingId: string | null,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const session = await lockWeeklySession(transaction, sessionId);
    if (session.cancelledAt || session.startsAt > transaction.clock.now()) {
      throw new Problem('session_not_started', `session ${sessionId} is cancelled or has not started`);
    }
    if (session.recordingId === recordingId) return;
    if (recordingId) await attachMedia(transaction, recordingId, { kind: 'session_recording' });
    await transaction.db.update(groupSessions).set({ recordingId }).where(eq(groupSessions.id, sessionId));
    if (session.recordingId) return deleteMedia(transaction, session.recordingId);
    await notifyAttendees(transaction, session, {
      authorId: editor.id,
      title: 'A new recording is ready',
      formatBody: () => `Watch ${session.title} whenever suits you.`,
    });
  });
}
