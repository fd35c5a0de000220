import { and, desc, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../context.js';
import { isBeforeCursor, type PageRequest } from '../../db/pagination.js';
import { users } from '../../db/schema/accounts.js';
import { storedReportMembers } from '../../db/schema/insights.js';
import { memberProfiles } from '../../db/schema/members.js';
import type { MemberGroupQuery } from '../../schemas/insights/insights.js';
import { personColumns, type User } from '../members.js';
import { toGroupKey } from './groupQueries.js';
import { getOverviewReference } from './storedReports.js';

const coaches = alias(users, 'coaches');

function findQualifier(query: MemberGroupQuery, reportMonth: string): string | undefined {
  switch (query.group) {
    case 'joined':
      return query.month ?? reportMonth;
    case 'revenue':
      return query.currencyCode;
    case 'funnel':
      return query.step;
    case 'late_reply':
      return query.coachId;
  }
}

/** Up to `limit` of the members behind a stored figure, newest account first, with their current names and coaches. */
export async function listGroupMembers(
  context: Context,
  viewer: User,
  query: MemberGroupQuery & PageRequest,
) {
  const { currentId, month } = await getOverviewReference(context, viewer.timezone);
  const qualifier = findQualifier(query, month);
  const { reportId, groupKey, memberCreatedAt, memberId, date } = storedReportMembers;
  return context.db
    .select({ ...personColumns, createdAt: memberCreatedAt, coachName: coaches.displayName, date })
    .from(storedReportMembers)
    .innerJoin(users, eq(users.id, memberId))
    .leftJoin(memberProfiles, eq(memberProfiles.userId, memberId))
    .leftJoin(coaches, eq(coaches.id, memberProfiles.coachId))
    .where(
      and(
        eq(reportId, currentId),
        eq(groupKey, toGroupKey(query.group, qualifier)),
        isBeforeCursor(memberCreatedAt, memberId, query.cursor),
      ),
    )
    .orderBy(desc(memberCreatedAt), desc(memberId))
    .limit(query.limit);
}
