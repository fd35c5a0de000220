import type { Context } from '../context.js';
import { addLocalDays, type LocalDate, toLocalDate } from '../domain/dates.js';
import { Problem } from '../problems/index.js';
import { clampUpdatedAt } from './clampedTimestamps.js';
import { announceMemberChange } from './dataChanges.js';
import { getMemberToday, type Member } from './members.js';

interface QueuedLog {
  date?: LocalDate;
  isDeleted?: boolean;
  value?: number | null;
  updatedAt: Date;
}

/** One day, since the phone can reach a new time zone before the account does. */
const DEFAULT_MAX_DAYS_AHEAD = 1;

function isRemoval({ isDeleted, value }: QueuedLog): boolean {
  return isDeleted === true || value === null;
}

export function getLatestLogDate(
  context: Context,
  member: Member,
  maxDaysAhead = DEFAULT_MAX_DAYS_AHEAD,
): LocalDate {
  return addLocalDays(getMemberToday(context, member), maxDaysAhead);
}

/**
 * Applies the rules common to all outbox writes and returns the row to store: a future `updatedAt`
 * is clamped to server time, `date` is at most `maxDaysAhead` after the member's today unless the log is
 * a removal, and a lapsed member may send only logs made before the lapse.
 */
export async function acceptLog<Log extends QueuedLog>(
  context: Context,
  member: Member,
  log: Log,
  maxDaysAhead?: number,
): Promise<Log & { memberId: string }> {
  const latestDate = getLatestLogDate(context, member, maxDaysAhead);
  if (log.date && log.date > latestDate && !isRemoval(log)) {
    throw new Problem(
      'log_date_in_future',
      `date ${log.date} is after the latest allowed date ${latestDate}`,
    );
  }
  const updatedAt = await clampUpdatedAt(context, member, log.updatedAt);
  if (member.entitlement?.state === 'expired') {
    const { accessEndsAt } = member.entitlement;
    const isForLaterDay = log.date !== undefined && log.date > toLocalDate(accessEndsAt, member.timezone);
    if (updatedAt > accessEndsAt || isForLaterDay) {
      throw new Problem(
        'status_forbidden',
        `the log was made after access ended at ${accessEndsAt.toISOString()}`,
      );
    }
  }
  return { ...log, updatedAt, memberId: member.id };
}

/** Call it after storing `log`. Only a removal is announced, since new logs are the most frequent write. */
export async function announceLogRemoval(context: Context, member: Member, log: QueuedLog): Promise<void> {
  if (isRemoval(log)) await announceMemberChange(context, 'logs', member);
}
