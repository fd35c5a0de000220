import { tz } from '@date-fns/tz';
import { getHours, subHours } from 'date-fns';
import { desc, eq, isNotNull, max, sql } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { definePreparedQuery, takeInsertedValues } from '../../db/queries.js';
import { checkInReminders, checkIns } from '../../db/schema/coaching.js';
import { memberProfiles } from '../../db/schema/members.js';
import { getCheckInDueDate } from '../../domain/checkIns.js';
import { type LocalDate, toLocalDate } from '../../domain/dates.js';
import { defineJob } from '../jobQueue.js';
import { listMembers, type Member } from '../members.js';
import { notifyUsers } from '../notifications.js';
import { attachLocalDates } from './memberBatch.js';

const REPLY_PROMPT_HOURS = 48;
const REMINDER_HOURS = { first: 9, last: 19 };

const latestCheckInQuery = definePreparedQuery('latestCheckIn', (db) =>
  db
    .select({ id: checkIns.id, date: checkIns.date, repliedAt: checkIns.repliedAt })
    .from(checkIns)
    .where(eq(checkIns.memberId, sql.placeholder('memberId')))
    .orderBy(desc(checkIns.date))
    .limit(1),
);

export async function findLatestCheckIn({ db }: Context, memberId: string) {
  const [checkIn] = await latestCheckInQuery(db).execute({ memberId });
  return checkIn;
}

/** The date from which her next check-in is counted; null unless she is active. */
export function findPeriodStart(member: Member, latestCheckInDate?: LocalDate | null): LocalDate | null {
  if (member.status !== 'active' || !member.activatedAt) return null;
  return latestCheckInDate ?? toLocalDate(member.activatedAt, member.timezone);
}

/** What Today shows about check-ins: one that is due, else a recent reply, else nothing. */
export async function findCheckInPrompt(context: Context, member: Member, today: LocalDate) {
  const latest = await findLatestCheckIn(context, member.id);
  const periodStart = findPeriodStart(member, latest?.date);
  if (periodStart && getCheckInDueDate(periodStart) <= today) return { state: 'due' as const };
  if (latest?.repliedAt && latest.repliedAt > subHours(context.clock.now(), REPLY_PROMPT_HOURS)) {
    return { state: 'replied' as const, checkInId: latest.id };
  }
  return null;
}

function isReminderHour(now: Date, timezone: string): boolean {
  const hour = getHours(now, { in: tz(timezone) });
  return hour >= REMINDER_HOURS.first && hour <= REMINDER_HOURS.last;
}

async function listDueReminders(context: Context) {
  const now = context.clock.now();
  const members = await listMembers(context, isNotNull(memberProfiles.planConfirmedAt));
  const latestDates = await context.db
    .select({ memberId: checkIns.memberId, date: max(checkIns.date) })
    .from(checkIns)
    .groupBy(checkIns.memberId);
  const latestDateByMemberId = new Map(latestDates.map(({ memberId, date }) => [memberId, date]));
  return attachLocalDates(members, now).flatMap(({ member, today }) => {
    const periodStart = findPeriodStart(member, latestDateByMemberId.get(member.id));
    const dueDate = periodStart && getCheckInDueDate(periodStart);
    return dueDate && dueDate <= today && isReminderHour(now, member.timezone)
      ? [{ memberId: member.id, dueDate }]
      : [];
  });
}

/** Reminds each member once per due date, during her daytime. */
export const remindCheckInsJob = defineJob({
  name: 'remindCheckIns',
  schedule: '0 * * * *',
  async run(context) {
    const dueReminders = await listDueReminders(context);
    if (dueReminders.length === 0) return;
    await runInTransaction(context, async (transaction) => {
      const newReminders = await transaction.db
        .insert(checkInReminders)
        .values(dueReminders)
        .onConflictDoUpdate({
          target: checkInReminders.memberId,
          set: takeInsertedValues(['dueDate']),
          setWhere: sql`${checkInReminders.dueDate} < excluded.due_date`,
        })
        .returning();
      await notifyUsers(
        transaction,
        newReminders.map(({ memberId }) => memberId),
        {
          category: 'check_in',
          title: 'Time for your weekly check-in',
          body: 'It takes under a minute, and your numbers are already filled in.',
          path: '/check-in',
        },
      );
    });
  },
});
