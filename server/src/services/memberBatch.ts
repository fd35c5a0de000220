import { and, between, type Column, eq, type SQL, sql } from 'drizzle-orm';
import { type LocalDate, toLocalDate } from '../domain/dates.js';
import type { Member } from './members.js';

/** `today` is the date in the time zone of `member`. */
export interface DatedMember {
  member: Member;
  today: LocalDate;
}

/** Converts `now` once per time zone. */
export function attachLocalDates(members: Member[], now: Date): DatedMember[] {
  const datesByTimezone = new Map<string, LocalDate>();
  return members.map((member) => {
    const today = datesByTimezone.get(member.timezone) ?? toLocalDate(now, member.timezone);
    datesByTimezone.set(member.timezone, today);
    return { member, today };
  });
}

const memberIds = sql`${sql.placeholder('memberIds')}::uuid[]`;
const todays = sql`${sql.placeholder('todays')}::date[]`;

/**
 * The parameters of `toBatchParameters` as a table, for a query that returns one row per `DatedMember`.
 * Ordering by `rowIndex` keeps the order of the parameters.
 */
export const memberBatch = {
  table: sql`unnest(${memberIds}, ${todays})
    with ordinality as batch (member_id, today, row_index)`,
  rowIndex: sql`batch.row_index`,
  memberId: sql`batch.member_id`,
  today: sql`batch.today`,
};

export function toBatchParameters(datedMembers: DatedMember[]) {
  return {
    memberIds: datedMembers.map(({ member }) => member.id),
    todays: datedMembers.map(({ today }) => today),
  };
}

/** The days from `date` to the batch member's today: 0 is today, 1 is yesterday. */
export function toDayOffset(date: Column | SQL) {
  return sql<number>`${memberBatch.today} - ${date}`;
}

/** The date `dayCount` days after the batch member's today. */
export function addDaysToBatchToday(dayCount: number) {
  return sql`(${memberBatch.today} + ${dayCount})`.inlineParams();
}

export function isOfBatchMember(table: { memberId: Column }) {
  return eq(table.memberId, memberBatch.memberId);
}

/** The members of `toBatchParameters` as one row, for subqueries that read the rows of all of them at once. */
export const memberIdsRow = sql`(select ${memberIds} as member_ids) batch`;

/** For a subquery on `memberIdsRow`. */
export function isOfAnyBatchMember(table: { memberId: Column }) {
  return sql`${table.memberId} = any(batch.member_ids)`;
}

/** The date `dayCount` days after the earliest today of all batch members. */
export function addDaysToEarliestToday(dayCount: number) {
  return sql`(select min(today) + ${sql.raw(String(dayCount))} from unnest(${todays}) as today)`;
}

/** Matches the batch member's rows in the `dayCount` days that end on that member's today. */
export function isInRecentDays(table: { memberId: Column; date: Column }, dayCount: number) {
  return and(
    isOfBatchMember(table),
    between(table.date, addDaysToBatchToday(1 - dayCount), memberBatch.today),
  );
}

/**
 * The result of `selectNewest` from the batch member's yesterday on, or from any date if that is null. Even for
 * one row, PostgreSQL tests every entry of an index page that is in range, so the short range costs less.
 */
export function selectNewestInTwoRanges<Value>(selectNewest: (firstDate: SQL) => SQL<Value | null>) {
  return sql<Value | null>`coalesce(${selectNewest(addDaysToBatchToday(-1))}, ${selectNewest(sql`'-infinity'`)})`;
}
