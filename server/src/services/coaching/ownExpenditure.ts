import type { Context } from '../../context.js';
import { findImplausibility } from '../../domain/coaching/weeklyAdjustment.js';
import { getWeightSummary } from '../habits/weightSummary.js';
import type { Member } from '../members.js';
import { estimateMemberExpenditure } from './weeklyAdjustment.js';

/** For `member` only, since it can derive from an unshared cycle log. Withholds an implausible estimate. */
export async function getOwnExpenditure(context: Context, member: Member) {
  const [{ estimate, missing }, { intake, currentKg }] = await Promise.all([
    estimateMemberExpenditure(context, member, member.id),
    getWeightSummary(context, member),
  ]);
  const isImplausible =
    estimate && findImplausibility({ ...intake, weightKg: currentKg }, estimate.expenditureKcal);
  return { estimate: isImplausible ? null : estimate, missing };
}
