import { and, between, type Column, eq, type SQL, sql, type Table } from 'drizzle-orm';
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

/**
 * The parameters of `toBatchParameters` as a table, for a query that returns one row per `DatedMember`.
 * Ordering by `rowIndex` keeps the order of the parameters.
 */
export const memberBatch = {
  table: sql`unnest(${sql.placeholder('memberIds')}::uuid[], ${sql.placeholder('todays')}::date[],
    ${sql.placeholder('coachIds')}::uuid[]) with ordinality as batch (member_id, today, coach_id, row_index)`,
  rowIndex: sql`batch.row_index`,
  memberId: sql`batch.member_id`,
  today: sql`batch.today`,
  coachId: sql`batch.coach_id`,
};

export function toBatchParameters(datedMembers: DatedMember[]) {
  return {
    memberIds: datedMembers.map(({ member }) => member.id),
    todays: datedMembers.map(({ today }) => today),
    coachIds: datedMembers.map(({ member }) => member.coachId),
  };
}

/** The date `dayCount` days after the batch member's today. */
export function addDaysToBatchToday(dayCount: number) {
  return sql`(${memberBatch.today} + ${dayCount})`.inlineParams();
}

export function isOfBatchMember(table: { memberId: Column }) {
  return eq(table.memberId, memberBatch.memberId);
}

/** Matches the batch member's rows in the `dayCount` days that end on that member's today. */
export function isInRecentDays(table: { memberId: Column; date: Column }, dayCount: number) {
  return and(
    isOfBatchMember(table),
    between(table.date, addDaysToBatchToday(1 - dayCount), memberBatch.today),
  );
}

/** For each row of `isInRecentDays` that matches `condition`, its day offset: 0 is today, 1 is yesterday. */
export function selectRecentDayOffsets(
  table: Table & { memberId: Column; date: Column },
  dayCount: number,
  condition?: SQL,
) {
  const where = and(isInRecentDays(table, dayCount), condition);
  return sql<
    number[]
  >`to_json(array(select ${memberBatch.today} - ${table.date} from ${table} where ${where}))`;
}
