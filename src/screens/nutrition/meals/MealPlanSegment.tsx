import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { DaySummary } from '../../../api/generated';
import { AppText, Button, EmptyState, QueryView, Row, Screen, SkeletonCards } from '../../../components';
import { listDayMeals } from '../../../hooks/nutrition/useMeals';
import { useDaySummary } from '../../../hooks/useDays';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { formatKcal, formatMacros, sumMacros } from '../../../utils/macros';
import { DayPicker } from '../shared/DayPicker';
import { NoMealsState } from '../shared/NoMealsState';
import { EatingOutButton } from './EatingOutButton';
import { MealCard } from './MealCard';
import { isMealOpen } from './mealStatus';
import { SmallerPortionOffer } from './SmallerPortionOffer';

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
      <QueryView query={query} skeleton={<SkeletonCards heights={[98, 98, 98, 98]} />}>
        {(day) => <DayMeals day={day} today={today} onSelectDate={selectDate} />}
      </QueryView>
    </Screen>
  );
}

interface DayMealsProps {
  day: DaySummary;
  today: string;
  onSelectDate: (date: string) => void;
}

function DayMeals({ day, today, onSelectDate }: DayMealsProps) {
  const navigation = useNavigation();
  const meals = listDayMeals(day);

  if (meals.length === 0) {
    return day.date < today ? (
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

  const total = sumMacros(meals.filter(({ status }) => status !== 'skipped'));
  return (
    <>
      {day.date === today && <SmallerPortionOffer day={day} />}
      {meals.map((meal) => (
        <MealCard key={`${meal.date}-${meal.slot}`} meal={meal} />
      ))}
      <Row wrap>
        <EatingOutButton meals={meals.filter(isMealOpen)} style={styles.action} />
        <Button
          label="Cooking this week"
          variant="secondary"
          size="small"
          style={styles.action}
          onPress={() => navigation.navigate('CookingWeek')}
        />
      </Row>
      <AppText variant="caption" tone="muted" align="center">
        {`Day total: ${formatKcal(total)} · ${formatMacros(total)}`}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
