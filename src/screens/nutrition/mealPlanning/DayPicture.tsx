import type { MealPlanDay } from '../../../api/generated';
import { AppText, RecipePicture, Stack } from '../../../components';
import { formatWeekday } from '../../../utils/dates';

/** The weekday under the picture of the day's dinner, or else of its first meal. */
export function DayPicture({ day: { date, meals } }: { day: MealPlanDay }) {
  const meal = meals.find(({ slot }) => slot === 'dinner') ?? meals[0];
  return (
    <Stack gap={0} align="center">
      <RecipePicture pictureId={meal?.pictureId} size={44} />
      <AppText variant="smallStrong" tone="muted">
        {formatWeekday(date)}
      </AppText>
    </Stack>
  );
}
