import type { DaySummary } from '../../../api/generated';
import {
  Card,
  EmptyState,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  SkeletonCards,
  WeekPager,
} from '../../../components';
import { useFoodDays } from '../../../hooks/nutrition/useFoodLogs';
import { useLastLogDate } from '../../../hooks/useLastLogDate';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { addDaysToDate } from '../../../utils/dates';
import { sumKnownFiber } from '../../../utils/foodItems';
import { findMean, formatNumber } from '../../../utils/numbers';
import { useSelectedDate } from '../shared/useSelectedDate';
import { WeekChart } from './WeekChart';

export function FoodWeekScreen() {
  const lastDate = useLastLogDate();
  const { date: to, selectDate } = useSelectedDate(lastDate);
  const from = addDaysToDate(to, -6);
  const query = useFoodDays({ from, to });
  return (
    <Screen onRefresh={query.refetch}>
      <WeekPager
        from={from}
        isLastWeek={addDaysToDate(to, 7) > lastDate}
        onShift={(dayCount) => selectDate(addDaysToDate(to, dayCount))}
      />
      <QueryView query={query} skeleton={<SkeletonCards heights={[230, 230]} />}>
        {(days) => <WeekCards days={days} />}
      </QueryView>
    </Screen>
  );
}

function WeekCards({ days }: { days: DaySummary[] }) {
  const today = useLocalToday();
  const loggedDays = days.filter(({ foodLogs }) => foodLogs.length > 0);
  if (loggedDays.length === 0) {
    return (
      <EmptyState
        icon="stats-chart"
        title="No food logged this week"
        message="Your averages appear here as you log."
      />
    );
  }

  const logsByPastDay = loggedDays.filter(({ date }) => date < today).map(({ foodLogs }) => foodLogs);
  const meanFiberG = Math.round(findMean(logsByPastDay.map(sumKnownFiber)) ?? 0);
  const isFiberComplete = logsByPastDay.flat().every(({ fiberG }) => fiberG !== null);
  return (
    <>
      <Card>
        <WeekChart nutrient="kcal" days={days} today={today} />
      </Card>
      <Card>
        <WeekChart nutrient="proteinG" days={days} today={today} />
      </Card>
      {meanFiberG > 0 && (
        <RowGroup>
          <ListRow
            icon="leaf"
            title={`${isFiberComplete ? '' : 'At least '}${formatNumber(meanFiberG)} g fiber a day`}
            subtitle={isFiberComplete ? undefined : "Some of your foods don't list their fiber."}
          />
        </RowGroup>
      )}
    </>
  );
}
