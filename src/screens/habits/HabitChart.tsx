import { StyleSheet } from 'react-native';

import type { HabitEntry } from '../../api/generated';
import { AppText, DailyBarChart, Stack, TrendChart } from '../../components';
import { useAccount, useIsWeightHidden } from '../../hooks/useAccount';
import { findDailyGoal, isScheduledOn, type Habit } from '../../utils/habitDefinitions';
import {
  findDayEntries,
  formatHabitAmount,
  formatHabitValue,
  GOAL_TOLERANCES,
  hasBuiltInGoal,
  isGoalMet,
  type HabitKind,
} from '../../utils/habits';
import { formatCount } from '../../utils/numbers';
import { convertFromMetric, type UnitSystem } from '../../utils/units';
import { getHabitAppearance } from './habitAppearance';

const CHART_HEIGHT = 140;

/** `7h 20m` is wider than a bar on a small phone, so sleep reads `7h20`. */
function formatBarValue(kind: HabitKind, value: number, units: UnitSystem): string {
  if (kind !== 'sleep_min') return formatHabitAmount(kind, value, units);
  const totalMinutes = Math.round(value);
  const minutes = totalMinutes % 60;
  return `${Math.floor(totalMinutes / 60)}h${minutes === 0 ? '' : String(minutes).padStart(2, '0')}`;
}

function listChartPoints(habit: Habit, dates: string[], entries: HabitEntry[]) {
  return dates.map((date) => {
    const { value } = findDayEntries(entries, habit.key, date);
    const goal = findDailyGoal(habit, date);
    return {
      date,
      value,
      goal: habit.kind === 'yes_no' ? null : goal,
      isMet: isGoalMet(habit.kind, value, goal),
      isPlanned: habit.custom && isScheduledOn(habit, date),
    };
  });
}

type ChartPoint = ReturnType<typeof listChartPoints>[number];

/** A day off is never a miss, and neither is the last day, which is still open. */
function describePlannedDays(kind: HabitKind, points: ChartPoint[]): string {
  const plannedPoints = points.filter((point) => point.isPlanned && (point.isMet || point !== points.at(-1)));
  const metDayCount = plannedPoints.filter(({ isMet }) => isMet).length;
  const extraDayCount = points.filter(({ isPlanned, isMet }) => !isPlanned && isMet).length;
  const verb = kind === 'yes_no' ? 'Done' : 'Goal met';
  if (plannedPoints.length === 0)
    return extraDayCount > 0 ? `${verb} on ${formatCount(extraDayCount, 'day')}` : 'Off to a start';
  const extraText = extraDayCount > 0 ? `, plus ${extraDayCount} extra` : '';
  return `${verb} on ${metDayCount} of ${formatCount(plannedPoints.length, 'planned day')}${extraText}`;
}

interface HabitChartProps {
  habit: Habit;
  dates: string[];
  entries: HabitEntry[];
}

export function HabitChart({ habit, dates, entries }: HabitChartProps) {
  const { kind } = habit;
  const { units } = useAccount();
  const isWeightHidden = useIsWeightHidden();
  const points = listChartPoints(habit, dates, entries);
  const values = points.flatMap(({ value }) => value ?? []);

  if (values.length === 0 || (kind === 'weight_kg' && isWeightHidden)) {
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
  const caption = habit.custom
    ? describePlannedDays(kind, points)
    : `Average ${formatHabitValue(kind, average, units)} · ${hasBuiltInGoal(kind) ? 'goal met' : 'logged'} on ${formatCount(metDayCount, 'day')}`;
  const chartProps = {
    summary: `${habit.name}, last ${dates.length} days. ${caption}`,
    tone: getHabitAppearance(habit).tone,
    height: CHART_HEIGHT,
  };

  return (
    <Stack gap={2}>
      {kind === 'weight_kg' ? (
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
          goalTolerance={GOAL_TOLERANCES[kind]}
          formatValue={(value) => formatBarValue(kind, value, units)}
        />
      )}
      <AppText variant="caption" tone="muted" align="center" aria-hidden>
        {caption}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({ empty: { minHeight: CHART_HEIGHT / 2 } });
