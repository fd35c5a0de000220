import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { StyleSheet } from 'react-native';

import type { GroceryList } from '../../../api/generated';
import { AppText, IconButton, Row, Stack, TickMark, Touchable } from '../../../components';
import {
  deleteManualItem,
  isManualItem,
  setItemChecked,
  type GroceryItem,
} from '../../../hooks/nutrition/useGroceryList';
import { useAccount } from '../../../hooks/useAccount';
import { spacing } from '../../../theme';
import { formatGroceryAmount, formatIngredientName } from '../../../utils/ingredientAmounts';
import { describeGroceryItem, formatMissingAmount, isBought } from './grocerySections';

/** The whole row is the checkbox, to enlarge the touch target. */
export function GroceryRow({ item, range }: { item: GroceryItem; range: GroceryList['range'] }) {
  const { units } = useAccount();
  const missingAmount = formatMissingAmount(item, units);
  const isItemBought = isBought(item, units);
  const tone = isItemBought ? 'muted' : 'default';

  function toggleItem() {
    void impactAsync(ImpactFeedbackStyle.Light);
    void setItemChecked(item, range, !isItemBought);
  }

  return (
    <Row>
      <Touchable
        role="checkbox"
        aria-label={describeGroceryItem(item, units)}
        aria-checked={item.isChecked}
        onPress={toggleItem}
        style={styles.row}
      >
        <TickMark isChecked={item.isChecked} />
        <Stack gap={0} style={styles.name}>
          <AppText tone={tone} style={isItemBought && styles.checkedName}>
            {formatIngredientName(item.name)}
          </AppText>
          {missingAmount && <AppText variant="caption" tone="amber">{`Get ${missingAmount}`}</AppText>}
        </Stack>
        {!isManualItem(item) && (
          <AppText variant="label" tone={tone}>
            {formatGroceryAmount(item, units)}
          </AppText>
        )}
      </Touchable>
      {isManualItem(item) && (
        <IconButton
          icon="close"
          label={`Remove ${item.name}`}
          variant="plain"
          tone="muted"
          size={28}
          onPress={() => void deleteManualItem(item)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  name: { flex: 1 },
  checkedName: { textDecorationLine: 'line-through' },
});
