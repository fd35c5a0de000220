import { format, parseISO } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart, LineChart } from 'react-native-chart-kit/v2';
import { G, Line, Rect } from 'react-native-svg';

import { colors, fonts, tones, type Tone } from '../theme';
import { formatShortDate, formatWeekday } from '../utils/dates';
import { formatNumber } from '../utils/numbers';

const CHART_THEME = {
  background: 'transparent',
  plotBackground: 'transparent',
  grid: colors.divider,
  axis: colors.divider,
  text: colors.textMuted,
  mutedText: colors.textMuted,
  typography: { fontFamily: fonts.regular, axisLabelSize: 12 },
};
const GOAL_DASH_PATTERN = [3, 4];
const DAYS_PER_WEEK = 7;

/** With more days than this, dots would cover the trend line, and a label needs its year. */
const MAX_DETAILED_DAY_COUNT = 120;

interface ChartProps<Point> {
  /** In ascending date order. A `null` value is a gap. */
  points: Point[];
  /** Describes the data for screen readers. */
  summary: string;
  goal?: number;
  tone?: Tone;
  height?: number;
}

type DailyPoint = { date: string; value: number | null };

function ChartFrame({
  summary,
  height,
  children,
}: {
  summary: string;
  height: number;
  children: (width: number) => ReactNode;
}) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && children(width)}
    </View>
  );
}

/** One bar for each day. Bars below `goal` are dimmed. */
export function DailyBarChart({
  points,
  summary,
  goal,
  tone = 'primary',
  height = 150,
}: ChartProps<DailyPoint>) {
  const maxValue = Math.max(goal ?? 0, 1, ...points.map((point) => point.value ?? 0));
  const lastBarIndex = points.findLastIndex((point) => point.value);

  function formatDateLabel(date: unknown, index: number): string {
    if (points.length <= DAYS_PER_WEEK) return formatWeekday(String(date));
    // A date centered under the first narrow bar would be clipped by the chart's edge.
    return index === 0 ? '' : formatShortDate(String(date));
  }

  return (
    <ChartFrame summary={summary} height={height}>
      {(width) => (
        <BarChart
          data={points}
          xKey="date"
          yKey="value"
          width={width}
          height={height}
          theme={CHART_THEME}
          yDomain={[0, maxValue]}
          showYAxisLabels={false}
          showHorizontalGridLines={false}
          formatXLabel={formatDateLabel}
          formatYLabel={() => ''}
          renderBar={({ bar }) => {
            // BarChart has no reference lines, so the last bar draws the goal at its own scale.
            const goalY =
              goal && bar.dataIndex === lastBarIndex ? bar.baselineY - (bar.height / bar.value) * goal : null;
            return (
              <G key={bar.key}>
                <Rect
                  x={bar.x}
                  y={bar.y}
                  width={bar.width}
                  height={bar.height}
                  rx={Math.min(6, bar.width / 2)}
                  fill={tones[tone]}
                  opacity={goal && Math.round(bar.value) < Math.round(goal) ? 0.42 : 1}
                />
                {goalY !== null && (
                  <Line
                    x1={0}
                    x2={width}
                    y1={goalY}
                    y2={goalY}
                    stroke={colors.borderStrong}
                    strokeDasharray={GOAL_DASH_PATTERN}
                  />
                )}
              </G>
            );
          }}
        />
      )}
    </ChartFrame>
  );
}

interface TrendChartProps extends ChartProps<DailyPoint & { trend?: number | null }> {
  formatValue?: (value: number) => string;
}

/** Draws `value` as dots and `trend` as a line. Without a `trend`, the line joins the values. */
export function TrendChart({
  points,
  summary,
  goal,
  tone = 'primary',
  height = 170,
  formatValue = (value) => formatNumber(value, 1),
}: TrendChartProps) {
  const color = tones[tone];
  const isDetailed = points.length <= MAX_DETAILED_DAY_COUNT;
  const hasTrend = points.some((point) => typeof point.trend === 'number');
  const data = points.map(({ date, value, trend = null }) => ({ date: parseISO(date), value, trend }));
  const values = [goal, ...points.flatMap((point) => [point.value, point.trend])].filter(
    (value) => typeof value === 'number',
  );
  const lineStyle = {
    color,
    strokeWidth: 2.5,
    area: true,
    areaFill: { fromColor: color, toColor: color, fromOpacity: 0.22, toOpacity: 0 },
  };

  return (
    <ChartFrame summary={summary} height={height}>
      {(width) =>
        values.length > 0 && (
          <LineChart
            data={data}
            xKey="date"
            series={
              hasTrend
                ? [
                    {
                      yKey: 'value',
                      strokeOpacity: 0,
                      dot: isDetailed && {
                        radius: 2.2,
                        fill: colors.textMuted,
                        strokeWidth: 0,
                        opacity: 0.7,
                      },
                    },
                    { yKey: 'trend', ...lineStyle, dot: false },
                  ]
                : [{ yKey: 'value', ...lineStyle, dot: { radius: 3, fill: color, strokeWidth: 0 } }]
            }
            width={width}
            height={height}
            theme={CHART_THEME}
            curve="monotone"
            legend={false}
            labelStrategy="skip"
            labelMinGap={36}
            showHorizontalGridLines
            yDomain={[Math.ceil(Math.min(...values) - 1), Math.floor(Math.max(...values) + 1)]}
            referenceLines={
              goal ? [{ y: goal, color: colors.borderStrong, strokeDasharray: GOAL_DASH_PATTERN }] : []
            }
            formatXLabel={(date) =>
              isDetailed ? formatShortDate(new Date(date)) : format(new Date(date), 'MMM yyyy')
            }
            formatYLabel={formatValue}
          />
        )
      }
    </ChartFrame>
  );
}
