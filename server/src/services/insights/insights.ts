import type { Context } from '../../context.js';
import { toLocalDate } from '../../domain/dates.js';
import { listReportMonths } from '../../domain/insights/months.js';
import { getFunnel } from './funnel.js';
import { getRetention, getRevenue } from './paidPeriods.js';
import { listCoachReplies } from './replies.js';
import { countSubscribers } from './subscribers.js';

/** `YYYY-MM`. */
export function getCurrentMonth({ clock }: Context, timezone: string): string {
  return toLocalDate(clock.now(), timezone).slice(0, 7);
}

/** Reads every member's rows, on one connection at a time. Months are those of `timezone`. */
export async function calculateInsights(context: Context, timezone: string) {
  const months = listReportMonths(context.clock.now(), timezone);
  const month = getCurrentMonth(context, timezone);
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
