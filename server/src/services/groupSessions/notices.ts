import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { and, eq, gt, inArray, isNull, lte, ne } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { groupSessions } from '../../db/schema/groupSessions.js';
import { memberProfiles, onboardingCohorts } from '../../db/schema/members.js';
import { hasAccess } from '../../domain/billing/subscription.js';
import { formatGroupSessionTime } from '../../domain/groupSessions/groupSessions.js';
import type { NotificationTarget } from '../../schemas/notifications/notificationTargets.js';
import { defineJob, enqueueJob } from '../jobQueue.js';
import { findAccount, listMembers, processMemberPages, type User } from '../members.js';
import { type NotificationContent, notifyUsers } from '../notifications/notifications.js';

export type SessionRow = typeof groupSessions.$inferSelect;

type Attendee = Pick<User, 'id' | 'displayName' | 'timezone'>;

/** In a notice's `body`, stands for the group session's start in the recipient's time zone. */
export const SESSION_TIME = '{sessionTime}';

interface Notice {
  title: string;
  /** May contain SESSION_TIME, and no user's text. */
  body: string;
  /** Defaults to the group session. */
  target?: NotificationTarget;
  /** The user who made the change, who is not notified. */
  authorId?: string;
  /** Additional hosts to notify: a former host, or the hosts of later group sessions that the change covers. */
  otherHostIds?: (string | null)[];
  namedUserId?: string;
  /** Also emails it, until the group session starts. */
  isEmailed?: boolean;
}

/** The host of `session`, and the staff among `otherHostIds`. */
async function listHosts(
  { db }: Context,
  { cohortId, hostId }: SessionRow,
  otherHostIds: Notice['otherHostIds'] = [],
): Promise<Attendee[]> {
  const [cohort] = cohortId
    ? await db.select().from(onboardingCohorts).where(eq(onboardingCohorts.id, cohortId))
    : [];
  const hostIds = [cohort?.coachId ?? hostId, ...otherHostIds].filter((id) => id !== null);
  // A host who has left the team attends only as a subscriber.
  return db
    .select({ id: users.id, displayName: users.displayName, timezone: users.timezone })
    .from(users)
    .where(and(inArray(users.id, hostIds), ne(users.role, 'member')));
}

async function sendNotice(
  transaction: TransactionContext,
  session: Pick<SessionRow, 'id' | 'startsAt'>,
  attendees: Attendee[],
  notice: Notice & Pick<NotificationContent, 'idempotencyKey' | 'createdAt' | 'isBroadcast'>,
): Promise<void> {
  const recipients = attendees.filter(({ id }) => id !== notice.authorId);
  for (const timezone of new Set(recipients.map((user) => user.timezone))) {
    const userIds = recipients.filter((user) => user.timezone === timezone).map(({ id }) => id);
    await notifyUsers(transaction, userIds, {
      category: 'session',
      title: notice.title,
      body: notice.body.replace(SESSION_TIME, formatGroupSessionTime(session.startsAt, timezone)),
      target: notice.target ?? { kind: 'group_session', sessionId: session.id },
      namedUserId: notice.namedUserId,
      email: notice.isEmailed && { expiresAt: session.startsAt },
      idempotencyKey: notice.idempotencyKey,
      createdAt: notice.createdAt,
      isBroadcast: notice.isBroadcast,
    });
  }
}

interface Broadcast {
  sessionId: string;
  startsAt: string;
  /** Orders the notices of one group session, whose jobs can run in any order. */
  changedAt: string;
  notice: Notice & { idempotencyKey: string };
}

export const broadcastSessionNoticeJob = defineJob({
  name: 'broadcastSessionNotice',
  async run(context, { sessionId, startsAt, changedAt, notice }: Broadcast) {
    const session = { id: sessionId, startsAt: new Date(startsAt) };
    const datedNotice = { ...notice, createdAt: new Date(changedAt), isBroadcast: true };
    await processMemberPages(context, undefined, async (transaction, members) => {
      if (notice.namedUserId && !(await findAccount(transaction, notice.namedUserId))) return;
      const attendees = members.filter(({ entitlement }) => hasAccess(entitlement));
      await sendNotice(transaction, session, attendees, datedNotice);
    });
  },
});

