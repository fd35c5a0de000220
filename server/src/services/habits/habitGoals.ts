import { and, eq, getTableColumns, gte, inArray, sql } from 'drizzle-orm';
import type { Context, TransactionContext } from '../../context.js';
import { defineJsonQuery, type JsonResult, selectJsonObject, selectJsonRows } from '../../db/jsonRows.js';
import { getFirstRow } from '../../db/queries.js';
import { customHabits, habitGoals } from '../../db/schema/habits.js';
import { HABIT_KEYS, type HabitKey } from '../../domain/enums.js';
import {
  type CustomHabitFields,
  type HabitSchedule,
  normalizeHabitFields,
} from '../../domain/habits/customHabits.js';
import { isBuiltInHabitKey } from '../../domain/habits/habits.js';
import { lockMember } from '../locks.js';
import { getMemberToday, type Member } from '../members.js';
import { calculateVersion } from '../versions.js';

/** The schedule fields are those of the last of `schedules`, which is oldest first. */
export interface CustomHabit extends CustomHabitFields {
  id: string;
  isAssigned: boolean;
  schedules: HabitSchedule[];
  version: string;
}

const goalChangesField = selectJsonRows({
  select: {
    habitKey: habitGoals.habitKey,
    dailyGoal: habitGoals.dailyGoal,
    weekdays: habitGoals.weekdays,
    isStopped: habitGoals.isStopped,
    effectiveFrom: habitGoals.effectiveFrom,
  },
  from: habitGoals,
  where: eq(habitGoals.memberId, sql.placeholder('memberId')),
  orderBy: [habitGoals.effectiveFrom, habitGoals.habitKey],
});

const customHabitsField = selectJsonRows({
  select: getTableColumns(customHabits),
  from: customHabits,
  where: eq(customHabits.memberId, sql.placeholder('memberId')),
  orderBy: [customHabits.createdAt, customHabits.id],
});

export const habitDefinitionsField = selectJsonObject({
  changes: goalChangesField,
  habits: customHabitsField,
});

const queryHabitDefinitions = defineJsonQuery('habitDefinitions', habitDefinitionsField);

/** The goal changes of the built-in habits, and the custom habits. Both are oldest first. */
export function toHabitDefinitions({ changes, habits }: JsonResult<typeof habitDefinitionsField>) {
  return {
    goalChanges: changes.filter(({ habitKey }) => isBuiltInHabitKey(habitKey)),
    customHabits: habits.map((habit): CustomHabit => {
      const schedules = changes.filter(({ habitKey }) => habitKey === habit.id);
      const fields = normalizeHabitFields({ ...habit, ...getFirstRow(schedules.slice(-1)) });
      return { ...habit, ...fields, schedules, version: calculateVersion(fields) };
    }),
  };
}

export async function getHabitDefinitions({ db }: Context, memberId: string) {
  return toHabitDefinitions(await queryHabitDefinitions(db, { memberId }));
}

/** Applies `changes` from the local date of `member`, whom the caller has locked. Earlier dates keep their goals. */
export async function saveGoalChanges(
  transaction: TransactionContext,
  member: Member,
  changes: Omit<typeof habitGoals.$inferInsert, 'memberId' | 'effectiveFrom'>[],
): Promise<void> {
  const { db } = transaction;
  const memberId = member.id;
  const effectiveFrom = getMemberToday(transaction, member);
  const habitKeys = changes.map(({ habitKey }) => habitKey);
  // A later `effectiveFrom` exists when the member's time zone has moved west since the previous change.
  await db
    .delete(habitGoals)
    .where(
      and(
        eq(habitGoals.memberId, memberId),
        inArray(habitGoals.habitKey, habitKeys),
        gte(habitGoals.effectiveFrom, effectiveFrom),
      ),
    );
  await db.insert(habitGoals).values(changes.map((change) => ({ ...change, memberId, effectiveFrom })));
}

export async function saveBuiltInGoals(
  transaction: TransactionContext,
  memberId: string,
  goals: Partial<Record<HabitKey, number>>,
): Promise<void> {
  const changes = HABIT_KEYS.flatMap((habitKey) => {
    const dailyGoal = goals[habitKey];
    return dailyGoal === undefined ? [] : [{ habitKey, dailyGoal }];
  });
  if (changes.length > 0)
    await saveGoalChanges(transaction, await lockMember(transaction, memberId), changes);
}
