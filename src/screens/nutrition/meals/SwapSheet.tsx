import { useState } from 'react';

import type { MealOption, PlannedMeal } from '../../../api/generated';
import { AppText, Button, EmptyState, QueryView, RowGroup, Sheet, showToast } from '../../../components';
import { useSwapMeal, useSwapOptions } from '../../../hooks/nutrition/useMeals';
import { showErrorToast } from '../../../hooks/showErrorToast';
import { useAccount } from '../../../hooks/useAccount';
import { formatNumber } from '../../../utils/numbers';
import { MealOptionRow } from '../shared/MealOptionRow';

const PAGE_SIZE = 10;

interface SwapSheetProps {
  meal: PlannedMeal;
  isVisible: boolean;
  onClose: () => void;
}

export function SwapSheet({ meal, isVisible, onClose }: SwapSheetProps) {
  return (
    <Sheet
      title={`Swap ${meal.slot}`}
      subtitle={`Instead of ${meal.title}`}
      isVisible={isVisible}
      onClose={onClose}
    >
      <SwapOptions meal={meal} onSwapped={onClose} />
    </Sheet>
  );
}

function SwapOptions({ meal, onSwapped }: { meal: PlannedMeal; onSwapped: () => void }) {
  const { id: memberId } = useAccount();
  const query = useSwapOptions(meal);
  const swap = useSwapMeal();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function createRequest({ recipeId, servings }: MealOption | PlannedMeal) {
    return { path: { memberId, date: meal.date, slot: meal.slot }, body: { recipeId, servings } };
  }

  function undoSwap() {
    swap.mutateAsync(createRequest(meal)).catch(showErrorToast);
  }

  function swapMeal(option: MealOption) {
    swap.mutate(createRequest(option), {
      onSuccess: () => {
        onSwapped();
        showToast(`Swapped for ${option.title}`, { onUndo: meal.isFlagged ? undefined : undoSwap });
      },
      // A toast is in view however far the options are scrolled.
      onError: showErrorToast,
    });
  }

  return (
    <QueryView query={query}>
      {({ options, minKcal, maxKcal }) =>
        options.length === 0 ? (
          <EmptyState
            icon="swap-horizontal"
            title="No swap fits this meal"
            message="Ask your coach, and she'll find you something else."
          />
        ) : (
          <>
            <AppText variant="caption" tone="muted">
              {`Each fits your plan at ${formatNumber(minKcal)}–${formatNumber(maxKcal)} kcal. Closest macros first.`}
            </AppText>
            <RowGroup variant="plain">
              {options.slice(0, visibleCount).map((option) => (
                <MealOptionRow
                  key={option.recipeId}
                  option={option}
                  savingRecipeId={swap.isPending ? swap.variables.body.recipeId : undefined}
                  onPress={() => swapMeal(option)}
                />
              ))}
            </RowGroup>
            {options.length > visibleCount && (
              <Button
                label="Show more"
                variant="text"
                onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
              />
            )}
          </>
        )
      }
    </QueryView>
  );
}
