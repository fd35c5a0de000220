import { daysInWeek } from 'date-fns/constants';
import { and, asc, eq, exists, gte, or, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { memberProfiles } from '../../db/schema/members.js';
import { automaticDrafts } from '../../db/schema/weeklyPlans.js';
import {
  type DraftInputVersions,
  getNextWeekStart,
  getShoppingDate,
  getSuccessorStart,
  isAwayWeek,
  isNextWeekDue,
  isProgramEnding,
  isResolvedByDrafting,
  listChangedInputs,
  listOffTargetBlockers,
  type PlanBlocker,
} from '../../domain/coaching/weeklyPlans.js';
import { addLocalDays, type DateRange, findDateRange, toLocalDate } from '../../domain/dates.js';
import { isPossiblyPregnant } from '../../domain/lifeStage.js';
import { scaleMacros } from '../../domain/nutrition/portions.js';
import { canAccessMember, isLeadOrAdmin } from '../access.js';
import { personColumns, selectMemberStatus, toMember, type User } from '../members.js';
import { createWeekRange } from '../nutrition/mealPlanWeek.js';
import { calculateVersion } from '../versions.js';
import { selectCoachedMemberRows } from './coachedMembers.js';
import { listWeeklyPlanInputs, type WeeklyPlanInputs } from './weeklyPlanInputs.js';

const PICTURE_COUNT = 2;
const nameCollator = new Intl.Collator('en');

export function calculateInputVersions(inputs: WeeklyPlanInputs): DraftInputVersions {
  const { intake, target, preferences, draftedMeals, rejectedRatings } = inputs;
  const rejectedIds = new Set(rejectedRatings.map(({ recipeId }) => recipeId));
  return {
    lifeStage: calculateVersion([intake.lifeStage]),
    intake: calculateVersion([intake.goal, intake.exclusions, intake.dislikedIngredients]),
    target: calculateVersion([target]),
    cookingPreferences: calculateVersion(preferences),
    recipes: calculateVersion(draftedMeals.map(({ recipe }) => [recipe.version, rejectedIds.has(recipe.id)])),
  };
}

function listMealBlockers(inputs: WeeklyPlanInputs, week: DateRange, hasDraft: boolean): PlanBlocker[] {
  const { automaticDraft, target, today } = inputs;
  if (!target) return [{ reason: 'no_target' }];
  if (!hasDraft) return [{ reason: 'not_drafted' }];
  if (!automaticDraft || automaticDraft.isEdited) return [{ reason: 'edited' }];
  if (automaticDraft.startDate < today) return [{ reason: 'start_passed' }];
  const changedInputs = listChangedInputs(automaticDraft.inputVersions, calculateInputVersions(inputs));
  if (changedInputs.length > 0) return changedInputs;
  const meals = inputs.draftedMeals.map(({ date, recipe, servings }) => ({
    date,
    ...scaleMacros(recipe, servings),
  }));
  return listOffTargetBlockers(week, meals, target);
}

/** Null unless the next week is due or already has an automatic draft. */
function deriveMeals(inputs: WeeklyPlanInputs) {
  const { member, automaticDraft, draftRows, lastMealDate, today } = inputs;
  const hasDraft = draftRows.some(({ date }) => date >= today);
  const isPending =
    hasDraft && automaticDraft !== null && (!lastMealDate || automaticDraft.startDate > lastMealDate);
  if (!isPending && !(member.status === 'active' && isNextWeekDue(inputs))) return null;

  const isCurrent = isPending && automaticDraft.startDate >= today;
  const week = createWeekRange(isCurrent ? automaticDraft.startDate : getNextWeekStart(inputs));
  const meals = inputs.draftedMeals.filter(({ date }) => date >= week.from && date <= week.to);
  const recipes = [...new Set(meals.map(({ recipe }) => recipe))];
  const dinnerPictureIds = meals.flatMap(({ slot, recipe }) => (slot === 'dinner' && recipe.pictureId) || []);
  return {
    ...week,
    shoppingDate: getShoppingDate(week.from, inputs.shoppingWeekday),
    recipeCount: recipes.length,
    groceryItemCount: new Set(recipes.flatMap(({ groceryKeys }) => groceryKeys)).size,
    pictureIds: [...new Set(dinnerPictureIds)].slice(0, PICTURE_COUNT),
    blockers: listMealBlockers(inputs, week, hasDraft),
  };
}

function listProgramBlockers({ successor, openPainReportCount, intake }: WeeklyPlanInputs): PlanBlocker[] {
  if (!successor) return [{ reason: 'no_successor' }];
  if (openPainReportCount > 0) return [{ reason: 'pain_report' }];
  return isPossiblyPregnant(intake.lifeStage) ? [{ reason: 'program_in_pregnancy' }] : [];
}

/** Null unless a template's days are ending and staff have planned nothing after them. */
function deriveProgram(inputs: WeeklyPlanInputs) {
  const { member, lastTemplateDate: lastDate, laterManualDayCount, successor, today } = inputs;
  if (member.status !== 'active' || laterManualDayCount > 0) return null;
  if (!lastDate || !isProgramEnding(lastDate, today)) return null;
  const startDate = getSuccessorStart(lastDate, today);
  return {
    lastDate,
    firstWeek: createWeekRange(startDate),
    successor: successor && { ...successor, startDate },
    blockers: listProgramBlockers(inputs),
  };
}

function listMemberBlockers(inputs: WeeklyPlanInputs, pausedDayCount: number): PlanBlocker[] {
  const blockers: PlanBlocker[] = [];
  if (inputs.unreviewedPregnancyAt) blockers.push({ reason: 'pregnancy_review' });
  if (inputs.waitingCheckInId)
    blockers.push({ reason: 'check_in_waiting', checkInId: inputs.waitingCheckInId });
  if (pausedDayCount > 0) blockers.push({ reason: 'partly_paused', dayCount: pausedDayCount });
  return blockers;
}

/** What is due for one member, and whether it can be published as it is. Null when nothing is due. */
export function deriveWeeklyPlan(inputs: WeeklyPlanInputs) {
  const { member, today } = inputs;
  const meals = deriveMeals(inputs);
  const program = deriveProgram(inputs);
  const week = meals ?? program?.firstWeek;
  if (!week) return null;

  const pausedDates = inputs.pausedDays
    .map(({ date }) => date)
    .filter((date) => date >= week.from && date <= week.to);
  const plan = {
    member,
    today,
    meals,
    program,
    pausedRange: pausedDates.length > 0 ? findDateRange(pausedDates) : null,
    version: calculateVersion([meals && inputs.draftRows, program?.successor ?? null]),
    blockers: [] as PlanBlocker[],
    isDraftNeeded: false,
  };
  if (member.status !== 'active') return { ...plan, status: 'lapsed' as const };
  if (isAwayWeek(pausedDates.length)) return { ...plan, status: 'paused' as const };
  const blockers = [
    ...listMemberBlockers(inputs, pausedDates.length),
    ...(meals?.blockers ?? []),
    ...(program?.blockers ?? []),
  ];
  const status = blockers.length > 0 ? ('blocked' as const) : ('ready' as const);
  return { ...plan, status, blockers, isDraftNeeded: blockers.some(isResolvedByDrafting) };
}

export type WeeklyPlan = NonNullable<ReturnType<typeof deriveWeeklyPlan>>;

const plannableMembersQuery = definePreparedQuery('plannableMembers', (db) => {
  const status = selectMemberStatus(sql.placeholder('now'));
  const recentDraft = db
    .select()
    .from(automaticDrafts)
    .where(
      and(
        eq(automaticDrafts.memberId, users.id),
        gte(automaticDrafts.startDate, sql.placeholder('earliestStartDate')),
      ),
    );
  return selectCoachedMemberRows(
    db,
    or(eq(status, 'active'), and(eq(status, 'lapsed'), exists(recentDraft))),
  );
});

/** The active members of `coachId`, and the lapsed ones who may still have an automatic draft. */
async function listPlannableMembers({ db, clock }: Context, coachId: string) {
  const now = clock.now();
  const earliestStartDate = addLocalDays(toLocalDate(now, 'UTC'), -daysInWeek);
  const rows = await plannableMembersQuery(db).execute({ coachId, now, earliestStartDate });
  return rows.map((row) => toMember(row, now));
}

function listCoachesWithMembers({ db }: Context) {
  return db
    .select(personColumns)
    .from(users)
    .where(exists(db.select().from(memberProfiles).where(eq(memberProfiles.coachId, users.id))))
    .orderBy(asc(users.displayName), asc(users.id));
}

/**
 * The plans of one coach's own and covered members, by name. `requestedCoachId` defaults to `staff`, or for a
 * lead without members to the first coach.
 */
export async function listWeeklyPlans(context: Context, staff: User, requestedCoachId?: string) {
  const coaches = isLeadOrAdmin(staff) ? await listCoachesWithMembers(context) : [];
  const coachId = requestedCoachId ?? (coaches.find(({ id }) => id === staff.id) ?? coaches[0] ?? staff).id;
  const members = (await listPlannableMembers(context, coachId)).filter((member) =>
    canAccessMember(staff, member),
  );
  const plans = (await listWeeklyPlanInputs(context, members))
    .flatMap((inputs) => deriveWeeklyPlan(inputs) ?? [])
    .sort((first, second) => nameCollator.compare(first.member.displayName, second.member.displayName));
  const activeCount = members.filter(({ status }) => status === 'active').length;
  const dueCount = plans.filter(({ status }) => status !== 'lapsed').length;
  return { coachId, coaches, plans, plannedAheadCount: activeCount - dueCount };
}
