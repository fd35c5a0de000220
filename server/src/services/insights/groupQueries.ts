import type { SQL, SQLWrapper } from 'drizzle-orm';

/** The queries for the members behind a figure. */
export interface MemberGroup {
  /** A cheap condition on `users` that every member of the group meets, so that `date` runs for few others. */
  isCandidate: SQL;
  /** The `date` of `insightMemberSchema` for the candidate `users.id`. Without a row, that user is not listed. */
  date: SQLWrapper;
}
