import { sql } from 'drizzle-orm';
import { findGapStartDate } from '../../domain/accessGaps.js';
import { type LocalDate, toLocalDate } from '../../domain/dates.js';
import type { Member } from '../members.js';

/** A member with her local date. */
export interface DatedMember {
  member: Member;
  today: LocalDate;
}

/** Formats `now` once per time zone, since formatting costs more than the rest of a roster row. */
export function attachLocalDates(members: Member[], now: Date): DatedMember[] {
  const datesByTimezone = new Map<string, LocalDate>();
  return members.map((member) => {
    const today = datesByTimezone.get(member.timezone) ?? toLocalDate(now, member.timezone);
    datesByTimezone.set(member.timezone, today);
    return { member, today };
  });
}

/**
 * The `from` and `order by` of a query that returns one row per `DatedMember`, in the same order.
 * Its placeholders come from `toBatchParameters`.
 */
export const memberBatch = {
  table: sql`unnest(${sql.placeholder('memberIds')}::uuid[], ${sql.placeholder('todays')}::date[],
      ${sql.placeholder('gapStartDates')}::date[])
    with ordinality as batch (member_id, today, gap_start_date, row_index)`,
  rowIndex: sql`batch.row_index`,
  memberId: sql`batch.member_id`,
  today: sql`batch.today`,
  /** Null unless the member is lapsed. */
  gapStartDate: sql`batch.gap_start_date`,
};

export function toBatchParameters(datedMembers: DatedMember[]) {
  return {
    memberIds: datedMembers.map(({ member }) => member.id),
    todays: datedMembers.map(({ today }) => today),
    gapStartDates: datedMembers.map(({ member }) => findGapStartDate(member.entitlement, member.timezone)),
  };
}
