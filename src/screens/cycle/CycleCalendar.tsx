import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CycleLog } from '../../api/generated';
import { AppText, Card, MonthGrid, PeriodPager, Touchable } from '../../components';
import { getCycleDay } from '../../hooks/cycle/useCycleLog';
import { applyOpacity, colors, layout, radii, spacing } from '../../theme';
import { addDaysToDate, formatIsoDate, formatLongDate } from '../../utils/dates';
import { LIMITS } from '../../utils/limits';
import { SYMPTOM_LABELS } from './cycleText';

interface CycleCalendarProps {
  log: CycleLog;
  /** The last date that can be selected. */
  lastDate: string;
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function CycleCalendar({ log, lastDate, selectedDate, onSelect }: CycleCalendarProps) {
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(startOfMonth(parseISO(lastDate)), monthOffset);
  // The server's history ends a day after today, for a phone in a later time zone.
  const firstDate = addDaysToDate(lastDate, 1 - LIMITS.CYCLE_HISTORY_DAYS);

  function renderDay(date: string) {
    const { isPeriod, symptoms } = getCycleDay(log, date);
    const isSelected = date === selectedDate;
    const isDisabled = date > lastDate || date < firstDate;
    const labels = [
      formatLongDate(date),
      isPeriod && 'Period',
      ...symptoms.map((key) => SYMPTOM_LABELS[key]),
    ];
    return (
      <Touchable
        role="radio"
        aria-label={labels.filter(Boolean).join(', ')}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(date)}
        style={[styles.target, isDisabled && styles.disabled]}
      >
        <View style={[styles.day, isPeriod && styles.periodDay, isSelected && styles.selectedDay]}>
          <AppText variant="label" tone={isPeriod ? 'error' : 'default'} maxFontSizeMultiplier={1.2}>
            {parseISO(date).getDate()}
          </AppText>
        </View>
        <View style={[styles.mark, symptoms.length > 0 && styles.symptomMark]} />
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <PeriodPager
        title={format(month, 'MMMM yyyy')}
        periodName="month"
        hasPrevious={formatIsoDate(month) > firstDate}
        hasNext={monthOffset < 0}
        onStep={(step) => setMonthOffset(monthOffset + step)}
      />
      <View role="radiogroup" aria-label="Day">
        <MonthGrid month={month} renderDay={renderDay} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  target: { minHeight: layout.touchTarget, alignItems: 'center' },
  disabled: { opacity: layout.disabledOpacity },
  day: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  periodDay: { backgroundColor: applyOpacity(colors.error, 0.2) },
  selectedDay: { borderColor: colors.text },
  mark: { width: 4, height: 4, marginTop: 2, borderRadius: radii.pill },
  symptomMark: { backgroundColor: colors.violet },
});
