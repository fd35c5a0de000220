import { isPast } from 'date-fns/isPast';

import type { MemberOverview } from '../../../api/generated';
import { Button, Card, CardHeader, Chip, ErrorBanner, requestConfirmation, Row } from '../../../components';
import { useConfirmPlan } from '../../../hooks/coaching/useRoster';
import { formatDateTime } from '../../../utils/dates';
import { getFirstName } from '../../../utils/names';

function listPlanParts({ target, hasUpcomingMeals, hasUpcomingProgram }: MemberOverview) {
  return [
    { label: 'Targets', isReady: target !== null },
    { label: 'Meals', isReady: hasUpcomingMeals },
    { label: 'Workouts', isReady: hasUpcomingProgram },
  ];
}

export function describeStart({ welcomeSessionAt }: MemberOverview): string {
  if (!welcomeSessionAt) return "She's on the waitlist, and starts after her welcome session.";
  if (isPast(welcomeSessionAt)) return 'Her welcome session has passed, so she starts once you confirm.';
  return `She starts after her welcome session on ${formatDateTime(welcomeSessionAt)}.`;
}

/** The missing parts and the start date of an onboarding member's plan. */
export function PlanStatusCard({ member }: { member: MemberOverview }) {
  return (
    <Card>
      <CardHeader
        title={member.planConfirmedAt ? 'Plan confirmed' : 'Her first plan'}
        subtitle={describeStart(member)}
      />
      <Row gap="xs" wrap>
        {listPlanParts(member).map(({ label, isReady }) => (
          <Chip
            key={label}
            label={isReady ? `${label} set` : `${label} to do`}
            icon={isReady ? 'checkmark-circle' : 'ellipse-outline'}
            tone={isReady ? 'primary' : 'muted'}
          />
        ))}
      </Row>
    </Card>
  );
}

export function ConfirmPlanButton({ member }: { member: MemberOverview }) {
  const confirmPlan = useConfirmPlan();
  const firstName = getFirstName(member.displayName);

  async function submitConfirmation() {
    const missingParts = listPlanParts(member).flatMap(({ label, isReady }) =>
      isReady ? [] : label.toLowerCase(),
    );
    const isAccepted =
      missingParts.length === 0 ||
      (await requestConfirmation({
        title: `Confirm without ${missingParts.join(' or ')}?`,
        message: `${firstName} will be told that her plan is ready. You can still add them later.`,
        confirmLabel: 'Confirm anyway',
        cancelLabel: 'Keep planning',
      }));
    if (isAccepted) confirmPlan.mutate({ path: { memberId: member.id } });
  }

  return (
    <>
      <ErrorBanner error={confirmPlan.error} />
      <Button label="Confirm plan" isLoading={confirmPlan.isPending} onPress={submitConfirmation} />
    </>
  );
}
