import { daysInWeek } from 'date-fns/constants';

import { addDaysToDate, formatDateRange } from '../utils/dates';
import { PeriodPager } from './PeriodPager';

interface WeekPagerProps {
  from: string;
  onShift: (dayCount: number) => void;
  isFirstWeek?: boolean;
  isLastWeek?: boolean;
}

/** Names the seven days from `from`, between buttons that move them by a week. */
export function WeekPager({ from, onShift, isFirstWeek, isLastWeek }: WeekPagerProps) {
  return (
    <PeriodPager
      title={formatDateRange(from, addDaysToDate(from, daysInWeek - 1))}
      periodName="week"
      hasPrevious={!isFirstWeek}
      hasNext={!isLastWeek}
      onStep={(step) => onShift(step * daysInWeek)}
    />
  );
}
