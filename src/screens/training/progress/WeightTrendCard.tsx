import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { WeightTrend } from '../../../api/generated';
import {
  AppText,
  Button,
  Card,
  CardFallback,
  Chip,
  Row,
  SegmentedControl,
  Stack,
  TrendChart,
  type Action,
} from '../../../components';
import { useWeightTrend } from '../../../hooks/training/useProgress';
import { useAccount } from '../../../hooks/useAccount';
import { useMemberToday } from '../../../hooks/useMemberToday';
import { spacing } from '../../../theme';
import { addDaysToDate, formatShortDate } from '../../../utils/dates';
import { LIMITS } from '../../../utils/limits';
import { formatCount } from '../../../utils/numbers';
import { convertFromMetric, formatWeight, formatWeightChange, type UnitSystem } from '../../../utils/units';
import { describeWeightPattern } from '../../cycle/cycleText';

const OUTLIER_NOTE_DAY_COUNT = 21;

/** Each value is a day count, ending at the latest weigh-in. */
const RANGE_OPTIONS = [
  { value: 30, label: '1M' },
  { value: LIMITS.DAILY_POINT_COUNT, label: '3M' },
  { value: 365, label: '1Y' },
  { value: Infinity, label: 'All' },
];

export function WeightTrendCard({ memberId, action }: { memberId: string; action?: Action }) {
  const { units } = useAccount();
  const query = useWeightTrend(memberId);
  const trend = query.data;
  const latestPoint = trend?.points.at(-1);

  return (
    <Card>
      <Stack gap={0}>
        <Row justify="space-between">
          <AppText
            variant={latestPoint ? 'caption' : 'heading'}
            tone={latestPoint ? 'muted' : 'default'}
            role="heading"
          >
            Weight trend
          </AppText>
          {action && <Button variant="text" style={styles.action} {...action} />}
        </Row>
        {latestPoint && (
          <Row wrap style={styles.figures}>
            <AppText variant="display">{formatWeight(latestPoint.trendKg, units)}</AppText>
            {typeof trend?.weeklyRateKg === 'number' && (
              <Chip label={`${formatWeightChange(trend.weeklyRateKg, units)} a week`} tone="primary" />
            )}
          </Row>
        )}
      </Stack>
      {trend ? (
        <>
          <TrendHistory points={trend.points} cycle={trend.cycle} units={units} />
          <CycleNote cycle={trend.cycle} />
          <OutlierNote outliers={trend.outliers} units={units} />
        </>
      ) : (
        <CardFallback query={query} skeletonHeight={250} />
      )}
    </Card>
  );
}

/** Names the outliers of the last `OUTLIER_NOTE_DAY_COUNT` days. */
function OutlierNote({ outliers, units }: Pick<WeightTrend, 'outliers'> & { units: UnitSystem }) {
  const firstDate = addDaysToDate(useMemberToday(), -OUTLIER_NOTE_DAY_COUNT);
  const recentOutliers = outliers.filter(({ date }) => date > firstDate);
  const latest = recentOutliers.at(-1);
  if (!latest) return null;
  const weighIn = `${formatWeight(latest.weightKg, units)} on ${formatShortDate(latest.date)}`;
  const others = recentOutliers.length > 1 ? ` and ${recentOutliers.length - 1} more` : '';
  return (
    <AppText variant="caption" tone="muted">
      {`Left out as unusual: ${weighIn}${others}. A new weight counts once it shows several times in a row.`}
    </AppText>
  );
}

function CycleNote({ cycle }: Pick<WeightTrend, 'cycle'>) {
  const { role, units } = useAccount();
  const isOwn = role === 'member';
  const isPatternPending = isOwn && cycle?.days.some(({ isPeriod }) => isPeriod);
  if (!cycle?.weightPattern && !isPatternPending) return null;
  return (
    <AppText variant="caption" tone="muted">
      {cycle?.weightPattern
        ? describeWeightPattern(cycle.weightPattern, { units, isOwn })
        : "After two periods with regular weigh-ins, you'll see how your weight moves around them."}
    </AppText>
  );
}

function TrendHistory({
  points,
  cycle,
  units,
}: Pick<WeightTrend, 'points' | 'cycle'> & { units: UnitSystem }) {
  const [dayCount, setDayCount] = useState(30);
  const lastPoint = points.at(-1);
  const visiblePoints = points.filter(
    ({ date }) => differenceInCalendarDays(parseISO(lastPoint?.date ?? date), parseISO(date)) < dayCount,
  );
  const [firstPoint] = visiblePoints;
  if (!firstPoint || !lastPoint || firstPoint === lastPoint) {
    return (
      <AppText variant="caption" tone="muted">
        The trend appears after two weigh-ins. It smooths out the daily ups and downs of the scale.
      </AppText>
    );
  }

  const convertWeight = (weightKg: number) => convertFromMetric('weight', weightKg, units);
  const change = formatWeightChange(lastPoint.trendKg - firstPoint.trendKg, units);
  // Points before the last `DAILY_POINT_COUNT` days are too sparse to show single days.
  const isDaily = visiblePoints.length <= LIMITS.DAILY_POINT_COUNT;
  const periodDates = (isDaily ? (cycle?.days ?? []) : [])
    .filter(({ date, isPeriod }) => isPeriod && date >= firstPoint.date && date <= lastPoint.date)
    .map(({ date }) => date);
  const periodNote = periodDates.length > 0 ? `, with ${formatCount(periodDates.length, 'period day')}` : '';
  return (
    <>
      {periodDates.length > 0 && (
        <Row justify="flex-end" aria-hidden style={styles.legend}>
          <Chip label="Period days" tone="error" />
        </Row>
      )}
      <TrendChart
        shadedDates={periodDates}
        height={150}
        points={visiblePoints.map(({ date, weightKg, trendKg }) => ({
          date,
          value: weightKg === null ? null : convertWeight(weightKg),
          trend: convertWeight(trendKg),
        }))}
        summary={`Weight trend: ${change} from ${formatShortDate(firstPoint.date)} to ${formatShortDate(lastPoint.date)}${periodNote}`}
      />
      <SegmentedControl options={RANGE_OPTIONS} value={dayCount} onChange={setDayCount} />
    </>
  );
}

const styles = StyleSheet.create({
  // The action's touch target extends over this row.
  figures: { rowGap: 0, pointerEvents: 'none' },
  legend: { marginBottom: -spacing.md },
  action: { marginVertical: -spacing.md },
});
