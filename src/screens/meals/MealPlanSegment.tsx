import { useState } from 'react';

import type { DaySummary, PlannedMeal } from '../../api/generated';
import { AppText, EmptyState, QueryView, Screen, SkeletonCards } from '../../components';
import { useDaySummary } from '../../hooks/useDays';
import { useLocalToday } from '../../hooks/useLocalToday';
import { listDayMeals } from '../../hooks/useMeals';
import { formatKcal, formatMacros, sumMacros } from '../../utils/macros';
import { DayPicker } from './DayPicker';
import { MealCard } from './MealCard';
import { PlanPendingState } from './PlanPendingState';
import { SwapSheet } from './SwapSheet';
import { useSelectedDate } from './useSelectedDate';

export function MealPlanSegment() {
  const today = useLocalToday();
  const { date, selectDate } = useSelectedDate(today);
  const query = useDaySummary(date);
  return (
    <Screen onRefresh={query.refetch}>
      <DayPicker date={date} anchorDate={today} onChange={selectDate} />
      <QueryView query={query} skeleton={<SkeletonCards heights={[112, 112, 112, 112]} />}>
        {(day) => <DayMeals day={day} isPast={date < today} />}
      </QueryView>
    </Screen>
  );
}

function DayMeals({ day, isPast }: { day: DaySummary; isPast: boolean }) {
  const [swappedMeal, setSwappedMeal] = useState<PlannedMeal | null>(null);
  const [isSwapping, setIsSwapping] = useState(false);
  const meals = listDayMeals(day);

  if (meals.length === 0) {
    return isPast ? (
      <EmptyState
        icon="restaurant"
        tone="muted"
        title="No meals were planned"
        message="Anything you logged that day is in your food log."
      />
    ) : (
      <PlanPendingState message="Your meals for this day will appear here. You can log what you eat in the meantime." />
    );
  }

  function startSwap(meal: PlannedMeal) {
    setSwappedMeal(meal);
    setIsSwapping(true);
  }

  const total = sumMacros(meals);
  return (
    <>
      {meals.map((meal) => (
        <MealCard key={`${meal.date}-${meal.slot}`} meal={meal} onSwap={() => startSwap(meal)} />
      ))}
      <AppText variant="caption" tone="muted" align="center">
        {`Day total: ${formatKcal(total)} · ${formatMacros(total)}`}
      </AppText>
      {swappedMeal && (
        <SwapSheet meal={swappedMeal} isVisible={isSwapping} onClose={() => setIsSwapping(false)} />
      )}
    </>
  );
}
