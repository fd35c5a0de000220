import { and, eq } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { customHabits } from '../../db/schema/habits.js';
import {
  type CustomHabitFields,
  MAX_ACTIVE_CUSTOM_HABITS,
  MAX_CUSTOM_HABITS,
  normalizeHabitFields,
} from '../../domain/habits/customHabits.js';
import { Problem } from '../../problems/index.js';
import { announceMemberChange } from '../dataChanges.js';
import { lockMember } from '../locks.js';
import type { User } from '../members.js';
import { notifyUsers } from '../notifications/notifications.js';
import { assertNoEditConflict, calculateVersion } from '../versions.js';
import { type CustomHabit, getHabitDefinitions, saveGoalChanges } from './habitGoals.js';

/** Finds stopped habits too. */
export async function getCustomHabit({ db }: Context, memberId: string, id: string) {
  const [habit] = await db
    .select()
    .from(customHabits)
    .where(and(eq(customHabits.id, id), eq(customHabits.memberId, memberId)));
  if (!habit) throw new Problem('not_found', `member ${memberId} has no custom habit ${id}`);
  return habit;
}

function assertHabitLimits(otherHabits: CustomHabit[], { isStopped }: CustomHabitFields): void {
  if (otherHabits.length >= MAX_CUSTOM_HABITS) {
    throw new Problem('limit_reached', `custom habits exceed MAX_CUSTOM_HABITS ${MAX_CUSTOM_HABITS}`);
  }
  const activeCount = otherHabits.filter((habit) => !habit.isStopped).length;
  if (!isStopped && activeCount >= MAX_ACTIVE_CUSTOM_HABITS) {
    throw new Problem(
      'habit_limit_reached',
      `active custom habits exceed MAX_ACTIVE_CUSTOM_HABITS ${MAX_ACTIVE_CUSTOM_HABITS}`,
    );
  }
}

/** The text omits the habit's title, because it can appear on a lock screen. */
function notifyMember(
  transaction: TransactionContext,
  staff: User,
  memberId: string,
  habitKey: string,
  isNew: boolean,
): Promise<void> {
  return notifyUsers(transaction, [memberId], {
    category: 'plan',
    title: isNew ? 'You have a new habit' : 'One of your habits changed',
    body: `${staff.displayName} ${isNew ? 'added' : 'updated'} it, starting today.`,
    namedUserId: staff.id,
    target: { kind: 'habit', habitKey },
  });
}

/** A changed goal, weekdays or `isStopped` applies from the member's today. A change by staff notifies the member. */
export function saveCustomHabit(
  context: Context,
  actor: User,
  memberId: string,
  { id, version, ...input }: CustomHabitFields & { id: string; version?: string },
): Promise<CustomHabit> {
  return runInTransaction(context, async (transaction) => {
    const member = await lockMember(transaction, memberId);
    const { customHabits: habits } = await getHabitDefinitions(transaction, memberId);
    const stored = habits.find((habit) => habit.id === id);
    const submitted = normalizeHabitFields(input);
    assertNoEditConflict({ version, stored: stored && normalizeHabitFields(stored), submitted });
    if (stored?.version === calculateVersion(submitted)) return stored;

    const { title, kind, unit, ...schedule } = submitted;
    if (stored && stored.kind !== kind) {
      throw new Problem('invalid_request', `kind is ${kind}, expected the stored kind ${stored.kind}`);
    }
    assertHabitLimits(
      habits.filter((habit) => habit !== stored),
      submitted,
    );

    const isStaff = actor.id !== memberId;
    const [row] = await transaction.db
      .insert(customHabits)
      .values({ id, memberId, title, kind, unit, isAssigned: isStaff, createdAt: context.clock.now() })
      .onConflictDoUpdate({
        target: customHabits.id,
        set: { title, unit },
        setWhere: eq(customHabits.memberId, memberId),
      })
      .returning();
    if (!row) throw new Problem('not_found', `custom habit ${id} has another memberId`);
    await saveGoalChanges(transaction, member, [{ habitKey: id, ...schedule }]);

    if (isStaff) await notifyMember(transaction, actor, memberId, id, !stored);
    await announceMemberChange(transaction, 'habits', member);
    const { customHabits: savedHabits } = await getHabitDefinitions(transaction, memberId);
    return getFirstRow(savedHabits.filter((habit) => habit.id === id));
  });
}
