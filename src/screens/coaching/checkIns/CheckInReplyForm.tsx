import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import type {
  CheckInDetail,
  MacroTargetInput,
  RosterMember,
  TargetValues,
  WeeklyAdjustment,
} from '../../../api/generated';
import { zCheckInReplyInput } from '../../../api/generated/zod.gen';
import {
  Banner,
  Button,
  ErrorBanner,
  Screen,
  showToast,
  TextField,
  useDiscardGuard,
} from '../../../components';
import { useReplyToCheckIn } from '../../../hooks/coaching/useCheckIns';
import { useMemberOverview, useRoster } from '../../../hooks/coaching/useRoster';
import { useAccount } from '../../../hooks/useAccount';
import { CycleWeekCard } from '../../cycle/CycleWeekCard';
import { HiddenWeightNotice } from '../../messages/HiddenWeightNotice';
import { areTargetsEqual, targetSchema } from '../../nutrition/targets/targetForm';
import { useTargetEditor } from '../../nutrition/targets/useTargetEditor';
import { findNeed } from '../roster/rosterItems';
import { AdjustmentCard, type TargetDecision } from './AdjustmentCard';
import { AnswersCard } from './AnswersCard';
import { MealDraftCard } from './MealDraftCard';
import { RepliedCheckIn } from './RepliedCheckIn';
import { useReplyMeals } from './useReplyMeals';
import { WeekFiguresCard } from './WeekFiguresCard';

interface CheckInReplyFormProps {
  memberId: string;
  firstName: string;
  checkIn: CheckInDetail;
  isWeightHidden: boolean;
  adjustment: WeeklyAdjustment;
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

export function CheckInReplyForm({
  memberId,
  firstName,
  isWeightHidden,
  checkIn,
  adjustment,
}: CheckInReplyFormProps) {
  const navigation = useNavigation();
  const isLead = useAccount().role !== 'coach';
  const coachId = useMemberOverview(memberId).data?.coach?.id;
  const nextCheckIn = findNextCheckIn(useRoster(isLead ? coachId : undefined).data ?? [], memberId);
  const meals = useReplyMeals(memberId);
  const replyToCheckIn = useReplyToCheckIn();
  const { currentTarget, proposal } = adjustment;
  const proposedTarget = proposal?.target ?? currentTarget;
  const {
    form: targetForm,
    isDirty,
    changes,
    submitTarget,
  } = useTargetEditor(memberId, currentTarget, proposedTarget);
  const [replyId] = useState(randomUUID);
  const [chosenDecision, setChosenDecision] = useState<TargetDecision>();
  const [draftedTarget, setDraftedTarget] = useState<TargetValues | null>(null);
  const [reply, setReply] = useState('');
  const [hasTriedSending, setHasTriedSending] = useState(false);
  const unsentReply = reply.trim() === checkIn.reply ? '' : reply.trim();
  const { allowLeaving } = useDiscardGuard(unsentReply !== '' || (isDirty && !checkIn.repliedAt));

  const isChangeProposed = !areTargetsEqual(proposedTarget, currentTarget);
  const decision = chosenDecision ?? (isDirty || isChangeProposed ? 'adjust' : 'keep');
  const typedTarget = targetSchema.safeParse(useWatch({ control: targetForm.control })).data ?? null;
  const newTarget =
    decision === 'adjust' && !areTargetsEqual(typedTarget, currentTarget) ? typedTarget : null;
  const isDraftCurrent = areTargetsEqual(draftedTarget, newTarget ?? currentTarget);
  const mealWeek = isDraftCurrent ? meals.week : undefined;
  const isTargetInvalid = decision === 'adjust' && !typedTarget;
  const isReplyMissing = reply.trim() === '';

  function requestMealDraft() {
    if (isTargetInvalid) return void targetForm.trigger(undefined, { shouldFocus: true });
    setDraftedTarget(newTarget ?? currentTarget);
    meals.draftWeek(newTarget);
  }

  function leaveScreen() {
    showToast(`Sent to ${firstName}`);
    allowLeaving();
    if (nextCheckIn) navigation.dispatch(StackActions.replace('CheckInReview', nextCheckIn));
    else navigation.goBack();
  }

  async function postReply(target: MacroTargetInput | null) {
    // A new target rescales the draft and changes its version, so an outdated draft is discarded first.
    if (!mealWeek) await meals.discardWeek();
    return replyToCheckIn.mutateAsync(
      {
        path: { memberId, checkInId: checkIn.id },
        body: {
          id: replyId,
          reply,
          target,
          mealPlanFrom: mealWeek?.from ?? null,
          mealDraftVersion: mealWeek?.draft?.version,
          confirmedReplacementCount: mealWeek?.draft?.groceryImpact?.replacedMealCount,
        },
      },
      { onSuccess: leaveScreen, onError: meals.handleSaveError },
    );
  }

  function sendReply() {
    setHasTriedSending(true);
    if (isTargetInvalid) return void targetForm.trigger(undefined, { shouldFocus: true });
    if (isReplyMissing) return;
    void submitTarget(newTarget, postReply);
  }

  if (checkIn.repliedAt) {
    return <RepliedCheckIn firstName={firstName} checkIn={checkIn} unsentReply={unsentReply} />;
  }

  const replyError = hasTriedSending && isReplyMissing ? `Write ${firstName} a few words first.` : undefined;
  return (
    <Screen
      footer={
        <>
          {replyError && <Banner tone="error" message={replyError} />}
          <ErrorBanner error={replyToCheckIn.error} changes={[...changes, ...meals.changes]} />
          <Button
            label={nextCheckIn ? 'Send and open next' : `Send to ${firstName}`}
            isLoading={replyToCheckIn.isPending}
            disabled={meals.isBusy}
            onPress={sendReply}
          />
        </>
      }
    >
      <AnswersCard title={`${firstName}'s answers`} checkIn={checkIn} />
      <WeekFiguresCard title="Her week" date={checkIn.date} figures={checkIn.figures} />
      <CycleWeekCard cycle={checkIn.cycle} />
      <AdjustmentCard
        adjustment={adjustment}
        form={targetForm}
        decision={decision}
        onDecide={setChosenDecision}
      />
      <MealDraftCard
        week={mealWeek}
        isOutdated={meals.week !== undefined && !isDraftCurrent}
        isBusy={meals.isBusy}
        error={meals.error}
        isTargetChanged={newTarget !== null}
        replacesPlannedMeals={meals.replacesPlannedMeals}
        onChangeReplacing={meals.setReplacesPlannedMeals}
        onDraft={requestMealDraft}
        onDiscard={meals.discardWeek}
      />
      {isWeightHidden && <HiddenWeightNotice />}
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
