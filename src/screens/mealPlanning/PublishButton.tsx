import type { MealPlanWeek } from '../../api/generated';
import { Button, ErrorBanner, showToast } from '../../components';
import { usePublishMealPlan } from '../../hooks/useMealPlanning';

interface PublishButtonProps {
  memberId: string;
  firstName: string;
  week: MealPlanWeek;
}

export function hasDraft(week: MealPlanWeek): boolean {
  return week.days.some((day) => day.hasDraft);
}

/** Renders nothing while the week has no draft. */
export function PublishButton({ memberId, firstName, week }: PublishButtonProps) {
  const publish = usePublishMealPlan();
  if (!hasDraft(week)) return null;

  async function publishWeek() {
    // The refetched week can unmount this button, which would drop a callback passed to `mutate`.
    const isPublished = await publish.mutateAsync({ path: { memberId }, body: { from: week.from } }).then(
      () => true,
      () => false,
    );
    if (isPublished) showToast(`Published. ${firstName} has been notified.`);
  }

  return (
    <>
      <ErrorBanner error={publish.error} />
      <Button label={`Publish and notify ${firstName}`} isLoading={publish.isPending} onPress={publishWeek} />
    </>
  );
}
