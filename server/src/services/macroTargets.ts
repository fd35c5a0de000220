import { desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../context.js';
import { definePreparedQuery } from '../db/queries.js';
import { macroTargets } from '../db/schema/macroTargets.js';
import type { LocalDate } from '../domain/dates.js';

export type MacroTarget = typeof macroTargets.$inferSelect;

const macroTargetsQuery = definePreparedQuery('macroTargets', (db) =>
  db
    .select()
    .from(macroTargets)
    .where(eq(macroTargets.memberId, sql.placeholder('memberId')))
    .orderBy(desc(macroTargets.effectiveFrom)),
);

/** Newest first. */
export function listMacroTargets({ db }: Context, memberId: string): Promise<MacroTarget[]> {
  return macroTargetsQuery(db).execute({ memberId });
}

export function findTargetForDate(targetsNewestFirst: MacroTarget[], date: LocalDate): MacroTarget | null {
  return targetsNewestFirst.find(({ effectiveFrom }) => effectiveFrom <= date) ?? null;
}
