import { isNotNull } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { memberProfiles } from '../../db/schema/members.js';
import type { MemberStatus } from '../../domain/enums.js';
import { listUpcomingCohorts } from '../groupSessions/cohorts.js';
import { countHostedWeeklySessions } from '../groupSessions/hosting.js';
import { listMembers } from '../members.js';
import { listStaff } from '../team/staff.js';
import { calculateVersion } from '../versions.js';

export async function listStaffWithLoad(context: Context) {
  const members = await listMembers(context, isNotNull(memberProfiles.coachId));
  const cohorts = await listUpcomingCohorts(context);
  const team = [];
  for (const staff of await listStaff(context)) {
    const countByStatus = (status: MemberStatus) =>
      members.filter((member) => member.coachId === staff.id && member.status === status).length;
    team.push({
      ...staff,
      version: calculateVersion({ role: staff.role }),
      activeCount: countByStatus('active'),
      onboardingCount: countByStatus('onboarding'),
      lapsedCount: countByStatus('lapsed'),
      upcomingCohortCount: cohorts.filter(({ coachId }) => coachId === staff.id).length,
      weeklySessionCount: await countHostedWeeklySessions(context, staff.id),
    });
  }
  return team;
}
