import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { DaySummary } from '../../api/generated';
import { ListRow, RowGroup, showToast, Tick } from '../../components';
import { listDayMeals, setMealEaten } from '../../hooks/useMeals';
import { formatMealSummary, SLOT_STYLES } from '../meals/mealLabels';
import { useDoubleTapGuard } from './useDoubleTapGuard';

/** The first planned meal that she has not eaten. Ticking it brings up the one after. */
export const NextMealCard = memo(function NextMealCard(day: Pick<DaySummary, 'meals' | 'foodLogs'>) {
  const navigation = useNavigation();
  const guardTap = useDoubleTapGuard();
  const meal = listDayMeals(day).find(({ isEaten }) => !isEaten);
  if (!meal) return null;
  const { label, icon, tone } = SLOT_STYLES[meal.slot];

  const markEaten = async () => {
    if (await setMealEaten(meal, true))
      showToast(`${label} logged`, { onUndo: () => setMealEaten(meal, false) });
  };

  return (
    <RowGroup>
      <ListRow
        key={meal.slot}
        title={meal.title}
        subtitle={meal.isFlagged ? 'Has something you avoid. Tap to swap it.' : formatMealSummary(meal)}
        subtitleTone={meal.isFlagged ? 'amber' : 'muted'}
        icon={icon}
        iconTone={tone}
        control={
          <Tick label={`${meal.title} eaten`} isChecked={false} onChange={() => guardTap(markEaten)} />
        }
        onPress={() => navigation.navigate('MealDetail', { date: meal.date, slot: meal.slot })}
      />
    </RowGroup>
  );
});
