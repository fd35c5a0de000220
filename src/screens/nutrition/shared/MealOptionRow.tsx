import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { MealOption } from '../../../api/generated';
import { AppText, MacroChips, Row, Stack, Touchable } from '../../../components';
import { spacing } from '../../../theme';
import { formatIngredientName } from '../../../utils/ingredientAmounts';
import { formatPortion } from './mealLabels';

interface MealOptionRowProps {
  option: MealOption;
  /** The option being saved, if any. It disables every row. */
  savingRecipeId?: string;
  onPress: () => void;
}

export function MealOptionRow({ option, savingRecipeId, onPress }: MealOptionRowProps) {
  const prepTime = option.prepMinutes ? `${option.prepMinutes} min · ` : '';
  return (
    <Touchable disabled={savingRecipeId !== undefined} onPress={onPress} style={styles.row}>
      <Row>
        <Stack flex gap="xs">
          <Stack gap={1}>
            <AppText variant="bodyStrong">{option.title}</AppText>
            <AppText variant="caption" tone="muted" numberOfLines={1}>
              {prepTime + formatIngredientName(option.ingredientNames.join(', '))}
            </AppText>
          </Stack>
          <Row justify="space-between" gap="xs" wrap>
            <AppText variant="caption">{formatPortion(option)}</AppText>
            <MacroChips {...option} />
          </Row>
        </Stack>
        {savingRecipeId === option.recipeId && <ActivityIndicator size={18} aria-label="Saving" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
