import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { DaySummary } from '../../api/generated';
import { ListRow, RowGroup, showToast, Tick } from '../../components';
import { listDayMeals, setMealEaten, type DayMeal } from '../../hooks/nutrition/useMeals';
import { formatMealSummary, SLOT_STYLES } from '../nutrition/shared/mealLabels';
import { useDoubleTapGuard } from './useDoubleTapGuard';

function FlaggedMealRow({ meal: { date, slot, title } }: { meal: DayMeal }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={title}
      subtitle={`${SLOT_STYLES[slot].label} has something you avoid. Tap to swap it.`}
      subtitleTone="error"
      icon="alert-circle"
      iconTone="error"
      onPress={() => navigation.navigate('MealDetail', { date, slot })}
    />
  );
}

function NextMealRow({ meal }: { meal: DayMeal }) {
  const navigation = useNavigation();
  const guardTap = useDoubleTapGuard();
  const { label, icon, tone } = SLOT_STYLES[meal.slot];

  const markMealEaten = async () => {
    if (await setMealEaten(meal, true))
      showToast(`${label} logged`, { onUndo: () => setMealEaten(meal, false) });
  };

  return (
    <ListRow
      key={meal.slot}
      title={meal.title}
      subtitle={formatMealSummary(meal)}
      icon={icon}
      iconTone={tone}
      control={
        <Tick label={`${meal.title} eaten`} isChecked={false} onChange={() => guardTap(markMealEaten)} />
      }
      onPress={() => navigation.navigate('MealDetail', { date: meal.date, slot: meal.slot })}
    />
  );
}

/** The next uneaten meal with a tick, below a warning without a tick for the first flagged meal. */
export const NextMealCard = memo(function NextMealCard(day: Pick<DaySummary, 'meals' | 'foodLogs'>) {
  const uneatenMeals = listDayMeals(day).filter(({ isEaten }) => !isEaten);
  const flaggedMeal = uneatenMeals.find(({ isFlagged }) => isFlagged);
  const nextMeal = uneatenMeals.find(({ isFlagged }) => !isFlagged);
  if (uneatenMeals.length === 0) return null;
  return (
    <RowGroup>
      {flaggedMeal && <FlaggedMealRow meal={flaggedMeal} />}
      {nextMeal && <NextMealRow meal={nextMeal} />}
    </RowGroup>
  );
});
