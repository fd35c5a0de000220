import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { type PgColumn, type PgTable, QueryBuilder } from 'drizzle-orm/pg-core';
import { users } from '../../db/schema/accounts.js';
import { auditEvents } from '../../db/schema/admin.js';
import {
  accessGaps,
  complimentaryGrants,
  subscriptionEvents,
  subscriptionPeriods,
  subscriptions,
} from '../../db/schema/billing.js';
import { checkIns, confirmedFoodDays, pregnancyReports } from '../../db/schema/coaching.js';
import {
  announcementRecipients,
  forumBlocks,
  forumLikes,
  forumPosts,
  forumReports,
  forumSuspensions,
} from '../../db/schema/community.js';
import { cycleDays, cycleLogs } from '../../db/schema/cycle.js';
import { exerciseAdjustments, exercises, painReports, trainingProfiles } from '../../db/schema/exercises.js';
import { cookingPreferences, mealAdjustments, recipeRatings } from '../../db/schema/cooking.js';
import {
  customHabits,
  habitEntries,
  habitGoals,
  healthConnections,
  reminders,
  removedWeighIns,
} from '../../db/schema/habits.js';
import { macroTargets } from '../../db/schema/macroTargets.js';
import { feedback, mediaFiles, mediaSubmissions } from '../../db/schema/media.js';
import { intakes, memberProfiles } from '../../db/schema/members.js';
import { messages } from '../../db/schema/messages.js';
import { notificationMutes, notifications } from '../../db/schema/notifications.js';
import {
  foodLogs,
  groceryChecks,
  groceryLists,
  manualGroceryItems,
  mealPlanEntries,
  recipes,
} from '../../db/schema/nutrition.js';
import { ownFoods } from '../../db/schema/ownFoods.js';
import { bodyMeasurements, weightGoals } from '../../db/schema/progress.js';
import { contentItems, programDayItems, programDays, workoutLogs } from '../../db/schema/training.js';
import { isLoggedCycleDay } from '../cycle/visibleCycle.js';

export interface ExportedTable {
  table: PgTable;
  /** Selects the rows that the user may see. */
  createCondition: (userId: string) => SQL | undefined;
  omittedColumns?: PgColumn[];
  /** Adds a `title` column from the row that `foreignKey` references. */
  titleSource?: {
    foreignKey: PgColumn;
    table: typeof recipes | typeof contentItems | typeof exercises | typeof customHabits;
  };
}

interface ExportOptions extends Pick<ExportedTable, 'omittedColumns' | 'titleSource'> {
  /** Leaves out the tombstones of rows that the user has deleted. */
  isDeletedColumn?: PgColumn;
}

/** Exports the rows whose `ownerColumn` is the user's id. */
function exportByOwner(
  ownerColumn: PgColumn,
  { isDeletedColumn, ...options }: ExportOptions = {},
): ExportedTable {
  return {
    ...options,
    table: ownerColumn.table,
    createCondition: (userId) => and(eq(ownerColumn, userId), isDeletedColumn && eq(isDeletedColumn, false)),
  };
}

const selectSubmissionIds = (userId: string) =>
  new QueryBuilder({ casing: 'snake_case' })
    .select({ id: mediaSubmissions.id })
    .from(mediaSubmissions)
    .where(eq(mediaSubmissions.memberId, userId));

/** Excludes a message image that was uploaded but never sent. */
export function isExportedMedia(userId: string): SQL | undefined {
  return and(eq(mediaFiles.memberId, userId), eq(mediaFiles.isAttached, true));
}

/** test/settings/accountData.test.ts fails when a table is neither listed here nor exempted there. */
export const EXPORTED_TABLES: ExportedTable[] = [
  exportByOwner(users.id, { omittedColumns: [users.passwordHash, users.maxClampedUpdatedAt] }),
  exportByOwner(memberProfiles.userId),
  exportByOwner(intakes.memberId),
  exportByOwner(notificationMutes.userId),
  exportByOwner(notifications.userId, { omittedColumns: [notifications.namedUserId] }),
  exportByOwner(auditEvents.subjectId),

  exportByOwner(subscriptions.userId, { omittedColumns: [subscriptions.purchaseToken] }),
  exportByOwner(subscriptionEvents.userId),
  exportByOwner(subscriptionPeriods.userId),
  exportByOwner(complimentaryGrants.userId),
  exportByOwner(accessGaps.memberId),

  exportByOwner(customHabits.memberId),
  exportByOwner(habitEntries.memberId, {
    omittedColumns: [habitEntries.tally],
    titleSource: { foreignKey: habitEntries.habitKey, table: customHabits },
  }),
  exportByOwner(removedWeighIns.memberId),
  exportByOwner(bodyMeasurements.memberId),
  exportByOwner(weightGoals.memberId),
  exportByOwner(habitGoals.memberId),
  exportByOwner(healthConnections.memberId),
  exportByOwner(reminders.memberId),

  exportByOwner(cycleLogs.memberId),
  { table: cycleDays, createCondition: (userId) => and(eq(cycleDays.memberId, userId), isLoggedCycleDay) },

  exportByOwner(checkIns.memberId),
  exportByOwner(confirmedFoodDays.memberId),
  exportByOwner(pregnancyReports.memberId),
  exportByOwner(macroTargets.memberId),
  exportByOwner(foodLogs.memberId, { isDeletedColumn: foodLogs.isDeleted }),
  exportByOwner(ownFoods.memberId, { isDeletedColumn: ownFoods.isDeleted }),
  exportByOwner(mealPlanEntries.memberId, {
    titleSource: { foreignKey: mealPlanEntries.recipeId, table: recipes },
  }),
  exportByOwner(mealAdjustments.memberId),
  exportByOwner(recipeRatings.memberId, {
    titleSource: { foreignKey: recipeRatings.recipeId, table: recipes },
  }),
  exportByOwner(cookingPreferences.memberId),
  exportByOwner(groceryLists.memberId),
  exportByOwner(groceryChecks.memberId),
  exportByOwner(manualGroceryItems.memberId, { isDeletedColumn: manualGroceryItems.isDeleted }),

  exportByOwner(trainingProfiles.memberId),
  exportByOwner(exerciseAdjustments.memberId, {
    titleSource: { foreignKey: exerciseAdjustments.exerciseId, table: exercises },
  }),
  exportByOwner(painReports.memberId, {
    isDeletedColumn: painReports.isDeleted,
    titleSource: { foreignKey: painReports.exerciseId, table: exercises },
  }),
  exportByOwner(programDays.memberId),
  exportByOwner(programDayItems.memberId, {
    titleSource: { foreignKey: programDayItems.contentId, table: contentItems },
  }),
  exportByOwner(workoutLogs.memberId, {
    isDeletedColumn: workoutLogs.isDeleted,
    omittedColumns: [workoutLogs.isMerged],
    titleSource: { foreignKey: workoutLogs.contentId, table: contentItems },
  }),

  exportByOwner(mediaSubmissions.memberId),
  { table: mediaFiles, createCondition: isExportedMedia, omittedColumns: [mediaFiles.storageKey] },
  {
    table: feedback,
    createCondition: (userId) => inArray(feedback.submissionId, selectSubmissionIds(userId)),
  },

  exportByOwner(messages.memberId),
  exportByOwner(forumPosts.authorId),
  exportByOwner(announcementRecipients.memberId),
  exportByOwner(forumLikes.userId),
  exportByOwner(forumReports.reporterId, {
    omittedColumns: [forumReports.reportedBody, forumReports.reportedAuthorId],
  }),
  exportByOwner(forumBlocks.blockerId),
  exportByOwner(forumSuspensions.memberId),
];
