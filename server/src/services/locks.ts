import { inArray } from 'drizzle-orm';
import type { Context } from '../context.js';
import { users } from '../db/schema/accounts.js';
import { getMember, type Member } from './members.js';

/** Serializes the writes to these members' access, intake, targets and plans until `transaction` ends. */
export async function lockMembers(transaction: Context, memberIds: string[]): Promise<void> {
  await transaction.db
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, memberIds))
    .orderBy(users.id)
    .for('no key update');
}

/** Locks one member, and returns the member as stored once the lock is held. */
export async function lockMember(transaction: Context, memberId: string): Promise<Member> {
  await lockMembers(transaction, [memberId]);
  return getMember(transaction, memberId);
}
