import { and, asc, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { forumBlocks } from '../../db/schema/community.js';
import { Problem } from '../../problems/index.js';
import { announceChange } from '../dataChanges.js';
import { getMember } from '../members.js';

export function listBlockedMembers({ db }: Context, blockerId: string) {
  return db
    .select({ id: users.id, displayName: users.displayName })
    .from(forumBlocks)
    .innerJoin(users, eq(users.id, forumBlocks.blockedId))
    .where(eq(forumBlocks.blockerId, blockerId))
    .orderBy(asc(users.displayName));
}

/** Staff cannot be blocked. */
export async function blockMember(context: Context, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId)
    throw new Problem('invalid_request', `userId ${blockedId} is the caller's own`);
  await getMember(context, blockedId);
  await context.db.insert(forumBlocks).values({ blockerId, blockedId }).onConflictDoNothing();
  announceChange(context, 'forum', [blockerId, blockedId]);
}

export async function unblockMember({ db }: Context, blockerId: string, blockedId: string): Promise<void> {
  await db
    .delete(forumBlocks)
    .where(and(eq(forumBlocks.blockerId, blockerId), eq(forumBlocks.blockedId, blockedId)));
}
