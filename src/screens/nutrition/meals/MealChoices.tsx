import { StyleSheet } from 'react-native';

import type { RecipeRating } from '../../../api/generated';
import { Button, IconButton, ListRow, Row, RowGroup, showToast } from '../../../components';
import { adjustMeal, rateRecipe } from '../../../hooks/nutrition/useCooking';
import type { DayMeal } from '../../../hooks/nutrition/useMeals';
import { RATING_STYLES } from '../shared/cookingLabels';
import { dropMeal, isMealOpen } from './mealStatus';

const RATING_TOASTS: Record<RecipeRating, string> = {
  love: "You'll see this one more often.",
  not_again: "We'll leave it out of your next plans.",
};

async function toggleRating(meal: DayMeal, rating: RecipeRating): Promise<void> {
  const nextRating = meal.rating === rating ? null : rating;
  if ((await rateRecipe(meal, nextRating)) && nextRating) showToast(RATING_TOASTS[nextRating]);
}

export function LoveButton({ meal }: { meal: DayMeal }) {
  const isLoved = meal.rating === 'love';
  return (
    <IconButton
      icon={isLoved ? 'heart' : 'heart-outline'}
      tone={isLoved ? 'primary' : 'default'}
      label={isLoved ? 'Remove from loved recipes' : 'Add to loved recipes'}
      onPress={() => void toggleRating(meal, 'love')}
    />
  );
}

export function RatingButtons({ meal }: { meal: DayMeal }) {
  return (
    <Row wrap>
      {(['love', 'not_again'] as const).map((rating) => {
        const { label, icon, tone } = RATING_STYLES[rating];
        const isSelected = meal.rating === rating;
        return (
          <Button
            key={rating}
            label={label}
            accessibilityLabel={isSelected ? `${label}, selected` : label}
            icon={isSelected ? 'checkmark' : icon}
            tone={isSelected ? tone : undefined}
            variant="secondary"
            size="small"
            style={styles.action}
            onPress={() => void toggleRating(meal, rating)}
          />
        );
      })}
    </Row>
  );
}

/** The ways to change a meal that is still planned and uneaten. */
export function MealChoices({ meal }: { meal: DayMeal }) {
  if (!isMealOpen(meal)) return null;
  return (
    <RowGroup>
      {meal.isReduced && (
        <ListRow
          title="Have the full plate"
          subtitle="You chose a smaller one."
          icon="resize"
          trailing={null}
          onPress={() => void adjustMeal(meal)}
        />
      )}
      <ListRow
        title="I'm eating out"
        subtitle="Sets its calories aside, and drops its groceries."
        icon="storefront"
        iconTone="violet"
        trailing={null}
        onPress={() => void dropMeal(meal, 'eating_out')}
      />
      <ListRow
        title="Skip this meal"
        subtitle="Nothing to cook or buy."
        icon="play-skip-forward"
        iconTone="muted"
        trailing={null}
        onPress={() => void dropMeal(meal, 'skipped')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
