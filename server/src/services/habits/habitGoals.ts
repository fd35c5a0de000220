import { and, asc, eq, gte, inArray, sql } from 'drizzle-orm';
import type { Context, TransactionContext } from '../../context.js';
import { definePreparedQuery } from '../../db/queries.js';
import { customHabits, habitGoals } from '../../db/schema/habits.js';
import { HABIT_KEYS, type HabitKey } from '../../domain/enums.js';
import {
  type CustomHabitFields,
  type HabitSchedule,
  normalizeHabitFields,
} from '../../domain/habits/customHabits.js';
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

const goalChangesQuery = definePreparedQuery('goalChanges', (db) =>
  db
    .select({ change: habitGoals, habit: customHabits })
    .from(habitGoals)
    .leftJoin(customHabits, eq(customHabits.id, habitGoals.habitKey))
    .where(eq(habitGoals.memberId, sql.placeholder('memberId')))
    .orderBy(asc(customHabits.createdAt), asc(customHabits.id), asc(habitGoals.effectiveFrom)),
);

/** The goal changes of the built-in habits, and the custom habits, in one statement. Both are oldest first. */
export async function getHabitDefinitions({ db }: Context, memberId: string) {
  const rows = await goalChangesQuery(db).execute({ memberId });
  const habitsById = new Map<string, CustomHabit>();
  for (const { change, habit } of rows) {
    if (!habit) continue;
    const fields = normalizeHabitFields({ ...habit, ...change });
    const schedules = [...(habitsById.get(habit.id)?.schedules ?? []), change];
    habitsById.set(habit.id, { ...habit, ...fields, schedules, version: calculateVersion(fields) });
  }
  return {
    goalChanges: rows.filter(({ habit }) => !habit).map(({ change }) => change),
    customHabits: [...habitsById.values()],
  };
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
