import { and, isNotNull, isNull, ne } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery, getFirstRow } from '../../db/queries.js';
import { memberProfiles } from '../../db/schema/members.js';
import { countFoodDays } from '../../domain/coaching/foodDays.js';
import { countInactiveDays, describeLog } from '../../domain/coaching/memberActivity.js';
import { compareNeeds, listMemberNeeds } from '../../domain/coaching/memberNeeds.js';
import type { LocalDate } from '../../domain/dates.js';
import { pickShownValues } from '../../domain/habits/habitValues.js';
import { calculateWeeklyRatePercent, getFitCalendar } from '../../domain/habits/weightTrend.js';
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
import { getRosterActivity, type MemberActivity, type RosterActivity } from './rosterActivity.js';
import { summarizeWaitingItems } from './waitingItems.js';

const nameCollator = new Intl.Collator('en');

function calculateWeightRate({ weightEntries }: MemberActivity, today: LocalDate) {
  const values = pickShownValues(toHabitSourceEntries(weightEntries, getFitCalendar(today).dates));
  const weighIns = values.map(({ date, value }) => ({ date, weightKg: value }));
  return calculateWeeklyRatePercent(weighIns, today);
}

function summarizeMember(
  datedMember: DatedMember,
  activity: MemberActivity,
  { adherenceExceptions, waitingItems, coaches }: RosterActivity,
) {
  const { member, today } = datedMember;
  const { history, activationOffset } = toAdherenceInput(datedMember, activity, adherenceExceptions);
  const adherence = calculateAdherence(history, activationOffset);
  const { mealDaysLeft, programDaysLeft } = activity;
  const latestLog = activity.latestLog && describeLog(activity.latestLog);
  const { foodDayCount, proteinDayCount } = countFoodDays(activity);
  const waiting = summarizeWaitingItems(waitingItems, member.id);
  const hasIntake = member.intakeSubmittedAt !== null;
  const needs = listMemberNeeds({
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
    weeklyRatePercent: calculateWeightRate(activity, today),
    ...waiting,
  });
  return {
    id: member.id,
    displayName: member.displayName,
    status: member.status,
    suspension: member.suspension,
    coach: coaches.find(({ id }) => id === member.coachId) ?? null,
    hasIntake,
    today,
    needs,
    adherence,
    adherencePercent: member.status === 'active' ? adherence.percent : null,
    foodDayCount,
    proteinDayCount,
    latestLog,
    unreadMessageCount: waiting.unreadMessageCount,
    pendingReviewCount: waiting.pendingReviewCount,
    hasUpcomingMeals: mealDaysLeft !== null && mealDaysLeft >= 0,
    hasUpcomingProgram: programDaysLeft !== null && programDaysLeft >= 0,
  };
}

async function summarizeMembers(context: Context, members: Member[]) {
  const datedMembers = attachLocalDates(members, context.clock.now());
  const rosterActivity = await getRosterActivity(context, datedMembers);
  return datedMembers.flatMap((datedMember, index) => {
    const activity = rosterActivity.activities[index];
    return activity ? [summarizeMember(datedMember, activity, rosterActivity)] : [];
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
