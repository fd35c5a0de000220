import type { WeeklyPlan } from '../../../api/generated';
import { Button, ErrorBanner, showToast } from '../../../components';
import { useDraftWeeklyPlans } from '../../../hooks/coaching/useWeeklyPlans';
import { formatCount } from '../../../utils/numbers';

/** Drafts those of `plans` whose week is missing or stale. Renders nothing without any. */
export function DraftPlansButton({ plans }: { plans: WeeklyPlan[] }) {
  const draft = useDraftWeeklyPlans();
  const stalePlans = plans.filter(({ isDraftNeeded }) => isDraftNeeded);
  if (stalePlans.length === 0) return null;

  function reportDrafts(draftedCount: number, { length: requestedCount }: WeeklyPlan[]) {
    showToast(
      draftedCount === requestedCount
        ? `${formatCount(draftedCount, 'week')} drafted`
        : `${draftedCount} of ${requestedCount} drafted. The rest were edited or have no recipes that fit.`,
    );
  }

  return (
    <>
      <ErrorBanner error={draft.error} />
      <Button
        label={`Draft ${formatCount(stalePlans.length, 'fresh week')}`}
        icon="sparkles"
        variant="secondary"
        size="small"
        isLoading={draft.isPending}
        onPress={() => draft.mutate(stalePlans, { onSuccess: reportDrafts })}
      />
    </>
  );
}
