import { and, count, eq, exists, inArray, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { memberProfiles } from '../../db/schema/members.js';
import { threads } from '../../db/schema/messages.js';
import { countMembersOfCoaches } from '../members.js';
import { listAbsences } from '../team/absences.js';
import { listStaffPage, type StaffPageRequest } from '../team/staff.js';

/** A page of the staff who have members, by name. `memberCount` excludes lapsed members. */
export async function listRosterCoaches(context: Context, request: StaffPageRequest) {
  const { db } = context;
  const hasMembers = exists(db.select().from(memberProfiles).where(eq(memberProfiles.coachId, users.id)));
  const { items: coaches, nextCursor } = await listStaffPage(context, request, hasMembers);
  const coachIds = coaches.map(({ id }) => id);
  const [memberCounts, waitingCounts, absences] = await Promise.all([
    countMembersOfCoaches(context, coachIds),
    db
      .select({ coachId: memberProfiles.coachId, threadCount: count() })
      .from(threads)
      .innerJoin(memberProfiles, eq(memberProfiles.userId, threads.memberId))
      .where(and(isNotNull(threads.waitingSince), inArray(memberProfiles.coachId, coachIds)))
      .groupBy(memberProfiles.coachId),
    listAbsences(context),
  ]);
  const items = coaches.map(({ id, displayName }) => {
    const { activeCount = 0, onboardingCount = 0 } = memberCounts.get(id) ?? {};
    return {
      id,
      displayName,
      memberCount: activeCount + onboardingCount,
      waitingThreadCount: waitingCounts.find(({ coachId }) => coachId === id)?.threadCount ?? 0,
      coveringCoach:
        absences.find(({ coach, isInProgress }) => isInProgress && coach.id === id)?.coveringCoach ?? null,
    };
  });
  return { items, nextCursor };
}
