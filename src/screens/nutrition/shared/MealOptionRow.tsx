import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { MealOption } from '../../../api/generated';
import { AppText, Icon, MacroChips, RecipePicture, Row, Stack, Touchable } from '../../../components';
import { spacing } from '../../../theme';
import { formatIngredientName } from '../../../utils/ingredientAmounts';
import { formatKcal } from '../../../utils/macros';
import { RATING_STYLES } from './cookingLabels';
import { formatServings } from './mealLabels';

interface MealOptionRowProps {
  option: MealOption;
  /** The option being saved, if any. It disables every row. */
  savingRecipeId?: string;
  onPress: () => void;
}

export function MealOptionRow({ option, savingRecipeId, onPress }: MealOptionRowProps) {
  const prepTime = option.prepMinutes ? ` · ${option.prepMinutes} min` : '';
  const ratingStyle = option.rating && RATING_STYLES[option.rating];
  return (
    <Touchable disabled={savingRecipeId !== undefined} onPress={onPress} style={styles.row}>
      <Row gap="md">
        <RecipePicture pictureId={option.pictureId} size={60} />
        <Stack flex gap="xs">
          <Stack gap={1}>
            <AppText variant="bodyStrong">{option.title}</AppText>
            <AppText variant="caption" tone="muted">
              {formatServings(option.servings) + prepTime}
            </AppText>
            <AppText variant="caption" tone="muted" numberOfLines={1}>
              {formatIngredientName(option.ingredientNames.join(', '))}
            </AppText>
          </Stack>
          <Row justify="space-between" gap="xs" wrap>
            <AppText variant="caption">{formatKcal(option)}</AppText>
            <MacroChips {...option} />
          </Row>
        </Stack>
        {ratingStyle && (
          <View role="img" aria-label={`Rated ${ratingStyle.label}`}>
            <Icon name={ratingStyle.icon} tone={ratingStyle.tone} size={18} />
          </View>
        )}
        {savingRecipeId === option.recipeId && <ActivityIndicator size={18} aria-label="Saving" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
