import { StyleSheet } from 'react-native';

import type { PlannedRecipe } from '../../../api/generated';
import { AppText, Card, CardHeader, Row, RowGroup, TextDisc } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { spacing } from '../../../theme';
import { formatIngredientName, formatPortionAmount } from '../../../utils/ingredientAmounts';

/** The ingredients scaled to `servings`, then the steps. */
export function RecipeInstructions({ recipe, servings }: { recipe: PlannedRecipe; servings: number }) {
  const { units } = useAccount();
  return (
    <>
      <Card style={styles.ingredients}>
        <CardHeader title="Ingredients" subtitle="For your portion, weighed before cooking" />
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
          <CardHeader
            title="Method"
            subtitle={servings === 1 ? undefined : 'Written for one serving, so scale any water too'}
          />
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
