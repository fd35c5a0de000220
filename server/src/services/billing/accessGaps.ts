import { eq, sql } from 'drizzle-orm';
import type { Context, TransactionContext } from '../../context.js';
import { definePreparedQuery } from '../../db/queries.js';
import { accessGaps } from '../../db/schema/billing.js';
import { findOpenGap } from '../../domain/billing/accessGaps.js';
import type { DateRange } from '../../domain/dates.js';
import { getMemberToday, type Member } from '../members.js';

/**
 * Stores the gap of a lapsed `member` up to today, and does nothing for any other. The open gap derives
 * from `entitlement.accessEndsAt`, so `member` must be read before the write that replaces that date.
 */
export async function recordOpenGap(transaction: TransactionContext, member: Member): Promise<void> {
  const gap = findOpenGap(member, getMemberToday(transaction, member));
  if (!gap) return;
  await transaction.db
    .insert(accessGaps)
    .values({ memberId: member.id, firstDate: gap.from, lastDate: gap.to })
    .onConflictDoUpdate({ target: [accessGaps.memberId, accessGaps.firstDate], set: { lastDate: gap.to } });
}

const accessGapsQuery = definePreparedQuery('accessGaps', (db) =>
  db
    .select({ from: accessGaps.firstDate, to: accessGaps.lastDate })
    .from(accessGaps)
    .where(eq(accessGaps.memberId, sql.placeholder('memberId'))),
);

/** The stored gaps and the open one. They can overlap. */
export async function listAccessGaps(context: Context, member: Member): Promise<DateRange[]> {
  const storedGaps = await accessGapsQuery(context.db).execute({ memberId: member.id });
  const openGap = findOpenGap(member, getMemberToday(context, member));
  return openGap ? [...storedGaps, openGap] : storedGaps;
}
