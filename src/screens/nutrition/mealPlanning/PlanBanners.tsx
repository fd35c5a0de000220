import type { MealPlanWeek } from '../../../api/generated';
import { Banner } from '../../../components';
import { describeMealProblem } from './dayStatus';
import { formatDraftRange } from './draftChanges';

interface PlanBannersProps {
  firstName: string;
  week: MealPlanWeek;
  onShowWeek: (from: string) => void;
  onOpenDay: (date: string) => void;
}

/** The dates of the draft, in any week, and the first upcoming meal that needs replacing. */
export function PlanBanners({ firstName, week, onShowWeek, onOpenDay }: PlanBannersProps) {
  const { draft, today } = week;
  const problemMeal = [
    ...week.days.flatMap(({ date, meals }) => (date >= today ? meals : [])),
    ...(draft?.changes.flatMap(({ meal }) => meal ?? []) ?? []),
  ].find(describeMealProblem);
  const isDraftHidden = draft && draft.from !== week.from && (draft.from < week.from || draft.to > week.to);

  return (
    <>
      {draft && (
        <Banner
          tone="blue"
          icon="eye-off"
          title={`Draft for ${formatDraftRange(draft)}.`}
          message={`${firstName} sees it once you publish.`}
          action={isDraftHidden ? { label: 'View', onPress: () => onShowWeek(draft.from) } : undefined}
        />
      )}
      {problemMeal && (
        <Banner
          tone="error"
          message={
            problemMeal.isFlagged ? 'A meal has something she avoids.' : 'A drafted recipe has been archived.'
          }
          action={{ label: 'Fix', onPress: () => onOpenDay(problemMeal.date) }}
        />
      )}
    </>
  );
}
