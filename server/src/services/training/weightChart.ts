import type { Context } from '../../context.js';
import { addLocalDays } from '../../domain/dates.js';
import { DAILY_POINT_COUNT, thinWeightTrend } from '../../domain/habits/weightTrend.js';
import { findCycleSummary } from '../cycle/visibleCycle.js';
import { getWeightTrend } from '../habits/weighIns.js';
import { getMemberToday, type Member } from '../members.js';

const MAX_OUTLIER_COUNT = 30;

/** The weight trend at a bounded size, with the cycle log of its daily points if `viewerId` may see it. */
export async function getWeightChart(context: Context, member: Member, viewerId: string) {
  const { points, outliers, ...trend } = await getWeightTrend(context, member);
  const today = getMemberToday(context, member);
  const range = { from: addLocalDays(points.at(-1)?.date ?? today, -DAILY_POINT_COUNT), to: today };
  return {
    ...trend,
    points: thinWeightTrend(points),
    outliers: outliers.slice(-MAX_OUTLIER_COUNT),
    cycle: await findCycleSummary(context, { memberId: member.id, viewerId }, range),
  };
}
