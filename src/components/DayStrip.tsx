import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';

import { colors, fonts, radii, spacing } from '../theme';
import { formatLongDate, formatWeekday, toLocalDate } from '../utils/dates';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface DayStripProps {
  /** Up to seven local dates. */
  dates: readonly string[];
  value: string;
  onChange: (date: string) => void;
  /** Dates that show a dot. */
  markedDates?: readonly string[];
  /** The date that is outlined. Default: the phone's. */
  today?: string;
}

export function DayStrip({ dates, value, onChange, markedDates = [], today = toLocalDate() }: DayStripProps) {
  return (
    <View role="tablist" style={styles.strip}>
      {dates.map((date) => {
        const isSelected = date === value;
        return (
          <Touchable
            key={date}
            role="tab"
            aria-label={formatLongDate(date)}
            aria-selected={isSelected}
            hitSlop={{ left: 3, right: 3 }}
            onPress={() => onChange(date)}
            style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
          >
            <AppText variant="small" tone={isSelected ? 'onPrimary' : 'muted'} maxFontSizeMultiplier={1.2}>
              {formatWeekday(date)}
            </AppText>
            <AppText
              tone={isSelected ? 'onPrimary' : 'default'}
              maxFontSizeMultiplier={1.2}
              style={styles.dayNumber}
            >
              {parseISO(date).getDate()}
            </AppText>
            {markedDates.includes(date) && <View style={[styles.dot, isSelected && styles.selectedDot]} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.xs },
  day: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  today: { borderColor: colors.primary },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  dayNumber: { fontFamily: fonts.bold },
  dot: {
    position: 'absolute',
    bottom: 3,
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
  selectedDot: { backgroundColor: colors.onPrimary },
});
