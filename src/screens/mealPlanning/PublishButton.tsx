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

  function publishWeek() {
    publish.mutate(
      { path: { memberId }, body: { from: week.from } },
      { onSuccess: () => showToast(`Published. ${firstName} has been notified.`) },
    );
  }

  return (
    <>
      <ErrorBanner error={publish.error} />
      <Button label={`Publish and notify ${firstName}`} isLoading={publish.isPending} onPress={publishWeek} />
    </>
  );
}
