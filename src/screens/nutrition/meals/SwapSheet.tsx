import { useEffect, useEffectEvent, useState } from 'react';

import { toApiProblem } from '../../../api/apiProblem';
import type { MealOption, PlannedMeal } from '../../../api/generated';
import {
  AppText,
  Button,
  EmptyState,
  QueryView,
  RowGroup,
  SegmentedControl,
  Sheet,
  showToast,
} from '../../../components';
import { useSwapMeal, useSwapOptions } from '../../../hooks/nutrition/useMeals';
import { showErrorToast } from '../../../hooks/showErrorToast';
import { useAccount } from '../../../hooks/useAccount';
import { findSourceMeal, listLaterLeftovers } from '../../../utils/batches';
import { formatNumber } from '../../../utils/numbers';
import { describeMovedCooking, formatMealNames } from '../shared/batchLabels';
import { MealOptionRow } from '../shared/MealOptionRow';

const PAGE_SIZE = 10;
const SCOPE_OPTIONS = [
  { value: 'batch', label: 'Whole batch' },
  { value: 'meal', label: 'Only this meal' },
] as const;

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
      <SwapScope meal={meal} onSwapped={onClose} />
    </Sheet>
  );
}

interface SwapScopeProps {
  meal: PlannedMeal;
  onSwapped: () => void;
}

/** A meal that is cooked as a batch swaps with its leftovers, unless the member chooses otherwise. */
function SwapScope({ meal, onSwapped }: SwapScopeProps) {
  const [scope, setScope] = useState<'batch' | 'meal'>('batch');
  const leftovers = findSourceMeal(meal) ? [] : listLaterLeftovers(meal);
  const includesLeftovers = leftovers.length > 0 && scope === 'batch';
  return (
    <>
      {leftovers.length > 0 && (
        <>
          <SegmentedControl options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
          <AppText variant="caption">
            {includesLeftovers ? `Also changes ${formatMealNames(leftovers)}.` : describeMovedCooking(meal)}
          </AppText>
        </>
      )}
      <SwapOptions meal={meal} includesLeftovers={includesLeftovers} onSwapped={onSwapped} />
    </>
  );
}

function SwapOptions({
  meal,
  includesLeftovers,
  onSwapped,
}: SwapScopeProps & { includesLeftovers: boolean }) {
  const { id: memberId } = useAccount();
  const query = useSwapOptions(meal, includesLeftovers);
  const swap = useSwapMeal();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  // After a lost response, a refetch shows the swap. The options then start with the previous recipe, which a
  // repeated tap would restore.
  const isAppliedAfterError =
    swap.isError &&
    toApiProblem(swap.error).kind !== 'refused' &&
    swap.variables.body.recipeId === meal.recipeId;
  const confirmSwap = useEffectEvent(() => {
    onSwapped();
    showToast(`Swapped for ${meal.title}`);
  });
  useEffect(() => {
    if (isAppliedAfterError) confirmSwap();
  }, [isAppliedAfterError]);

  function createRequest({ recipeId, servings }: MealOption | PlannedMeal) {
    return {
      path: { memberId, date: meal.date, slot: meal.slot },
      body: { recipeId, servings, includesLeftovers },
    };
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
            title={includesLeftovers ? 'No swap fits the whole batch' : 'No swap fits this meal'}
            message={
              includesLeftovers
                ? 'Try swapping only this meal.'
                : "Ask your coach, and she'll find you something else."
            }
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
