import { TZDate } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { INSIGHT_MONTH_COUNT } from './insights.js';

export interface ReportMonth {
  /** `YYYY-MM`. */
  month: string;
  startsAt: Date;
  /** The month's last millisecond, or the current time in the current month. */
  measuredAt: Date;
}

/** The last `INSIGHT_MONTH_COUNT` calendar months of `timezone`, oldest first, ending with the current one. */
export function listReportMonths(now: Date, timezone: string): ReportMonth[] {
  const currentStart = startOfMonth(new TZDate(now, timezone));
  return Array.from({ length: INSIGHT_MONTH_COUNT }, (_, index) => {
    const offset = index + 1 - INSIGHT_MONTH_COUNT;
    const start = addMonths(currentStart, offset);
    const nextStart = new Date(addMonths(currentStart, offset + 1));
    return {
      month: format(start, 'yyyy-MM'),
      startsAt: new Date(start),
      measuredAt: offset === 0 ? now : subMilliseconds(nextStart, 1),
    };
  });
}
