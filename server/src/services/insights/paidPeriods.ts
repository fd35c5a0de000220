import {
  and,
  type Column,
  count,
  countDistinct,
  eq,
  gt,
  inArray,
  isNull,
  lte,
  min,
  not,
  type SQL,
  sql,
  sum,
} from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { subscriptionPeriods } from '../../db/schema/billing.js';
import type { ReportMonth } from '../../domain/insights/months.js';
import { summarizeRetention } from '../../domain/insights/retention.js';
import { summarizeRevenue } from '../../domain/insights/revenue.js';
import type { MemberGroup } from './groupQueries.js';

const isPaid = and(
  not(subscriptionPeriods.isSandbox),
  sql`${subscriptionPeriods.pricePhase} is distinct from 'trial'`,
);

/** The real, paid periods that have started. Those of one member do not overlap. */
function selectPaidPeriods({ db, clock }: Context, condition?: SQL) {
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
    .where(and(isPaid, lte(startsAt, clock.now()), condition))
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

const isOfListedUser = eq(subscriptionPeriods.userId, users.id);

export function selectJoinedGroup(context: Context, months: ReportMonth[], month: string): MemberGroup {
  const { db } = context;
  const periods = selectPaidPeriods(context, isOfListedUser);
  const bounds = months.find((entry) => entry.month === month);
  const joinedAt = db
    .select({ startsAt: min(subscriptionPeriods.startsAt) })
    .from(subscriptionPeriods)
    .where(and(isOfListedUser, isPaid));
  return {
    isCandidate: bounds
      ? sql`tstzrange(${bounds.startsAt}, ${bounds.measuredAt}, '[]') @> ${joinedAt}`
      : sql`false`,
    date: db.select({ date: sql`max(${periods.endsAt})` }).from(periods),
  };
}

/** Without `currencyCode`, the members whose current period has no price. */
export function selectRevenueGroup(context: Context, currencyCode?: string): MemberGroup {
  const { db, clock } = context;
  const periods = selectPaidPeriods(context, isOfListedUser);
  const hasCurrency = (column: Column) => (currencyCode ? eq(column, currencyCode) : isNull(column));
  const candidateIds = db
    .select({ userId: subscriptionPeriods.userId })
    .from(subscriptionPeriods)
    .where(
      and(hasCurrency(subscriptionPeriods.currencyCode), gt(subscriptionPeriods.expiresAt, clock.now())),
    );
  return {
    isCandidate: inArray(users.id, candidateIds),
    date: db
      .select({ date: periods.endsAt })
      .from(periods)
      .where(and(isCovering(periods, clock.now()), hasCurrency(periods.currencyCode))),
  };
}
