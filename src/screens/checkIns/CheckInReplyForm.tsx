import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { CheckIn, RosterMember, TargetValues, WeeklyAdjustment } from '../../api/generated';
import { zCheckInReplyInput } from '../../api/generated/zod.gen';
import { Banner, Button, ErrorBanner, Screen, showToast, TextField, useDiscardGuard } from '../../components';
import { useDraftNextWeekMeals, useReplyToCheckIn } from '../../hooks/useCheckIns';
import { useDiscardMealPlanDraft } from '../../hooks/useMealPlanning';
import { useRoster } from '../../hooks/useRoster';
import { findNeed } from '../roster/rosterItems';
import { targetSchema, useTargetForm } from '../targets/targetForm';
import { AdjustmentCard, type TargetDecision } from './AdjustmentCard';
import { AnswersCard } from './AnswersCard';
import { MealDraftCard } from './MealDraftCard';
import { WeekFiguresCard } from './WeekFiguresCard';

interface CheckInReplyFormProps {
  memberId: string;
  firstName: string;
  checkIn: CheckIn;
  adjustment: WeeklyAdjustment;
}

function areTargetsEqual(first: TargetValues | null, second: TargetValues | null): boolean {
  return (['kcal', 'proteinG', 'carbsG', 'fatG'] as const).every(
    (field) => first?.[field] === second?.[field],
  );
}

/** The next waiting check-in among the members of the same coach. */
function findNextCheckIn(roster: RosterMember[], memberId: string) {
  const coachId = roster.find(({ id }) => id === memberId)?.coach?.id;
  return roster.flatMap((member) => {
    const need =
      member.id !== memberId && member.coach?.id === coachId && findNeed(member, 'check_in_waiting');
    return need ? [{ memberId: member.id, checkInId: need.checkInId }] : [];
  })[0];
}

export function CheckInReplyForm({ memberId, firstName, checkIn, adjustment }: CheckInReplyFormProps) {
  const navigation = useNavigation();
  const nextCheckIn = findNextCheckIn(useRoster().data ?? [], memberId);
  const draftMeals = useDraftNextWeekMeals();
  const discardDraft = useDiscardMealPlanDraft();
  const replyToCheckIn = useReplyToCheckIn();
  const { currentTarget, proposal } = adjustment;
  // Fixed at mount, so that a refetched proposal does not replace the coach's edits.
  const [initialTarget] = useState(proposal?.target ?? currentTarget);
  const targetForm = useTargetForm(initialTarget);
  const [decision, setDecision] = useState<TargetDecision>(proposal ? 'adjust' : 'keep');
  const [reply, setReply] = useState('');
  const [hasTriedSending, setHasTriedSending] = useState(false);
  const { allowLeaving } = useDiscardGuard(reply.trim() !== '' || targetForm.formState.isDirty);

  const typedTarget = targetSchema.safeParse(useWatch({ control: targetForm.control })).data ?? null;
  const newTarget =
    decision === 'adjust' && !areTargetsEqual(typedTarget, currentTarget) ? typedTarget : null;
  const isDraftCurrent = areTargetsEqual(draftMeals.variables?.body.target ?? null, newTarget);
  const mealWeek = isDraftCurrent ? draftMeals.data : undefined;
  const isTargetInvalid = decision === 'adjust' && !typedTarget;
  const isReplyMissing = reply.trim() === '';

  function requestMealDraft() {
    if (isTargetInvalid) return void targetForm.trigger(undefined, { shouldFocus: true });
    draftMeals.mutate({ path: { memberId }, body: { target: newTarget } });
  }

  /** If the request fails, the draft stays unpublished on her Plan tab. */
  function discardMealDraft() {
    if (draftMeals.data)
      discardDraft.mutate({
        path: { memberId },
        query: { from: draftMeals.data.from, version: draftMeals.data.draft?.version },
      });
    draftMeals.reset();
  }

  function leaveScreen() {
    if (!mealWeek) discardMealDraft();
    showToast(`Sent to ${firstName}`);
    allowLeaving();
    if (nextCheckIn) navigation.dispatch(StackActions.replace('CheckInReview', nextCheckIn));
    else navigation.goBack();
  }

  function sendReply() {
    setHasTriedSending(true);
    if (isTargetInvalid) return void targetForm.trigger(undefined, { shouldFocus: true });
    if (isReplyMissing) return;
    replyToCheckIn.mutate(
      {
        path: { memberId, checkInId: checkIn.id },
        body: { reply, target: newTarget, mealPlanFrom: mealWeek?.from ?? null },
      },
      { onSuccess: leaveScreen },
    );
  }

  const replyError = hasTriedSending && isReplyMissing ? `Write ${firstName} a few words first.` : undefined;
  return (
    <Screen
      footer={
        <>
          {replyError && <Banner tone="error" message={replyError} />}
          <ErrorBanner error={replyToCheckIn.error} />
          <Button
            label={nextCheckIn ? 'Send and open next' : `Send to ${firstName}`}
            isLoading={replyToCheckIn.isPending}
            disabled={draftMeals.isPending}
            onPress={sendReply}
          />
        </>
      }
    >
      <AnswersCard title={`${firstName}'s answers`} checkIn={checkIn} />
      <WeekFiguresCard title="Her week" date={checkIn.date} figures={checkIn.figures} />
      <AdjustmentCard adjustment={adjustment} form={targetForm} decision={decision} onDecide={setDecision} />
      <MealDraftCard
        week={mealWeek}
        isOutdated={draftMeals.isSuccess && !isDraftCurrent}
        isBusy={draftMeals.isPending || discardDraft.isPending}
        error={draftMeals.error}
        onDraft={requestMealDraft}
        onDiscard={discardMealDraft}
      />
      <TextField
        label="Your reply"
        hint={checkIn.question ? `She asked: ${checkIn.question}` : undefined}
        multiline
        value={reply}
        onChangeText={setReply}
        maxLength={zCheckInReplyInput.shape.reply.maxLength ?? undefined}
      />
    </Screen>
  );
}
