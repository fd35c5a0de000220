import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { isBeforeCursor, type PageRequest, toPage } from '../../db/pagination.js';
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

/** A repeat with the same `id` stores the latest `body`. */
export async function createStaffNote(
  { db, clock }: Context,
  author: User,
  memberId: string,
  { id, body }: { id: string; body: string },
) {
  const [note] = await db
    .insert(staffNotes)
    .values({ id, memberId, body, authorId: author.id, createdAt: clock.now() })
    .onConflictDoUpdate({
      target: staffNotes.id,
      set: { body },
      setWhere: and(eq(staffNotes.memberId, memberId), eq(staffNotes.authorId, author.id)),
    })
    .returning();
  if (!note) throw new Problem('not_found', `staff note ${id} has another memberId or authorId`);
  return { ...note, author };
}

/** A coach must be the note's author; lead and admin may delete any note. A repeat succeeds. */
export async function deleteStaffNote({ db }: Context, staff: User, memberId: string, noteId: string) {
  const [note] = await db.select().from(staffNotes).where(eq(staffNotes.id, noteId));
  if (!note) return;
  if (note.memberId !== memberId) throw new Problem('not_found', `staff note ${noteId} has another memberId`);
  if (note.authorId !== staff.id && !isLeadOrAdmin(staff)) {
    throw new Problem('role_forbidden', `role ${staff.role} must be the author of staff note ${noteId}`);
  }
  await db.delete(staffNotes).where(eq(staffNotes.id, noteId));
}
