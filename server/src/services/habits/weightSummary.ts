import type { Context } from '../../context.js';
import { toLocalDate } from '../../domain/dates.js';
import { removeOutliers } from '../../domain/habits/weightOutliers.js';
import { calculateWeeklyRateKg, calculateWeightTrend } from '../../domain/habits/weightTrend.js';
import { getIntake } from '../intakeAnswers.js';
import { getLatestLogDate } from '../logs.js';
import { getMemberToday, type Member } from '../members.js';
import { findWeightEntryDate, listWeighIns } from './weighIns.js';

/** Enough to detect an outlier among the first weigh-ins. */
const EARLY_ENTRY_COUNT = 30;
/** Older entries contribute under 1% of their difference to the trend, even with 3 sources a day. */
const RECENT_ENTRY_COUNT = 150;

/**
 * The first weigh-in since the intake and the latest trend weight, read from the two ends of the history.
 * Without a weigh-in since the intake, both are the intake's weight. `changeKg` needs two.
 */
export async function getWeightSummary(context: Context, member: Member) {
  const intake = await getIntake(context, member.id);
  const startDate = toLocalDate(intake.submittedAt, member.timezone);
  const lastDate = getLatestLogDate(context, member);
  const [earlyTo, recentFrom] = await Promise.all([
    findWeightEntryDate(
      context,
      member.id,
      { from: startDate, to: lastDate },
      { end: 'oldest', entryCount: EARLY_ENTRY_COUNT },
    ),
    findWeightEntryDate(
      context,
      member.id,
      { from: null, to: lastDate },
      { end: 'newest', entryCount: RECENT_ENTRY_COUNT },
    ),
  ]);
  const [earlyWeighIns, recentWeighIns] = await Promise.all([
    listWeighIns(context, member.id, { from: startDate, to: earlyTo ?? lastDate }),
    listWeighIns(context, member.id, { from: recentFrom, to: lastDate }),
  ]);
  const startingWeight = { date: startDate, weightKg: intake.startWeightKg };
  const [first] = removeOutliers(earlyWeighIns, startingWeight);
  const keptWeighIns = removeOutliers(recentWeighIns, recentFrom ? undefined : startingWeight);
  const latest = calculateWeightTrend(keptWeighIns).at(-1);
  return {
    intake,
    startDate,
    startKg: first?.weightKg ?? intake.startWeightKg,
    currentKg: first && latest ? latest.trendKg : intake.startWeightKg,
    changeKg: first && latest && latest.date > first.date ? latest.trendKg - first.weightKg : null,
    weeklyRateKg: calculateWeeklyRateKg(recentWeighIns, getMemberToday(context, member)),
  };
}
