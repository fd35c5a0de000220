import type { MealPlanWeek } from '../../../api/generated';
import { Button } from '../../../components';
import { useGenerateMealPlan } from '../../../hooks/nutrition/useMealPlanning';
import { showErrorToast } from '../../../hooks/showErrorToast';
import { formatShortDate } from '../../../utils/dates';

interface ExtendPlanButtonProps {
  memberId: string;
  week: MealPlanWeek;
  variant?: 'primary' | 'secondary';
  onShowWeek: (from: string) => void;
}

/** Drafts the seven days after the last published meal, if that meal is inside `week` and no draft exists. */
export function ExtendPlanButton({ memberId, week, variant, onShowWeek }: ExtendPlanButtonProps) {
  const generate = useGenerateMealPlan();
  const lastPlannedIndex = week.days.findLastIndex(({ meals }) => meals.length > 0);
  const from = week.days[lastPlannedIndex + 1]?.date;
  if (!from || from < week.today || week.draft) return null;

  // The refetched week has a draft and hides this button, so a failure shows as a toast.
  return (
    <Button
      label={`Draft 7 days from ${formatShortDate(from)}`}
      icon="sparkles"
      variant={variant}
      isLoading={generate.isPending}
      onPress={() =>
        generate.mutate(
          { path: { memberId }, body: { from } },
          { onSuccess: () => onShowWeek(from), onError: showErrorToast },
        )
      }
    />
  );
}
