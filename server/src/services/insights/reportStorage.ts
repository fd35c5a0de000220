import { and, desc, eq, inArray, like, lt, sql } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { isSerializationFailure } from '../../db/errors.js';
import { getFirstRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { storedReportMembers, storedReports } from '../../db/schema/insights.js';
import type { GroupMembersQuery } from './groupQueries.js';

export interface Report<Figures> {
  key: string;
  /** A `like` pattern for the keys whose results substitute for this report until it is stored. */
  fallbackKeyPattern?: string;
  /** The result must survive a round trip through JSON. */
  calculate(context: Context): Promise<Figures>;
  listGroupQueries?(context: Context): GroupMembersQuery[];
  /** The users whose names `figures` contains. */
  listNamedUserIds?(figures: Figures): string[];
}

/** One statement, whose foreign key checks lock the members' rows only at its end. */
async function insertMembers({ db }: Context, reportId: number, queries: GroupMembersQuery[]): Promise<void> {
  await db.insert(storedReportMembers).select(
    sql`select ${reportId}, members.group_key, ${users.createdAt}, ${users.id}, members.date
      from (${sql.join(queries, sql` union all `)}) as members (group_key, member_id, date)
      join ${users} on ${users.id} = members.member_id`,
  );
}

/** Fails if one of `userIds` was deleted after the snapshot, and delays a later deletion until the commit. */
async function lockNamedUsers({ db }: Context, userIds: string[]): Promise<void> {
  await db.select({ id: users.id }).from(users).where(inArray(users.id, userIds)).for('key share');
}

/**
 * Calculates the figures and their members from one database snapshot and one instant, so that they agree. It
 * only inserts, and avoids `runInTransaction`, whose lock would delay a deletion for the whole calculation.
 */
export function insertReport<Figures>(context: Context, report: Report<Figures>) {
  const calculatedAt = context.clock.now();
  return context.db.transaction(
    async (db) => {
      const snapshot = { ...context, db, clock: { now: () => calculatedAt } };
      const row = { key: report.key, calculatedAt, figures: await report.calculate(snapshot) };
      const { id } = getFirstRow(
        await db.insert(storedReports).values(row).returning({ id: storedReports.id }),
      );
      if (report.listGroupQueries) await insertMembers(snapshot, id, report.listGroupQueries(snapshot));
      if (report.listNamedUserIds) await lockNamedUsers(snapshot, report.listNamedUserIds(row.figures));
      return { ...row, id };
    },
    { isolationLevel: 'repeatable read' },
  );
}

/** Stores a new result of `report`, and deletes its earlier ones. */
export async function refreshReport<Figures>(
  context: Context,
  report: Report<Figures>,
): Promise<{ id: number; key: string; figures: Figures; calculatedAt: Date }> {
  try {
    const row = await insertReport(context, report);
    await runInTransaction(context, ({ db }) =>
      db.delete(storedReports).where(and(eq(storedReports.key, row.key), lt(storedReports.id, row.id))),
    );
    return row;
  } catch (error) {
    // A listed member or a named user was deleted after the snapshot was taken.
    if (isSerializationFailure(error)) return refreshReport(context, report);
    throw error;
  }
}

/**
 * The latest result of `key`, or else the latest fallback. It is a subquery, so that a statement never names a
 * result that a refresh has just deleted.
 */
export function selectCurrentReportId({ db }: Context, { key, fallbackKeyPattern }: Report<unknown>) {
  const isOwnResult = eq(storedReports.key, key);
  return db
    .select({ id: storedReports.id })
    .from(storedReports)
    .where(fallbackKeyPattern ? like(storedReports.key, fallbackKeyPattern) : isOwnResult)
    .orderBy(desc(isOwnResult), desc(storedReports.id))
    .limit(1);
}

/** Deletes the results of every report that were stored before the result `reportId`. */
export async function deleteReportsBefore(context: Context, reportId: number): Promise<void> {
  await runInTransaction(context, ({ db }) => db.delete(storedReports).where(lt(storedReports.id, reportId)));
}
