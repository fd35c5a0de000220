import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { memberProfiles } from '../../db/schema/members.js';
import { calculateSeatVersion } from '../groupSessions/cohorts.js';
import type { Member } from '../members.js';
import { type MemberSearch, searchMembers } from '../memberSearch.js';
import { calculateVersion } from '../versions.js';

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
export async function listMemberships(
  context: Context,
  { coachId, ...search }: MemberSearch & { coachId?: string },
) {
  const { items, nextCursor } = await searchMembers(
    context,
    search,
    coachId ? eq(memberProfiles.coachId, coachId) : undefined,
  );
  return { items: await toMemberships(context, items), nextCursor };
}
