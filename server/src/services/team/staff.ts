import { and, asc, eq, inArray, ne, type SQL } from 'drizzle-orm';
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
