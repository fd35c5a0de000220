import type { MealPlanWeek } from '../../api/generated';
import { Button, ErrorBanner } from '../../components';
import { useGenerateMealPlan } from '../../hooks/useMealPlanning';
import { formatShortDate } from '../../utils/dates';
import { hasDraft } from './PublishButton';

interface ExtendPlanButtonProps {
  memberId: string;
  week: MealPlanWeek;
  onShowWeek: (from: string) => void;
}

/** Drafts the seven days after her last published meal. Renders nothing unless that meal is inside `week`. */
export function ExtendPlanButton({ memberId, week, onShowWeek }: ExtendPlanButtonProps) {
  const generate = useGenerateMealPlan();
  const lastPlannedIndex = week.days.findLastIndex(({ meals }) => meals.length > 0);
  const from = week.days[lastPlannedIndex + 1]?.date;
  if (!from || from < week.today || hasDraft(week)) return null;

  return (
    <>
      <ErrorBanner error={generate.error} />
      <Button
        label={`Draft 7 days from ${formatShortDate(from)}`}
        icon="sparkles"
        isLoading={generate.isPending}
        onPress={() =>
          generate.mutate({ path: { memberId }, body: { from } }, { onSuccess: () => onShowWeek(from) })
        }
      />
    </>
  );
}
