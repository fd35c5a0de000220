import { and, between, desc, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import type { Context, TransactionContext } from '../../context.js';
import { defineJsonQuery, selectJsonRows } from '../../db/jsonRows.js';
import { definePreparedQuery, getFirstRow } from '../../db/queries.js';
import { macroTargets } from '../../db/schema/macroTargets.js';
import type { LocalDate } from '../../domain/dates.js';
import { toTargetValues } from '../../domain/nutrition/macroTargets.js';
import { getMemberToday, type Member } from '../members.js';
import { calculateVersion } from '../versions.js';

type MacroTargetRow = typeof macroTargets.$inferSelect;
export type MacroTarget = MacroTargetRow & { version: string };

export function toMacroTarget(row: MacroTargetRow): MacroTarget {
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

export function findTargetForDate(targetsNewestFirst: MacroTarget[], date: LocalDate): MacroTarget | null {
  return targetsNewestFirst.find(({ effectiveFrom }) => effectiveFrom <= date) ?? null;
}

export async function findCurrentTarget(context: Context, member: Member): Promise<MacroTarget | null> {
  const today = getMemberToday(context, member);
  const [target] = await queryRangeTargets(context.db, { memberId: member.id, from: today, to: today });
  return target ? toMacroTarget(target) : null;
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
