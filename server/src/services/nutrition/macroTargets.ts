import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';
import type { Context, TransactionContext } from '../../context.js';
import { definePreparedQuery, getFirstRow } from '../../db/queries.js';
import { macroTargets } from '../../db/schema/macroTargets.js';
import { countDaysBetween, type DateRange, type LocalDate } from '../../domain/dates.js';
import { toTargetValues } from '../../domain/nutrition/macroTargets.js';
import { getMemberToday, type Member } from '../members.js';
import { calculateVersion } from '../versions.js';

type MacroTargetRow = typeof macroTargets.$inferSelect;
export type MacroTarget = MacroTargetRow & { version: string };

function toMacroTarget(row: MacroTargetRow): MacroTarget {
  return { ...row, version: calculateVersion(toTargetValues(row)) };
}

const macroTargetsQuery = definePreparedQuery('macroTargets', (db) =>
  db
    .select()
    .from(macroTargets)
    .where(eq(macroTargets.memberId, sql.placeholder('memberId')))
    .orderBy(desc(macroTargets.effectiveFrom)),
);

/** Newest first. */
export async function listMacroTargets({ db }: Context, memberId: string): Promise<MacroTarget[]> {
  return (await macroTargetsQuery(db).execute({ memberId })).map(toMacroTarget);
}

const rangeTargetsQuery = definePreparedQuery('rangeMacroTargets', (db) =>
  db
    .select()
    .from(macroTargets)
    .where(
      and(
        eq(macroTargets.memberId, sql.placeholder('memberId')),
        lte(macroTargets.effectiveFrom, sql.placeholder('to')),
      ),
    )
    .orderBy(desc(macroTargets.effectiveFrom))
    .limit(sql.placeholder('dayCount')),
);

/** Newest first, and at least every target that applies in `range`: a date has at most one. */
export async function listTargetsForRange(
  { db }: Context,
  memberId: string,
  { from, to }: DateRange,
): Promise<MacroTarget[]> {
  const dayCount = countDaysBetween(from, to) + 1;
  return (await rangeTargetsQuery(db).execute({ memberId, to, dayCount })).map(toMacroTarget);
}

export function findTargetForDate(targetsNewestFirst: MacroTarget[], date: LocalDate): MacroTarget | null {
  return targetsNewestFirst.find(({ effectiveFrom }) => effectiveFrom <= date) ?? null;
}

export async function findCurrentTarget(context: Context, member: Member): Promise<MacroTarget | null> {
  const today = getMemberToday(context, member);
  return findTargetForDate(await listTargetsForRange(context, member.id, { from: today, to: today }), today);
}

/** Stores a target that applies from the member's today on, replacing one set earlier today. */
export async function storeMacroTarget(
  transaction: TransactionContext,
  member: Member,
  fields: Omit<MacroTargetRow, 'id' | 'memberId' | 'effectiveFrom'>,
): Promise<MacroTarget> {
  const { db } = transaction;
  const effectiveFrom = getMemberToday(transaction, member);
  // After a move to an earlier time zone, a target dated tomorrow would otherwise override this one.
  await db
    .delete(macroTargets)
    .where(and(eq(macroTargets.memberId, member.id), gt(macroTargets.effectiveFrom, effectiveFrom)));
  const rows = await db
    .insert(macroTargets)
    .values({ ...fields, memberId: member.id, effectiveFrom })
    .onConflictDoUpdate({ target: [macroTargets.memberId, macroTargets.effectiveFrom], set: fields })
    .returning();
  return toMacroTarget(getFirstRow(rows));
}
