import { useNavigation } from '@react-navigation/native';

import { Button, EmptyState, Screen } from '../../../components';
import { adjustMeal } from '../../../hooks/nutrition/useCooking';
import type { DayMeal } from '../../../hooks/nutrition/useMeals';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { formatKcal } from '../../../utils/macros';
import { formatNumber } from '../../../utils/numbers';
import { DROPPED_STYLES, type DroppedStatus } from '../shared/mealLabels';

/** The detail screen of a meal that is eaten out or skipped. */
export function DroppedMeal({ meal, status }: { meal: DayMeal; status: DroppedStatus }) {
  const navigation = useNavigation();
  const today = useLocalToday();
  const { date, slot } = meal;
  const { label, icon, tone } = DROPPED_STYLES[status];
  const isEatingOut = status === 'eating_out';
  const message = isEatingOut
    ? `${formatKcal(meal)} and ${formatNumber(meal.proteinG)} g of protein are set aside for this ${slot}, in place of ${meal.title}. Enjoy it!`
    : `${meal.title} is off your cooking and your grocery list.`;

  const logAction = {
    label: 'Log what you ate',
    onPress: () => navigation.navigate('AddFood', { date, slot }),
  };
  return (
    <Screen
      footer={
        <Button label="Back to the planned meal" variant="secondary" onPress={() => void adjustMeal(meal)} />
      }
    >
      <EmptyState
        icon={icon}
        tone={tone}
        title={label}
        message={message}
        action={isEatingOut && date <= today ? logAction : undefined}
      />
    </Screen>
  );
}
