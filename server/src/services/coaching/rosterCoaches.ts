import { count, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { memberProfiles } from '../../db/schema/members.js';
import { threads } from '../../db/schema/messages.js';
import { countMembersByCoach } from '../members.js';
import { listAbsences } from '../team/absences.js';
import { listStaff } from '../team/staff.js';

/** The staff who have members, by name. `memberCount` excludes lapsed members. */
export async function listRosterCoaches(context: Context) {
  const [staff, memberCounts, waitingCounts, absences] = await Promise.all([
    listStaff(context),
    countMembersByCoach(context),
    context.db
      .select({ coachId: memberProfiles.coachId, threadCount: count() })
      .from(threads)
      .innerJoin(memberProfiles, eq(memberProfiles.userId, threads.memberId))
      .where(isNotNull(threads.waitingSince))
      .groupBy(memberProfiles.coachId),
    listAbsences(context),
  ]);
  return staff.flatMap(({ id, displayName }) => {
    const counts = memberCounts.filter(({ coachId }) => coachId === id);
    if (counts.length === 0) return [];
    return {
      id,
      displayName,
      memberCount: counts
        .filter(({ status }) => status === 'active' || status === 'onboarding')
        .reduce((total, { memberCount }) => total + memberCount, 0),
      waitingThreadCount: waitingCounts.find(({ coachId }) => coachId === id)?.threadCount ?? 0,
      coveringCoach:
        absences.find(({ coach, isInProgress }) => isInProgress && coach.id === id)?.coveringCoach ?? null,
    };
  });
}
