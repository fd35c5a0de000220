import { and, asc, eq, inArray, not, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { forumReports } from '../../db/schema/community.js';

const authors = alias(users, 'authors');

/** Oldest first. */
export async function listOpenReports({ db }: Context, postIds: string[]) {
  const reports = await db
    .select({
      postId: forumReports.postId,
      reason: forumReports.reason,
      details: forumReports.details,
      reporter: { id: users.id, displayName: users.displayName },
      reportedBody: forumReports.reportedBody,
      reportedAuthor: { id: authors.id, displayName: authors.displayName, role: authors.role },
    })
    .from(forumReports)
    .innerJoin(users, eq(users.id, forumReports.reporterId))
    .leftJoin(authors, eq(authors.id, forumReports.reportedAuthorId))
    .where(and(inArray(forumReports.postId, postIds), not(forumReports.isResolved)))
    .orderBy(asc(forumReports.createdAt));
  return reports.map((report) => ({ ...report, reportedBody: report.reportedBody ?? '' }));
}

/** Resolves the reports that match `condition`, and erases their copies of the post. */
export async function resolveReports({ db }: Context, condition: SQL): Promise<void> {
  await db
    .update(forumReports)
    .set({ isResolved: true, reportedBody: null, reportedAuthorId: null })
    .where(condition);
}
