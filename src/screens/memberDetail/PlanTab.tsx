import { useFormState } from 'react-hook-form';

import type { MemberOverview } from '../../api/generated';
import { Button, Card, EmptyState, ErrorBanner, Row, Screen, showToast } from '../../components';
import { useSaveMacroTarget } from '../../hooks/useMacroTargets';
import { getFirstName } from '../../utils/names';
import { MealPlanCard } from '../mealPlanning/MealPlanCard';
import { ProgramCard } from '../programs/ProgramCard';
import { type TargetForm, toTargetTexts } from '../targets/targetForm';
import { TargetHistoryCard } from '../targets/TargetHistoryCard';
import { TargetsCard } from '../targets/TargetsCard';
import { IntakeChips, MissingIntakeState } from './IntakeCard';
import { ConfirmPlanButton, PlanStatusCard } from './PlanConfirmation';

interface PlanTabProps {
  member: MemberOverview;
  targetForm: TargetForm;
  onRefresh: () => unknown;
}

function SaveTargetsFooter({ member, targetForm }: Omit<PlanTabProps, 'onRefresh'>) {
  const saveTarget = useSaveMacroTarget();
  const firstName = getFirstName(member.displayName);

  const submitForm = targetForm.handleSubmit(async (body) => {
    // The refetched target unmounts this footer, which would drop a callback passed to `mutate`.
    const savedTarget = await saveTarget
      .mutateAsync({ path: { memberId: member.id }, body })
      .catch(() => null);
    if (!savedTarget) return;
    targetForm.reset(toTargetTexts(savedTarget));
    showToast(`Targets saved. ${firstName} has been notified.`);
  });

  return (
    <>
      <ErrorBanner error={saveTarget.error} />
      <Row>
        <Button
          label="Undo"
          variant="secondary"
          disabled={saveTarget.isPending}
          onPress={() => targetForm.reset()}
        />
        <Button
          label="Save targets"
          isLoading={saveTarget.isPending}
          onPress={submitForm}
          style={{ flex: 1 }}
        />
      </Row>
    </>
  );
}

export function PlanTab({ member, targetForm, onRefresh }: PlanTabProps) {
  const { isDirty } = useFormState({ control: targetForm.control });
  const { id: memberId, intake } = member;
  if (!intake) {
    return (
      <Screen onRefresh={onRefresh}>
        <MissingIntakeState />
      </Screen>
    );
  }

  if (member.status === 'lapsed') {
    return (
      <Screen onRefresh={onRefresh}>
        <Card>
          <EmptyState
            icon="pause"
            tone="muted"
            title="Her plan is on hold"
            message="Her subscription has ended. You can plan for her again once she renews."
          />
        </Card>
        <TargetHistoryCard memberId={memberId} />
      </Screen>
    );
  }

  const isOnboarding = member.status === 'onboarding';
  const canConfirm = isOnboarding && !member.planConfirmedAt && member.target !== null;
  const footer = isDirty ? (
    <SaveTargetsFooter member={member} targetForm={targetForm} />
  ) : (
    canConfirm && <ConfirmPlanButton member={member} />
  );
  return (
    <Screen onRefresh={onRefresh} footer={footer}>
      <IntakeChips intake={intake} weightKg={member.weightKg} />
      {isOnboarding && <PlanStatusCard member={member} />}
      <TargetsCard member={member} form={targetForm} />
      <MealPlanCard memberId={memberId} firstName={getFirstName(member.displayName)} />
      <ProgramCard memberId={memberId} firstName={getFirstName(member.displayName)} today={member.today} />
      <TargetHistoryCard memberId={memberId} />
    </Screen>
  );
}
