import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { Context } from '../context.js';
import { isBeforeCursor, type Page, type PageRequest, toPage } from '../db/pagination.js';
import { users } from '../db/schema/accounts.js';
import { createNameMatcher } from '../domain/nameSearch.js';
import { listMembers, type Member, selectAccountRows } from './members.js';

export interface MemberSearch extends PageRequest {
  /** Matches parts of a member's name and email address. */
  search?: string;
}

/** Newest account first. `condition` is as for `listMembers`. */
export async function searchMembers(
  context: Context,
  { search, cursor, limit }: MemberSearch,
  condition: SQL | undefined,
): Promise<Page<Member>> {
  const { db, clock } = context;
  const candidates = selectAccountRows(db, clock.now())
    .where(and(eq(users.role, 'member'), condition))
    .as('candidates');
  const query = db
    .select({ id: users.id, createdAt: users.createdAt, displayName: users.displayName, email: users.email })
    .from(users)
    .innerJoin(candidates, eq(candidates.id, users.id))
    .where(isBeforeCursor(users.createdAt, users.id, cursor))
    .orderBy(desc(users.createdAt), desc(users.id));
  // PostgreSQL's case folding depends on the database's locale, so the search runs here.
  const isMatch = createNameMatcher(search ?? '');
  const rows = search
    ? (await query).filter(({ displayName, email }) => isMatch(`${displayName} ${email}`))
    : await query.limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit, (row) => row.createdAt);
  const memberIds = items.map(({ id }) => id);
  const members = await listMembers(context, inArray(users.id, memberIds));
  members.sort((first, second) => memberIds.indexOf(first.id) - memberIds.indexOf(second.id));
  return { items: members, nextCursor };
}
