import { and, eq, inArray, notExists } from 'drizzle-orm';
import { runInTransaction, type TransactionContext } from '../../context.js';
import { pregnancyReports } from '../../db/schema/coaching.js';
import { intakes } from '../../db/schema/members.js';
import { NO_DEFICIT_STAGES } from '../../domain/lifeStage.js';
import { raiseToMaintenance } from '../../domain/nutrition/macroTargets.js';
import { listOnDutyCoachIds } from '../coverage.js';
import { getBodyProfile } from '../habits/weighIns.js';
import { defineJob } from '../jobQueue.js';
import { lockMember } from '../locks.js';
import { listMembers, type Member } from '../members.js';
import { notifyUsers } from '../notifications/notifications.js';
import { findCurrentTarget, storeMacroTarget } from './macroTargets.js';
import { rescaleMealPlan } from './mealScaling.js';
import { loadPregnancyMinimumKcal } from './targetEditing.js';

/** Returns whether the current target was below maintenance. */
async function endDeficit(transaction: TransactionContext, member: Member): Promise<boolean> {
  const current = await findCurrentTarget(transaction, member);
  const raised = current && raiseToMaintenance(await getBodyProfile(transaction, member.id), current);
  if (!current || !raised) return false;
  await storeMacroTarget(transaction, member, { ...raised, setBy: null, isRaisedForPregnancy: true });
  await rescaleMealPlan(transaction, member, { previous: current, next: raised });
  await notifyUsers(transaction, [member.id], {
    category: 'plan',
    title: 'Your daily targets went up',
    body: 'This follows from your intake answers. Tap to see why.',
    target: { kind: 'macro_targets' },
  });
  return true;
}

export async function deletePregnancyReport({ db }: TransactionContext, memberId: string): Promise<void> {
  await db.delete(pregnancyReports).where(eq(pregnancyReports.memberId, memberId));
}

/**
 * Makes the member's report match the stored intake, under the member lock. A new report ends any
 * deficit and notifies the coach. Returns whether the report is new.
 */
export async function syncPregnancyReport(transaction: TransactionContext, member: Member): Promise<boolean> {
  const { db, clock } = transaction;
  const isReported = await db.$count(
    intakes,
    and(eq(intakes.memberId, member.id), inArray(intakes.lifeStage, NO_DEFICIT_STAGES)),
  );
  if (!isReported) {
    await deletePregnancyReport(transaction, member.id);
    return false;
  }
  const [newReport] = await db
    .insert(pregnancyReports)
    .values({ memberId: member.id, reportedAt: clock.now() })
    .onConflictDoNothing()
    .returning();
  if (!newReport) return false;

  const isRaised = await endDeficit(transaction, member);
  await notifyUsers(transaction, listOnDutyCoachIds(member), {
    category: 'member',
    title: `${member.displayName}'s plan needs your review`,
    namedUserId: member.id,
    body: isRaised
      ? 'Her targets went up because of an intake answer. Tap to see why.'
      : 'An intake answer affects her plan. Tap to see why.',
    target: { kind: 'member_plan', memberId: member.id },
  });
  return true;
}

/** Ends the deficit that an intake edit causes by raising maintenance. A target that staff set is kept. */
export async function raiseTargetAfterIntakeEdit(
  transaction: TransactionContext,
  member: Member,
  previousMinimumKcal: number,
): Promise<void> {
  const minimumKcal = await loadPregnancyMinimumKcal(transaction, member.id);
  if (minimumKcal === null || minimumKcal <= previousMinimumKcal) return;
  const current = await findCurrentTarget(transaction, member);
  if (current?.isRaisedForPregnancy || current?.setBy === member.id) await endDeficit(transaction, member);
}

/** Covers intakes that were stored without a report. A lapsed member is covered after renewing. */
export const syncPregnancyReportsJob = defineJob({
  name: 'syncPregnancyReports',
  schedule: '*/5 * * * *',
  async run(context) {
    const report = context.db
      .select()
      .from(pregnancyReports)
      .where(eq(pregnancyReports.memberId, intakes.memberId));
    const members = await listMembers(
      context,
      and(inArray(intakes.lifeStage, NO_DEFICIT_STAGES), notExists(report)),
    );
    for (const { id } of members.filter(({ status }) => status !== 'lapsed')) {
      await runInTransaction(context, async (transaction) =>
        syncPregnancyReport(transaction, await lockMember(transaction, id)),
      );
    }
  },
});
