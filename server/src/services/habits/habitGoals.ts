import { and, asc, eq, gte, inArray, sql } from 'drizzle-orm';
import type { Context, TransactionContext } from '../../context.js';
import { definePreparedQuery } from '../../db/queries.js';
import { habitGoals } from '../../db/schema/habits.js';
import { HABIT_KEYS, type HabitKey } from '../../domain/enums.js';
import { lockMember } from '../locks.js';
import { getMemberToday } from '../members.js';

const goalChangesQuery = definePreparedQuery('goalChanges', (db) =>
  db
    .select()
    .from(habitGoals)
    .where(eq(habitGoals.memberId, sql.placeholder('memberId')))
    .orderBy(asc(habitGoals.effectiveFrom)),
);

/** Oldest first. */
export function listGoalChanges({ db }: Context, memberId: string) {
  return goalChangesQuery(db).execute({ memberId });
}

/** Applies `goals` from the member's local date. Earlier dates keep their goals. */
export async function saveHabitGoals(
  transaction: TransactionContext,
  memberId: string,
  goals: Partial<Record<HabitKey, number>>,
): Promise<void> {
  const changes = HABIT_KEYS.flatMap((habitKey) => {
    const dailyGoal = goals[habitKey];
    return dailyGoal === undefined ? [] : [{ habitKey, dailyGoal }];
  });
  if (changes.length === 0) return;

  const { db } = transaction;
  const effectiveFrom = getMemberToday(transaction, await lockMember(transaction, memberId));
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
