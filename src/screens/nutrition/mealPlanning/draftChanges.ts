import { useState } from 'react';

import { getProblemCode, isOfflineError } from '../../../api/apiProblem';
import type { DraftedMeal, GroceryImpact, MealPlanWeek } from '../../../api/generated';
import { formatDateRange, formatShortDate } from '../../../utils/dates';
import { listFieldChanges, type FieldTexts } from '../../../utils/fieldChanges';
import { formatCount } from '../../../utils/numbers';
import { formatServings } from '../shared/mealLabels';

type Draft = MealPlanWeek['draft'];

export function formatDraftRange({ from, to }: NonNullable<Draft>): string {
  return from === to ? formatShortDate(from) : formatDateRange(from, to);
}

export function describeMeal(meal: DraftedMeal | null | undefined): string {
  return meal ? `${meal.title}, ${formatServings(meal.servings)}` : 'no meal';
}

export function describeGroceryImpact({
  replacedMealCount,
  addedItemCount,
  removedItemCount,
}: GroceryImpact): string {
  const meals = formatCount(replacedMealCount, 'meal');
  return `This replaces ${meals} on her grocery list: ${formatCount(addedItemCount, 'item')} to add, and ${removedItemCount} no longer needed.`;
}

function describeDraft(draft: Draft): FieldTexts {
  return Object.fromEntries(
    (draft?.changes ?? []).map(({ date, slot, meal, replacedSwapTitle }) => [
      `${formatShortDate(date)} ${slot}`,
      describeMeal(meal) + (replacedSwapTitle ? `, replacing her swap to ${replacedSwapTitle}` : ''),
    ]),
  );
}

/**
 * Versions a request on the whole draft. `captureVersion` returns the version to send. After an
 * `edit_conflict` the week is refetched, and `listChanges` compares its draft with the captured one.
 */
export function useDraftVersion(draft: Draft) {
  const [capturedDraft, setCapturedDraft] = useState(draft);

  function captureVersion() {
    setCapturedDraft(draft);
    return draft?.version;
  }

  function listChanges(error: unknown) {
    if (getProblemCode(error) !== 'edit_conflict') return [];
    return listFieldChanges(describeDraft(capturedDraft), describeDraft(draft)).map(({ label, text }) => ({
      label,
      text: text || 'no longer in the draft',
    }));
  }

  /** A request without a response has been applied if the refetched draft differs from the captured one. */
  function isAppliedWithoutResponse(error: unknown) {
    return isOfflineError(error) && capturedDraft?.version !== draft?.version;
  }

  return { captureVersion, listChanges, isAppliedWithoutResponse };
}
