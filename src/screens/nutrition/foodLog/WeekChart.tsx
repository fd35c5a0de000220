import type { DaySummary } from '../../../api/generated';
import { AppText, DailyBarChart, Stack } from '../../../components';
import { macroTones } from '../../../theme';
import { LIMITS } from '../../../utils/limits';
import { formatCount, formatNumber } from '../../../utils/numbers';
import { summarizeWeek, type WeekNutrient } from './weekAverages';

const NUTRIENT_STYLES = {
  kcal: { unit: 'kcal', goalUnit: 'kcal', tone: 'primary' },
  proteinG: { unit: 'g protein', goalUnit: 'g', tone: macroTones.protein },
} as const;

interface WeekChartProps {
  nutrient: WeekNutrient;
  days: DaySummary[];
  today: string;
}

/** The daily average of `nutrient`, above one bar per day against that day's own target. */
export function WeekChart({ nutrient, days, today }: WeekChartProps) {
  if (days.every(({ foodLogs }) => foodLogs.length === 0)) {
    return (
      <AppText tone="muted" align="center">
        No food logged this week.
      </AppText>
    );
  }

  const { unit, goalUnit, tone } = NUTRIENT_STYLES[nutrient];
  const { points, meanValue, meanGoal, countedDayCount, incompleteDayCount } = summarizeWeek(
    days,
    nutrient,
    today,
  );
  const title =
    meanValue === null
      ? `No ${nutrient === 'kcal' ? 'calorie' : 'protein'} average yet`
      : `${formatNumber(meanValue)} ${unit} a day`;
  const details = [
    meanGoal !== null && `Target ${formatNumber(meanGoal)} ${goalUnit}.`,
    countedDayCount > 0 && `Average of ${formatCount(countedDayCount, 'logged day')}.`,
    countedDayCount + incompleteDayCount === 0 && 'Only today is logged so far.',
    incompleteDayCount > 0 && `Leaves out ${formatCount(incompleteDayCount, 'day')} with incomplete macros.`,
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <Stack gap="xs">
      <Stack gap={2}>
        <AppText variant="title">{title}</AppText>
        <AppText variant="caption" tone="muted">
          {details}
        </AppText>
      </Stack>
      <DailyBarChart
        points={points}
        summary={`${title}. ${details}`}
        tone={tone}
        goalTolerance={(meanGoal ?? 0) * LIMITS.MACRO_KCAL_TOLERANCE}
        height={140}
      />
    </Stack>
  );
}
