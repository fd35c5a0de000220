import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { GroupSessionDetail } from '../../api/generated';
import {
  Banner,
  Button,
  ErrorBanner,
  FormChipsField,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  showToast,
  Stepper,
  useDiscardGuard,
} from '../../components';
import { useCohortOptions, useSaveCohort } from '../../hooks/useGroupSessions';
import { formatCount } from '../../utils/numbers';
import { MeetingFields } from './MeetingFields';
import { createStartCheck, getMeetingDefaults, meetingFields, toStartsAt } from './meetingForm';
import { SessionLoader } from './SessionLoader';

const MAX_CAPACITY = 8;

const formSchema = z.object({
  ...meetingFields,
  coachId: z.string().min(1, 'Choose a coach.'),
  capacity: z.number(),
});

export function CohortEditorScreen({ route }: StaticScreenProps<{ sessionId?: string } | undefined>) {
  const sessionId = route.params?.sessionId;
  if (!sessionId) return <CohortForm />;
  return <SessionLoader sessionId={sessionId}>{(session) => <CohortForm session={session} />}</SessionLoader>;
}

function CohortForm({ session }: { session?: GroupSessionDetail }) {
  const navigation = useNavigation();
  const cohort = session?.cohort;
  const seatedCount = cohort?.seatedCount ?? 0;
  const optionsQuery = useCohortOptions();
  const { mutate, isPending, error } = useSaveCohort(cohort?.id);
  const form = useForm({
    resolver: zodResolver(formSchema.superRefine(createStartCheck(session))),
    defaultValues: {
      ...getMeetingDefaults(session, 45),
      coachId: session?.host?.id ?? '',
      capacity: cohort?.capacity ?? MAX_CAPACITY,
    },
  });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  useLayoutEffect(() => {
    if (session) navigation.setOptions({ title: 'Edit cohort' });
  }, [navigation, session]);

  const submitForm = form.handleSubmit(({ date, time, ...details }) =>
    mutate(
      { ...details, sessionAt: toStartsAt({ date, time }) },
      {
        onSuccess() {
          showToast(cohort ? 'Cohort updated' : 'Cohort opened');
          allowLeaving();
          navigation.goBack();
        },
      },
    ),
  );

  return (
    <Screen
      footer={
        optionsQuery.data && (
          <>
            <ErrorBanner error={error} />
            <Button
              label={cohort ? 'Save changes' : 'Open cohort'}
              isLoading={isPending}
              onPress={submitForm}
            />
          </>
        )
      }
    >
      <QueryView query={optionsQuery}>
        {({ coaches, waitlistCount }) => (
          <FormProvider {...form}>
            {waitlistCount > 0 && (
              <Banner
                icon="hourglass"
                title={`${formatCount(waitlistCount, 'member is', 'members are')} waiting.`}
                message="Free seats go to the waitlist at once."
              />
            )}
            <FormChipsField
              control={form.control}
              name="coachId"
              label="Coach"
              options={coaches.map(({ id, displayName }) => ({ value: id, label: displayName }))}
            />
            <MeetingFields />
            <RowGroup>
              <ListRow
                title="Seats"
                subtitle={seatedCount > 0 ? `${seatedCount} taken` : `Up to ${MAX_CAPACITY}`}
                control={
                  <Controller
                    control={form.control}
                    name="capacity"
                    render={({ field }) => (
                      <Stepper
                        label="seats"
                        value={field.value}
                        onChange={field.onChange}
                        min={Math.max(1, seatedCount)}
                        max={MAX_CAPACITY}
                      />
                    )}
                  />
                }
              />
            </RowGroup>
          </FormProvider>
        )}
      </QueryView>
    </Screen>
  );
}
