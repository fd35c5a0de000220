import { useState } from 'react';

import { Card, CardFallback, CardHeader, DayStrip, WeekPager } from '../../../components';
import { useMemberDays } from '../../../hooks/coaching/useRoster';
import { addDaysToDate, listDates } from '../../../utils/dates';
import { WeekChart } from '../../nutrition/foodLog/WeekChart';
import { FoodDay } from './FoodDay';

const DAY_COUNT = 7;

/** One week of calories and protein against the daily targets, and the food logs of the selected day. */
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
        <CardHeader title="Food against target" />
        <WeekPager from={from} onShift={shiftWeek} isLastWeek={to >= today} />
        {query.data ? (
          <>
            <WeekChart nutrient="kcal" days={query.data} today={today} />
            {query.data.some(({ foodLogs }) => foodLogs.length > 0) && (
              <WeekChart nutrient="proteinG" days={query.data} today={today} />
            )}
          </>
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
