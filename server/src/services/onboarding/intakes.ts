import { eq } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { intakes } from '../../db/schema/members.js';
import { isPossiblyPregnant } from '../../domain/lifeStage.js';
import { Problem } from '../../problems/index.js';
import { listOnDutyCoachIds } from '../coverage.js';
import { reserveSeat } from '../groupSessions/seating.js';
import { getIntake, type Intake } from '../intakeAnswers.js';
import { lockAssignments, lockMember } from '../locks.js';
import { getMember, type Member } from '../members.js';
import { notifyUsers } from '../notifications/notifications.js';
import { refreshMealsAfterIntake } from '../nutrition/mealRefresh.js';
import {
  deletePregnancyReport,
  raiseTargetAfterIntakeEdit,
  syncPregnancyReport,
} from '../nutrition/pregnancy.js';
import { loadPregnancyMinimumKcal } from '../nutrition/targetEditing.js';
import { assertCurrentIntakeVersion } from './intakeVersions.js';

export type IntakeAnswers = Omit<Intake, 'memberId' | 'submittedAt'>;

async function updateIntake(
  transaction: TransactionContext,
  member: Member,
  answers: IntakeAnswers,
): Promise<void> {
  const previousMinimumKcal = await loadPregnancyMinimumKcal(transaction, member.id);
  const previous = await getIntake(transaction, member.id);
  // A pregnancy that follows breastfeeding is a new report, which staff review again.
  if (isPossiblyPregnant(answers.lifeStage) && !isPossiblyPregnant(previous.lifeStage))
    await deletePregnancyReport(transaction, member.id);
  await transaction.db.update(intakes).set(answers).where(eq(intakes.memberId, member.id));
  await refreshMealsAfterIntake(transaction, member);
  const isCoachNotified = await syncPregnancyReport(transaction, member);
  if (isCoachNotified) return;
  if (previousMinimumKcal !== null)
    await raiseTargetAfterIntakeEdit(transaction, member, previousMinimumKcal);
  await notifyUsers(transaction, listOnDutyCoachIds(member), {
    category: 'member',
    title: `${member.displayName} updated her intake`,
    namedUserId: member.id,
    body: 'Check whether her plan still fits.',
    target: { kind: 'member', memberId: member.id },
  });
}

/** The first submission needs a confirmed email and reserves a seat; a later one notifies `member.coachId`. */
export function saveIntake(
  context: Context,
  { id: memberId, intakeSubmittedAt }: Member,
  { version, ...answers }: IntakeAnswers & { version?: string },
): Promise<Member> {
  return runInTransaction(context, async (transaction) => {
    if (!intakeSubmittedAt) await lockAssignments(transaction);
    const member = await lockMember(transaction, memberId);
    if (!member.intakeSubmittedAt && member.emailStatus !== 'confirmed') {
      throw new Problem('email_unconfirmed', `member ${member.id} has emailStatus ${member.emailStatus}`);
    }
    await assertCurrentIntakeVersion(transaction, member.id, { version, answers });
    const [firstSubmission] = await transaction.db
      .insert(intakes)
      .values({ ...answers, memberId: member.id, submittedAt: context.clock.now() })
      .onConflictDoNothing()
      .returning({ memberId: intakes.memberId });
    if (firstSubmission) {
      await syncPregnancyReport(transaction, member);
      await reserveSeat(transaction, member);
    } else {
      await updateIntake(transaction, member, answers);
    }
    return getMember(transaction, member.id);
  });
}
