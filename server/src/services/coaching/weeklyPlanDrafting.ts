import { and, eq, inArray } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { cookingPreferences } from '../../db/schema/cooking.js';
import { intakes } from '../../db/schema/members.js';
import { automaticDrafts } from '../../db/schema/weeklyPlans.js';
import { isNextWeekDue } from '../../domain/coaching/weeklyPlans.js';
import type { LocalDate } from '../../domain/dates.js';
import { Problem } from '../../problems/index.js';
import { canAccessMember } from '../access.js';
import { defineJob, enqueueJobs } from '../jobQueue.js';
import { lockMembers } from '../locks.js';
import { attachLocalDates } from '../memberBatch.js';
import { findAccount, type Member, processMemberPages, selectMemberStatus, type User } from '../members.js';
import { discardDraft } from '../nutrition/mealPlanDrafts.js';
import { draftMealPlanWeek } from '../nutrition/mealPlanGeneration.js';
import { listTimezonesInHours } from './localHours.js';
import { listWeeklyPlanInputs, selectLastMealDate } from './weeklyPlanInputs.js';
import { calculateInputVersions, deriveWeeklyPlan } from './weeklyPlans.js';

/** In the member's time zone. Two hours, since a clock change or a restart can skip one. */
const DRAFTING_HOURS = { first: 3, last: 4 };

/** Marks the member's draft as an automatic one from `startDate`, made from the current inputs. */
export async function recordAutomaticDraft(
  transaction: TransactionContext,
  member: Member,
  startDate: LocalDate,
) {
  const inputVersions = calculateInputVersions(
    getFirstRow(await listWeeklyPlanInputs(transaction, [member])),
  );
  const fields = { startDate, inputVersions, isEdited: false, draftedAt: transaction.clock.now() };
  await transaction.db
    .insert(automaticDrafts)
    .values({ ...fields, memberId: member.id })
    .onConflictDoUpdate({ target: automaticDrafts.memberId, set: fields });
}

/** Returns whether it drafted. Without `requester`, a week whose draft staff discarded stays empty. */
async function draftWeekIfNeeded(context: Context, memberId: string, requester?: User): Promise<boolean> {
  try {
    return await runInTransaction(context, async (transaction) => {
      await lockMembers(transaction, [memberId]);
      const member = (await findAccount(transaction, memberId))?.member;
      if (!member || (requester && !canAccessMember(requester, member))) return false;
      const [inputs] = await listWeeklyPlanInputs(transaction, [member]);
      const plan = inputs && deriveWeeklyPlan(inputs);
      if (!plan?.meals || !plan.isDraftNeeded) return false;
      const isDiscarded =
        inputs?.automaticDraft?.isEdited && inputs.automaticDraft.startDate === plan.meals.from;
      if (isDiscarded && !requester) return false;
      await discardDraft(transaction, memberId);
      await draftMealPlanWeek(transaction, member, plan.meals.from);
      await recordAutomaticDraft(transaction, member, plan.meals.from);
      return true;
    });
  } catch (error) {
    // The plan keeps its blocker, so staff see the member. A retry would fail the same way.
    if (error instanceof Problem && error.code === 'recipe_library_empty') return false;
    throw error;
  }
}

/** Drafts the missing and stale weeks of `memberIds`, one transaction each. */
export async function draftWeeklyPlans(context: Context, staff: User, memberIds: string[]) {
  const draftedMemberIds = [];
  for (const memberId of memberIds) {
    if (await draftWeekIfNeeded(context, memberId, staff)) draftedMemberIds.push(memberId);
  }
  return { draftedMemberIds };
}

export const draftWeeklyPlanJob = defineJob({
  name: 'draftWeeklyPlan',
  isLowPriority: true,
  async run(context, { memberId }: { memberId: string }) {
    await draftWeekIfNeeded(context, memberId);
  },
});

async function listDueMemberIds({ db, clock }: Context, members: Member[]): Promise<string[]> {
  const rows = await db
    .select({
      memberId: intakes.memberId,
      lastMealDate: selectLastMealDate(db),
      shoppingWeekday: cookingPreferences.shoppingWeekday,
    })
    .from(intakes)
    .leftJoin(cookingPreferences, eq(cookingPreferences.memberId, intakes.memberId))
    .where(
      inArray(
        intakes.memberId,
        members.map(({ id }) => id),
      ),
    );
  const rowsByMemberId = new Map(rows.map((row) => [row.memberId, row]));
  return attachLocalDates(members, clock.now()).flatMap(({ member, today }) => {
    const row = rowsByMemberId.get(member.id);
    return row && isNextWeekDue({ ...row, today }) ? [member.id] : [];
  });
}

async function queueDueDrafts(context: Context, members: Member[]): Promise<void> {
  const entries = (await listDueMemberIds(context, members)).map((memberId) => ({
    payload: { memberId },
    jobKey: `draftWeeklyPlan:${memberId}`,
  }));
  await enqueueJobs(context, draftWeeklyPlanJob, entries);
}

/** Queues a draft for each active member whose next week is due, at night in that member's time zone. */
export const queueWeeklyDraftsJob = defineJob({
  name: 'queueWeeklyDrafts',
  schedule: '10 * * * *',
  async run(context) {
    const now = context.clock.now();
    const timezones = await listTimezonesInHours(context, DRAFTING_HOURS);
    const isCandidate = and(inArray(users.timezone, timezones), eq(selectMemberStatus(now), 'active'));
    await processMemberPages(context, isCandidate, queueDueDrafts);
  },
});
