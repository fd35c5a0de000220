import type { Context } from '../../context.js';
import { toLocalDate } from '../../domain/dates.js';
import { SUBSCRIBER_GROUPS } from '../../domain/insights/insights.js';
import { listReportMonths } from '../../domain/insights/months.js';
import { getFunnel, selectFunnelMembers } from './funnel.js';
import type { GroupMembersQuery } from './groupQueries.js';
import { getRetention, getRevenue, selectJoinedMembers, selectRevenueMembers } from './paidPeriods.js';
import { listCoachReplies, selectLateReplyMembers } from './replies.js';
import { countSubscribers, selectSubscriberMembers } from './subscribers.js';

/** `YYYY-MM`. */
export function toLocalMonth(instant: Date, timezone: string): string {
  return toLocalDate(instant, timezone).slice(0, 7);
}

/** Reads every member's rows, on one connection at a time. Months are those of `timezone`. */
export async function calculateInsights(context: Context, timezone: string) {
  const months = listReportMonths(context.clock.now(), timezone);
  const month = toLocalMonth(context.clock.now(), timezone);
  const retention = await getRetention(context, months);
  const newCount = retention.groups.find((group) => group.month === month)?.memberCount ?? 0;
  return {
    month,
    members: { ...(await countSubscribers(context)), newCount },
    retention,
    revenue: await getRevenue(context, months),
    funnel: await getFunnel(context),
    replies: await listCoachReplies(context),
  };
}

/** The members behind the figures of `calculateInsights`. */
export function listGroupQueries(context: Context, timezone: string): GroupMembersQuery[] {
  return [
    ...SUBSCRIBER_GROUPS.map((group) => selectSubscriberMembers(context, group)),
    selectJoinedMembers(context, listReportMonths(context.clock.now(), timezone)),
    selectRevenueMembers(context),
    selectFunnelMembers(context),
    selectLateReplyMembers(context),
  ];
}
