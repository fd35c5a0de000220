import { StyleSheet } from 'react-native';

import type { HabitEntry, HabitGoals, HabitKey } from '../../api/generated';
import { AppText, DailyBarChart, Stack, TrendChart } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import {
  findDayEntries,
  formatHabitAmount,
  formatHabitValue,
  HABIT_NAMES,
  hasDailyGoal,
  isGoalMet,
} from '../../utils/habits';
import { formatCount } from '../../utils/numbers';
import { convertFromMetric } from '../../utils/units';
import { HABIT_APPEARANCE } from './habitAppearance';

const CHART_HEIGHT = 140;

interface HabitChartProps {
  habitKey: HabitKey;
  dates: string[];
  entries: HabitEntry[];
  goals: HabitGoals;
}

export function HabitChart({ habitKey, dates, entries, goals }: HabitChartProps) {
  const { units } = useAccount();
  const points = dates.map((date) => ({ date, value: findDayEntries(entries, habitKey, date).value }));
  const values = points.flatMap(({ value }) => value ?? []);

  if (values.length === 0) {
    return (
      <Stack justify="center" style={styles.empty}>
        <AppText variant="caption" tone="muted" align="center">
          Nothing logged in the last {dates.length} days.
        </AppText>
      </Stack>
    );
  }

  const average = values.reduce((sum, value) => sum + value) / values.length;
  const metDayCount = values.filter((value) => isGoalMet(habitKey, value, goals)).length;
  const caption = `Average ${formatHabitValue(habitKey, average, units)} · ${hasDailyGoal(habitKey) ? 'goal met' : 'logged'} on ${formatCount(metDayCount, 'day')}`;
  const chartProps = {
    summary: `${HABIT_NAMES[habitKey]}, last ${dates.length} days. ${caption}`,
    tone: HABIT_APPEARANCE[habitKey].tone,
    height: CHART_HEIGHT,
  };

  return (
    <Stack gap={2}>
      {habitKey === 'weight_kg' ? (
        <TrendChart
          {...chartProps}
          points={points.map(({ date, value }) => ({
            date,
            value: value && convertFromMetric('weight', value, units),
          }))}
        />
      ) : (
        <DailyBarChart
          {...chartProps}
          points={points.map((point) => ({
            ...point,
            goal: hasDailyGoal(habitKey) ? goals[habitKey] : undefined,
          }))}
          formatValue={(value) => formatHabitAmount(habitKey, value, units)}
        />
      )}
      <AppText variant="caption" tone="muted" align="center" aria-hidden>
        {caption}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({ empty: { minHeight: CHART_HEIGHT / 2 } });
