import { AppText, Chip, MacroChips, Row } from '../../../components';
import { formatTotalKcal, hasUnknownMacros, isCaloriesOnly, type Nutrients } from '../../../utils/foodItems';
import { formatNumber } from '../../../utils/numbers';

/** The calories of `nutrients` beside the macros and fiber that are known. */
export function NutrientSummary({ nutrients }: { nutrients: Nutrients }) {
  return (
    <Row justify="space-between" wrap>
      <AppText variant="title" aria-live="polite">
        {formatTotalKcal(nutrients)}
      </AppText>
      <Row gap="xs" wrap>
        {!isCaloriesOnly(nutrients) && <MacroChips {...nutrients} />}
        {nutrients.fiberG !== null && <Chip label={`Fiber ${formatNumber(nutrients.fiberG)}`} />}
        {hasUnknownMacros(nutrients) && (
          <Chip label={isCaloriesOnly(nutrients) ? 'Calories only' : 'Macros incomplete'} tone="amber" />
        )}
      </Row>
    </Row>
  );
}
