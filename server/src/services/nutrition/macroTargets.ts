import { and, between, desc, eq, getTableColumns, gt, lt, sql } from 'drizzle-orm';
import type { Context, TransactionContext } from '../../context.js';
import { defineJsonQuery, selectJsonRows } from '../../db/jsonRows.js';
import { getFirstRow } from '../../db/queries.js';
import { macroTargets } from '../../db/schema/macroTargets.js';
import type { DateRange, LocalDate } from '../../domain/dates.js';
import { toTargetValues } from '../../domain/nutrition/macroTargets.js';
import { getMemberToday, type Member } from '../members.js';
import { calculateVersion } from '../versions.js';

type MacroTargetRow = typeof macroTargets.$inferSelect;
export type MacroTarget = MacroTargetRow & { version: string };

export function toMacroTarget(row: MacroTargetRow): MacroTarget {
  return { ...row, version: calculateVersion(toTargetValues(row)) };
}

/** The latest `limit` targets that took effect before `cursor`, newest first. */
export async function listMacroTargets(
  { db }: Context,
  memberId: string,
  { cursor, limit }: { cursor?: LocalDate; limit: number },
): Promise<MacroTarget[]> {
  const rows = await db
    .select()
    .from(macroTargets)
    .where(
      and(eq(macroTargets.memberId, memberId), cursor ? lt(macroTargets.effectiveFrom, cursor) : undefined),
    )
    .orderBy(desc(macroTargets.effectiveFrom))
    .limit(limit);
  return rows.map(toMacroTarget);
}

const isMemberTarget = eq(macroTargets.memberId, sql.placeholder('memberId'));
const firstEffectiveDate = sql`(select max(${macroTargets.effectiveFrom}) from ${macroTargets}
  where ${isMemberTarget} and ${macroTargets.effectiveFrom} <= ${sql.placeholder('from')})`;

/** The targets that apply between the placeholders `from` and `to`, newest first. */
export const rangeTargetsField = selectJsonRows({
  select: getTableColumns(macroTargets),
  from: macroTargets,
  where: and(
    isMemberTarget,
    between(
      macroTargets.effectiveFrom,
      sql`coalesce(${firstEffectiveDate}, '-infinity')`,
      sql.placeholder('to'),
    ),
  ),
  orderBy: [desc(macroTargets.effectiveFrom)],
});

const queryRangeTargets = defineJsonQuery('rangeMacroTargets', rangeTargetsField);

/** The targets that apply in `range`, newest first. */
export async function listTargetsForRange(
  { db }: Context,
  memberId: string,
  range: DateRange,
): Promise<MacroTarget[]> {
  return (await queryRangeTargets(db, { memberId, ...range })).map(toMacroTarget);
}

export function findTargetForDate(targetsNewestFirst: MacroTarget[], date: LocalDate): MacroTarget | null {
  return targetsNewestFirst.find(({ effectiveFrom }) => effectiveFrom <= date) ?? null;
}

export async function findCurrentTarget(context: Context, member: Member): Promise<MacroTarget | null> {
  const today = getMemberToday(context, member);
  const [target] = await listTargetsForRange(context, member.id, { from: today, to: today });
  return target ?? null;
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
