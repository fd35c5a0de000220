import { eq } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { groupSessions, sessionSeries } from '../../db/schema/groupSessions.js';
import {
  findChanges,
  hasChanges,
  listOverriddenFields,
  planSeriesEdit,
  type SessionChanges,
} from '../../domain/groupSessions/sessionSeries.js';
import { Problem } from '../../problems/index.js';
import { lockAssignments } from '../locks.js';
import type { User } from '../members.js';
import { lockStaff } from '../team/staff.js';
import { assertNoEditConflict, calculateVersion } from '../versions.js';
import { notifyAttendees, notifyOfNewHost, SESSION_TIME, type SessionRow } from './notices.js';
import { listOtherOccurrences, type SeriesRow, toOccurrence } from './series.js';
import { assertNotEnded, lockWeeklySession, pickVersionedFields, type Scope } from './storedSessions.js';
import { assertInFuture } from './weeklySessions.js';

interface AppliedEdit {
  /** The group session after the edit. */
  session: SessionRow;
  /** The later group sessions that the edit changed, each with its previous host. */
  laterEdits: { formerHostId: string | null; changes: SessionChanges }[];
  keptCount: number;
}

async function writeGroupSession(
  { db }: Context,
  sessionId: string,
  values: Partial<SessionRow>,
): Promise<SessionRow> {
  return getFirstRow(
    await db
      .update(groupSessions)
      .set({ ...values, remindedAt: values.startsAt ? null : undefined })
      .where(eq(groupSessions.id, sessionId))
      .returning(),
  );
}

async function applyToGroupSession(
  transaction: TransactionContext,
  session: SessionRow,
  series: SeriesRow | undefined,
  changes: SessionChanges,
): Promise<AppliedEdit> {
  const overriddenFields = series && listOverriddenFields(series, toOccurrence(session), changes);
  return {
    session: await writeGroupSession(transaction, session.id, { ...changes, overriddenFields }),
    laterEdits: [],
    keptCount: 0,
  };
}

async function applyToSeries(
  transaction: TransactionContext,
  session: SessionRow,
  series: SeriesRow,
  changes: SessionChanges,
): Promise<AppliedEdit> {
  const plan = planSeriesEdit({
    series,
    session: toOccurrence(session),
    otherSessions: await listOtherOccurrences(transaction, series.id, session.id),
    changes,
    now: transaction.clock.now(),
  });
  await transaction.db.update(sessionSeries).set(plan.series).where(eq(sessionSeries.id, series.id));
  const laterEdits = plan.laterEdits.filter((edit) => hasChanges(edit.changes));
  for (const edit of laterEdits) {
    await writeGroupSession(transaction, edit.session.id, { ...edit.changes, seriesDate: edit.seriesDate });
  }

  const { seriesDate } = plan;
  const overriddenFields = listOverriddenFields(plan.series, { ...session, seriesDate }, changes);
  return {
    session: await writeGroupSession(transaction, session.id, { ...changes, seriesDate, overriddenFields }),
    laterEdits: laterEdits.map((edit) => ({ formerHostId: edit.session.hostId, changes: edit.changes })),
    keptCount: plan.laterEdits.filter(({ hasKeptOverride }) => hasKeptOverride).length,
  };
}

function describeMove({ session, laterEdits }: AppliedEdit): string {
  if (!laterEdits.some(({ changes }) => changes.startsAt)) return `It's now ${SESSION_TIME}.`;
  return session.overriddenFields.includes('startsAt')
    ? `It's now ${SESSION_TIME}. Later sessions start at that time too.`
    : `It's now every week from ${SESSION_TIME}.`;
}

/** Notifies attendees of a change of time, duration, link or host, but not of a text change. */
async function notifyOfEdit(
  transaction: TransactionContext,
  editor: User,
  formerSession: SessionRow,
  { startsAt, durationMin, joinUrl, hostId }: SessionChanges,
  edit: AppliedEdit,
): Promise<void> {
  const { session, laterEdits } = edit;
  if (startsAt ?? durationMin ?? joinUrl) {
    await notifyAttendees(transaction, session, {
      authorId: editor.id,
      otherHostIds: laterEdits.map(({ formerHostId }) => formerHostId),
      title: `${session.title} has ${startsAt ? 'moved' : 'changed'}`,
      isEmailed: Boolean(startsAt),
      body: startsAt ? describeMove(edit) : `Check the details for ${SESSION_TIME}.`,
    });
  }
  if (hostId) {
    const formerHostIds = laterEdits
      .filter(({ changes }) => changes.hostId)
      .map(({ formerHostId }) => formerHostId);
    await notifyOfNewHost(transaction, session, {
      authorId: editor.id,
      otherHostIds: [formerSession.hostId, ...formerHostIds],
      isRepeating: formerHostIds.length > 0,
    });
  }
}

/**
 * A stale save that equals `session` passes as a repeat. With scope `following` it is one only if the
 * first save reached the series; an overridden field can come from a save with scope `single` instead.
 */
function assertReachedSeries(session: SessionRow, version: string | undefined): void {
  if (session.overriddenFields.length > 0 && version !== calculateVersion(pickVersionedFields(session))) {
    throw new Problem(
      'edit_conflict',
      `group session ${session.id} overrides ${session.overriddenFields.join(', ')}`,
    );
  }
}

/**
 * Applies the submitted fields that differ from the stored group session, and counts the changed group
 * sessions.
 */
export function updateWeeklySession(
  context: Context,
  editor: User,
  sessionId: string,
  { scope, version, ...submitted }: SessionChanges & { scope: Scope; version?: string },
) {
  return runInTransaction(context, async (transaction) => {
    await lockAssignments(transaction);
    const { session, series } = await lockWeeklySession(transaction, sessionId);
    assertNotEnded(transaction, session);
    if (session.cancelledAt)
      throw new Problem('session_not_editable', `group session ${sessionId} is cancelled`);
    const stored = pickVersionedFields(session);
    assertNoEditConflict({ version, stored, submitted: { ...stored, ...submitted } });
    if (scope === 'following') assertReachedSeries(session, version);

    const changes = findChanges(session, submitted);
    if (!hasChanges(changes)) return { updatedCount: 0, keptCount: 0 };
    if (changes.startsAt) assertInFuture(transaction, changes.startsAt);
    if (changes.hostId) await lockStaff(transaction, changes.hostId);
    const edit =
      series && scope === 'following'
        ? await applyToSeries(transaction, session, series, changes)
        : await applyToGroupSession(transaction, session, series, changes);
    await notifyOfEdit(transaction, editor, session, changes, edit);
    return { updatedCount: 1 + edit.laterEdits.length, keptCount: edit.keptCount };
  });
}
