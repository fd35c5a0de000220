import { getProblemCode } from '../../../api/apiProblem';
import type { MealPlanDraft, MealPlanWeek } from '../../../api/generated';
import { Button, ErrorBanner, requestConfirmation, showToast } from '../../../components';
import { usePublishMealPlan } from '../../../hooks/nutrition/useMealPlanning';
import { showErrorToast } from '../../../hooks/showErrorToast';
import { formatShortDate } from '../../../utils/dates';
import { describeGroceryImpact, formatDraftRange, useDraftVersion } from './draftChanges';

interface PublishButtonProps {
  memberId: string;
  firstName: string;
  week: MealPlanWeek;
  draft: MealPlanDraft;
  variant?: 'primary' | 'secondary';
}

export function hasDraft(week: MealPlanWeek): boolean {
  return week.days.some((day) => day.hasDraft);
}

/** The effects of publishing that the week on screen does not show. */
function listHiddenEffects(week: MealPlanWeek, draft: MealPlanDraft): string[] {
  const swapNotes = draft.changes.flatMap(({ date, slot, replacedSwapTitle }) =>
    replacedSwapTitle
      ? `It replaces ${replacedSwapTitle}, her swap for ${slot} on ${formatShortDate(date)}.`
      : [],
  );
  const isInsideWeek = draft.from >= week.from && draft.to <= week.to;
  return [
    ...(isInsideWeek ? [] : ['The whole draft is published, including its days outside this week.']),
    ...(draft.groceryImpact ? [describeGroceryImpact(draft.groceryImpact)] : []),
    ...swapNotes,
  ];
}

export function PublishButton({ memberId, firstName, week, draft, variant }: PublishButtonProps) {
  const publish = usePublishMealPlan();
  const { captureVersion, listChanges } = useDraftVersion(draft);

  async function publishDraft() {
    const hiddenEffects = listHiddenEffects(week, draft);
    const isConfirmed =
      hiddenEffects.length === 0 ||
      (await requestConfirmation({
        title: `Publish ${formatDraftRange(draft)}?`,
        message: hiddenEffects.join(' '),
        confirmLabel: draft.groceryImpact ? 'Replace and publish' : 'Publish',
      }));
    if (!isConfirmed) return;
    // A refetched week without a draft unmounts this button, with its banner and any `mutate` callback.
    try {
      const confirmedReplacementCount = draft.groceryImpact?.replacedMealCount;
      await publish.mutateAsync({
        path: { memberId },
        body: { version: captureVersion(), confirmedReplacementCount },
      });
      showToast(`Published. ${firstName} has been notified.`);
    } catch (error) {
      if (getProblemCode(error) === 'meal_plan_unchanged') showErrorToast(error);
    }
  }

  return (
    <>
      <ErrorBanner error={publish.error} changes={listChanges(publish.error)} />
      <Button
        label={`Publish and notify ${firstName}`}
        variant={variant}
        isLoading={publish.isPending}
        onPress={publishDraft}
      />
    </>
  );
}
