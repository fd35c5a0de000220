import type { DaySummary } from '../../../api/generated';
import { AppText } from '../../../components';
import { formatKcal, sumMacros } from '../../../utils/macros';
import { listReservedMeals } from './smallerPortion';

/** The calories that are reserved for meals out. Renders nothing when there are none. */
export function ReservedKcalNote({ day }: { day: Pick<DaySummary, 'meals' | 'foodLogs'> }) {
  const meals = listReservedMeals(day);
  if (meals.length === 0) return null;
  return (
    <AppText variant="caption" tone="violet" align="center">
      {`${formatKcal(sumMacros(meals))} set aside for ${meals.map(({ slot }) => slot).join(' and ')} out`}
    </AppText>
  );
}
