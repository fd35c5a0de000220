import { and, desc, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../context.js';
import { isBeforeCursor, type PageRequest } from '../../db/pagination.js';
import { users } from '../../db/schema/accounts.js';
import { memberProfiles } from '../../db/schema/members.js';
import { listReportMonths } from '../../domain/insights/months.js';
import type { MemberGroupQuery } from '../../schemas/insights/insights.js';
import { personColumns, type User } from '../members.js';
import { selectFunnelGroup } from './funnel.js';
import { getCurrentMonth } from './insights.js';
import type { MemberGroup } from './groupQueries.js';
import { selectJoinedGroup, selectRevenueGroup } from './paidPeriods.js';
import { selectLateReplyGroup } from './replies.js';
import { selectSubscriberGroup } from './subscribers.js';

const coaches = alias(users, 'coaches');

function selectGroup(context: Context, viewer: User, query: MemberGroupQuery): MemberGroup {
  switch (query.group) {
    case 'joined': {
      const months = listReportMonths(context.clock.now(), viewer.timezone);
      return selectJoinedGroup(context, months, query.month ?? getCurrentMonth(context, viewer.timezone));
    }
    case 'revenue':
      return selectRevenueGroup(context, query.currencyCode);
    case 'funnel':
      return selectFunnelGroup(context, query.step);
    case 'late_reply':
      return selectLateReplyGroup(context, query.coachId);
    default:
      return selectSubscriberGroup(context, query.group);
  }
}

/** Up to `limit` of the members behind a figure, newest account first. */
export function listGroupMembers(context: Context, viewer: User, query: MemberGroupQuery & PageRequest) {
  const { isCandidate, date } = selectGroup(context, viewer, query);
  return context.db
    .select({
      ...personColumns,
      createdAt: users.createdAt,
      coachName: coaches.displayName,
      date: sql`member_group.date`.mapWith(users.createdAt),
    })
    .from(users)
    .crossJoinLateral(sql`${date} as member_group (date)`)
    .leftJoin(memberProfiles, eq(memberProfiles.userId, users.id))
    .leftJoin(coaches, eq(coaches.id, memberProfiles.coachId))
    .where(and(isCandidate, isBeforeCursor(users.createdAt, users.id, query.cursor)))
    .orderBy(desc(users.createdAt), desc(users.id))
    .limit(query.limit);
}
