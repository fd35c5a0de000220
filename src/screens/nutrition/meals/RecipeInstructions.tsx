import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { PlannedRecipe } from '../../../api/generated';
import { AppText, Card, CardHeader, Row, RowGroup, SegmentedControl, TextDisc } from '../../../components';
import type { DayMeal } from '../../../hooks/nutrition/useMeals';
import { useAccount } from '../../../hooks/useAccount';
import { spacing } from '../../../theme';
import { countPortions, findBatch, findSourceMeal, sumBatchServings } from '../../../utils/batches';
import { formatIngredientName, formatPortionAmount } from '../../../utils/ingredientAmounts';
import { formatServings } from '../shared/mealLabels';

const SCALE_OPTIONS = [
  { value: 'batch', label: 'Whole batch' },
  { value: 'plate', label: 'Your plate' },
] as const;

function describeMethodScale(servings: number, yieldServings = 1): string | undefined {
  if (servings === yieldServings) return undefined;
  return `Written for ${yieldServings === 1 ? 'one serving' : `${yieldServings} servings`}, so scale any water too`;
}

/** The ingredients scaled to the batch of `meal` or to the member's plate, then the steps. */
export function RecipeInstructions({ recipe, meal }: { recipe: PlannedRecipe; meal: DayMeal }) {
  const [chosenScale, setChosenScale] = useState<'batch' | 'plate'>();
  const batch = findBatch(meal);
  const isShared = countPortions(batch) > 1;
  const scale = chosenScale ?? (findSourceMeal(meal) ? 'plate' : 'batch');
  const servings = isShared && scale === 'batch' ? sumBatchServings(batch) : meal.servings;
  const plateShare = isShared
    ? ` Your plate is ${Math.round((100 * meal.servings) / sumBatchServings(batch))}% of the batch.`
    : '';
  return (
    <>
      {isShared && <SegmentedControl options={SCALE_OPTIONS} value={scale} onChange={setChosenScale} />}
      <RecipeCards recipe={recipe} servings={servings} note={plateShare} />
    </>
  );
}

interface RecipeCardsProps {
  recipe: Pick<PlannedRecipe, 'ingredients' | 'steps' | 'yieldServings'>;
  servings: number;
  /** Appended to the subtitle of the ingredients. */
  note?: string;
}

/** The ingredients scaled to `servings`, then the steps. */
export function RecipeCards({ recipe, servings, note = '' }: RecipeCardsProps) {
  const { units } = useAccount();
  return (
    <>
      <Card style={styles.ingredients}>
        <CardHeader
          title="Ingredients"
          subtitle={`${formatServings(servings)}, weighed before cooking.${note}`}
        />
        <RowGroup variant="plain">
          {recipe.ingredients.map((ingredient, index) => (
            <Row key={index} accessible style={styles.ingredient}>
              <AppText style={styles.text}>{formatIngredientName(ingredient.name)}</AppText>
              <AppText variant="bodyStrong">{formatPortionAmount(ingredient, servings, units)}</AppText>
            </Row>
          ))}
        </RowGroup>
      </Card>
      {recipe.steps.length > 0 && (
        <Card>
          <CardHeader title="Method" subtitle={describeMethodScale(servings, recipe.yieldServings)} />
          {recipe.steps.map((step, index) => (
            <Row key={index} align="flex-start" gap="md">
              <TextDisc text={String(index + 1)} tone="primary" size={28} />
              <AppText style={[styles.text, styles.step]}>{step}</AppText>
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ingredients: { gap: spacing.xs, paddingBottom: spacing.xs },
  ingredient: { paddingVertical: spacing.sm },
  text: { flex: 1 },
  step: { paddingTop: 3 },
});
