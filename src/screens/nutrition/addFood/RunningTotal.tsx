import { StyleSheet } from 'react-native';

import { AppText, Icon, Touchable } from '../../../components';
import { layout, spacing } from '../../../theme';
import { formatTotalKcal, sumNutrients } from '../../../utils/foodItems';
import { formatNumber } from '../../../utils/numbers';
import type { FoodChoice } from './foodChoices';

interface RunningTotalProps {
  choices: FoodChoice[];
  /** The calories left in the day after `choices`; negative when over the target. */
  remainingKcal?: number;
  onPress: () => void;
}

/** The names and calories of the chosen foods, as a button that opens them. */
export function RunningTotal({ choices, remainingKcal, onPress }: RunningTotalProps) {
  const items = choices.map(({ item }) => item);
  const totalText = formatTotalKcal(sumNutrients(items));
  const remainderText =
    remainingKcal === undefined
      ? ''
      : ` · ${formatNumber(Math.abs(remainingKcal))} ${remainingKcal < 0 ? 'over' : 'left after'}`;
  return (
    <Touchable
      aria-label={`Review your foods: ${totalText}${remainderText}`}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name="chevron-up" size={16} tone="primary" />
      <AppText variant="caption" tone="muted" numberOfLines={1} style={styles.names}>
        {items.map(({ name }) => name).join(', ')}
      </AppText>
      <AppText variant="caption" tone="muted" aria-live="polite">
        <AppText variant="captionStrong">{totalText}</AppText>
        {remainderText}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: layout.touchTarget,
    marginVertical: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  names: { flex: 1 },
});
