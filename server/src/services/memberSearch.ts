import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../context.js';
import { isBeforeCursor, type Page, type PageRequest, toPage } from '../db/pagination.js';
import { definePreparedQuery } from '../db/queries.js';
import { users } from '../db/schema/accounts.js';
import { containsEveryTerm } from '../db/searchText.js';
import { type Member, selectAccountRows, toMember } from './members.js';

export interface MemberSearch extends PageRequest {
  /** Matches parts of a member's name and email address. */
  search?: string;
}

const newestFirst = [desc(users.createdAt), desc(users.id)];

const membersByIdQuery = definePreparedQuery('membersById', (db) =>
  selectAccountRows(db, sql.placeholder('now'))
    .where(sql`${users.id} = any(${sql.placeholder('memberIds')})`)
    .orderBy(...newestFirst),
);

/** Newest account first. `condition` is as for `listMembers`. */
export async function searchMembers(
  { db, clock }: Context,
  { search, cursor, limit }: MemberSearch,
  condition: SQL | undefined,
): Promise<Page<Member>> {
  const now = clock.now();
  const isMatch = containsEveryTerm(users.searchText, search);
  const candidates = selectAccountRows(db, now)
    .where(
      and(eq(users.role, 'member'), condition, isMatch, isBeforeCursor(users.createdAt, users.id, cursor)),
    )
    .orderBy(...newestFirst)
    .limit(limit + 1)
    .as('candidates');
  const sortKeys = await db
    .select({ id: users.id, createdAt: users.createdAt })
    .from(users)
    .innerJoin(candidates, eq(candidates.id, users.id))
    .orderBy(...newestFirst);
  const { items, nextCursor } = toPage(sortKeys, limit, (row) => row.createdAt);
  const rows = await membersByIdQuery(db).execute({ memberIds: items.map(({ id }) => id), now });
  return { items: rows.map((row) => toMember(row, now)), nextCursor };
}
