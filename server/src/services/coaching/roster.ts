import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery, getFirstRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { countInactiveDays, findLatestLog } from '../../domain/coaching/memberActivity.js';
import { compareNeeds, listMemberNeeds } from '../../domain/coaching/memberNeeds.js';
import { countDaysBetween } from '../../domain/dates.js';
import { pickShownValues } from '../../domain/habits/habitValues.js';
import { calculateWeeklyRatePercent } from '../../domain/habits/weightTrend.js';
import { ADHERENCE_DAY_COUNT, calculateAdherence } from '../../domain/training/adherence.js';
import { isLeadOrAdmin } from '../access.js';
import { isCoachedBy } from '../coverage.js';
import { getBodyProfile } from '../habits/weighIns.js';
import { getIntake } from '../intakeAnswers.js';
import { attachLocalDates, type DatedMember } from '../memberBatch.js';
import { type Member, selectAccountRows, toMember, type User } from '../members.js';
import { findCurrentTarget } from '../nutrition/macroTargets.js';
import { toAdherenceInput } from '../training/adherence.js';
import { listRosterActivity, type RosterActivity } from './rosterActivity.js';

const nameCollator = new Intl.Collator('en');

function summarizeMember(datedMember: DatedMember, activity: RosterActivity) {
  const { member, today } = datedMember;
  const { history, activationOffset } = toAdherenceInput(datedMember, activity);
  const adherence = calculateAdherence(history, activationOffset);
  const { lastMealDate, lastProgramDate, latestFoodLogs, latestWorkoutLogs, latestHabitLogs } = activity;
  const latestLog = findLatestLog([...latestFoodLogs, ...latestWorkoutLogs, ...latestHabitLogs], today);
  const mealDaysLeft = lastMealDate === null ? null : countDaysBetween(today, lastMealDate);
  const programDaysLeft = lastProgramDate === null ? null : countDaysBetween(today, lastProgramDate);
  const weighIns = pickShownValues(activity.weightEntries).map(({ date, value }) => ({
    date,
    weightKg: value,
  }));
  const hasIntake = member.intakeSubmittedAt !== null;
  // Spreading `activity` here measurably slows the roster, so its fields are listed.
  const needs = listMemberNeeds({
    pregnancyWaitingSince: activity.pregnancyWaitingSince,
    painWaitingSince: activity.painWaitingSince,
    painfulExerciseName: activity.painfulExerciseName,
    messageWaitingSince: activity.messageWaitingSince,
    checkInWaitingSince: activity.checkInWaitingSince,
    waitingCheckInId: activity.waitingCheckInId,
    reviewWaitingSince: activity.reviewWaitingSince,
    pendingReviewCount: activity.pendingReviewCount,
    mealDaysLeft,
    programDaysLeft,
    status: member.status,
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
    coach:
      member.coachId && activity.coachName ? { id: member.coachId, displayName: activity.coachName } : null,
    hasIntake,
    today,
    needs,
    adherence,
    adherencePercent: member.status === 'active' ? adherence.percent : null,
    latestLog,
    unreadMessageCount: activity.unreadMessageCount ?? 0,
    pendingReviewCount: activity.pendingReviewCount,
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

const isMember = eq(users.role, 'member');
const nowPlaceholder = sql.placeholder('now');
const allMembersQuery = definePreparedQuery('allMembers', (db) =>
  selectAccountRows(db, nowPlaceholder).where(isMember),
);
const coachedMembersQuery = definePreparedQuery('coachedMembers', (db) =>
  selectAccountRows(db, nowPlaceholder).where(
    and(isMember, isCoachedBy(sql.placeholder('coachId'), nowPlaceholder)),
  ),
);

/** The members whom `staff` may access and who have ever had an entitlement, sorted by need. Runs 2 queries. */
export async function listRosterMembers(context: Context, staff: User) {
  const { db, clock } = context;
  const now = clock.now();
  const rows = await (isLeadOrAdmin(staff)
    ? allMembersQuery(db).execute({ now })
    : coachedMembersQuery(db).execute({ coachId: staff.id, now }));
  const members = rows.map((row) => toMember(row, now)).filter(({ status }) => status !== 'pending_payment');
  return (await summarizeMembers(context, members)).sort(
    (a, b) => compareNeeds(a.needs, b.needs) || nameCollator.compare(a.displayName, b.displayName),
  );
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
