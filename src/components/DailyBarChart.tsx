import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { colors, tones, type Tone } from '../theme';
import { formatShortDate, formatWeekday } from '../utils/dates';
import { formatNumber } from '../utils/numbers';
import { AppText } from './AppText';
import { GOAL_DASH_PATTERN } from './Charts';
import { Row } from './Stack';

/** With more days than this, a column is too narrow for its own labels. */
const MAX_LABELED_DAY_COUNT = 7;
const LABEL_HEIGHT = 20;
const MAX_LABEL_FONT_SCALE = 1.15;

interface DailyPoint {
  date: string;
  /** Null on a day without a value. */
  value: number | null;
  /** The goal that applied on `date`. */
  goal?: number | null;
  /** For a series with days off. A planned day has a track up to its goal, in place of the goal line. */
  isPlanned?: boolean;
}

interface DailyBarChartProps {
  /** In ascending date order. */
  points: DailyPoint[];
  /** Describes the data for screen readers. */
  summary: string;
  /** A bar is dimmed when its value is further than this below its goal. */
  goalTolerance?: number;
  formatValue?: (value: number) => string;
  tone?: Tone;
  height?: number;
}

function GoalLines({ points, scale, height }: { points: DailyPoint[]; scale: number; height: number }) {
  const getX = (index: number) => `${(100 * index) / points.length}%`;
  return (
    <Svg width="100%" height={height} style={StyleSheet.absoluteFill}>
      {points.map(({ date, goal, isPlanned }, index) =>
        goal && isPlanned === undefined ? (
          <Line
            key={date}
            x1={getX(index)}
            x2={getX(index + 1)}
            y1={height - goal * scale}
            y2={height - goal * scale}
            stroke={colors.borderStrong}
            strokeDasharray={GOAL_DASH_PATTERN}
          />
        ) : null,
      )}
    </Svg>
  );
}

function ChartLabel({ children, tone = 'muted' }: { children: string; tone?: Tone }) {
  return (
    <AppText
      variant="small"
      tone={tone}
      align="center"
      numberOfLines={children.includes(' ') ? 2 : 1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
    >
      {children}
    </AppText>
  );
}

/**
 * One bar per day, each against the goal of its own day. A week labels every bar. A longer range shows
 * the value of one day, selected by touch.
 */
export function DailyBarChart({
  points,
  summary,
  goalTolerance = 0.5,
  formatValue = formatNumber,
  tone = 'primary',
  height = 150,
}: DailyBarChartProps) {
  const [width, setWidth] = useState(0);
  const [touchedDate, setTouchedDate] = useState<string>();
  const isLabeled = points.length <= MAX_LABELED_DAY_COUNT;
  const selectedPoint = isLabeled
    ? undefined
    : (points.find(({ date }) => date === touchedDate) ?? points.findLast(({ value }) => value !== null));
  const plotHeight = height - LABEL_HEIGHT;
  const maxValue = Math.max(1, ...points.flatMap(({ value, goal }) => [value ?? 0, goal ?? 0]));
  const scale = (plotHeight - LABEL_HEIGHT) / maxValue;

  function describePoint({ date, value, goal, isPlanned }: DailyPoint): string {
    const emptyText = isPlanned === false ? 'day off' : 'nothing logged';
    const valueText = value === null ? emptyText : formatValue(value);
    return `${formatShortDate(date)}: ${valueText}${value !== null && goal ? ` of ${formatValue(goal)}` : ''}`;
  }

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent) {
    const point = points[Math.floor((nativeEvent.locationX / width) * points.length)];
    if (point) setTouchedDate(point.date);
  }

  function renderColumn(point: DailyPoint) {
    const { date, value, goal, isPlanned } = point;
    return (
      <View key={date} style={[styles.column, point === selectedPoint && styles.selectedColumn]}>
        {isPlanned && <View style={[styles.bar, styles.track, { height: (goal ?? maxValue) * scale }]} />}
        {isLabeled && value !== null && (
          <View style={[styles.valueLabel, isPlanned === undefined && styles.maskingLabel]}>
            <ChartLabel tone="default">{formatValue(value)}</ChartLabel>
          </View>
        )}
        {value !== null && (
          <View
            testID={`bar-${date}`}
            style={[
              styles.bar,
              { height: value * scale, backgroundColor: tones[tone] },
              value < (goal ?? 0) - goalTolerance && styles.dimmed,
            ]}
          />
        )}
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      accessibilityHint={points.map(describePoint).join('. ')}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => !isLabeled}
      onResponderGrant={selectTouchedDay}
      onResponderMove={selectTouchedDay}
    >
      {/* Without pointer events on the children, `locationX` is relative to the chart. */}
      <View style={styles.content}>
        {selectedPoint && <ChartLabel tone="default">{describePoint(selectedPoint)}</ChartLabel>}
        <View style={{ height: plotHeight }}>
          <GoalLines points={points} scale={scale} height={plotHeight} />
          <View style={styles.columns}>{points.map(renderColumn)}</View>
        </View>
        <Row gap={0} justify="space-between">
          {points.map(({ date }, index) =>
            isLabeled ? (
              <View key={date} style={styles.weekday}>
                <ChartLabel>{formatWeekday(date)}</ChartLabel>
              </View>
            ) : (
              (index === 0 || index === points.length - 1) && (
                <ChartLabel key={date}>{formatShortDate(date)}</ChartLabel>
              )
            ),
          )}
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { pointerEvents: 'none', gap: 4 },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  // An outline, since a fill looks like a goal track.
  selectedColumn: {
    borderRadius: 4,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.borderStrong,
  },
  valueLabel: { maxWidth: '100%', marginBottom: 2 },
  // Masks the goal line where it crosses the label.
  maskingLabel: { backgroundColor: colors.surface },
  bar: { width: '62%', borderRadius: 6 },
  track: { position: 'absolute', backgroundColor: colors.surfaceRaised },
  dimmed: { opacity: 0.42 },
  weekday: { flex: 1 },
});
