import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Context } from '../context.js';
import { users } from '../db/schema/accounts.js';
import { clampedTimestamps } from '../db/schema/clampedTimestamps.js';
import { defineJob } from './jobQueue.js';
import type { Member } from './members.js';

/** A retry that arrives later than this after its first attempt counts as a new write. */
const RETENTION_DAYS = 90;

/** Keeps an existing row. The bound is raised first, so it covers every row without a transaction. */
async function recordClamp({ db }: Context, row: typeof clampedTimestamps.$inferInsert): Promise<void> {
  await db
    .update(users)
    .set({ maxClampedUpdatedAt: sql`greatest(${users.maxClampedUpdatedAt}, ${row.sentUpdatedAt})` })
    .where(eq(users.id, row.memberId));
  await db.insert(clampedTimestamps).values(row).onConflictDoNothing();
}

/**
 * Returns the earlier of `sentUpdatedAt` and the server time at which `member` first sent it. A retry therefore
 * gets the result of its first attempt. Runs no query for a past `sentUpdatedAt` that follows every clamped one.
 */
export async function clampUpdatedAt(context: Context, member: Member, sentUpdatedAt: Date): Promise<Date> {
  const { id: memberId, maxClampedUpdatedAt } = member;
  const now = context.clock.now();
  const isFuture = sentUpdatedAt > now;
  const mayBeClamped = maxClampedUpdatedAt !== null && sentUpdatedAt <= maxClampedUpdatedAt;
  if (!isFuture && !mayBeClamped) return sentUpdatedAt;

  if (isFuture) await recordClamp(context, { memberId, sentUpdatedAt, clampedUpdatedAt: now });
  const [row] = await context.db
    .select()
    .from(clampedTimestamps)
    .where(and(eq(clampedTimestamps.memberId, memberId), eq(clampedTimestamps.sentUpdatedAt, sentUpdatedAt)));
  return row?.clampedUpdatedAt ?? min([sentUpdatedAt, now]);
}

export const deleteExpiredClampsJob = defineJob({
  name: 'deleteExpiredClamps',
  schedule: '53 3 * * *',
  async run({ db, clock }) {
    await db
      .delete(clampedTimestamps)
      .where(lt(clampedTimestamps.clampedUpdatedAt, subDays(clock.now(), RETENTION_DAYS)));
  },
});
