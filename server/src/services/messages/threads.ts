import { and, desc, eq, inArray, isNull, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { isBeforeCursor, type PageRequest, toPage } from '../../db/pagination.js';
import { definePreparedQuery } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { mediaFiles } from '../../db/schema/media.js';
import { messages, threads } from '../../db/schema/messages.js';
import { hasAccess } from '../../domain/billing/subscription.js';
import { listCoachIds, listOnDutyCoachIds } from '../coverage.js';
import { listLeadAndAdminIds, listLeadsAndAdmins } from '../leads.js';
import { signMedia } from '../media/signedUrls.js';
import { personColumns, type Member } from '../members.js';
import { addAttachments } from './attachments.js';

type MessageRow = Awaited<ReturnType<typeof selectMessages>>[number];
export type Message = Awaited<ReturnType<typeof presentMessages>>[number];

export const unreadCountColumns = {
  memberUnreadCount: threads.memberUnreadCount,
  staffUnreadCount: threads.staffUnreadCount,
};

function selectMessages({ db }: Context) {
  return db
    .select({
      id: messages.id,
      memberId: messages.memberId,
      sender: personColumns,
      isFromMember: messages.isFromMember,
      body: messages.body,
      image: mediaFiles,
      recipeId: messages.recipeId,
      contentId: messages.contentId,
      isBroadcast: messages.isBroadcast,
      planUpdate: messages.planUpdate,
      sentAt: messages.sentAt,
      readAt: messages.readAt,
    })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.senderId))
    .leftJoin(mediaFiles, eq(mediaFiles.id, messages.imageId));
}

export function presentMessages(context: Context, rows: MessageRow[]) {
  return addAttachments(
    context,
    rows.map((row) => ({ ...row, image: row.image && signMedia(context, row.image) })),
  );
}

export async function findMessage(context: Context, messageId: string): Promise<Message | undefined> {
  const rows = await selectMessages(context).where(eq(messages.id, messageId));
  return (await presentMessages(context, rows))[0];
}

export async function listMessages(context: Context, memberId: string, { cursor, limit }: PageRequest) {
  const rows = await selectMessages(context)
    .where(and(eq(messages.memberId, memberId), isBeforeCursor(messages.sentAt, messages.id, cursor)))
    .orderBy(desc(messages.sentAt), desc(messages.id))
    .limit(limit + 1);
  return toPage(await presentMessages(context, rows), limit, ({ sentAt }) => sentAt);
}

/**
 * The ids of the users who currently may receive the thread's events. Rooms are per user, so access is never
 * stale.
 */
export async function listAudienceIds(context: Context, member: Member): Promise<string[]> {
  const audienceIds = [...(await listLeadAndAdminIds(context)), ...listCoachIds(member)];
  if (hasAccess(member.entitlement)) audienceIds.push(member.id);
  return audienceIds;
}

export async function findThreadRow({ db }: Context, memberId: string) {
  const [row] = await db.select().from(threads).where(eq(threads.memberId, memberId));
  return row;
}

/** The sender of the last staff message before `message`, excluding plan updates. */
export async function findLastStaffSender({ db }: Context, { memberId, sentAt }: Message) {
  const [row] = await db
    .select({ sender: { id: users.id, role: users.role } })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(
      and(
        eq(messages.memberId, memberId),
        eq(messages.isFromMember, false),
        isNull(messages.planUpdate),
        lt(messages.sentAt, sentAt),
      ),
    )
    .orderBy(desc(messages.sentAt))
    .limit(1);
  return row?.sender ?? undefined;
}

export async function getThread(context: Context, member: Member) {
  const [contact = null] = member.coachId
    ? await context.db
        .select(personColumns)
        .from(users)
        .where(inArray(users.id, listOnDutyCoachIds(member)))
    : await listLeadsAndAdmins(context);
  const waitingSince = (await findThreadRow(context, member.id))?.waitingSince ?? null;
  const { status, coachId, isWeightHidden } = member;
  return { member, memberStatus: status, hasCoach: coachId !== null, isWeightHidden, contact, waitingSince };
}

const unreadCountsQuery = definePreparedQuery('threadUnreadCounts', (db) =>
  db
    .select(unreadCountColumns)
    .from(threads)
    .where(eq(threads.memberId, sql.placeholder('memberId'))),
);

export async function getUnreadCounts({ db }: Context, memberId: string) {
  const [counts] = await unreadCountsQuery(db).execute({ memberId });
  return counts ?? { memberUnreadCount: 0, staffUnreadCount: 0 };
}
