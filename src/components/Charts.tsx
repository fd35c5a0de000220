import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { colors, fonts, tones, type Tone } from '../theme';
import { formatIsoDate, formatShortDate } from '../utils/dates';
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
export const GOAL_DASH_PATTERN = [3, 4];

/** The library's reference bands are horizontal only, so a vertical band is the area under a line at the top. */
const SHADE_SERIES = {
  yKey: 'shade',
  strokeOpacity: 0,
  dot: false,
  area: true,
  areaFill: { fromColor: colors.error, toColor: colors.error, fromOpacity: 0.18, toOpacity: 0.12 },
} as const;

/** With more days than this, dots would cover the trend line, and a label needs its year. */
const MAX_DETAILED_DAY_COUNT = 120;

interface TrendChartProps {
  /** In ascending date order. A `null` value has no dot. */
  points: { date: string; value: number | null; trend?: number | null }[];
  /** Describes the data for screen readers. */
  summary: string;
  goal?: number;
  /** Shaded from each date to the next. Requires a point for each day. */
  shadedDates?: string[];
  tone?: Tone;
  height?: number;
  formatValue?: (value: number) => string;
}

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

/** Draws `value` as dots and `trend` as a line. Without a `trend`, the line joins the values. */
export function TrendChart({
  points,
  summary,
  goal,
  shadedDates = [],
  tone = 'primary',
  height = 170,
  formatValue = (value) => formatNumber(value, 1),
}: TrendChartProps) {
  const color = tones[tone];
  const hasTrend = points.some((point) => typeof point.trend === 'number');
  const values = [goal, ...points.flatMap((point) => [point.value, point.trend])].filter(
    (value) => typeof value === 'number',
  );
  const minY = Math.ceil(Math.min(...values) - 1);
  const maxY = Math.floor(Math.max(...values) + 1);
  const isShaded = (index: number) => shadedDates.includes(points[index]?.date ?? '');
  const data = points.map(({ date, value, trend = null }, index) => ({
    date: parseISO(date),
    value,
    trend,
    shade: isShaded(index) || isShaded(index - 1) ? maxY : null,
  }));
  const isDetailed =
    differenceInCalendarDays(data.at(-1)?.date ?? 0, data[0]?.date ?? 0) < MAX_DETAILED_DAY_COUNT;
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
                    SHADE_SERIES,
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
            connectNulls={!hasTrend}
            legend={false}
            labelStrategy="skip"
            labelMinGap={36}
            showHorizontalGridLines
            yDomain={[minY, maxY]}
            referenceLines={
              goal ? [{ y: goal, color: colors.borderStrong, strokeDasharray: GOAL_DASH_PATTERN }] : []
            }
            formatXLabel={(date) =>
              isDetailed ? formatShortDate(formatIsoDate(new Date(date))) : format(new Date(date), 'MMM yyyy')
            }
            formatYLabel={formatValue}
          />
        )
      }
    </ChartFrame>
  );
}
