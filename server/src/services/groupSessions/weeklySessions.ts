import { eq } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { groupSessions } from '../../db/schema/groupSessions.js';
import type { SessionFields } from '../../domain/groupSessions/sessionSeries.js';
import { Problem } from '../../problems/index.js';
import { announceChange } from '../dataChanges.js';
import { lockAssignments } from '../locks.js';
import { deleteMedia } from '../media/deletion.js';
import { attachMedia } from '../media/files.js';
import type { User } from '../members.js';
import { lockStaff } from '../team/staff.js';
import { assertNoEditConflict } from '../versions.js';
import { notifyAttendees, notifyOfNewGroupSession, SESSION_TIME } from './notices.js';
import { createSeries, endSeriesAfter } from './series.js';
import { assertNotEnded, lockWeeklySession, pickVersionedFields, type Scope } from './storedSessions.js';

export function assertInFuture({ clock }: Context, startsAt: Date): void {
  if (startsAt <= clock.now()) {
    throw new Problem('session_in_past', `startsAt ${startsAt.toISOString()} is not in the future`);
  }
}

interface NewWeeklySession extends Omit<SessionFields, 'hostId'> {
  id: string;
  hostId?: string;
  isRepeating: boolean;
}

/** Creates the group session `id`, which is the first of a series when `isRepeating`. Idempotent. */
export function createWeeklySession(
  context: Context,
  editor: User,
  { id, isRepeating, hostId = editor.id, ...details }: NewWeeklySession,
): Promise<void> {
  const fields = { ...details, hostId };
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    await lockAssignments(transaction);
    const [existing] = await db.select().from(groupSessions).where(eq(groupSessions.id, id));
    if (existing) {
      const stored = { ...pickVersionedFields(existing), isRepeating: existing.seriesId !== null };
      return assertNoEditConflict({
        version: undefined,
        stored,
        submitted: { ...stored, ...fields, isRepeating },
      });
    }

    assertInFuture(transaction, fields.startsAt);
    await lockStaff(transaction, hostId);
    const session = isRepeating
      ? await createSeries(transaction, { ...fields, id }, editor.timezone)
      : getFirstRow(
          await db
            .insert(groupSessions)
            .values({ ...fields, id, kind: 'weekly' })
            .returning(),
        );
    await notifyOfNewGroupSession(transaction, session, { authorId: editor.id, isRepeating });
  });
}

/** The group session stays listed as cancelled until its time has passed. A repeated call sends no notification. */
export function cancelWeeklySession(
  context: Context,
  editor: User,
  sessionId: string,
  { scope, version }: { scope: Scope; version?: string },
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { session, series } = await lockWeeklySession(transaction, sessionId);
    assertNotEnded(transaction, session);
    const stored = pickVersionedFields(session);
    assertNoEditConflict({ version, stored, submitted: { ...stored, isCancelled: true } });

    const endsSeries = scope === 'following' && series !== undefined;
    const deletedSessions = endsSeries ? await endSeriesAfter(transaction, series.id, session) : [];
    if (session.cancelledAt && deletedSessions.length === 0) return;
    await transaction.db
      .update(groupSessions)
      .set({ cancelledAt: session.cancelledAt ?? transaction.clock.now() })
      .where(eq(groupSessions.id, sessionId));
    await notifyAttendees(transaction, session, {
      authorId: editor.id,
      otherHostIds: deletedSessions.map(({ hostId }) => hostId),
      title: `${session.title} is cancelled`,
      isEmailed: true,
      body: endsSeries
        ? `It won't meet on ${SESSION_TIME} or after that.`
        : `It won't meet on ${SESSION_TIME}.`,
    });
  });
}

/** Replaces or removes a recording. Onboarding group sessions have none, since they contain health information. */
export function saveRecording(
  context: Context,
  editor: User,
  sessionId: string,
  { mediaId: recordingId, version }: { mediaId: string | null; version?: string },
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { session } = await lockWeeklySession(transaction, sessionId);
    if (session.cancelledAt || session.startsAt > transaction.clock.now()) {
      throw new Problem('session_not_started', `group session ${sessionId} is cancelled or has not started`);
    }
    const stored = pickVersionedFields(session);
    assertNoEditConflict({ version, stored, submitted: { ...stored, recordingId } });
    if (session.recordingId === recordingId) return;
    if (recordingId) await attachMedia(transaction, recordingId, { kind: 'session_recording' });
    await transaction.db.update(groupSessions).set({ recordingId }).where(eq(groupSessions.id, sessionId));
    if (session.recordingId) {
      announceChange(transaction, 'groupSessions', 'everyone');
      return deleteMedia(transaction, session.recordingId);
    }
    await notifyAttendees(transaction, session, {
      authorId: editor.id,
      title: `The recording of ${session.title} is ready`,
      body: 'Watch it whenever suits you.',
    });
  });
}
