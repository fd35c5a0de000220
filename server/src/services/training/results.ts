import { eq } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { weightGoals } from '../../db/schema/progress.js';
import { calculateStrengthChange } from '../../domain/training/strength.js';
import { chooseBaselineKg, evaluateGoal, findGoalPauseReason } from '../../domain/training/weightGoal.js';
import { Problem } from '../../problems/index.js';
import { announceMemberChange } from '../dataChanges.js';
import { getWeightSummary } from '../habits/weightSummary.js';
import { lockMember } from '../locks.js';
import { findLapseDate, getMemberToday, type Member } from '../members.js';
import { listExerciseSummaries } from './exerciseHistory.js';

async function findWeightGoal({ db }: Context, memberId: string) {
  const [goal] = await db.select().from(weightGoals).where(eq(weightGoals.memberId, memberId));
  return goal;
}

/** What changed since the intake, and the goal weight as the safety rules allow it today. */
export async function getResults(context: Context, member: Member) {
  if (!member.intakeSubmittedAt) return { results: null };
  const today = getMemberToday(context, member);
  const [{ intake, ...weight }, summaries, goal] = await Promise.all([
    getWeightSummary(context, member),
    listExerciseSummaries(context, member.id),
    findWeightGoal(context, member.id),
  ]);
  const endDate = findLapseDate(member) ?? today;
  return {
    results: {
      startDate: weight.startDate,
      endDate,
      weightChangeKg: weight.changeKg,
      strength: calculateStrengthChange(summaries, endDate),
      goal: goal ? evaluateGoal(goal, { ...intake, ...weight }, today) : null,
    },
  };
}

export function saveWeightGoal(context: Context, memberId: string, goalKg: number): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const member = await lockMember(transaction, memberId);
    const { intake, ...weight } = await getWeightSummary(transaction, member);
    const stored = await findWeightGoal(transaction, memberId);
    // A repeated save keeps the progress that was made.
    const goal =
      stored?.goalKg === goalKg
        ? stored
        : { memberId, goalKg, baselineKg: chooseBaselineKg(goalKg, weight.startKg, weight.currentKg) };
    const reason = findGoalPauseReason(goal, { ...intake, ...weight });
    if (reason) {
      const code = reason === 'pregnancy' ? 'loss_goal_not_allowed' : 'goal_weight_too_low';
      throw new Problem(code, `goalKg breaks the safety rule ${reason}`);
    }
    await transaction.db
      .insert(weightGoals)
      .values(goal)
      .onConflictDoUpdate({ target: weightGoals.memberId, set: goal });
    await announceMemberChange(transaction, 'logs', member);
  });
}

export async function deleteWeightGoal(context: Context, member: Member): Promise<void> {
  await context.db.delete(weightGoals).where(eq(weightGoals.memberId, member.id));
  await announceMemberChange(context, 'logs', member);
}
