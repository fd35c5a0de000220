import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { DaySummary, PlannedMeal } from '../../../api/generated';
import { AppText, EmptyState, QueryView, Screen, SkeletonCards } from '../../../components';
import { listDayMeals } from '../../../hooks/nutrition/useMeals';
import { useDaySummary } from '../../../hooks/useDays';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { formatKcal, formatMacros, sumMacros } from '../../../utils/macros';
import { DayPicker } from '../shared/DayPicker';
import { NoMealsState } from '../shared/NoMealsState';
import { MealCard } from './MealCard';
import { SwapSheet } from './SwapSheet';

interface MealPlanSegmentProps {
  /** Undefined follows today, across midnight too. */
  selectedDate: string | undefined;
  onSelectDate: (date: string | undefined) => void;
}

export function MealPlanSegment({ selectedDate, onSelectDate }: MealPlanSegmentProps) {
  const today = useLocalToday();
  const date = selectedDate ?? today;
  const selectDate = (value: string) => onSelectDate(value === today ? undefined : value);
  const query = useDaySummary(date);
  const { refetch } = query;
  const isFocused = useIsFocused();

  // The tab stays mounted, so a link to new meals would otherwise show the day as it was cached.
  useEffect(() => {
    if (isFocused) void refetch({ cancelRefetch: false });
  }, [isFocused, selectedDate, refetch]);

  return (
    <Screen onRefresh={refetch}>
      <DayPicker date={date} anchorDate={today} onChange={selectDate} />
      <QueryView query={query} skeleton={<SkeletonCards heights={[112, 112, 112, 112]} />}>
        {(day) => <DayMeals day={day} isPast={date < today} onSelectDate={selectDate} />}
      </QueryView>
    </Screen>
  );
}

interface DayMealsProps {
  day: DaySummary;
  isPast: boolean;
  onSelectDate: (date: string) => void;
}

function DayMeals({ day, isPast, onSelectDate }: DayMealsProps) {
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
      <NoMealsState date={day.date} onSelectDate={onSelectDate} />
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
