import type { MemberOverview } from '../../../api/generated';
import { Button, Card, EmptyState, ErrorBanner, Row, Screen, showToast } from '../../../components';
import { getFirstName } from '../../../utils/names';
import { MealPlanCard } from '../../nutrition/mealPlanning/MealPlanCard';
import { toTargetTexts } from '../../nutrition/targets/targetForm';
import { TargetHistoryCard } from '../../nutrition/targets/TargetHistoryCard';
import { TargetsCard } from '../../nutrition/targets/TargetsCard';
import type { TargetEditor } from '../../nutrition/targets/useTargetEditor';
import { ProgramCard } from '../../training/programs/ProgramCard';
import { IntakeChips, MissingIntakeState } from './IntakeCard';
import { ConfirmPlanButton, PlanStatusCard } from './PlanConfirmation';
import { PregnancyReviewCard } from './PregnancyReviewCard';

interface PlanTabProps {
  member: MemberOverview;
  targetEditor: TargetEditor;
  onRefresh: () => unknown;
}

function SaveTargetsFooter({ member, targetEditor }: Omit<PlanTabProps, 'onRefresh'>) {
  const { form, changes, error, isPending, discardEdits, saveTarget } = targetEditor;

  const submitForm = form.handleSubmit(async (values) => {
    const isSaved = await saveTarget(values);
    if (!isSaved) return;
    form.reset(toTargetTexts(values));
    showToast(`Targets saved. ${getFirstName(member.displayName)} has been notified.`);
  });

  return (
    <>
      <ErrorBanner error={error} changes={changes} />
      <Row>
        <Button label="Undo" variant="secondary" disabled={isPending} onPress={discardEdits} />
        <Button label="Save targets" isLoading={isPending} onPress={submitForm} style={{ flex: 1 }} />
      </Row>
    </>
  );
}

export function PlanTab({ member, targetEditor, onRefresh }: PlanTabProps) {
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
            title="Her plan is locked"
            message="Her subscription isn't active. You can plan for her again once she is back."
          />
        </Card>
        <TargetHistoryCard memberId={memberId} />
      </Screen>
    );
  }

  const isOnboarding = member.status === 'onboarding';
  const canConfirm = isOnboarding && !member.planConfirmedAt && member.target !== null;
  const footer = targetEditor.isDirty ? (
    <SaveTargetsFooter member={member} targetEditor={targetEditor} />
  ) : (
    canConfirm && <ConfirmPlanButton member={member} />
  );
  return (
    <Screen onRefresh={onRefresh} footer={footer}>
      <IntakeChips intake={intake} weightKg={member.weightKg} />
      <PregnancyReviewCard member={member} />
      {isOnboarding && <PlanStatusCard member={member} />}
      <TargetsCard member={member} form={targetEditor.form} />
      <MealPlanCard
        memberId={memberId}
        firstName={getFirstName(member.displayName)}
        actionVariant={footer ? 'secondary' : 'primary'}
      />
      <ProgramCard memberId={memberId} firstName={getFirstName(member.displayName)} today={member.today} />
      <TargetHistoryCard memberId={memberId} />
    </Screen>
  );
}
