import type { Context } from '../../context.js';
import { toLocalDate } from '../../domain/dates.js';
import { listReportMonths } from '../../domain/insights/months.js';
import type { User } from '../members.js';
import { getFunnel } from './funnel.js';
import { getRetention, getRevenue } from './paidPeriods.js';
import { listCoachReplies } from './replies.js';
import { countSubscribers } from './subscribers.js';

/** `YYYY-MM`. */
export function getCurrentMonth({ clock }: Context, { timezone }: User): string {
  return toLocalDate(clock.now(), timezone).slice(0, 7);
}

/** Months are those of the time zone of `viewer`. */
export async function getSubscriptionInsights(context: Context, viewer: User) {
  const months = listReportMonths(context.clock.now(), viewer.timezone);
  const month = getCurrentMonth(context, viewer);
  const retention = await getRetention(context, months);
  const newCount = retention.groups.find((group) => group.month === month)?.memberCount ?? 0;
  const members = { ...(await countSubscribers(context)), newCount };
  return { month, members, retention, revenue: await getRevenue(context, months) };
}

/** Uses one connection at a time. The content ranking reads far more rows, so it has its own operation. */
export async function getInsights(context: Context, viewer: User) {
  return {
    ...(await getSubscriptionInsights(context, viewer)),
    funnel: await getFunnel(context),
    replies: await listCoachReplies(context),
  };
}
