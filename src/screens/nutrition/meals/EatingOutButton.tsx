import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { ActionSheet, Button } from '../../../components';
import type { DayMeal } from '../../../hooks/nutrition/useMeals';
import { SLOT_STYLES } from '../shared/mealLabels';
import { dropMeal } from './mealStatus';

/** Asks which of `meals` is eaten out. */
export function EatingOutButton({ meals, style }: { meals: DayMeal[]; style: StyleProp<ViewStyle> }) {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      {meals.length > 0 && (
        <Button
          label="Eating out"
          variant="secondary"
          size="small"
          style={style}
          onPress={() => setIsChoosing(true)}
        />
      )}
      <ActionSheet
        title="Eating out for which meal?"
        subtitle="We'll set its calories aside, and drop its groceries."
        actions={meals.map((meal) => ({
          label: SLOT_STYLES[meal.slot].label,
          description: `Instead of ${meal.title}`,
          icon: SLOT_STYLES[meal.slot].icon,
          onPress: () => void dropMeal(meal, 'eating_out'),
        }))}
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
