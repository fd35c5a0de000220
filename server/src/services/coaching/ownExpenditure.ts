import { and, eq, gte, max } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { checkIns } from '../../db/schema/coaching.js';
import { findImplausibility } from '../../domain/coaching/weeklyAdjustment.js';
import { addLocalDays, type LocalDate } from '../../domain/dates.js';
import { getWeightSummary } from '../habits/weightSummary.js';
import { getMemberToday, type Member } from '../members.js';
import { estimateMemberExpenditure } from './weeklyAdjustment.js';

const MAX_CHECK_IN_AGE_DAYS = 14;

/**
 * The date of a recent check-in, or else today. Only a check-in confirms food days, so an estimate that
 * ended today would lose a confirmed day each day, and could disappear between two check-ins.
 */
async function getEstimateEndDate(context: Context, member: Member): Promise<LocalDate> {
  const today = getMemberToday(context, member);
  const [latest] = await context.db
    .select({ date: max(checkIns.date) })
    .from(checkIns)
    .where(
      and(eq(checkIns.memberId, member.id), gte(checkIns.date, addLocalDays(today, -MAX_CHECK_IN_AGE_DAYS))),
    );
  return latest?.date ?? today;
}

/** For `member` only, since it can derive from an unshared cycle log. Withholds an implausible estimate. */
export async function getOwnExpenditure(context: Context, member: Member) {
  const endDate = await getEstimateEndDate(context, member);
  const [{ estimate, missing }, { intake, currentKg }] = await Promise.all([
    estimateMemberExpenditure(context, member, member.id, endDate),
    getWeightSummary(context, member),
  ]);
  const isImplausible =
    estimate && findImplausibility({ ...intake, weightKg: currentKg }, estimate.expenditureKcal);
  return { estimate: isImplausible ? null : estimate, missing };
}
