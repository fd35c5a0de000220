import type { Context } from '../../context.js';
import type { MemberStatus } from '../../domain/enums.js';
import { listUpcomingCohorts } from '../groupSessions/cohorts.js';
import { countWeeklySessionsByHost } from '../groupSessions/hosting.js';
import { countMembersByCoach } from '../members.js';
import { listStaff } from '../team/staff.js';
import { calculateVersion } from '../versions.js';

export async function listStaffWithLoad(context: Context) {
  const [team, memberCounts, cohorts, weeklySessionCounts] = await Promise.all([
    listStaff(context),
    countMembersByCoach(context),
    listUpcomingCohorts(context),
    countWeeklySessionsByHost(context),
  ]);
  return team.map((staff) => {
    const counts = memberCounts.filter(({ coachId }) => coachId === staff.id);
    const getCount = (status: MemberStatus) => counts.find((row) => row.status === status)?.memberCount ?? 0;
    return {
      ...staff,
      version: calculateVersion({ role: staff.role }),
      activeCount: getCount('active'),
      onboardingCount: getCount('onboarding'),
      lapsedCount: getCount('lapsed'),
      upcomingCohortCount: cohorts.filter(({ coachId }) => coachId === staff.id).length,
      weeklySessionCount: weeklySessionCounts.get(staff.id) ?? 0,
    };
  });
}
