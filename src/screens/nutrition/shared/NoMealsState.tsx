import { EmptyState, SkeletonCards } from '../../../components';
import { useNextMealDate } from '../../../hooks/nutrition/useMeals';
import { formatLongDate } from '../../../utils/dates';
import { PlanPendingState } from './PlanPendingState';

/** For today or a later day without meals. Links to the next planned day, if there is one. */
export function NoMealsState({ date, onSelectDate }: { date: string; onSelectDate: (date: string) => void }) {
  const { data: nextMealDate, isLoading } = useNextMealDate(date);
  if (isLoading) return <SkeletonCards heights={[112]} />;
  if (!nextMealDate) {
    return (
      <PlanPendingState message="Your meals for this day will appear here. You can log what you eat in the meantime." />
    );
  }
  return (
    <EmptyState
      icon="restaurant"
      title="Your meals are ready"
      message={`They start on ${formatLongDate(nextMealDate)}. Until then, you can log what you eat.`}
      action={{ label: 'See my meals', onPress: () => onSelectDate(nextMealDate) }}
    />
  );
}