/** Notifies the members who may join `session`. A weekly one is open to all, so a job notifies them. */
async function notifyMembers(
  transaction: TransactionContext,
  session: SessionRow,
  notice: Notice,
): Promise<void> {
  if (!session.cohortId) {
    return enqueueJob(transaction, broadcastSessionNoticeJob, {
      sessionId: session.id,
      startsAt: session.startsAt.toISOString(),
      changedAt: transaction.clock.now().toISOString(),
      notice: { ...notice, idempotencyKey: randomUUID() },
    });
  }
  const members = await listMembers(transaction, eq(memberProfiles.cohortId, session.cohortId));
  await sendNotice(
    transaction,
    session,
    members.filter(({ entitlement }) => hasAccess(entitlement)),
    notice,
  );
}

export async function notifyAttendees(
  transaction: TransactionContext,
  session: SessionRow,
  notice: Notice,
): Promise<void> {
  await notifyMembers(transaction, session, notice);
  await sendNotice(transaction, session, await listHosts(transaction, session, notice.otherHostIds), notice);
}

type HostNotice = Pick<Notice, 'authorId' | 'otherHostIds'> & { isRepeating: boolean };

/** Sends the host of `session` a notice of hosting, and the other attendees the title from `describe`. */
async function notifyHostAndAttendees(
  transaction: TransactionContext,
  session: SessionRow,
  { authorId, otherHostIds, isRepeating }: HostNotice,
  describe: (host: Attendee) => Pick<Notice, 'title' | 'namedUserId'>,
): Promise<void> {
  const hosts = await listHosts(transaction, session, otherHostIds);
  const host = getFirstRow(hosts.filter(({ id }) => id === session.hostId));
  const body = isRepeating ? `Every week from ${SESSION_TIME}.` : `${SESSION_TIME}.`;
  const notice = { authorId, ...describe(host), body };
  await sendNotice(transaction, session, [host], {
    authorId,
    title: `You're hosting ${session.title}`,
    body,
  });
  await sendNotice(
    transaction,
    session,
    hosts.filter((otherHost) => otherHost !== host),
    notice,
  );
  await notifyMembers(transaction, session, notice);
}

export function notifyOfNewGroupSession(
  transaction: TransactionContext,
  session: SessionRow,
  notice: HostNotice,
): Promise<void> {
  return notifyHostAndAttendees(transaction, session, notice, () => ({
    title: `New session: ${session.title}`,
  }));
}

export function notifyOfNewHost(
  transaction: TransactionContext,
  session: SessionRow,
  notice: HostNotice,
): Promise<void> {
  return notifyHostAndAttendees(transaction, session, notice, (host) => ({
    title: `${host.displayName} is hosting ${session.title}`,
    namedUserId: host.id,
  }));
}

/** Setting `remindedAt` claims a group session, so that concurrent processes send one reminder. */
export const remindOfSessionsJob = defineJob({
  name: 'remindOfSessions',
  schedule: '* * * * *',
  run: (context) =>
    runInTransaction(context, async (transaction) => {
      const now = transaction.clock.now();
      const dueSessions = await transaction.db
        .update(groupSessions)
        .set({ remindedAt: now })
        .where(
          and(
            gt(groupSessions.startsAt, now),
            lte(groupSessions.startsAt, addHours(now, 1)),
            isNull(groupSessions.remindedAt),
            isNull(groupSessions.cancelledAt),
          ),
        )
        .returning();
      for (const session of dueSessions) {
        await notifyAttendees(transaction, session, {
          title: `${session.title} starts soon`,
          body: `See you ${SESSION_TIME}.`,
        });
      }
    }),
});
