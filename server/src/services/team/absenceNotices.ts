import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { and, eq } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { absences } from '../../db/schema/absences.js';
import { memberProfiles } from '../../db/schema/members.js';
import { hasAccess } from '../../domain/billing/subscription.js';
import type { LocalDate } from '../../domain/dates.js';
import { accountChangedEvent } from '../../schemas/accounts/accounts.js';
import { isAbsenceInProgress } from '../coverage.js';
import { defineJob, enqueueJob } from '../jobQueue.js';
import { findAccount, listMembers, type User } from '../members.js';
import { announceAccountChange, notifyUsers } from '../notifications/notifications.js';

export type AbsenceRow = typeof absences.$inferSelect;

const formatDate = (date: LocalDate) => format(parseISO(date), 'MMM d');

/**
 * Tells the members of `coachId` who is covering, and makes their open apps refetch the account. Access does
 * not depend on this job.
 */
export const announceCoverageJob = defineJob({
  name: 'announceCoverage',
  run: (context, { coachId }: { coachId: string }) =>
    runInTransaction(context, async (transaction) => {
      const members = await listMembers(transaction, eq(memberProfiles.coachId, coachId));
      const memberIds = members.filter(({ entitlement }) => hasAccess(entitlement)).map(({ id }) => id);
      for (const userId of memberIds) transaction.socketHub.emit([userId], accountChangedEvent, { userId });

      const [absence] = await transaction.db
        .select()
        .from(absences)
        .where(and(eq(absences.coachId, coachId), isAbsenceInProgress(transaction.clock.now())));
      const coveringCoach = absence && (await findAccount(transaction, absence.coveringCoachId));
      if (!absence || !coveringCoach) return;
      await notifyUsers(transaction, memberIds, {
        category: 'member',
        title: `${coveringCoach.displayName} is covering for your coach`,
        namedUserId: coveringCoach.id,
        body: `Through ${formatDate(absence.lastDate)}. Your plan and your messages carry on as usual.`,
        target: { kind: 'messages' },
        idempotencyKey: `${absence.id}:${coveringCoach.id}:${absence.lastDate}`,
      });
    }),
});

/** Refreshes the apps of the covering coach and the members at `runAt`, or after the commit. */
export async function scheduleCoverageRefresh(
  transaction: TransactionContext,
  { coachId, coveringCoachId }: AbsenceRow,
  runAt?: Date,
): Promise<void> {
  await announceAccountChange(transaction, coveringCoachId, runAt);
  await enqueueJob(transaction, announceCoverageJob, { coachId }, { runAt });
}

/** Notifies both coaches of `absence`, except `author`. */
export async function notifyCoaches(
  context: Context,
  author: Pick<User, 'id'>,
  absence: AbsenceRow,
  change: 'saved' | 'cancelled',
): Promise<void> {
  const dates = [...new Set([absence.firstDate, absence.lastDate])].map(formatDate).join(' to ');
  const titles = {
    saved: { coach: 'Your away dates are set', cover: "You're covering for a colleague" },
    cancelled: { coach: 'Your away dates have no cover now', cover: 'Your cover is no longer needed' },
  }[change];
  const recipients = [
    { userId: absence.coachId, title: titles.coach },
    { userId: absence.coveringCoachId, title: titles.cover },
  ];
  for (const { userId, title } of recipients.filter(({ userId }) => userId !== author.id)) {
    await notifyUsers(context, [userId], {
      category: 'member',
      title,
      body: `${dates}.`,
      target: { kind: 'absences' },
    });
  }
}
