import type { SQLWrapper } from 'drizzle-orm';

/** The queries for the members behind a figure. */
export interface MemberGroup {
  /** Two columns: a member's id, and the `date` of `insightMemberSchema`. It may refer to `users.id`. */
  rows: SQLWrapper;
  /** A superset of the ids in `rows`, so that a small group does not run `rows` for every user. */
  candidateIds?: SQLWrapper;
}
