import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { isBeforeCursor, type PageRequest, toPage } from '../../db/pagination.js';
import { users } from '../../db/schema/accounts.js';
import { memberProfiles } from '../../db/schema/members.js';
import { createNameMatcher } from '../../domain/nameSearch.js';
import { calculateSeatVersion } from '../groupSessions/cohorts.js';
import { listMembers, type Member } from '../members.js';
import { calculateVersion } from '../versions.js';

interface DirectoryQuery extends PageRequest {
  /** Matches parts of a member's name and email address. */
  search?: string;
  coachId?: string;
}

export async function toMemberships({ db }: Context, members: Member[]) {
  const coachIds = members.flatMap(({ coachId }) => coachId ?? []);
  const coaches = await db
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(inArray(users.id, coachIds));
  return members.map((member) => ({
    ...member,
    version: calculateVersion({ coachId: member.coachId }),
    seatVersion: calculateSeatVersion(member),
    coach: coaches.find(({ id }) => id === member.coachId) ?? null,
  }));
}

/** Members of every status, newest account first. */
export async function listMemberships(context: Context, { search, coachId, cursor, limit }: DirectoryQuery) {
  const query = context.db
    .select({ id: users.id, createdAt: users.createdAt, displayName: users.displayName, email: users.email })
    .from(users)
    .innerJoin(memberProfiles, eq(memberProfiles.userId, users.id))
    .where(
      and(
        coachId ? eq(memberProfiles.coachId, coachId) : undefined,
        isBeforeCursor(users.createdAt, users.id, cursor),
      ),
    )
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
  return { items: await toMemberships(context, members), nextCursor };
}
