import type { Context, TransactionContext } from '../../context.js';
import type { DateRange, LocalDate } from '../../domain/dates.js';
import { Problem } from '../../problems/index.js';
import type { Member } from '../members.js';
import { postPlanUpdate } from '../messages/sending.js';
import { notifyUsers } from '../notifications/notifications.js';
import { findGroceryImpact } from './draftedMeals.js';
import { type DraftChange, editDraft, listDraftChanges, presentDraft } from './mealDraftChanges.js';
import { editDraftOnce } from './mealDraftRequests.js';
import { deleteMealEntries, saveUpcomingMeals } from './mealEntries.js';
import { discardDraft } from './mealPlanDrafts.js';
import { createWeekRange } from './mealPlanWeek.js';
import { enqueueMealRefresh } from './mealRefresh.js';
import { findPlannedRange } from './plannedMeals.js';
import { countDiners } from '../../domain/nutrition/cookingPreferences.js';
import { getCookingPreferences } from './cookingPreferences.js';

/** What the caller has read of the draft that it publishes. */
export interface DraftApproval {
  version?: string | undefined;
  confirmedReplacementCount?: number | undefined;
}

/** Writes `changes` to the published plan, and returns the range of their dates. */
async function applyDraftChanges(
  transaction: TransactionContext,
  member: Member,
  changes: DraftChange[],
): Promise<DateRange> {
  const draft = presentDraft(changes);
  if (!draft) throw new Problem('meal_plan_unchanged', `member ${member.id} has no draft to publish`);
  const meals = changes.flatMap(({ meal }) => meal ?? []);
  const conflict = meals.find(({ isFlagged, isArchived }) => isFlagged || isArchived);
  if (conflict) {
    throw new Problem(
      'meal_plan_conflict',
      `recipe ${conflict.recipeId} for ${conflict.slot} on ${conflict.date} is archived or excluded`,
    );
  }

  await deleteMealEntries(
    transaction,
    member.id,
    changes.filter(({ meal }) => !meal),
  );
  const preferences = await getCookingPreferences(transaction, member.id);
  await saveUpcomingMeals(
    transaction,
    member,
    meals.map((meal) => ({
      ...meal,
      plannedKcal: meal.kcal,
      previousRecipeId: null,
      dinerCount: countDiners(meal.slot, preferences),
    })),
  );
  await enqueueMealRefresh(transaction, member.id);
  return { from: draft.from, to: draft.to };
}

/** The member can generate a grocery list after staff have read the draft, which leaves its version unchanged. */
async function assertReplacementsConfirmed(
  transaction: TransactionContext,
  member: Member,
  changes: DraftChange[],
  confirmedReplacementCount = 0,
): Promise<void> {
  const preferences = await getCookingPreferences(transaction, member.id);
  const impact = await findGroceryImpact(transaction, member, changes, preferences);
  if (impact && impact.replacedMealCount > confirmedReplacementCount) {
    throw new Problem(
      'meal_plan_replaces_groceries',
      `replacedMealCount ${impact.replacedMealCount} exceeds confirmedReplacementCount ${confirmedReplacementCount}`,
    );
  }
}

/** Publishes the draft's seven days from `from`, without a notification. The rest stays a draft. */
export function applyDraftWeek(
  context: Context,
  member: Member,
  from: LocalDate,
  { version, confirmedReplacementCount }: DraftApproval,
): Promise<void> {
  const range = createWeekRange(from);
  return editDraft(context, member, version, async (transaction) => {
    const changes = await listDraftChanges(transaction, member);
    const weekChanges = changes.filter(({ date }) => date >= range.from && date <= range.to);
    await assertReplacementsConfirmed(transaction, member, weekChanges, confirmedReplacementCount);
    await applyDraftChanges(transaction, member, weekChanges);
    await discardDraft(transaction, member.id, range);
  });
}

/** Publishes the whole draft, which must still be at `version`, and notifies `member` once. */
export function publishMealPlan(
  context: Context,
  staffId: string,
  member: Member,
  { version, confirmedReplacementCount }: DraftApproval,
): Promise<void> {
  return editDraftOnce(context, member, { action: 'publish', staffId, version }, async (transaction) => {
    const changes = await listDraftChanges(transaction, member);
    await assertReplacementsConfirmed(transaction, member, changes, confirmedReplacementCount);
    const range = await applyDraftChanges(transaction, member, changes);
    await discardDraft(transaction, member.id);
    await postPlanUpdate(transaction, staffId, member.id, { kind: 'meal_plan', ...range });
    const plannedRange = await findPlannedRange(transaction, member.id, range.from);
    await notifyUsers(transaction, [member.id], {
      category: 'plan',
      title: 'Meal plan updated',
      body: plannedRange ? 'Your coach has new meals ready for you.' : 'Your coach changed your meals.',
      target: { kind: 'meals', date: plannedRange?.from },
    });
  });
}
