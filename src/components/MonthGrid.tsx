import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { daysInWeek } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { formatIsoDate, formatWeekday, listDates } from '../utils/dates';
import { AppText } from './AppText';
import { Row, Stack } from './Stack';

interface MonthGridProps {
  /** The first day of the month. */
  month: Date;
  renderDay: (date: string) => ReactNode;
}

/** The days of `month` in weeks from Monday, under the weekdays' initials. */
export function MonthGrid({ month, renderDay }: MonthGridProps) {
  const weeks = eachWeekOfInterval({ start: month, end: endOfMonth(month) }, { weekStartsOn: 1 }).map(
    (monday) => listDates(formatIsoDate(monday), daysInWeek),
  );
  return (
    <Stack gap={4}>
      <Row gap={0} aria-hidden style={styles.weekdays}>
        {weeks[0]?.map((date) => (
          <AppText key={date} variant="small" tone="muted" align="center" style={styles.cell}>
            {formatWeekday(date, 'narrow')}
          </AppText>
        ))}
      </Row>
      {weeks.map((dates) => (
        <Row key={dates[0]} gap={0}>
          {dates.map((date) => (
            <View key={date} style={styles.cell}>
              {isSameMonth(parseISO(date), month) && renderDay(date)}
            </View>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ weekdays: { marginBottom: spacing.xs }, cell: { flex: 1 } });
