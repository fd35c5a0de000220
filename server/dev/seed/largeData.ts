import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { and, between, eq, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../src/db/database.js';
import { cycleDays } from '../../src/db/schema/cycle.js';
import { exercises } from '../../src/db/schema/exercises.js';
import { habitEntries } from '../../src/db/schema/habits.js';
import { macroTargets } from '../../src/db/schema/macroTargets.js';
import { intakes, memberProfiles } from '../../src/db/schema/members.js';
import { savedReplies } from '../../src/db/schema/messages.js';
import { foodLogs, recipes } from '../../src/db/schema/nutrition.js';
import { ownFoods } from '../../src/db/schema/ownFoods.js';
import { bodyMeasurements } from '../../src/db/schema/progress.js';
import { contentItems, programDayItems, programDays, workoutLogs } from '../../src/db/schema/training.js';
import { addLocalDays, type LocalDate } from '../../src/domain/dates.js';
import { getMemberToday, type Member } from '../../src/services/members.js';
import { insertMember } from '../factories/accounts.js';
import { insertMacroTarget } from '../factories/coaching.js';
import type { DevContext } from '../fakeAdapters.js';
import { DEMO_HISTORY_DAYS } from './people.js';

const HISTORY_COPY_COUNT = Math.ceil((5 * 365) / DEMO_HISTORY_DAYS);
const LIBRARY_COPY_COUNT = 4;
const OWN_ITEM_COPY_COUNT = 15;
const ADDED_MEMBER_COUNT = 50;

/** Inserts `copyCount` copies of each of `rows`, with the fields that `listChanges` returns. */
async function insertCopies<Row extends object>(
  db: Database,
  table: PgTable,
  rows: Row[],
  copyCount: number,
  listChanges: (row: Row, copyNumber: number) => Partial<Row>,
): Promise<void> {
  if (rows.length === 0) return;
  for (let copyNumber = 1; copyNumber <= copyCount; copyNumber++) {
    await db.insert(table).values(rows.map((row) => ({ ...row, ...listChanges(row, copyNumber) })));
  }
}

/** Repeats the last `DEMO_HISTORY_DAYS` of `member` back over five years. */
async function extendHistory(context: DevContext, member: Member): Promise<void> {
  const { db } = context;
  const today = getMemberToday(context, member);
  const isInDemoHistory = (table: { memberId: PgColumn; date: PgColumn }) =>
    and(
      eq(table.memberId, member.id),
      between(table.date, addLocalDays(today, -DEMO_HISTORY_DAYS), addLocalDays(today, -1)),
    );
  const shiftDate = (date: LocalDate, copyNumber: number) =>
    addLocalDays(date, -copyNumber * DEMO_HISTORY_DAYS);

  for (const table of [habitEntries, bodyMeasurements, cycleDays, programDays, programDayItems]) {
    const rows = await db.select().from(table).where(isInDemoHistory(table));
    await insertCopies(db, table, rows, HISTORY_COPY_COUNT, ({ date }, copyNumber) => ({
      date: shiftDate(date, copyNumber),
    }));
  }
  const foodRows = await db.select().from(foodLogs).where(isInDemoHistory(foodLogs));
  await insertCopies(db, foodLogs, foodRows, HISTORY_COPY_COUNT, ({ date }, copyNumber) => ({
    id: randomUUID(),
    date: shiftDate(date, copyNumber),
  }));
  const workoutRows = await db.select().from(workoutLogs).where(isInDemoHistory(workoutLogs));
  await insertCopies(db, workoutLogs, workoutRows, HISTORY_COPY_COUNT, (log, copyNumber) => ({
    id: randomUUID(),
    date: shiftDate(log.date, copyNumber),
    completedAt: subDays(log.completedAt, copyNumber * DEMO_HISTORY_DAYS),
  }));
  const targetRows = await db
    .select()
    .from(macroTargets)
    .where(eq(macroTargets.memberId, member.id))
    .limit(1);
  await insertCopies(db, macroTargets, targetRows, HISTORY_COPY_COUNT, (_target, copyNumber) => ({
    id: randomUUID(),
    effectiveFrom: shiftDate(today, copyNumber + 2),
  }));

  const startedAt = subDays(context.clock.now(), (HISTORY_COPY_COUNT + 1) * DEMO_HISTORY_DAYS);
  await db.update(intakes).set({ submittedAt: startedAt }).where(eq(intakes.memberId, member.id));
  await db
    .update(memberProfiles)
    .set({ planConfirmedAt: startedAt })
    .where(eq(memberProfiles.userId, member.id));
}

async function extendLibraries(db: Database): Promise<void> {
  await insertCopies(db, recipes, await db.select().from(recipes), LIBRARY_COPY_COUNT, (row, copyNumber) => ({
    id: randomUUID(),
    title: `Version ${copyNumber} of ${row.title}`,
    starterTitle: null,
    photoId: null,
  }));
  const exerciseRows = await db.select().from(exercises);
  await insertCopies(db, exercises, exerciseRows, LIBRARY_COPY_COUNT, (row, copyNumber) => ({
    id: randomUUID(),
    name: `Version ${copyNumber} of ${row.name}`,
    demonstration: null,
    clipId: null,
  }));
  const contentRows = await db.select().from(contentItems);
  await insertCopies(db, contentItems, contentRows, LIBRARY_COPY_COUNT, (row, copyNumber) => ({
    id: randomUUID(),
    title: `${row.title} ${copyNumber + 1}`,
    videoId: null,
    coverId: null,
  }));
}

async function extendOwnItems(db: Database): Promise<void> {
  const foodRows = await db.select().from(ownFoods);
  await insertCopies(db, ownFoods, foodRows, OWN_ITEM_COPY_COUNT, (row, copyNumber) => ({
    id: randomUUID(),
    name: `${row.name} ${copyNumber + 1}`,
    barcode: null,
  }));
  const replyRows = await db.select().from(savedReplies);
  await insertCopies(db, savedReplies, replyRows, OWN_ITEM_COPY_COUNT, (row, copyNumber) => ({
    id: randomUUID(),
    title: `${row.title} ${copyNumber + 1}`,
  }));
}

/** Enlarges the demo for `npm run bench:screens`: the history of `member`, the libraries and the coach's roster. */
export async function seedLargeData(context: DevContext, member: Member): Promise<void> {
  await extendHistory(context, member);
  await extendLibraries(context.db);
  await extendOwnItems(context.db);
  for (let memberNumber = 1; memberNumber <= ADDED_MEMBER_COUNT; memberNumber++) {
    const { id } = await insertMember(context, {
      displayName: `Member ${memberNumber}`,
      coachId: member.coachId ?? undefined,
    });
    await insertMacroTarget(context, id);
  }
  await context.db.execute(sql`analyze`);
}
