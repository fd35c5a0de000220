import { and, between, type Column, desc, gte, lte, max, not, type SQL, sql, type Table } from 'drizzle-orm';
import type { Context } from '../../context.js';
import {
  defineJsonQuery,
  type JsonResult,
  selectJsonColumns,
  selectJsonObject,
  selectJsonRows,
} from '../../db/jsonRows.js';
import { users } from '../../db/schema/accounts.js';
import { macroTargets } from '../../db/schema/macroTargets.js';
import { foodLogs, mealPlanEntries } from '../../db/schema/nutrition.js';
import { programDays } from '../../db/schema/training.js';
import { FOOD_DAY_COUNT } from '../../domain/coaching/foodDays.js';
import { FIT_DAY_COUNT } from '../../domain/habits/weightTrend.js';
import { selectRecentHabitEntries } from '../habits/habitValues.js';
import {
  addDaysToBatchToday,
  type DatedMember,
  isInRecentDays,
  isOfBatchMember,
  memberBatch,
  selectNewestInTwoRanges,
  toBatchParameters,
  toDayOffset,
} from '../memberBatch.js';
import { personColumns } from '../members.js';
import { adherenceExceptionsField, adherenceFields } from '../training/adherence.js';
import { latestLogField } from './latestLog.js';
import { waitingItemsField } from './waitingItems.js';

/** Days from the batch member's today to the last date in `table`; null without a row. */
function selectDaysLeft(table: Table & Record<'memberId' | 'date', Column>, condition?: SQL) {
  return selectNewestInTwoRanges(
    (firstDate) => sql<number | null>`(select ${table.date} - ${memberBatch.today} from ${table}
      where ${and(isOfBatchMember(table), gte(table.date, firstDate), condition)}
      order by ${desc(table.date)} limit 1)`,
  );
}

const firstFoodDate = addDaysToBatchToday(1 - FOOD_DAY_COUNT);
/** The start of the target that applied on `firstFoodDate`, or that date if none did. */
const firstTargetDate = sql`(select coalesce(${max(macroTargets.effectiveFrom)}, ${firstFoodDate}) from ${macroTargets}
  where ${and(isOfBatchMember(macroTargets), lte(macroTargets.effectiveFrom, firstFoodDate))})`;

/** The fields of a `memberBatch` query that hold `FoodDayRecords`. */
const foodDayFields = {
  foodDays: selectJsonColumns({
    select: { dayOffsets: toDayOffset(foodLogs.date), proteinG: sql<number>`sum(${foodLogs.proteinG})` },
    from: foodLogs,
    where: and(isInRecentDays(foodLogs, FOOD_DAY_COUNT), not(foodLogs.isDeleted)),
    groupBy: foodLogs.date,
  }),
  proteinTargets: selectJsonRows({
    select: { startOffset: toDayOffset(macroTargets.effectiveFrom), proteinG: macroTargets.proteinG },
    from: macroTargets,
    where: and(
      isOfBatchMember(macroTargets),
      between(macroTargets.effectiveFrom, firstTargetDate, memberBatch.today),
    ),
    orderBy: [desc(macroTargets.effectiveFrom)],
  }),
};

const activitiesField = selectJsonRows({
  select: {
    ...adherenceFields,
    ...foodDayFields,
    latestLog: latestLogField,
    weightEntries: selectRecentHabitEntries('weight_kg', FIT_DAY_COUNT),
    mealDaysLeft: selectDaysLeft(mealPlanEntries),
    programDaysLeft: selectDaysLeft(programDays, sql`${programDays.isPlanned}`),
  },
  from: memberBatch.table,
  orderBy: [memberBatch.rowIndex],
});

export type MemberActivity = JsonResult<typeof activitiesField>[number];

const queryRosterActivity = defineJsonQuery(
  'rosterActivity',
  selectJsonObject({
    activities: activitiesField,
    adherenceExceptions: adherenceExceptionsField,
    waitingItems: waitingItemsField,
    coaches: selectJsonRows({
      select: personColumns,
      from: users,
      where: sql`${users.id} = any(${sql.placeholder('coachIds')}::uuid[])`,
    }),
  }),
);

/** One query. `activities` has the order of `datedMembers`. */
export function getRosterActivity({ db }: Context, datedMembers: DatedMember[]) {
  const coachIds = [...new Set(datedMembers.map(({ member }) => member.coachId))];
  return queryRosterActivity(db, { ...toBatchParameters(datedMembers), coachIds });
}

export type RosterActivity = Awaited<ReturnType<typeof getRosterActivity>>;
