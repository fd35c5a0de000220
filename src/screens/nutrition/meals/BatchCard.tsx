import { ListRow, RowGroup } from '../../../components';
import type { DayMeal } from '../../../hooks/nutrition/useMeals';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { findBatch, findSourceMeal } from '../../../utils/batches';
import { addDaysToDate, formatWeekday } from '../../../utils/dates';
import { describeBatch, getBatchLabel } from '../shared/batchLabels';

/** Says whom a batch feeds, or where leftovers come from. Renders nothing for a meal that is cooked for one. */
export function BatchCard({ meal }: { meal: DayMeal }) {
  const today = useLocalToday();
  const batchLabel = getBatchLabel(meal);
  if (!batchLabel) return null;
  const sourceMeal = findSourceMeal(meal);
  const subtitle = sourceMeal
    ? `Nothing to cook. Keeps in the fridge until ${formatWeekday(addDaysToDate(sourceMeal.date, meal.keepsDays), 'long')}.`
    : describeBatch(findBatch(meal), today);
  return (
    <RowGroup>
      <ListRow
        title={batchLabel.label}
        subtitle={subtitle}
        icon={sourceMeal ? 'snow' : 'people'}
        iconTone={batchLabel.tone}
      />
    </RowGroup>
  );
}
