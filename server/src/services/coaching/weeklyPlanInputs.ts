import { and, desc, eq, gt, gte, inArray, isNotNull, isNull, max, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import { selectJsonRows } from '../../db/jsonRows.js';
import { definePreparedQuery } from '../../db/queries.js';
import { checkIns, pregnancyReports } from '../../db/schema/coaching.js';
import { cookingPreferences, recipeRatings } from '../../db/schema/cooking.js';
import { painReports } from '../../db/schema/exercises.js';
import { macroTargets } from '../../db/schema/macroTargets.js';
import { intakes } from '../../db/schema/members.js';
import { mealPlanDrafts, mealPlanEntries, recipes } from '../../db/schema/nutrition.js';
import { programDays, programTemplates } from '../../db/schema/training.js';
import { automaticDrafts } from '../../db/schema/weeklyPlans.js';
import { addLocalDays, type LocalDate, toLocalDate } from '../../domain/dates.js';
import { DEFAULT_COOKING_PREFERENCES } from '../../domain/nutrition/cookingPreferences.js';
import { createGroceryKey } from '../../domain/nutrition/groceries.js';
import { attachLocalDates } from '../memberBatch.js';
import type { Member } from '../members.js';
import { pickEditableFields } from '../nutrition/recipeLibrary.js';
import { isOpenPainReport } from '../training/painReports.js';
import { calculateVersion } from '../versions.js';

const successors = alias(programTemplates, 'successors');

/** The date of the last published meal, for a query on `intakes`. */
export function selectLastMealDate(db: Database) {
  return sql<LocalDate | null>`${db
    .select({ date: max(mealPlanEntries.date) })
    .from(mealPlanEntries)
    .where(eq(mealPlanEntries.memberId, intakes.memberId))}`;
}

/** Lateral subqueries, each with at most one row for a row of `intakes`. */
function createSubqueries(db: Database) {
  const { kcal, proteinG, carbsG, fatG } = macroTargets;
  return {
    target: db
      .select({ kcal, proteinG, carbsG, fatG })
      .from(macroTargets)
      .where(eq(macroTargets.memberId, intakes.memberId))
      .orderBy(desc(macroTargets.effectiveFrom))
      .limit(1)
      .as('target'),
    waitingCheckIn: db
      .select({ id: checkIns.id })
      .from(checkIns)
      .where(and(eq(checkIns.memberId, intakes.memberId), isNull(checkIns.repliedAt)))
      .orderBy(checkIns.submittedAt)
      .limit(1)
      .as('waiting_check_in'),
    lastTemplateDay: db
      .select({ date: programDays.date, templateId: programDays.templateId })
      .from(programDays)
      .where(and(eq(programDays.memberId, intakes.memberId), isNotNull(programDays.templateId)))
      .orderBy(desc(programDays.date))
      .limit(1)
      .as('last_template_day'),
  };
}

const inputRowsQuery = definePreparedQuery('weeklyPlanInputs', (db) => {
  const { target, waitingCheckIn, lastTemplateDay } = createSubqueries(db);
  const { date, slot, recipeId, servings } = mealPlanDrafts;
  const isMemberDay = eq(programDays.memberId, intakes.memberId);
  return db
    .select({
      intake: intakes,
      preferences: cookingPreferences,
      automaticDraft: automaticDrafts,
      target: { kcal: target.kcal, proteinG: target.proteinG, carbsG: target.carbsG, fatG: target.fatG },
      lastMealDate: selectLastMealDate(db),
      draftRows: selectJsonRows({
        select: { date, slot, recipeId, servings },
        from: mealPlanDrafts,
        where: eq(mealPlanDrafts.memberId, intakes.memberId),
        orderBy: [date, slot],
      }),
      rejectedRatings: selectJsonRows({
        select: { recipeId: recipeRatings.recipeId },
        from: recipeRatings,
        where: and(eq(recipeRatings.memberId, intakes.memberId), eq(recipeRatings.rating, 'not_again')),
      }),
      pausedDays: selectJsonRows({
        select: { date: programDays.date },
        from: programDays,
        where: and(
          isMemberDay,
          programDays.isPaused,
          gte(programDays.date, sql.placeholder('earliestToday')),
        ),
      }),
      waitingCheckInId: waitingCheckIn.id,
      unreviewedPregnancyAt: pregnancyReports.reportedAt,
      openPainReportCount: db.$count(
        painReports,
        and(eq(painReports.memberId, intakes.memberId), isOpenPainReport),
      ),
      lastTemplateDate: lastTemplateDay.date,
      /** Days after `lastTemplateDate` that staff planned manually. */
      laterManualDayCount: db.$count(
        programDays,
        and(isMemberDay, programDays.isStaffEdited, gt(programDays.date, lastTemplateDay.date)),
      ),
      successor: { id: successors.id, title: successors.title },
    })
    .from(intakes)
    .leftJoin(cookingPreferences, eq(cookingPreferences.memberId, intakes.memberId))
    .leftJoin(automaticDrafts, eq(automaticDrafts.memberId, intakes.memberId))
    .leftJoin(
      pregnancyReports,
      and(eq(pregnancyReports.memberId, intakes.memberId), isNull(pregnancyReports.reviewedAt)),
    )
    .leftJoinLateral(target, sql`true`)
    .leftJoinLateral(waitingCheckIn, sql`true`)
    .leftJoinLateral(lastTemplateDay, sql`true`)
    .leftJoin(programTemplates, eq(programTemplates.id, lastTemplateDay.templateId))
    .leftJoin(successors, eq(successors.id, programTemplates.successorId))
    .where(sql`${intakes.memberId} = any(${sql.placeholder('memberIds')})`);
});

/** Derives each recipe's `version` and `groceryKeys` once, since members share recipes. */
async function loadRecipesById({ db }: Context, recipeIds: string[]) {
  const rows = await db
    .select()
    .from(recipes)
    .where(inArray(recipes.id, [...new Set(recipeIds)]));
  return new Map(
    rows.map((recipe) => {
      const version = calculateVersion({
        ...pickEditableFields(recipe),
        photoId: null,
        isArchived: recipe.isArchived,
      });
      return [recipe.id, { ...recipe, version, groceryKeys: recipe.ingredients.map(createGroceryKey) }];
    }),
  );
}

/** Everything that the weekly plans of `members` derive from, in 2 queries. Omits members without an intake. */
export async function listWeeklyPlanInputs(context: Context, members: Member[]) {
  const rows = await inputRowsQuery(context.db).execute({
    memberIds: members.map(({ id }) => id),
    // No time zone is more than a day behind UTC.
    earliestToday: addLocalDays(toLocalDate(context.clock.now(), 'UTC'), -1),
  });
  const rowsByMemberId = new Map(rows.map((row) => [row.intake.memberId, row]));
  const recipesById = await loadRecipesById(
    context,
    rows.flatMap(({ draftRows }) => draftRows.flatMap(({ recipeId }) => recipeId ?? [])),
  );
  return attachLocalDates(members, context.clock.now()).flatMap(({ member, today }) => {
    const row = rowsByMemberId.get(member.id);
    if (!row) return [];
    const draftedMeals = row.draftRows.flatMap(({ recipeId, servings, ...key }) => {
      const recipe = recipeId ? recipesById.get(recipeId) : undefined;
      return recipe && servings ? [{ ...key, recipe, servings }] : [];
    });
    const { householdSize, weeknightMinutes, shoppingWeekday, variety } =
      row.preferences ?? DEFAULT_COOKING_PREFERENCES;
    const preferences = { householdSize, weeknightMinutes, variety };
    return [{ ...row, member, today, draftedMeals, preferences, shoppingWeekday }];
  });
}

export type WeeklyPlanInputs = Awaited<ReturnType<typeof listWeeklyPlanInputs>>[number];
