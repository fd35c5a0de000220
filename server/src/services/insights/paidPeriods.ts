import { and, count, countDistinct, isNotNull, lte, not, type SQL, sql, sum } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { subscriptionPeriods } from '../../db/schema/billing.js';
import type { ReportMonth } from '../../domain/insights/months.js';
import { summarizeRetention } from '../../domain/insights/retention.js';
import { summarizeRevenue } from '../../domain/insights/revenue.js';
import { type GroupMembersQuery, toGroupKey } from './groupQueries.js';

const isPaid = and(
  not(subscriptionPeriods.isSandbox),
  sql`${subscriptionPeriods.pricePhase} is distinct from 'trial'`,
);

/** The real, paid periods that have started. Those of one member do not overlap. */
function selectPaidPeriods({ db, clock }: Context) {
  const { id, userId, startsAt, expiresAt, refundedAt, currencyCode, billingPeriod, priceMicros } =
    subscriptionPeriods;
  const memberWindow = sql`(partition by ${userId} order by ${startsAt}, ${expiresAt}, ${id})`;
  return db
    .select({
      userId,
      startsAt,
      currencyCode,
      billingPeriod,
      priceMicros,
      endsAt: sql`least(${expiresAt}, ${refundedAt}, lead(${startsAt}) over ${memberWindow})`.as('ends_at'),
      joinedAt: sql`first_value(${startsAt}) over ${memberWindow}`.as('joined_at'),
    })
    .from(subscriptionPeriods)
    .where(and(isPaid, lte(startsAt, clock.now())))
    .as('paid_periods');
}

type PaidPeriods = ReturnType<typeof selectPaidPeriods>;

const isCovering = ({ startsAt, endsAt }: PaidPeriods, instant: SQL | Date) =>
  sql`${startsAt} <= ${instant} and ${endsAt} > ${instant}`;

/** `months` as a table to join. Their bounds come from Node, whose time zone names PostgreSQL may lack. */
function toMonthTable(months: ReportMonth[]) {
  const rows = months.map(({ month, measuredAt }) => sql`(${month}, ${measuredAt}::timestamptz)`);
  return {
    table: sql`(values ${sql.join(rows, sql`, `)}) as months (month, measured_at)`,
    month: sql<string>`months.month`,
    measuredAt: sql`months.measured_at`,
  };
}

/** The entry of `months` that holds the member's first payment; null for an earlier payment. */
function selectJoinMonth({ joinedAt }: PaidPeriods, months: ReportMonth[]) {
  const names = sql.param(months.map(({ month }) => month));
  const starts = sql.param(months.map(({ startsAt }) => startsAt));
  return sql<string>`(${names}::text[])[width_bucket(${joinedAt}, ${starts}::timestamptz[])]`;
}

export async function getRevenue(context: Context, months: ReportMonth[]) {
  const periods = selectPaidPeriods(context);
  const { currencyCode, billingPeriod } = periods;
  const { table, month, measuredAt } = toMonthTable(months);
  const totals = await context.db
    .select({
      month,
      currencyCode,
      billingPeriod,
      priceMicros: sum(periods.priceMicros).mapWith(Number),
      memberCount: count(),
    })
    .from(periods)
    .innerJoin(table, isCovering(periods, measuredAt))
    .groupBy(month, currencyCode, billingPeriod);
  const monthNames = months.map((entry) => entry.month);
  return summarizeRevenue(totals, monthNames);
}

export async function getRetention(context: Context, months: ReportMonth[]) {
  const periods = selectPaidPeriods(context);
  const joinMonth = selectJoinMonth(periods, months).as('join_month');
  const { table, month, measuredAt } = toMonthTable(months);
  const joinedCounts = await context.db
    .select({ joinMonth, memberCount: countDistinct(periods.userId) })
    .from(periods)
    .groupBy(sql`${joinMonth}`);
  const paidCounts = await context.db
    .select({ joinMonth, month, memberCount: count() })
    .from(periods)
    .innerJoin(table, isCovering(periods, measuredAt))
    .groupBy(sql`${joinMonth}`, month);
  return summarizeRetention({ months: months.map((entry) => entry.month), joinedCounts, paidCounts });
}

/** One group per entry of `months`. */
export function selectJoinedMembers(context: Context, months: ReportMonth[]): GroupMembersQuery {
  const periods = selectPaidPeriods(context);
  const joinMonth = selectJoinMonth(periods, months);
  return context.db
    .select({
      groupKey: toGroupKey('joined', joinMonth),
      memberId: periods.userId,
      date: sql`max(${periods.endsAt})`,
    })
    .from(periods)
    .where(isNotNull(joinMonth))
    .groupBy(periods.userId, sql`${periods.joinedAt}`);
}

/** One group per currency, and one for the members whose current period has no price. */
export function selectRevenueMembers(context: Context): GroupMembersQuery {
  const periods = selectPaidPeriods(context);
  const { currencyCode, userId, endsAt } = periods;
  return context.db
    .select({ groupKey: toGroupKey('revenue', currencyCode), memberId: userId, date: endsAt })
    .from(periods)
    .where(isCovering(periods, context.clock.now()));
}
