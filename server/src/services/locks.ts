import { inArray, sql } from 'drizzle-orm';
import type { TransactionContext } from '../context.js';
import { users } from '../db/schema/accounts.js';
import { getMember, type Member } from './members.js';

/**
 * Serializes every change of a seat, cohort, coach, host or role until `transaction` ends. It is an
 * advisory lock because a row lock misses rows that are being inserted. Take it before any row lock.
 */
export async function lockAssignments(transaction: TransactionContext): Promise<void> {
  await transaction.db.execute(sql`select pg_advisory_xact_lock(hashtext('sorrel.assignments'))`);
}

/**
 * Serializes the writes to these members' access, coach, intake, targets and plans until `transaction`
 * ends. A transaction that locks more than one member must hold `lockAssignments`.
 */
export async function lockMembers(transaction: TransactionContext, memberIds: string[]): Promise<void> {
  await transaction.db
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, memberIds))
    .orderBy(users.id)
    .for('no key update');
}

/** Locks one member, and returns the member as stored once the lock is held. */
export async function lockMember(transaction: TransactionContext, memberId: string): Promise<Member> {
  await lockMembers(transaction, [memberId]);
  return getMember(transaction, memberId);
}
