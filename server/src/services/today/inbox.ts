import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { threads } from '../../db/schema/messages.js';
import { selectOpenAnnouncements } from '../community/announcements.js';

const memberIdPlaceholder = sql.placeholder('memberId');

const inboxQuery = definePreparedQuery('todayInbox', (db) =>
  db
    .select({
      unreadMessageCount: sql<number>`coalesce(${threads.memberUnreadCount}, 0)`,
      announcements: selectOpenAnnouncements(memberIdPlaceholder),
    })
    .from(users)
    .leftJoin(threads, eq(threads.memberId, users.id))
    .where(eq(users.id, memberIdPlaceholder)),
);

/** The member's unread message count and open announcements, in one statement. */
export async function getTodayInbox({ db }: Context, memberId: string) {
  const [inbox] = await inboxQuery(db).execute({ memberId });
  return inbox ?? { unreadMessageCount: 0, announcements: [] };
}
