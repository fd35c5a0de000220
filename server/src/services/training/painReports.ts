import { and, asc, eq, isNull, not } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { painReports } from '../../db/schema/exercises.js';
import { listOnDutyCoachIds } from '../coverage.js';
import { announceMemberChange } from '../dataChanges.js';
import { assertBelowLimit } from '../limits.js';
import { lockMember } from '../locks.js';
import { acceptLog } from '../logs.js';
import type { Member } from '../members.js';
import { notifyUsers } from '../notifications/notifications.js';
import { assertExercisesExist } from './workoutExercises.js';

const MAX_OPEN_REPORT_COUNT = 100;

type PainReport = typeof painReports.$inferSelect;

export const isOpenPainReport = and(isNull(painReports.resolvedAt), not(painReports.isDeleted));
const isOpenReportOf = (memberId: string) => and(eq(painReports.memberId, memberId), isOpenPainReport);
const isReport = (memberId: string, id: string) =>
  and(eq(painReports.memberId, memberId), eq(painReports.id, id));

/** Oldest first. */
export function listOpenPainReports({ db }: Context, memberId: string): Promise<PainReport[]> {
  return db.select().from(painReports).where(isOpenReportOf(memberId)).orderBy(asc(painReports.updatedAt));
}

/** Returns the stored row, which is the existing one when that is newer. A repeat does not reopen a resolved report. */
export async function savePainReport(
  context: Context,
  member: Member,
  report: Omit<PainReport, 'memberId' | 'resolvedAt'>,
): Promise<PainReport> {
  const row = await acceptLog(context, member, report);
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    const lockedMember = await lockMember(transaction, member.id);
    const [stored] = await db.select().from(painReports).where(isReport(member.id, row.id));
    if (stored && stored.updatedAt > row.updatedAt) return stored;
    await assertExercisesExist(transaction, [row.exerciseId]);
    const isOpening = !row.isDeleted && (stored?.isDeleted ?? true);
    if (isOpening) {
      await assertBelowLimit(transaction, {
        table: painReports,
        condition: isOpenReportOf(member.id),
        maxRowCount: MAX_OPEN_REPORT_COUNT,
        description: 'unresolved pain reports',
      });
      // The exercise and the area are health data, so the notification names neither.
      await notifyUsers(transaction, listOnDutyCoachIds(lockedMember), {
        category: 'member',
        title: `${member.displayName} flagged an exercise`,
        namedUserId: member.id,
        body: 'Take a look before her next workout.',
        target: { kind: 'member_exercises', memberId: member.id },
      });
    }
    await announceMemberChange(transaction, 'exercises', lockedMember);
    return getFirstRow(
      await db
        .insert(painReports)
        .values(row)
        .onConflictDoUpdate({ target: [painReports.memberId, painReports.id], set: row })
        .returning(),
    );
  });
}

/** Succeeds without a change when the report is already resolved or withdrawn. */
export async function resolvePainReport(context: Context, member: Member, reportId: string): Promise<void> {
  await context.db
    .update(painReports)
    .set({ resolvedAt: context.clock.now() })
    .where(and(isReport(member.id, reportId), isOpenPainReport));
  await announceMemberChange(context, 'exercises', member);
}
