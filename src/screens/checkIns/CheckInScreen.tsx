import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { CheckInForm } from '../../api/generated';
import { zCheckInInput } from '../../api/generated/zod.gen';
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
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useCheckInForm, useSubmitCheckIn } from '../../hooks/useCheckIns';
import { spacing } from '../../theme';
import { formatShortDate } from '../../utils/dates';
import { FoodDaysField } from './FoodDaysField';
import { RatingField } from './RatingField';
import { RATING_SCALES } from './ratingScales';
import { WeekFiguresCard } from './WeekFiguresCard';

const ratingSchema = z.number('Choose one.');
const answersSchema = zCheckInInput.extend({
  energy: ratingSchema,
  hunger: ratingSchema,
  stress: ratingSchema,
});
const MAX_TEXT_LENGTH = zCheckInInput.shape.win.maxLength ?? undefined;

function CheckInQuestions({
  memberId,
  form: { date, figures, foodDays },
}: {
  memberId: string;
  form: CheckInForm;
}) {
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

  const submitForm = handleSubmit((body) =>
    submitCheckIn.mutate(
      { path: { memberId }, body },
      {
        onSuccess: ({ id }) => {
          allowLeaving();
          navigation.dispatch(StackActions.replace('CheckInDetail', { checkInId: id }));
        },
      },
    ),
  );

  const isRatingMissing = RATING_SCALES.some(({ name }) => formState.errors[name]);
  return (
    <Screen
      footer={
        <>
          {isRatingMissing && <Banner tone="error" message="Rate your energy, hunger and stress first." />}
          <ErrorBanner error={submitCheckIn.error} />
          <Button label="Send to my coach" isLoading={submitCheckIn.isPending} onPress={submitForm} />
        </>
      }
    >
      <WeekFiguresCard title="Your week" date={date} figures={figures} />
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
  if (query.data?.isDue) return <CheckInQuestions memberId={memberId} form={query.data} />;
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
