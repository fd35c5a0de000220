import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { toApiProblem } from '../../../api/apiProblem';
import type { CheckInForm } from '../../../api/generated';
import { zCheckInInput } from '../../../api/generated/zod.gen';
import {
  Banner,
  Button,
  Card,
  CardHeader,
  EmptyState,
  ErrorBanner,
  FormTextField,
  QueryFallback,
  Screen,
  SkeletonCards,
  useDiscardGuard,
} from '../../../components';
import { useCheckInForm, useSubmitCheckIn } from '../../../hooks/coaching/useCheckIns';
import { useAccount } from '../../../hooks/useAccount';
import { spacing } from '../../../theme';
import { formatShortDate } from '../../../utils/dates';
import { CycleWeekCard } from '../../cycle/CycleWeekCard';
import { FoodDaysField } from './FoodDaysField';
import { calculateFoodMeans } from './foodMeans';
import { RatingField } from './RatingField';
import { RATING_SCALES } from './ratingScales';
import { WeekFiguresCard } from './WeekFiguresCard';

const ratingSchema = z.number('Choose one.');
const answersSchema = zCheckInInput.omit({ id: true }).extend({
  energy: ratingSchema,
  hunger: ratingSchema,
  stress: ratingSchema,
});
const MAX_TEXT_LENGTH = zCheckInInput.shape.win.maxLength ?? undefined;

/** Null while sending would replace no answers other than those of `ownCheckInId`. */
function describeConflict(storedCheckIn: CheckInForm['latestCheckIn'], ownCheckInId: string): string | null {
  if (storedCheckIn?.repliedAt) {
    return "Your coach has already replied to this week's check-in. Send her anything new in a message.";
  }
  if (!storedCheckIn || storedCheckIn.id === ownCheckInId) return null;
  return "You already checked in from another device. These answers haven't been sent.";
}

interface CheckInQuestionsProps {
  memberId: string;
  /** The latest form that was due. */
  form: CheckInForm;
  /** The check-in that has been stored since then, from this device or another. */
  storedCheckIn: CheckInForm['latestCheckIn'];
}

function CheckInQuestions({ memberId, form, storedCheckIn }: CheckInQuestionsProps) {
  const { date, figures, cycle, foodDays } = form;
  const [newCheckInId] = useState(randomUUID);
  const navigation = useNavigation();
  const submitCheckIn = useSubmitCheckIn();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(answersSchema),
    defaultValues: {
      win: '',
      question: '',
      confirmedDates: foodDays.filter((day) => day.isPreselected).map((day) => day.date),
    },
  });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((answers) =>
    submitCheckIn.mutate(
      { path: { memberId }, body: { ...answers, id: storedCheckIn?.id ?? newCheckInId } },
      {
        onSuccess: ({ id }) => {
          allowLeaving();
          navigation.dispatch(StackActions.replace('CheckInDetail', { checkInId: id }));
        },
      },
    ),
  );

  const foodMeans = calculateFoodMeans(form, useWatch({ control, name: 'confirmedDates' }));
  const conflictMessage = describeConflict(storedCheckIn, newCheckInId);
  const isErrorExplained = conflictMessage !== null && toApiProblem(submitCheckIn.error).kind === 'refused';
  const isRatingMissing = RATING_SCALES.some(({ name }) => formState.errors[name]);
  return (
    <Screen
      footer={
        <>
          {isRatingMissing && <Banner tone="error" message="Rate your energy, hunger and stress first." />}
          {conflictMessage && <Banner message={conflictMessage} />}
          <ErrorBanner error={isErrorExplained ? null : submitCheckIn.error} />
          {storedCheckIn?.repliedAt ? (
            <Button
              label="Read her reply"
              onPress={() => navigation.navigate('CheckInDetail', { checkInId: storedCheckIn.id })}
            />
          ) : (
            <Button
              label={conflictMessage ? 'Send these instead' : 'Send to my coach'}
              isLoading={submitCheckIn.isPending}
              onPress={submitForm}
            />
          )}
        </>
      }
    >
      <WeekFiguresCard title="Your week" date={date} figures={{ ...figures, ...foodMeans }} />
      <CycleWeekCard cycle={cycle} />
      <Card style={{ gap: spacing.lg }}>
        <CardHeader title="How did it feel?" />
        {RATING_SCALES.map((scale) => (
          <Controller
            key={scale.name}
            control={control}
            name={scale.name}
            render={({ field, fieldState }) => (
              <RatingField
                scale={scale}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        ))}
      </Card>
      {foodDays.length > 0 && (
        <Card>
          <CardHeader
            title="Which days did you log fully?"
            subtitle="Only these calories are used to tune your targets, so a half-logged day never lowers them."
          />
          <Controller
            control={control}
            name="confirmedDates"
            render={({ field }) => (
              <FoodDaysField days={foodDays} values={field.value} onChange={field.onChange} />
            )}
          />
        </Card>
      )}
      <FormTextField
        control={control}
        name="win"
        label="A win this week (optional)"
        multiline
        maxLength={MAX_TEXT_LENGTH}
      />
      <FormTextField
        control={control}
        name="question"
        label="A question for your coach (optional)"
        multiline
        maxLength={MAX_TEXT_LENGTH}
      />
    </Screen>
  );
}

export function CheckInScreen() {
  const navigation = useNavigation();
  const { id: memberId } = useAccount();
  const query = useCheckInForm(memberId);
  // Kept in state so that a check-in from another device does not unmount the typed answers.
  const [dueForm, setDueForm] = useState<CheckInForm>();
  if (query.data?.isDue && query.data !== dueForm) setDueForm(query.data);
  if (dueForm) {
    const storedCheckIn = query.data?.isDue === false ? query.data.latestCheckIn : null;
    return <CheckInQuestions memberId={memberId} form={dueForm} storedCheckIn={storedCheckIn} />;
  }
  return (
    <Screen>
      {query.data ? (
        <EmptyState
          icon="checkmark-done"
          title="You're up to date"
          message={`Your next check-in opens on ${formatShortDate(query.data.dueDate)}.`}
          action={{ label: 'See past check-ins', onPress: () => navigation.navigate('CheckIns') }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonCards heights={[180, 300, 160]} />} />
      )}
    </Screen>
  );
}
