import { and, between, eq, isNull } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { checkIns, confirmedFoodDays } from '../../db/schema/coaching.js';
import type { LocalDate } from '../../domain/dates.js';
import type { TargetValues } from '../../domain/macroTargets.js';
import { estimateExpenditure, proposeTarget } from '../../domain/weeklyAdjustment.js';
import { getFitRange } from '../../domain/weightTrend.js';
import { Problem } from '../../problems/index.js';
import { lockMembers } from '../locks.js';
import { getMemberToday, type Member, type User } from '../members.js';
import { postPlanUpdate } from '../messages/sending.js';
import { notifyUsers } from '../notifications.js';
import { applyDraftWeek } from '../nutrition/mealPlanPublishing.js';
import { createWeekRange } from '../nutrition/mealPlanWeek.js';
import { getCheckIn } from './checkIns.js';
import { listDailyIntake } from './dailyIntake.js';
import { findCurrentTarget, storeMacroTarget } from './macroTargets.js';
import { getBodyProfile, listWeighIns } from './weighIns.js';

/** Her expenditure over the last 21 days and the target that follows from it, or what is missing. */
export async function getWeeklyAdjustment(context: Context, member: Member) {
  const today = getMemberToday(context, member);
  const range = getFitRange(today);
  const [confirmedRows, dailyIntake, weighIns, currentTarget, profile] = await Promise.all([
    context.db
      .select({ date: confirmedFoodDays.date })
      .from(confirmedFoodDays)
      .where(
        and(eq(confirmedFoodDays.memberId, member.id), between(confirmedFoodDays.date, range.from, range.to)),
      ),
    listDailyIntake(context, member.id, range),
    listWeighIns(context, member.id, range),
    findCurrentTarget(context, member),
    getBodyProfile(context, member.id),
  ]);
  const confirmedDays = dailyIntake.filter((day) => confirmedRows.some(({ date }) => date === day.date));
  const { estimate, missing } = estimateExpenditure(confirmedDays, weighIns, today);
  const proposal =
    estimate && currentTarget && proposeTarget(profile, currentTarget, estimate.expenditureKcal);
  return { currentTarget, estimate, missing, proposal };
}

const toTargetValues = ({ kcal, proteinG, carbsG, fatG }: TargetValues) => ({ kcal, proteinG, carbsG, fatG });

async function changeTarget(transaction: Context, staff: User, member: Member, next: TargetValues) {
  const previous = await findCurrentTarget(transaction, member);
  await storeMacroTarget(transaction, member, next, staff.id);
  return { previous: previous && toTargetValues(previous), next };
}

async function publishMeals(transaction: Context, staff: User, member: Member, from: LocalDate) {
  const range = createWeekRange(from);
  await applyDraftWeek(transaction, member, from);
  await postPlanUpdate(transaction, staff.id, member.id, { kind: 'meal_plan', ...range });
  return range;
}

interface CheckInReply {
  reply: string;
  target: TargetValues | null;
  mealPlanFrom: LocalDate | null;
}

/** Applies the reply and its plan changes together, with one notification. */
export function replyToCheckIn(
  context: Context,
  staff: User,
  member: Member,
  checkInId: string,
  { reply, target, mealPlanFrom }: CheckInReply,
) {
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    await lockMembers(transaction, [member.id]);
    await getCheckIn(transaction, member.id, checkInId);
    const isCheckIn = eq(checkIns.id, checkInId);
    const [claimedRow] = await db
      .update(checkIns)
      .set({ reply, repliedAt: clock.now(), repliedBy: staff.id })
      .where(and(isCheckIn, isNull(checkIns.repliedAt)))
      .returning({ id: checkIns.id });
    if (!claimedRow)
      throw new Problem('check_in_already_replied', `check-in ${checkInId} already has a reply`);

    const targetChange = target && (await changeTarget(transaction, staff, member, target));
    const mealPlanRange = mealPlanFrom ? await publishMeals(transaction, staff, member, mealPlanFrom) : null;
    await db.update(checkIns).set({ targetChange, mealPlanRange }).where(isCheckIn);
    await notifyUsers(transaction, [member.id], {
      category: 'check_in',
      title: `${staff.displayName} replied to your check-in`,
      namedUserId: staff.id,
      body:
        targetChange || mealPlanRange
          ? 'Read her reply and see what changed in your plan.'
          : 'Read her reply.',
      path: `/check-ins/${checkInId}`,
    });
    return getCheckIn(transaction, member.id, checkInId);
  });
}
