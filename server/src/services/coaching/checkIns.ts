import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { isBeforeCursor, type PageRequest, toPage } from '../../db/pagination.js';
import { users } from '../../db/schema/accounts.js';
import { checkIns } from '../../db/schema/coaching.js';
import { Problem } from '../../problems/index.js';

function selectCheckIns({ db }: Context, memberId: string, condition: SQL | undefined) {
  return db
    .select({ ...getTableColumns(checkIns), coach: { id: users.id, displayName: users.displayName } })
    .from(checkIns)
    .leftJoin(users, eq(users.id, checkIns.repliedBy))
    .where(and(eq(checkIns.memberId, memberId), condition));
}

/** Newest first. */
export async function listCheckIns(context: Context, memberId: string, { cursor, limit }: PageRequest) {
  const rows = await selectCheckIns(
    context,
    memberId,
    isBeforeCursor(checkIns.submittedAt, checkIns.id, cursor),
  )
    .orderBy(desc(checkIns.submittedAt), desc(checkIns.id))
    .limit(limit + 1);
  return toPage(rows, limit, ({ submittedAt }) => submittedAt);
}

export async function getCheckIn(context: Context, memberId: string, checkInId: string) {
  const [checkIn] = await selectCheckIns(context, memberId, eq(checkIns.id, checkInId));
  if (!checkIn) throw new Problem('not_found', `check-in ${checkInId} does not exist`);
  return checkIn;
}
