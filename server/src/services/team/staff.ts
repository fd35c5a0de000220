import { and, asc, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context, TransactionContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { STAFF_ROLES } from '../../domain/enums.js';
import { Problem } from '../../problems/index.js';
import { lockAssignments } from '../locks.js';

const staffColumns = {
  id: users.id,
  email: users.email,
  role: users.role,
  displayName: users.displayName,
  timezone: users.timezone,
};

/** Takes `lockAssignments`, so that the returned user stays on the team until `transaction` ends. */
export async function lockStaff(transaction: TransactionContext, staffId: string) {
  await lockAssignments(transaction);
  const [staff] = await transaction.db
    .select(staffColumns)
    .from(users)
    .where(and(eq(users.id, staffId), ne(users.role, 'member')));
  if (!staff) throw new Problem('not_found', `staff user ${staffId} does not exist`);
  return staff;
}

export function listStaff({ db }: Context, condition?: SQL) {
  return db
    .select(staffColumns)
    .from(users)
    .where(and(inArray(users.role, STAFF_ROLES), condition))
    .orderBy(asc(users.displayName), asc(users.id));
}

export interface StaffPageRequest {
  /** The id of the last staff user of the previous page. */
  cursor?: string;
  limit: number;
}

function isListedAfter({ db }: Context, staffId: string) {
  const last = alias(users, 'last_user');
  const lastKey = db.select({ name: last.displayName, id: last.id }).from(last).where(eq(last.id, staffId));
  return sql`(${users.displayName}, ${users.id}) > ${lastKey}`;
}

/** A page of `listStaff`. */
export async function listStaffPage(context: Context, { cursor, limit }: StaffPageRequest, condition?: SQL) {
  const isAfterCursor = cursor ? isListedAfter(context, cursor) : undefined;
  const matches = await listStaff(context, and(condition, isAfterCursor)).limit(limit + 1);
  const items = matches.slice(0, limit);
  return { items, nextCursor: matches.length > limit ? (items.at(-1)?.id ?? null) : null };
}
