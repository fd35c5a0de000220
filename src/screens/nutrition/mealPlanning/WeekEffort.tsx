import type { MealPlanWeek } from '../../../api/generated';
import { AppText, Chip, Row, Stack } from '../../../components';
import { isLongSession } from '../../../utils/batches';
import { formatCount } from '../../../utils/numbers';
import { describeCookingPreferences } from '../shared/cookingLabels';

/** What the week asks of the member, beside the member's cooking preferences. */
export function WeekEffort({ week }: { week: MealPlanWeek }) {
  const meals = week.days.flatMap((day) => day.meals);
  return (
    <Stack gap="xs">
      <Row gap="xs" wrap>
        <Chip label={formatCount(new Set(meals.map(({ recipeId }) => recipeId)).size, 'recipe')} />
        <Chip label={`${meals.filter(isLongSession).length} over 15 min`} />
        <Chip label={formatCount(week.groceryItemCount, 'item')} />
      </Row>
      <AppText variant="caption" tone="muted">
        {describeCookingPreferences(week.cookingPreferences)}
      </AppText>
    </Stack>
  );
}
