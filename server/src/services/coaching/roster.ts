import { and, isNotNull, isNull, ne } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { parseTimestamp } from '../../db/jsonRows.js';
import { definePreparedQuery, getFirstRow } from '../../db/queries.js';
import { memberProfiles } from '../../db/schema/members.js';
import { countFoodDays } from '../../domain/coaching/foodDays.js';
import { countInactiveDays, findLatestLog } from '../../domain/coaching/memberActivity.js';
import { compareNeeds, listMemberNeeds } from '../../domain/coaching/memberNeeds.js';
import { pickShownValues } from '../../domain/habits/habitValues.js';
import { calculateWeeklyRatePercent } from '../../domain/habits/weightTrend.js';
import { ADHERENCE_DAY_COUNT, calculateAdherence } from '../../domain/training/adherence.js';
import { Problem } from '../../problems/index.js';
import { isLeadOrAdmin, isVisibleToStaff } from '../access.js';
import { toHabitSourceEntries } from '../habits/habitValues.js';
import { getBodyProfile } from '../habits/weighIns.js';
import { getIntake } from '../intakeAnswers.js';
import { attachLocalDates, type DatedMember } from '../memberBatch.js';
import { listMembers, type Member, selectMemberStatus, toMember, type User } from '../members.js';
import { type MemberSearch, searchMembers } from '../memberSearch.js';
import { findCurrentTarget } from '../nutrition/macroTargets.js';
import { toAdherenceInput } from '../training/adherence.js';
import { selectCoachedMemberRows } from './coachedMembers.js';
import { listRosterActivity, type RosterActivity } from './rosterActivity.js';

const nameCollator = new Intl.Collator('en');

function summarizeMember(datedMember: DatedMember, activity: RosterActivity) {
  const { member, today } = datedMember;
  const { history, activationOffset } = toAdherenceInput(datedMember, activity);
  const adherence = calculateAdherence(history, activationOffset);
  const { pregnancyReport, painReport, thread, checkIn, pendingReviews, mealDaysLeft, programDaysLeft } =
    activity;
  const latestLogs = [activity.latestFoodLog, activity.latestWorkoutLog, activity.latestHabitLog];
  const latestLog = findLatestLog(
    latestLogs.filter((log) => log !== null),
    today,
  );
  const weighIns = pickShownValues(toHabitSourceEntries(activity.weightEntries)).map(({ date, value }) => ({
    date,
    weightKg: value,
  }));
  const { foodDayCount, proteinDayCount } = countFoodDays(activity);
  const hasIntake = member.intakeSubmittedAt !== null;
  const needs = listMemberNeeds({
    pregnancyWaitingSince: parseTimestamp(pregnancyReport?.reportedAt),
    painWaitingSince: parseTimestamp(painReport?.updatedAt),
    painfulExerciseName: painReport?.exerciseName ?? null,
    messageWaitingSince: parseTimestamp(thread?.waitingSince),
    checkInWaitingSince: parseTimestamp(checkIn?.submittedAt),
    waitingCheckInId: checkIn?.id ?? null,
    reviewWaitingSince: parseTimestamp(pendingReviews[0]?.submittedAt),
    pendingReviewCount: pendingReviews.length,
    mealDaysLeft,
    programDaysLeft,
    status: member.status,
    lifeStage: member.lifeStage,
    isInGrace: member.entitlement?.state === 'grace',
    isAwaitingConfirmation: member.cohortId !== null && member.planConfirmedAt === null,
    inactiveDayCount: countInactiveDays({
      latestLogOffset: latestLog?.daysAgo ?? null,
      activationOffset,
      pausedOffsets: history.pausedOffsets,
    }),
    adherencePercent: adherence.percent,
    previousAdherencePercent: calculateAdherence(history, activationOffset, ADHERENCE_DAY_COUNT).percent,
    weeklyRatePercent: calculateWeeklyRatePercent(weighIns, today),
  });
  return {
    id: member.id,
    displayName: member.displayName,
    status: member.status,
    suspension: member.suspension,
    coach: activity.coach,
    hasIntake,
    today,
    needs,
    adherence,
    adherencePercent: member.status === 'active' ? adherence.percent : null,
    foodDayCount,
    proteinDayCount,
    latestLog,
    unreadMessageCount: thread?.unreadCount ?? 0,
    pendingReviewCount: pendingReviews.length,
    hasUpcomingMeals: mealDaysLeft !== null && mealDaysLeft >= 0,
    hasUpcomingProgram: programDaysLeft !== null && programDaysLeft >= 0,
  };
}

async function summarizeMembers(context: Context, members: Member[]) {
  const datedMembers = attachLocalDates(members, context.clock.now());
  const activities = await listRosterActivity(context, datedMembers);
  return datedMembers.flatMap((datedMember, index) => {
    const activity = activities[index];
    return activity ? [summarizeMember(datedMember, activity)] : [];
  });
}

const rosterMembersQuery = definePreparedQuery('rosterMembers', selectCoachedMemberRows);

async function listCoachedMembers({ db, clock }: Context, coachId: string): Promise<Member[]> {
  const now = clock.now();
  const rows = await rosterMembersQuery(db).execute({ coachId, now });
  return rows.map((row) => toMember(row, now)).filter(({ status }) => status !== 'pending_payment');
}

/** The condition on `userId` makes the join with `memberProfiles` an inner one, which can use its index. */
const hasNoCoach = and(isNotNull(memberProfiles.userId), isNull(memberProfiles.coachId));
const hasSubscribed = ({ clock }: Context) => ne(selectMemberStatus(clock.now()), 'pending_payment');

/**
 * The members whom `coachId` coaches or covers, sorted by need. The own roster of a lead or admin also has the
 * members without a coach. A coach's roster takes 2 queries.
 */
export async function listRosterMembers(context: Context, staff: User, coachId = staff.id) {
  if (coachId !== staff.id && !isLeadOrAdmin(staff)) {
    throw new Problem('role_forbidden', `role ${staff.role} may not read the roster of user ${coachId}`);
  }
  const members = await listCoachedMembers(context, coachId);
  if (coachId === staff.id && isLeadOrAdmin(staff)) {
    members.push(...(await listMembers(context, and(hasNoCoach, hasSubscribed(context)))));
  }
  return (await summarizeMembers(context, members)).sort(
    (a, b) => compareNeeds(a.needs, b.needs) || nameCollator.compare(a.displayName, b.displayName),
  );
}

/** Searches every member whom `staff` may access and who has ever had an entitlement. */
export async function searchRosterMembers(context: Context, staff: User, search: MemberSearch) {
  const { items, nextCursor } = await searchMembers(
    context,
    search,
    and(isVisibleToStaff(context, staff), hasSubscribed(context)),
  );
  return { items: await summarizeMembers(context, items), nextCursor };
}

export async function getMemberOverview(context: Context, member: Member) {
  const hasIntake = member.intakeSubmittedAt !== null;
  const [summaries, target, intake, bodyProfile] = await Promise.all([
    summarizeMembers(context, [member]),
    findCurrentTarget(context, member),
    hasIntake ? getIntake(context, member.id) : null,
    hasIntake ? getBodyProfile(context, member.id) : null,
  ]);
  return { ...member, ...getFirstRow(summaries), target, intake, weightKg: bodyProfile?.weightKg ?? null };
}
