import { useState } from 'react';

import type { DaySummary } from '../../../api/generated';
import {
  AppText,
  Card,
  CardFallback,
  CardHeader,
  DailyBarChart,
  DayStrip,
  WeekPager,
} from '../../../components';
import { useMemberDays } from '../../../hooks/coaching/useRoster';
import { addDaysToDate, listDates } from '../../../utils/dates';
import { calculateKcal, sumMacros } from '../../../utils/macros';
import { formatCount, formatNumber } from '../../../utils/numbers';
import { FoodDay } from './FoodDay';

const DAY_COUNT = 7;

function WeekChart({ days, today }: { days: DaySummary[]; today: string }) {
  const points = days.map(({ date, foodLogs, target }) => ({
    date,
    goal: target?.kcal,
    value: foodLogs.length > 0 ? calculateKcal(sumMacros(foodLogs)) : null,
  }));
  if (points.every(({ value }) => value === null)) {
    return (
      <AppText tone="muted" align="center">
        No food logged this week.
      </AppText>
    );
  }

  const finishedValues = points.flatMap(({ date, value }) => (date < today ? (value ?? []) : []));
  const meanKcal = finishedValues.reduce((sum, value) => sum + value, 0) / finishedValues.length;
  const summary =
    finishedValues.length > 0
      ? `${formatNumber(meanKcal)} kcal a day on average, over ${formatCount(finishedValues.length, 'logged day')}`
      : 'Only today is logged so far';
  return (
    <>
      <AppText variant="caption" tone="muted">
        {summary}
      </AppText>
      <DailyBarChart points={points} summary={summary} height={130} />
    </>
  );
}

/** One week of consumed kcal against the daily targets, and the food logs of the selected day. */
export function FoodWeek({ memberId, today }: { memberId: string; today: string }) {
  const [to, setTo] = useState(today);
  const [selectedDate, setSelectedDate] = useState(today);
  const from = addDaysToDate(to, 1 - DAY_COUNT);
  const query = useMemberDays(memberId, { from, to });

  function shiftWeek(dayCount: number) {
    setTo(addDaysToDate(to, dayCount));
    setSelectedDate(addDaysToDate(selectedDate, dayCount));
  }

  const selectedDay = query.data?.find(({ date }) => date === selectedDate);
  return (
    <>
      <Card>
        <CardHeader title="Calories against target" />
        <WeekPager from={from} onShift={shiftWeek} isLastWeek={to >= today} />
        {query.data ? (
          <WeekChart days={query.data} today={today} />
        ) : (
          <CardFallback query={query} skeletonHeight={160} />
        )}
      </Card>
      <DayStrip
        dates={listDates(from, DAY_COUNT)}
        today={today}
        value={selectedDate}
        onChange={setSelectedDate}
      />
      {selectedDay && (
        <Card>
          <FoodDay day={selectedDay} />
        </Card>
      )}
    </>
  );
}
