import { and, asc, desc, eq, gt, isNotNull, isNull, or, type SQL, sum } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../context.js';
import { isAfterCursor, isBeforeCursor, type PageRequest, toPage } from '../../db/pagination.js';
import { getFirstRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { memberProfiles } from '../../db/schema/members.js';
import { messages, threads } from '../../db/schema/messages.js';
import { isLeadOrAdmin, isVisibleToStaff } from '../access.js';
import { isCoachedBy } from '../coverage.js';
import type { User } from '../members.js';

interface InboxRequest extends PageRequest {
  state: 'waiting' | 'answered';
  scope: 'mine' | 'all';
}

const coaches = alias(users, 'coaches');
const previews = alias(messages, 'previews');

/** Matches the staff user's assigned and covered members; for a lead or admin, also the members who have no coach. */
function isAnsweredBy({ clock }: Context, staff: User): SQL | undefined {
  return or(
    isCoachedBy(staff.id, clock.now()),
    isLeadOrAdmin(staff) ? isNull(memberProfiles.coachId) : undefined,
  );
}

/**
 * Waiting threads come longest wait first, each with the member's last message. Answered ones come
 * newest first, each with its last message.
 */
export async function listInboxThreads(
  context: Context,
  staff: User,
  { state, scope, cursor, limit }: InboxRequest,
) {
  const { db } = context;
  const previewId = db
    .select({ id: previews.id })
    .from(previews)
    .where(
      and(
        eq(previews.memberId, threads.memberId),
        state === 'waiting' ? eq(previews.isFromMember, true) : undefined,
      ),
    )
    .orderBy(desc(previews.sentAt))
    .limit(1);
  const { condition, order } = {
    waiting: {
      condition: and(
        isNotNull(threads.waitingSince),
        isAfterCursor(threads.waitingSince, threads.memberId, cursor),
      ),
      order: [asc(threads.waitingSince), asc(threads.memberId)],
    },
    answered: {
      condition: and(
        isNull(threads.waitingSince),
        isBeforeCursor(threads.lastMessageAt, threads.memberId, cursor),
      ),
      order: [desc(threads.lastMessageAt), desc(threads.memberId)],
    },
  }[state];
  const rows = await db
    .select({
      id: threads.memberId,
      member: { id: users.id, displayName: users.displayName },
      coach: { id: coaches.id, displayName: coaches.displayName },
      waitingSince: threads.waitingSince,
      unreadCount: threads.staffUnreadCount,
      lastMessage: messages,
    })
    .from(threads)
    .innerJoin(memberProfiles, eq(memberProfiles.userId, threads.memberId))
    .innerJoin(users, eq(users.id, threads.memberId))
    .innerJoin(messages, eq(messages.id, previewId))
    .leftJoin(coaches, eq(coaches.id, memberProfiles.coachId))
    .where(
      and(
        eq(users.role, 'member'),
        scope === 'mine' ? isAnsweredBy(context, staff) : isVisibleToStaff(context, staff),
        condition,
      ),
    )
    .orderBy(...order)
    .limit(limit + 1);
  return toPage(rows, limit, ({ waitingSince, lastMessage }) => waitingSince ?? lastMessage.sentAt);
}

export async function countInboxUnread(context: Context, staff: User): Promise<number> {
  const rows = await context.db
    .select({ unreadCount: sum(threads.staffUnreadCount) })
    .from(threads)
    .innerJoin(memberProfiles, eq(memberProfiles.userId, threads.memberId))
    .where(and(gt(threads.staffUnreadCount, 0), isAnsweredBy(context, staff)));
  return Number(getFirstRow(rows).unreadCount);
}
