import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { definePreparedQuery, getFirstRow } from '../../db/queries.js';
import { macroTargets } from '../../db/schema/macroTargets.js';
import type { LocalDate } from '../../domain/dates.js';
import type { TargetValues } from '../../domain/macroTargets.js';
import { getMemberToday, type Member, type User } from '../members.js';
import { postPlanUpdate } from '../messages/sending.js';
import { notifyUsers } from '../notifications.js';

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

export async function findCurrentTarget(context: Context, member: Member): Promise<MacroTarget | null> {
  const today = getMemberToday(context, member);
  return findTargetForDate(await listMacroTargets(context, member.id), today);
}

/** Stores a target that applies from her today on, replacing one set earlier today. Sends no notification. */
export async function storeMacroTarget(
  transaction: Context,
  member: Member,
  values: TargetValues,
  setBy: string,
): Promise<MacroTarget> {
  const { db } = transaction;
  const effectiveFrom = getMemberToday(transaction, member);
  // After she travels west, a target set on her former "today" would otherwise override this one tomorrow.
  await db
    .delete(macroTargets)
    .where(and(eq(macroTargets.memberId, member.id), gt(macroTargets.effectiveFrom, effectiveFrom)));
  if (setBy !== member.id) {
    await postPlanUpdate(transaction, setBy, member.id, { kind: 'targets', from: effectiveFrom, to: null });
  }
  return getFirstRow(
    await db
      .insert(macroTargets)
      .values({ ...values, memberId: member.id, effectiveFrom, setBy })
      .onConflictDoUpdate({
        target: [macroTargets.memberId, macroTargets.effectiveFrom],
        set: { ...values, setBy },
      })
      .returning(),
  );
}

/** A target set by staff notifies the member; one that she sets notifies her coach. */
export function saveMacroTarget(
  context: Context,
  actor: User,
  member: Member,
  values: TargetValues,
): Promise<MacroTarget> {
  return runInTransaction(context, async (transaction) => {
    const target = await storeMacroTarget(transaction, member, values, actor.id);
    if (actor.id === member.id) {
      await notifyUsers(transaction, member.coachId ? [member.coachId] : [], {
        category: 'member',
        title: `${member.displayName} changed her targets`,
        namedUserId: member.id,
        body: 'Check whether her meal plan still fits.',
        path: `/members/${member.id}?tab=plan`,
      });
    } else {
      await notifyUsers(transaction, [member.id], {
        category: 'plan',
        title: 'Your daily targets were updated',
        body: `${actor.displayName} set new targets, starting today.`,
        namedUserId: actor.id,
        path: '/targets',
      });
    }
    return target;
  });
}
