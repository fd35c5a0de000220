import { and, eq } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { getFirstRow, isNewerWrite, takeInsertedValues } from '../../db/queries.js';
import { cycleDays, cycleLogs } from '../../db/schema/cycle.js';
import { getLogOptions } from '../../domain/cycle/symptoms.js';
import { Problem } from '../../problems/index.js';
import { announceChange, announceMemberChange } from '../dataChanges.js';
import { getIntake } from '../intakeAnswers.js';
import { lockMember } from '../locks.js';
import { acceptLog, getLatestLogDate } from '../logs.js';
import { getMember, type Member } from '../members.js';
import { findVisibleCycleLog } from './visibleCycle.js';

type CycleDayInput = Omit<typeof cycleDays.$inferSelect, 'memberId'> & { logId: string };

async function lockCycleLog(transaction: TransactionContext, memberId: string) {
  const member = await lockMember(transaction, memberId);
  const [log] = await transaction.db.select().from(cycleLogs).where(eq(cycleLogs.memberId, memberId));
  return { member, log };
}

/** An event is itself a disclosure, so staff receive one only when what they may see has changed. */
async function announceCycleChange(context: Context, member: Member, reachesStaff: boolean): Promise<void> {
  if (reachesStaff) await announceMemberChange(context, 'cycle', member);
  else announceChange(context, 'cycle', [member.id]);
}

export async function getCycleLog(context: Context, memberId: string) {
  const member = await getMember(context, memberId);
  const view = { memberId, viewerId: memberId };
  const log = await findVisibleCycleLog(context, view, getLatestLogDate(context, member));
  if (!log) return { log: null };
  const intake = member.intakeSubmittedAt && (await getIntake(context, memberId));
  return { log: { ...log, ...getLogOptions(intake?.lifeStage ?? null) } };
}

/** Keeps a log that is already on. */
export function startCycleLog(context: Context, memberId: string) {
  return runInTransaction(context, async (transaction) => {
    const { member, log } = await lockCycleLog(transaction, memberId);
    if (!log) {
      await transaction.db.insert(cycleLogs).values({ memberId });
      await announceCycleChange(transaction, member, false);
    }
    return getCycleLog(transaction, memberId);
  });
}

/** Sharing requires the current `logId`, so that consent does not carry over to a new log. Unsharing does not. */
export function saveCycleSharing(
  context: Context,
  memberId: string,
  { logId, isShared }: { logId: string; isShared: boolean },
) {
  return runInTransaction(context, async (transaction) => {
    const { member, log } = await lockCycleLog(transaction, memberId);
    if (isShared && log?.id !== logId) throw new Problem('not_found', `log ${logId} does not exist`);
    if (log && log.isShared !== isShared) {
      await transaction.db.update(cycleLogs).set({ isShared }).where(eq(cycleLogs.memberId, memberId));
      await announceCycleChange(transaction, member, true);
    }
    return getCycleLog(transaction, memberId);
  });
}

export function eraseCycleLog(context: Context, memberId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { member, log } = await lockCycleLog(transaction, memberId);
    if (!log) return;
    await transaction.db.delete(cycleLogs).where(eq(cycleLogs.memberId, memberId));
    await announceCycleChange(transaction, member, log.isShared);
  });
}

/**
 * Returns the stored day, which is the existing one when that is newer. A day of an erased log is
 * acknowledged as empty, since a refusal would keep it in the phone's list of unsent logs.
 */
export function saveCycleDay(context: Context, memberId: string, { logId, ...day }: CycleDayInput) {
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    const { member, log } = await lockCycleLog(transaction, memberId);
    if (log?.id !== logId) return { ...day, logId, isPeriod: false, symptoms: [] };

    const symptoms = [...new Set(day.symptoms)];
    const isDeleted = !day.isPeriod && symptoms.length === 0;
    const { updatedAt } = await acceptLog(transaction, member, { ...day, isDeleted });
    await db
      .insert(cycleDays)
      .values({ ...day, memberId, symptoms, updatedAt })
      .onConflictDoUpdate({
        target: [cycleDays.memberId, cycleDays.date],
        set: takeInsertedValues(['isPeriod', 'symptoms', 'updatedAt']),
        setWhere: isNewerWrite(cycleDays),
      });
    await announceCycleChange(transaction, member, log.isShared);
    const isSameDay = and(eq(cycleDays.memberId, memberId), eq(cycleDays.date, day.date));
    return { ...getFirstRow(await db.select().from(cycleDays).where(isSameDay)), logId };
  });
}
