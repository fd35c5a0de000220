import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { MealSlot } from '../../../api/generated';
import { Button, EmptyState, QueryView, Row, Screen, SkeletonCards, SkeletonRows } from '../../../components';
import {
  listDayMeals,
  setMealEaten,
  usePlannedRecipe,
  type DayMeal,
} from '../../../hooks/nutrition/useMeals';
import { useDaySummary } from '../../../hooks/useDays';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { formatRelativeDay } from '../../../utils/dates';
import { BatchCard } from './BatchCard';
import { DroppedMeal } from './DroppedMeal';
import { FlaggedMealBanner } from './MealCard';
import { LoveButton, MealChoices, RatingButtons } from './MealChoices';
import { MealHero } from './MealHero';
import { RecipeInstructions } from './RecipeInstructions';
import { SwapSheet } from './SwapSheet';

export function MealDetailScreen({ route }: StaticScreenProps<{ date: string; slot: MealSlot }>) {
  const navigation = useNavigation();
  const query = useDaySummary(route.params.date);
  const day = query.data;
  const meal = useMemo(
    () => day && listDayMeals(day).find(({ slot }) => slot === route.params.slot),
    [day, route.params.slot],
  );

  useLayoutEffect(() => {
    const headerRight = () => (meal?.status === 'planned' ? <LoveButton meal={meal} /> : null);
    navigation.setOptions({ title: formatRelativeDay(route.params.date), headerRight });
  }, [navigation, meal, route.params.date]);

  if (meal && meal.status !== 'planned') return <DroppedMeal meal={meal} status={meal.status} />;
  if (meal) return <MealDetail meal={meal} onRefreshDay={query.refetch} />;
  return (
    <Screen>
      <QueryView query={query} skeleton={<SkeletonCards heights={[220, 96, 260]} />}>
        {() => <EmptyState icon="restaurant" tone="muted" title="This meal is no longer in your plan" />}
      </QueryView>
    </Screen>
  );
}

function MealDetail({ meal, onRefreshDay }: { meal: DayMeal; onRefreshDay: () => Promise<unknown> }) {
  const today = useLocalToday();
  const recipeQuery = usePlannedRecipe(meal);
  const [isSwapping, setIsSwapping] = useState(false);

  const footer = (
    <Row>
      {meal.date >= today && !meal.isEaten && (
        <Button
          label="Swap"
          variant={meal.isFlagged ? 'primary' : 'secondary'}
          style={styles.action}
          onPress={() => setIsSwapping(true)}
        />
      )}
      {meal.date <= today && (
        <Button
          label={meal.isEaten ? 'Mark as not eaten' : 'Mark as eaten'}
          variant={meal.isEaten || meal.isFlagged ? 'secondary' : 'primary'}
          style={styles.action}
          onPress={() => void setMealEaten(meal, !meal.isEaten)}
        />
      )}
    </Row>
  );

  return (
    <Screen footer={footer} onRefresh={() => Promise.all([onRefreshDay(), recipeQuery.refetch()])}>
      <MealHero meal={meal} />
      {meal.isFlagged && <FlaggedMealBanner isPast={meal.date < today} />}
      <BatchCard meal={meal} />
      <QueryView query={recipeQuery} skeleton={<SkeletonRows />}>
        {(recipe) => <RecipeInstructions recipe={recipe} meal={meal} />}
      </QueryView>
      <RatingButtons meal={meal} />
      <MealChoices meal={meal} />
      <SwapSheet meal={meal} isVisible={isSwapping} onClose={() => setIsSwapping(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
