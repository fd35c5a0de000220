import { and, asc, eq, not } from 'drizzle-orm';
import type { Context } from '../context.js';
import {
  createPlaceholders,
  definePreparedQuery,
  getFirstRow,
  isInMemberRange,
  isNewerWrite,
  takeInsertedValues,
} from '../db/queries.js';
import { foodLogs } from '../db/schema/nutrition.js';
import type { DateRange } from '../domain/dates.js';
import { acceptLog } from './logs.js';
import type { Member } from './members.js';

type FoodLog = typeof foodLogs.$inferSelect;

const EDITABLE_COLUMNS = [
  'date',
  'name',
  'grams',
  'proteinG',
  'carbsG',
  'fatG',
  'isDeleted',
  'updatedAt',
] as const;

const upsertFoodLogQuery = definePreparedQuery('upsertFoodLog', (db) =>
  db
    .insert(foodLogs)
    .values(createPlaceholders(['memberId', 'id', ...EDITABLE_COLUMNS]))
    .onConflictDoUpdate({
      target: [foodLogs.memberId, foodLogs.id],
      set: takeInsertedValues(EDITABLE_COLUMNS),
      setWhere: isNewerWrite(foodLogs),
    })
    .returning(),
);

/** Returns the stored row, which is the existing one when that is newer than `log`. */
export async function saveFoodLog(
  context: Context,
  member: Member,
  log: Omit<FoodLog, 'memberId' | 'plannedSlot'>,
): Promise<FoodLog> {
  const { db } = context;
  const [savedLog] = await upsertFoodLogQuery(db).execute(acceptLog(context, member, log));
  return (
    savedLog ??
    getFirstRow(
      await db
        .select()
        .from(foodLogs)
        .where(and(eq(foodLogs.memberId, member.id), eq(foodLogs.id, log.id))),
    )
  );
}

const foodLogsQuery = definePreparedQuery('foodLogs', (db) =>
  db
    .select()
    .from(foodLogs)
    .where(and(isInMemberRange(foodLogs), not(foodLogs.isDeleted)))
    .orderBy(asc(foodLogs.updatedAt)),
);

export function listFoodLogs({ db }: Context, memberId: string, range: DateRange): Promise<FoodLog[]> {
  return foodLogsQuery(db).execute({ memberId, ...range });
}
