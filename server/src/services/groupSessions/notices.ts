import { addHours } from 'date-fns';
import { and, eq, gt, inArray, isNull, lte, ne } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { groupSessions } from '../../db/schema/groupSessions.js';
import { memberProfiles, onboardingCohorts } from '../../db/schema/members.js';
import { hasAccess } from '../../domain/billing/subscription.js';
import { formatGroupSessionTime } from '../../domain/groupSessions/groupSessions.js';
import type { NotificationTarget } from '../../schemas/notifications/notificationTargets.js';
import { defineJob } from '../jobQueue.js';
import { listMembers, type User } from '../members.js';
import { notifyUsers } from '../notifications/notifications.js';

export type SessionRow = typeof groupSessions.$inferSelect;

type Attendee = Pick<User, 'id' | 'displayName' | 'timezone'>;

/** The members who may join `session`, its host, and the staff among `otherHostIds`. */
async function listAttendees(
  context: Context,
  { cohortId, hostId }: SessionRow,
  otherHostIds: (string | null)[] = [],
): Promise<Attendee[]> {
  const members = await listMembers(context, cohortId ? eq(memberProfiles.cohortId, cohortId) : undefined);
  const [cohort] = cohortId
    ? await context.db.select().from(onboardingCohorts).where(eq(onboardingCohorts.id, cohortId))
    : [];
  const hostIds = [cohort?.coachId ?? hostId, ...otherHostIds].filter((id) => id !== null);
  // A host who has left the team attends only as a subscriber.
  const hosts = await context.db
    .select({ id: users.id, displayName: users.displayName, timezone: users.timezone })
    .from(users)
    .where(and(inArray(users.id, hostIds), ne(users.role, 'member')));
  return [...members.filter(({ entitlement }) => hasAccess(entitlement)), ...hosts];
}

interface Notice {
  title: string;
  /** `sessionTime` is the group session's start in the recipient's time zone. */
  formatBody(sessionTime: string): string;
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

async function sendNotice(
  transaction: TransactionContext,
  session: SessionRow,
  attendees: Attendee[],
  notice: Notice,
): Promise<void> {
  const recipients = attendees.filter(({ id }) => id !== notice.authorId);
  for (const timezone of new Set(recipients.map((user) => user.timezone))) {
    const userIds = recipients.filter((user) => user.timezone === timezone).map(({ id }) => id);
    await notifyUsers(transaction, userIds, {
      category: 'session',
      title: notice.title,
      body: notice.formatBody(formatGroupSessionTime(session.startsAt, timezone)),
      target: notice.target ?? { kind: 'group_session', sessionId: session.id },
      namedUserId: notice.namedUserId,
      email: notice.isEmailed && { expiresAt: session.startsAt },
    });
  }
}

export async function notifyAttendees(
  transaction: TransactionContext,
  session: SessionRow,
  notice: Notice,
): Promise<void> {
  await sendNotice(
    transaction,
    session,
    await listAttendees(transaction, session, notice.otherHostIds),
    notice,
  );
}

type HostNotice = Pick<Notice, 'authorId' | 'otherHostIds'> & { isRepeating: boolean };

/** Sends the host of `session` a notice of hosting, and the other attendees the title from `describe`. */
async function notifyHostAndAttendees(
  transaction: TransactionContext,
  session: SessionRow,
  { authorId, otherHostIds, isRepeating }: HostNotice,
  describe: (host: Attendee) => Pick<Notice, 'title' | 'namedUserId'>,
): Promise<void> {
  const attendees = await listAttendees(transaction, session, otherHostIds);
  const host = getFirstRow(attendees.filter(({ id }) => id === session.hostId));
  const otherAttendees = attendees.filter((attendee) => attendee !== host);
  const formatBody = (sessionTime: string) =>
    isRepeating ? `Every week from ${sessionTime}.` : `${sessionTime}.`;
  await sendNotice(transaction, session, [host], {
    authorId,
    title: `You're hosting ${session.title}`,
    formatBody,
  });
  await sendNotice(transaction, session, otherAttendees, { authorId, ...describe(host), formatBody });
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
          formatBody: (sessionTime) => `See you ${sessionTime}.`,
        });
      }
    }),
});
