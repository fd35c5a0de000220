import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { DaySummary } from '../../api/generated';
import { IconDisc, ListRow, RecipePicture, RowGroup, showToast, Tick } from '../../components';
import { setMealEaten, type DayMeal } from '../../hooks/nutrition/useMeals';
import { formatKcal } from '../../utils/macros';
import { describeDroppedMeal, isMealOpen } from '../nutrition/meals/mealStatus';
import { listReservedMeals, listUpcomingMeals } from '../nutrition/meals/smallerPortion';
import { SmallerPortionOffer } from '../nutrition/meals/SmallerPortionOffer';
import { getBatchLabel } from '../nutrition/shared/batchLabels';
import { DROPPED_STYLES, formatMealSummary, SLOT_STYLES } from '../nutrition/shared/mealLabels';
import { useDoubleTapGuard } from './useDoubleTapGuard';

const PICTURE_SIZE = 56;

function FlaggedMealRow({ meal: { date, slot, title } }: { meal: DayMeal }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={title}
      subtitle={`${SLOT_STYLES[slot].label} has something you avoid. Tap to swap it.`}
      subtitleTone="error"
      leading={<IconDisc name="alert-circle" tone="error" size={PICTURE_SIZE} />}
      onPress={() => navigation.navigate('MealDetail', { date, slot })}
    />
  );
}

function NextMealRow({ meal }: { meal: DayMeal }) {
  const navigation = useNavigation();
  const guardTap = useDoubleTapGuard();
  const { label } = SLOT_STYLES[meal.slot];
  const batchLabel = getBatchLabel(meal);

  const markMealEaten = async () => {
    if (await setMealEaten(meal, true))
      showToast(`${label} logged`, { onUndo: () => setMealEaten(meal, false) });
  };

  return (
    <ListRow
      key={meal.slot}
      title={meal.title}
      subtitle={batchLabel ? `${label} · ${formatKcal(meal)} · ${batchLabel.label}` : formatMealSummary(meal)}
      leading={<RecipePicture pictureId={meal.pictureId} size={PICTURE_SIZE} />}
      control={
        <Tick label={`${meal.title} eaten`} isChecked={false} onChange={() => guardTap(markMealEaten)} />
      }
      onPress={() => navigation.navigate('MealDetail', { date: meal.date, slot: meal.slot })}
    />
  );
}

function MealOutRow({ meal }: { meal: DayMeal }) {
  const navigation = useNavigation();
  const { icon, tone } = DROPPED_STYLES.eating_out;
  return (
    <ListRow
      title={`${SLOT_STYLES[meal.slot].label} out`}
      subtitle={describeDroppedMeal(meal)}
      leading={<IconDisc name={icon} tone={tone} size={PICTURE_SIZE} />}
      onPress={() => navigation.navigate('MealDetail', { date: meal.date, slot: meal.slot })}
    />
  );
}

/** The next open meal with a tick. The first flagged meal and the first meal out have rows without one. */
export const NextMealCard = memo(function NextMealCard(
  day: Pick<DaySummary, 'meals' | 'foodLogs' | 'target'>,
) {
  const openMeals = listUpcomingMeals(day).filter(isMealOpen);
  const flaggedMeal = openMeals.find(({ isFlagged }) => isFlagged);
  const nextMeal = openMeals.find(({ isFlagged }) => !isFlagged);
  const [mealOut] = listReservedMeals(day);
  if (openMeals.length === 0 && !mealOut) return null;
  return (
    <>
      <RowGroup>
        {flaggedMeal && <FlaggedMealRow meal={flaggedMeal} />}
        {nextMeal && <NextMealRow meal={nextMeal} />}
        {mealOut && <MealOutRow meal={mealOut} />}
      </RowGroup>
      <SmallerPortionOffer day={day} />
    </>
  );
});
