import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { containsEveryTerm } from '../../db/searchText.js';
import { Problem } from '../../problems/index.js';
import { countUpcomingCohortsByHost } from '../groupSessions/cohorts.js';
import { countWeeklySessionsByHost } from '../groupSessions/hosting.js';
import { countMembersOfCoaches } from '../members.js';
import { listStaff, listStaffPage, type StaffPageRequest } from '../team/staff.js';
import { calculateVersion } from '../versions.js';

type Staff = Awaited<ReturnType<typeof listStaff>>[number];

interface TeamRequest extends StaffPageRequest {
  /** Matches parts of a name and an email address. */
  search?: string;
}

const NO_MEMBERS = { activeCount: 0, onboardingCount: 0, suspendedCount: 0, lapsedCount: 0 };

async function attachLoads(context: Context, team: Staff[]) {
  const staffIds = team.map(({ id }) => id);
  const [memberCounts, cohortCounts, weeklySessionCounts] = await Promise.all([
    countMembersOfCoaches(context, staffIds),
    countUpcomingCohortsByHost(context, staffIds),
    countWeeklySessionsByHost(context),
  ]);
  return team.map((staff) => ({
    ...staff,
    ...(memberCounts.get(staff.id) ?? NO_MEMBERS),
    version: calculateVersion({ role: staff.role }),
    upcomingCohortCount: cohortCounts.get(staff.id) ?? 0,
    weeklySessionCount: weeklySessionCounts.get(staff.id) ?? 0,
  }));
}

/** A page in name order. Only the members of that page's staff are counted. */
export async function listStaffWithLoad(context: Context, request: TeamRequest) {
  const isMatch = containsEveryTerm(users.searchText, request.search);
  const { items, nextCursor } = await listStaffPage(context, request, isMatch);
  return { staff: await attachLoads(context, items), nextCursor };
}

export async function getTeamMember(context: Context, staffId: string) {
  const [staff] = await attachLoads(context, await listStaff(context, eq(users.id, staffId)));
  if (!staff) throw new Problem('not_found', `staff user ${staffId} does not exist`);
  const otherAdminCount = await context.db.$count(users, and(eq(users.role, 'admin'), ne(users.id, staffId)));
  return { ...staff, isLastAdmin: staff.role === 'admin' && otherAdminCount === 0 };
}
