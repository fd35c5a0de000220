/** The windows of the reports, each ending now. */
export const INSIGHT_MONTH_COUNT = 12;
export const FUNNEL_DAY_COUNT = 90;
export const ACTIVITY_DAY_COUNT = 30;

/** Content that was planned fewer times is not ranked by its finished share. */
export const MIN_RANKED_PLAN_COUNT = 5;

export const INSIGHT_REPORTS = ['members', 'revenue', 'retention', 'funnel', 'replies', 'content'] as const;
export const SUBSCRIBER_GROUPS = ['paying', 'trial', 'not_renewing', 'payment_due'] as const;
export const MEMBER_GROUPS = [...SUBSCRIBER_GROUPS, 'joined', 'revenue', 'funnel', 'late_reply'] as const;
/** In the order in which a member completes them. */
export const FUNNEL_STEPS = ['signed_up', 'subscribed', 'intake', 'seated', 'first_plan'] as const;

export type InsightReport = (typeof INSIGHT_REPORTS)[number];
export type SubscriberGroup = (typeof SUBSCRIBER_GROUPS)[number];
export type FunnelStep = (typeof FUNNEL_STEPS)[number];

/** A whole percentage. Only a full `partCount` gives 100 and only an empty one 0. */
export function calculatePercent(partCount: number, totalCount: number): number {
  if (partCount === 0) return 0;
  if (partCount === totalCount) return 100;
  return Math.min(99, Math.max(1, Math.round((100 * partCount) / totalCount)));
}

/** Each step's `reachedCount` includes the members whose last step is a later one. */
export function buildFunnel(lastSteps: { step: FunnelStep; memberCount: number }[]) {
  const countMembers = (steps: readonly FunnelStep[]) =>
    lastSteps.filter(({ step }) => steps.includes(step)).reduce((sum, row) => sum + row.memberCount, 0);
  return FUNNEL_STEPS.map((step, index) => {
    const reachedCount = countMembers(FUNNEL_STEPS.slice(index));
    const percent = calculatePercent(reachedCount, countMembers(FUNNEL_STEPS));
    return { step, reachedCount, percent, stoppedCount: countMembers([step]) };
  });
}
