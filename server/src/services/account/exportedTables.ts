import { eq, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { users } from '../../db/schema/accounts.js';
import { auditEvents } from '../../db/schema/admin.js';
import {
  announcedStates,
  complimentaryGrants,
  subscriptionEvents,
  subscriptions,
} from '../../db/schema/billing.js';
import { checkInReminders, checkIns, confirmedFoodDays } from '../../db/schema/coaching.js';
import { habitEntries, habitGoals } from '../../db/schema/habits.js';
import { macroTargets } from '../../db/schema/macroTargets.js';
import { intakes, memberProfiles } from '../../db/schema/members.js';
import { notifications } from '../../db/schema/notifications.js';
import { foodLogs, mealPlanEntries } from '../../db/schema/nutrition.js';
import { programDayItems, programDays, workoutLogs } from '../../db/schema/training.js';

export interface ExportedTable {
  table: PgTable;
  /** Selects the rows that the user may see. */
  createCondition: (userId: string) => SQL | undefined;
  omittedColumns?: PgColumn[];
}

/** Exports the rows whose `ownerColumn` is the user's id. */
function exportByOwner(ownerColumn: PgColumn, omittedColumns?: PgColumn[]): ExportedTable {
  return { table: ownerColumn.table, createCondition: (userId) => eq(ownerColumn, userId), omittedColumns };
}

/** test/account/accountData.test.ts fails when a table is neither listed here nor exempted there. */
export const EXPORTED_TABLES: ExportedTable[] = [
  exportByOwner(users.id, [users.passwordHash]),
  exportByOwner(memberProfiles.userId),
  exportByOwner(intakes.memberId),
  exportByOwner(notifications.userId),
  exportByOwner(subscriptions.userId, [subscriptions.purchaseToken]),
  exportByOwner(subscriptionEvents.userId),
  exportByOwner(complimentaryGrants.userId),
  exportByOwner(announcedStates.userId),
  exportByOwner(auditEvents.subjectId),
  exportByOwner(macroTargets.memberId),
  exportByOwner(checkIns.memberId),
  exportByOwner(confirmedFoodDays.memberId),
  exportByOwner(checkInReminders.memberId),
  exportByOwner(habitEntries.memberId),
  exportByOwner(habitGoals.memberId),
  exportByOwner(foodLogs.memberId),
  exportByOwner(mealPlanEntries.memberId),
  exportByOwner(programDays.memberId),
  exportByOwner(programDayItems.memberId),
  exportByOwner(workoutLogs.memberId),
];
