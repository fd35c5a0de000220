import type { Context } from '../context.js';
import { type LocalDate, toLocalDate } from '../domain/dates.js';
import { Problem } from '../problems/index.js';
import type { Member } from './members.js';

interface QueuedLog {
  date?: LocalDate;
  updatedAt: Date;
}

/**
 * Applies the rules common to all outbox writes and returns the row to store: a future `updatedAt`
 * is clamped to server time, and a lapsed member may send only what she logged before the lapse.
 */
export function acceptLog<Log extends QueuedLog>(
  { clock }: Context,
  member: Member,
  log: Log,
): Log & { memberId: string } {
  const now = clock.now();
  const updatedAt = log.updatedAt > now ? now : log.updatedAt;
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
