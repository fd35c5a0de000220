import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { WorkoutDay, WorkoutDayStatus } from '../../../api/generated';
import { AppText, Card, CardFallback, MonthGrid, PeriodPager, Row } from '../../../components';
import { useWorkoutDays } from '../../../hooks/training/useProgress';
import { useMemberToday } from '../../../hooks/useMemberToday';
import { applyOpacity, colors, radii, spacing, type Tone } from '../../../theme';
import { formatIsoDate, formatLongDate } from '../../../utils/dates';

const STATUS_APPEARANCES: Record<WorkoutDayStatus, { label: string; tone: Tone; style: ViewStyle }> = {
  completed: { label: 'Done', tone: 'onPrimary', style: { backgroundColor: colors.primary } },
  extra: { label: 'Trained', tone: 'primary', style: { backgroundColor: applyOpacity(colors.primary, 0.2) } },
  scheduled: { label: 'Planned', tone: 'default', style: { borderWidth: 1.5, borderColor: colors.primary } },
  paused: { label: 'Paused', tone: 'amber', style: { backgroundColor: applyOpacity(colors.amber, 0.2) } },
  missed: {
    label: 'Not done',
    tone: 'muted',
    style: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.borderStrong },
  },
  rest: { label: 'Rest', tone: 'muted', style: {} },
};
const LEGEND_STATUSES = ['completed', 'extra', 'scheduled', 'paused', 'missed'] as const;

/** A day with a workout other than the planned one shows as trained, inside the outline of its status. */
function getDayAppearance({ status, isTrained }: Omit<WorkoutDay, 'date'>) {
  const appearance = STATUS_APPEARANCES[status];
  if (!isTrained || status === 'completed' || status === 'extra') return appearance;
  const { label, tone, style } = STATUS_APPEARANCES.extra;
  return {
    label: status === 'paused' ? `${label}, paused` : `${label}, planned workout not done`,
    tone,
    style: { ...appearance.style, ...style },
  };
}

export function WorkoutCalendar({ memberId }: { memberId: string }) {
  const today = useMemberToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(startOfMonth(parseISO(today)), monthOffset);
  const query = useWorkoutDays(memberId, {
    from: formatIsoDate(month),
    to: formatIsoDate(endOfMonth(month)),
  });

  function renderDay(date: string) {
    const day = query.data?.find((other) => other.date === date);
    const { label, tone, style } = day ? getDayAppearance(day) : STATUS_APPEARANCES.rest;
    return (
      <View
        accessible
        role="img"
        aria-label={`${formatLongDate(date)}${day ? `, ${label}` : ''}`}
        style={styles.cell}
      >
        <View style={[styles.day, style]}>
          <AppText variant="label" tone={tone} maxFontSizeMultiplier={1.2}>
            {parseISO(date).getDate()}
          </AppText>
        </View>
        <View style={[styles.todayMark, date === today && styles.visibleMark]} />
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <PeriodPager
        title={format(month, 'MMMM yyyy')}
        periodName="month"
        hasNext={monthOffset < 1}
        onStep={(step) => setMonthOffset(monthOffset + step)}
      />
      {query.data ? (
        <MonthGrid month={month} renderDay={renderDay} />
      ) : (
        <CardFallback query={query} skeletonHeight={232} />
      )}
      <Row wrap aria-hidden justify="center" gap="md" style={styles.legend}>
        {LEGEND_STATUSES.map((status) => (
          <Row key={status} gap={5}>
            <View style={[styles.swatch, STATUS_APPEARANCES[status].style]} />
            <AppText variant="small" tone="muted">
              {STATUS_APPEARANCES[status].label}
            </AppText>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm },
  cell: { alignItems: 'center' },
  day: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  todayMark: { width: 4, height: 4, marginVertical: 2, borderRadius: radii.pill },
  visibleMark: { backgroundColor: colors.text },
  legend: { rowGap: 4 },
  swatch: { width: 12, height: 12, borderRadius: radii.pill },
});
