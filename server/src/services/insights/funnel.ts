import { subHours } from 'date-fns/subHours';
import { and, count, eq, gte, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { complimentaryGrants, subscriptionPeriods } from '../../db/schema/billing.js';
import { intakes, memberProfiles } from '../../db/schema/members.js';
import { buildFunnel, FUNNEL_DAY_COUNT, type FunnelStep } from '../../domain/insights/insights.js';
import { type GroupMembersQuery, toGroupKey } from './groupQueries.js';

/** Recent member accounts with their last completed step. An account with only sandbox purchases is a tester's. */
function selectSignUps({ db, clock }: Context) {
  const purchases = db
    .select({ isTester: sql`bool_and(${subscriptionPeriods.isSandbox})`.as('is_tester') })
    .from(subscriptionPeriods)
    .where(eq(subscriptionPeriods.userId, users.id))
    .as('purchases');
  const step = sql<FunnelStep>`case
    when ${memberProfiles.planConfirmedAt} is not null then 'first_plan'
    when ${memberProfiles.cohortId} is not null then 'seated'
    when ${intakes.memberId} is not null then 'intake'
    when ${purchases.isTester} is not null or ${complimentaryGrants.userId} is not null then 'subscribed'
    else 'signed_up' end`;
  return db
    .select({ id: users.id, createdAt: users.createdAt, step: step.as('step') })
    .from(users)
    .leftJoin(memberProfiles, eq(memberProfiles.userId, users.id))
    .leftJoin(intakes, eq(intakes.memberId, users.id))
    .leftJoin(complimentaryGrants, eq(complimentaryGrants.userId, users.id))
    .crossJoinLateral(purchases)
    .where(
      and(
        eq(users.role, 'member'),
        gte(users.createdAt, subHours(clock.now(), 24 * FUNNEL_DAY_COUNT)),
        sql`${purchases.isTester} is not true`,
      ),
    )
    .as('sign_ups');
}

export async function getFunnel(context: Context) {
  const signUps = selectSignUps(context);
  return buildFunnel(
    await context.db
      .select({ step: signUps.step, memberCount: count() })
      .from(signUps)
      .groupBy(sql`${signUps.step}`),
  );
}

export function selectFunnelMembers(context: Context): GroupMembersQuery {
  const signUps = selectSignUps(context);
  return context.db
    .select({ groupKey: toGroupKey('funnel', signUps.step), memberId: signUps.id, date: signUps.createdAt })
    .from(signUps);
}
