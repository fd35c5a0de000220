import { addHours } from 'date-fns';
import { and, eq, gt, isNull, lte } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { groupSessions } from '../../db/schema/groupSessions.js';
import { memberProfiles, onboardingCohorts } from '../../db/schema/members.js';
import { formatSessionTime } from '../../domain/groupSessions.js';
import { hasAccess } from '../../domain/subscription.js';
import { defineJob } from '../jobQueue.js';
import { findAccount, listMembers, type User } from '../members.js';
import { notifyUsers } from '../notifications.js';

export type SessionRow = typeof groupSessions.$inferSelect;

/** The members who may join `session`, and its host. */
async function listAttendees(context: Context, { cohortId, hostId }: SessionRow): Promise<User[]> {
  const members = await listMembers(context, cohortId ? eq(memberProfiles.cohortId, cohortId) : undefined);
  const [cohort] = cohortId
    ? await context.db.select().from(onboardingCohorts).where(eq(onboardingCohorts.id, cohortId))
    : [];
  const staffId = cohort?.coachId ?? hostId;
  const host = staffId ? await findAccount(context, staffId) : undefined;
  const subscribers = members.filter(({ entitlement }) => hasAccess(entitlement));
  // A host who has left the team attends only as a subscriber.
  return host && !host.member ? [...subscribers, host] : subscribers;
}

interface Notice {
  title: string;
  /** `sessionTime` is the session's start in the recipient's time zone. */
  formatBody(sessionTime: string): string;
  /** Default: the session's screen. */
  path?: string;
  /** The user who made the change, and so is not told. */
  authorId?: string;
  namedUserId?: string;
}

async function sendNotice(
  transaction: Context,
  session: SessionRow,
  attendees: User[],
  notice: Notice,
): Promise<void> {
  const recipients = attendees.filter(({ id }) => id !== notice.authorId);
  for (const timezone of new Set(recipients.map((user) => user.timezone))) {
    const userIds = recipients.filter((user) => user.timezone === timezone).map(({ id }) => id);
    await notifyUsers(transaction, userIds, {
      category: 'session',
      title: notice.title,
      body: notice.formatBody(formatSessionTime(session.startsAt, timezone)),
      path: notice.path ?? `/sessions/${session.id}`,
      namedUserId: notice.namedUserId,
    });
  }
}

export async function notifyAttendees(
  transaction: Context,
  session: SessionRow,
  notice: Notice,
): Promise<void> {
  await sendNotice(transaction, session, await listAttendees(transaction, session), notice);
}

/** Tells the host of `session` that it is theirs, and the other attendees who hosts it. */
export async function notifyOfNewHost(
  transaction: Context,
  session: SessionRow,
  { authorId, isRepeating }: { authorId: string; isRepeating: boolean },
): Promise<void> {
  const attendees = await listAttendees(transaction, session);
  const host = attendees.find(({ id }) => id === session.hostId);
  if (!host) return;
  const formatBody = (sessionTime: string) =>
    isRepeating ? `Every week from ${sessionTime}.` : `${sessionTime}.`;
  await sendNotice(transaction, session, [host], {
    authorId,
    title: `You're hosting ${session.title}`,
    formatBody,
  });
  await sendNotice(
    transaction,
    session,
    attendees.filter((attendee) => attendee !== host),
    { authorId, title: `${host.displayName} is hosting ${session.title}`, namedUserId: host.id, formatBody },
  );
}

/** Setting `remindedAt` claims a session, so that each is announced once whichever process runs. */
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
