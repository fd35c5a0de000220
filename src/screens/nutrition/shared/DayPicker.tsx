import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { DayStrip, Stack, WeekPager } from '../../../components';
import { addDaysToDate, listDates } from '../../../utils/dates';

interface DayPickerProps {
  date: string;
  onChange: (date: string) => void;
  /** Weeks start on this date and at every seven days before and after it. */
  anchorDate: string;
  /** The last day of the last week that can be shown. */
  maxDate?: string;
}

export function DayPicker({ date, onChange, anchorDate, maxDate }: DayPickerProps) {
  const weekIndex = Math.floor(differenceInCalendarDays(parseISO(date), parseISO(anchorDate)) / 7);
  const from = addDaysToDate(anchorDate, weekIndex * 7);
  return (
    <Stack gap="sm">
      <WeekPager
        from={from}
        isLastWeek={addDaysToDate(from, 6) === maxDate}
        onShift={(dayCount) => onChange(addDaysToDate(date, dayCount))}
      />
      <DayStrip dates={listDates(from, 7)} value={date} onChange={onChange} />
    </Stack>
  );
}
