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
import { formatNumber } from '../../../utils/numbers';
import { useSelectedDate } from '../shared/useSelectedDate';
import { summarizeFiber } from './weekAverages';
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
  if (days.every(({ foodLogs }) => foodLogs.length === 0)) {
    return (
      <EmptyState
        icon="stats-chart"
        title="No food logged this week"
        message="Your averages appear here as you log."
      />
    );
  }

  const fiber = summarizeFiber(days, today);
  return (
    <>
      <Card>
        <WeekChart nutrient="kcal" days={days} today={today} />
      </Card>
      <Card>
        <WeekChart nutrient="proteinG" days={days} today={today} />
      </Card>
      {fiber && (
        <RowGroup>
          <ListRow
            icon="leaf"
            title={`${fiber.isComplete ? '' : 'At least '}${formatNumber(fiber.meanG)} g fiber a day`}
            subtitle={fiber.isComplete ? undefined : "Some of your foods don't list their fiber."}
          />
        </RowGroup>
      )}
    </>
  );
}
