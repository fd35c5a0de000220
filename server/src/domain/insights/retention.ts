import { calculatePercent } from './insights.js';

interface RetentionCounts {
  /** `YYYY-MM`, oldest first, ending with the current month. */
  months: string[];
  joinedCounts: { joinMonth: string; memberCount: number }[];
  /** The members of `joinMonth` who were paid up when `month` was measured. */
  paidCounts: { joinMonth: string; month: string; memberCount: number }[];
}

function toRetentionPoint(retainedCount: number, memberCount: number) {
  return { retainedCount, memberCount, percent: calculatePercent(retainedCount, memberCount) };
}

/**
 * A group's `points` are the ends of its month of joining and of each later month that has ended. A point of
 * `curve` pools the groups that have reached it, so a young group does not lower the later points.
 */
export function summarizeRetention({ months, joinedCounts, paidCounts }: RetentionCounts) {
  const groups = months.flatMap((joinMonth, index) => {
    const memberCount = joinedCounts.find((row) => row.joinMonth === joinMonth)?.memberCount;
    if (!memberCount) return [];
    const retainedCounts = months
      .slice(index)
      .map((month) => paidCounts.find((row) => row.joinMonth === joinMonth && row.month === month))
      .map((row) => row?.memberCount ?? 0);
    const points = retainedCounts.slice(0, -1).map((count) => toRetentionPoint(count, memberCount));
    return { month: joinMonth, memberCount, currentCount: retainedCounts.at(-1) ?? 0, points };
  });
  const curve = (groups[0]?.points ?? []).map((_, index) => {
    const points = groups.flatMap((group) => group.points[index] ?? []);
    return toRetentionPoint(
      points.reduce((sum, point) => sum + point.retainedCount, 0),
      points.reduce((sum, point) => sum + point.memberCount, 0),
    );
  });
  return { curve, groups: groups.reverse() };
}
