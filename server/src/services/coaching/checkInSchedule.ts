import { and, eq, gt, inArray, lte, max, notExists, sql } from 'drizzle-orm';
import type { Context, TransactionContext } from '../../context.js';
import { type JsonResult, selectJsonObject } from '../../db/jsonRows.js';
import { takeInsertedValues } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { checkInReminders, checkIns } from '../../db/schema/coaching.js';
import { groupSessions } from '../../db/schema/groupSessions.js';
import { memberProfiles } from '../../db/schema/members.js';
import { CHECK_IN_INTERVAL_DAYS, getCheckInDueDate } from '../../domain/coaching/checkIns.js';
import { addLocalDays, type LocalDate, toLocalDate } from '../../domain/dates.js';
import { defineJob } from '../jobQueue.js';
import { attachLocalDates } from '../memberBatch.js';
import { type Member, processMemberPages, selectMemberStatus } from '../members.js';
import { notifyUsers } from '../notifications/notifications.js';
import { listTimezonesInHours } from './localHours.js';

const REPLY_PROMPT_HOURS = 48;
const REMINDER_HOURS = { first: 9, last: 19 };

const isMemberCheckIn = eq(checkIns.memberId, sql.placeholder('memberId'));

/** The input of `findCheckInPrompt`. */
export const checkInStateField = selectJsonObject({
  latestCheckInDate: sql<LocalDate | null>`(select max(${checkIns.date}) from ${checkIns} where ${isMemberCheckIn})`,
  repliedCheckInId: sql<string | null>`(select ${checkIns.id} from ${checkIns} where ${isMemberCheckIn}
    and ${checkIns.repliedAt} > ${sql.placeholder('now')}::timestamptz - make_interval(hours => ${REPLY_PROMPT_HOURS})
    order by ${checkIns.repliedAt} desc limit 1)`,
});

/** The start date of the current check-in period; null unless the member is active. */
export function findPeriodStart(member: Member, latestCheckInDate?: LocalDate | null): LocalDate | null {
  if (member.status !== 'active' || !member.activatedAt) return null;
  return latestCheckInDate ?? toLocalDate(member.activatedAt, member.timezone);
}

/** Whether a check-in is due, and which one has a recent reply; null when neither applies. */
export function findCheckInPrompt(
  member: Member,
  today: LocalDate,
  { latestCheckInDate, repliedCheckInId }: JsonResult<typeof checkInStateField>,
) {
  const periodStart = findPeriodStart(member, latestCheckInDate);
  const isDue = periodStart !== null && getCheckInDueDate(periodStart) <= today;
  return isDue || repliedCheckInId ? { isDue, repliedCheckInId } : null;
}

/** Matches active members whose check-in may be due in some time zone, and who have no reminder for it. */
function isReminderCandidate({ db, clock }: Context) {
  const now = clock.now();
  const latestDate = db
    .select({ date: max(checkIns.date) })
    .from(checkIns)
    .where(eq(checkIns.memberId, users.id));
  const periodStart = sql`coalesce(${latestDate},
    (greatest(${groupSessions.startsAt}, ${memberProfiles.planConfirmedAt}) at time zone 'UTC')::date)`;
  // A local date differs from the UTC date by at most one day, both at activation and now.
  const latestPeriodStart = addLocalDays(toLocalDate(now, 'UTC'), 2 - CHECK_IN_INTERVAL_DAYS);
  const reminder = db
    .select()
    .from(checkInReminders)
    .where(and(eq(checkInReminders.memberId, users.id), gt(checkInReminders.dueDate, periodStart)));
  return and(eq(selectMemberStatus(now), 'active'), lte(periodStart, latestPeriodStart), notExists(reminder));
}

async function listDueReminders(context: Context, members: Member[]) {
  const now = context.clock.now();
  const latestDates = await context.db
    .select({ memberId: checkIns.memberId, date: max(checkIns.date) })
    .from(checkIns)
    .where(
      inArray(
        checkIns.memberId,
        members.map(({ id }) => id),
      ),
    )
    .groupBy(checkIns.memberId);
  const latestDateByMemberId = new Map(latestDates.map(({ memberId, date }) => [memberId, date]));
  return attachLocalDates(members, now).flatMap(({ member, today }) => {
    const periodStart = findPeriodStart(member, latestDateByMemberId.get(member.id));
    const dueDate = periodStart && getCheckInDueDate(periodStart);
    return dueDate && dueDate <= today ? [{ memberId: member.id, dueDate }] : [];
  });
}

async function sendDueReminders(transaction: TransactionContext, members: Member[]): Promise<void> {
  const dueReminders = await listDueReminders(transaction, members);
  if (dueReminders.length === 0) return;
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
      target: { kind: 'check_in_form' },
    },
  );
}

/** Sends each member one reminder per due date, during daytime in the member's time zone. */
export const remindCheckInsJob = defineJob({
  name: 'remindCheckIns',
  schedule: '0 * * * *',
  async run(context) {
    const isDaytime = inArray(users.timezone, await listTimezonesInHours(context, REMINDER_HOURS));
    await processMemberPages(context, and(isDaytime, isReminderCandidate(context)), sendDueReminders);
  },
});
