import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { isBeforeCursor, type PageRequest, toPage } from '../../db/pagination.js';
import { getFirstRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { staffNotes } from '../../db/schema/coaching.js';
import { Problem } from '../../problems/index.js';
import { isLeadOrAdmin } from '../access.js';
import type { User } from '../members.js';

/** Newest first. */
export async function listStaffNotes({ db }: Context, memberId: string, { cursor, limit }: PageRequest) {
  const rows = await db
    .select({
      id: staffNotes.id,
      body: staffNotes.body,
      createdAt: staffNotes.createdAt,
      author: { id: users.id, displayName: users.displayName },
    })
    .from(staffNotes)
    .leftJoin(users, eq(users.id, staffNotes.authorId))
    .where(
      and(eq(staffNotes.memberId, memberId), isBeforeCursor(staffNotes.createdAt, staffNotes.id, cursor)),
    )
    .orderBy(desc(staffNotes.createdAt), desc(staffNotes.id))
    .limit(limit + 1);
  return toPage(rows, limit, ({ createdAt }) => createdAt);
}

export async function createStaffNote({ db, clock }: Context, author: User, memberId: string, body: string) {
  const rows = await db
    .insert(staffNotes)
    .values({ memberId, body, authorId: author.id, createdAt: clock.now() })
    .returning();
  return { ...getFirstRow(rows), author };
}

/** A coach may delete only her own notes; lead and admin may delete any. */
export async function deleteStaffNote({ db }: Context, staff: User, memberId: string, noteId: string) {
  const isNote = and(eq(staffNotes.id, noteId), eq(staffNotes.memberId, memberId));
  const [note] = await db.select({ authorId: staffNotes.authorId }).from(staffNotes).where(isNote);
  if (!note) throw new Problem('not_found', `staff note ${noteId} does not exist`);
  if (note.authorId !== staff.id && !isLeadOrAdmin(staff)) {
    throw new Problem('role_forbidden', `role ${staff.role} may delete only notes that she wrote`);
  }
  await db.delete(staffNotes).where(isNote);
}
