import { StyleSheet } from 'react-native';

import type { HabitEntry, HabitKey, HabitSettings } from '../../api/generated';
import { AppText, DailyBarChart, Stack, TrendChart } from '../../components';
import { useAccount, useIsWeightHidden } from '../../hooks/useAccount';
import {
  findDayEntries,
  formatHabitAmount,
  formatHabitValue,
  getGoalsForDate,
  GOAL_TOLERANCES,
  HABIT_NAMES,
  hasDailyGoal,
  isGoalMet,
} from '../../utils/habits';
import { formatCount } from '../../utils/numbers';
import { convertFromMetric, type UnitSystem } from '../../utils/units';
import { HABIT_APPEARANCE } from './habitAppearance';

const CHART_HEIGHT = 140;

/** `7h 20m` is wider than a bar on a small phone, so sleep reads `7h20`. */
function formatBarValue(habitKey: HabitKey, value: number, units: UnitSystem): string {
  if (habitKey !== 'sleep_min') return formatHabitAmount(habitKey, value, units);
  const totalMinutes = Math.round(value);
  const minutes = totalMinutes % 60;
  return `${Math.floor(totalMinutes / 60)}h${minutes === 0 ? '' : String(minutes).padStart(2, '0')}`;
}

interface HabitChartProps {
  habitKey: HabitKey;
  dates: string[];
  entries: HabitEntry[];
  settings: HabitSettings;
}

export function HabitChart({ habitKey, dates, entries, settings }: HabitChartProps) {
  const { units } = useAccount();
  const isWeightHidden = useIsWeightHidden();
  const points = dates.map((date) => {
    const { value } = findDayEntries(entries, habitKey, date);
    const goals = getGoalsForDate(settings, date);
    const goal = hasDailyGoal(habitKey) ? goals[habitKey] : null;
    return { date, value, goal, isMet: isGoalMet(habitKey, value, goals) };
  });
  const values = points.flatMap(({ value }) => value ?? []);

  if (values.length === 0 || (habitKey === 'weight_kg' && isWeightHidden)) {
    return (
      <Stack justify="center" style={styles.empty}>
        <AppText variant="caption" tone="muted" align="center">
          {values.length === 0
            ? `Nothing logged in the last ${dates.length} days.`
            : `Weighed in on ${values.length} of the last ${dates.length} days. The numbers are hidden.`}
        </AppText>
      </Stack>
    );
  }

  const average = values.reduce((sum, value) => sum + value) / values.length;
  const metDayCount = points.filter(({ isMet }) => isMet).length;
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
          points={points}
          goalTolerance={hasDailyGoal(habitKey) ? GOAL_TOLERANCES[habitKey] : undefined}
          formatValue={(value) => formatBarValue(habitKey, value, units)}
        />
      )}
      <AppText variant="caption" tone="muted" align="center" aria-hidden>
        {caption}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({ empty: { minHeight: CHART_HEIGHT / 2 } });
