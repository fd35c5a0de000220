import type { MemberOverview } from '../../../api/generated';
import { AppText, Button, Card, CardHeader, ErrorBanner } from '../../../components';
import { useMarkPregnancyReviewed } from '../../../hooks/nutrition/useMacroTargets';
import { formatNumber } from '../../../utils/numbers';
import { describeNeed } from '../roster/needLabels';
import { findNeed } from '../roster/rosterItems';

function describeTarget({ target }: MemberOverview): string {
  if (!target) return 'Start her at maintenance or above.';
  return target.isRaisedForPregnancy
    ? `A deficit isn't advised, so her target went up to maintenance, ${formatNumber(target.kcal)} kcal. Any published meals grew to match.`
    : `Her target is ${formatNumber(target.kcal)} kcal.`;
}

/** Renders nothing once staff have reviewed the plan. */
export function PregnancyReviewCard({ member }: { member: MemberOverview }) {
  const markReviewed = useMarkPregnancyReviewed();
  const need = findNeed(member, 'pregnancy_review');
  if (!need) return null;
  return (
    <Card>
      <CardHeader title={describeNeed(need)} subtitle="From her intake" />
      <AppText>{describeTarget(member)} Check that her meals and workouts suit her.</AppText>
      <ErrorBanner error={markReviewed.error} />
      <Button
        label="Mark as reviewed"
        icon="checkmark"
        variant="secondary"
        isLoading={markReviewed.isPending}
        onPress={() => markReviewed.mutate({ path: { memberId: member.id } })}
      />
    </Card>
  );
}
