import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { MealSlot } from '../../../api/generated';
import {
  AppText,
  Button,
  Card,
  Chip,
  CoverArt,
  EmptyState,
  QueryView,
  Row,
  Screen,
  SkeletonCards,
  SkeletonRows,
  Stack,
} from '../../../components';
import {
  listDayMeals,
  setMealEaten,
  usePlannedRecipe,
  type DayMeal,
} from '../../../hooks/nutrition/useMeals';
import { useDaySummary } from '../../../hooks/useDays';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { formatRelativeDay } from '../../../utils/dates';
import { KcalSummary } from '../shared/KcalSummary';
import { formatServings, SLOT_STYLES } from '../shared/mealLabels';
import { FlaggedMealBanner } from './MealCard';
import { RecipeInstructions } from './RecipeInstructions';
import { SwapSheet } from './SwapSheet';

export function MealDetailScreen({ route }: StaticScreenProps<{ date: string; slot: MealSlot }>) {
  const query = useDaySummary(route.params.date);
  const meal = query.data && listDayMeals(query.data).find(({ slot }) => slot === route.params.slot);
  if (meal) return <MealDetail meal={meal} onRefreshDay={query.refetch} />;
  return (
    <Screen>
      <QueryView query={query} skeleton={<SkeletonCards heights={[140, 96, 260]} />}>
        {() => <EmptyState icon="restaurant" tone="muted" title="This meal is no longer in your plan" />}
      </QueryView>
    </Screen>
  );
}

function MealDetail({ meal, onRefreshDay }: { meal: DayMeal; onRefreshDay: () => Promise<unknown> }) {
  const today = useLocalToday();
  const recipeQuery = usePlannedRecipe(meal);
  const [isSwapping, setIsSwapping] = useState(false);
  const { label, icon } = SLOT_STYLES[meal.slot];
  const prepMinutes = recipeQuery.data?.prepMinutes;

  const footer = (
    <Row>
      {meal.date >= today && !meal.isEaten && (
        <Button
          label="Swap"
          icon="swap-horizontal"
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
      <CoverArt type="meal" icon={icon} height={140}>
        <Stack gap={2} style={styles.title}>
          <AppText variant="overline">{`${label} · ${formatRelativeDay(meal.date)}`}</AppText>
          <AppText variant="title" role="heading">
            {meal.title}
          </AppText>
        </Stack>
      </CoverArt>
      {meal.isFlagged && <FlaggedMealBanner isPast={meal.date < today} />}
      <Card>
        <KcalSummary macros={meal} />
        <Row gap="xs" wrap>
          {meal.isEaten && <Chip label="Eaten" icon="checkmark" tone="primary" />}
          <Chip label={formatServings(meal.servings)} icon="restaurant-outline" />
          {prepMinutes ? <Chip label={`${prepMinutes} min`} icon="time-outline" /> : null}
        </Row>
      </Card>
      <QueryView query={recipeQuery} skeleton={<SkeletonRows />}>
        {(recipe) => <RecipeInstructions recipe={recipe} servings={meal.servings} />}
      </QueryView>
      <SwapSheet meal={meal} isVisible={isSwapping} onClose={() => setIsSwapping(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { marginRight: 64 }, action: { flexGrow: 1, flexShrink: 1 } });
