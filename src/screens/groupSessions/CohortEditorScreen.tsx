import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useLayoutEffect, useState } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { CohortUpdate, GroupSessionDetail } from '../../api/generated';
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
import { useCohortOptions, useSaveCohort } from '../../hooks/groupSessions/useCohorts';
import { fetchGroupSession } from '../../hooks/groupSessions/useGroupSessions';
import { rebaseForm } from '../../hooks/useEditConflict';
import { useVersionedSave } from '../../hooks/useVersionedSave';
import { formatDateTime } from '../../utils/dates';
import { LIMITS } from '../../utils/limits';
import { formatCount } from '../../utils/numbers';
import { formatDuration } from '../../utils/units';
import { GroupSessionLoader } from './GroupSessionLoader';
import { MeetingFields } from './MeetingFields';
import { createStartCheck, getMeetingDefaults, meetingFields, toStartsAt } from './meetingForm';

const formSchema = z.object({
  ...meetingFields,
  coachId: z.string().min(1, 'Choose a coach.'),
  capacity: z.number(),
});

function getFormValues(session: GroupSessionDetail | undefined) {
  return {
    ...getMeetingDefaults(session, 45),
    coachId: session?.host?.id ?? '',
    capacity: session?.cohort?.capacity ?? LIMITS.MAX_COHORT_CAPACITY,
  };
}

function describeCohortFields({ host, startsAt, durationMin, joinUrl, cohort }: GroupSessionDetail) {
  return {
    Coach: host?.displayName ?? '',
    Time: formatDateTime(startsAt),
    Length: formatDuration(durationMin),
    'Meeting link': joinUrl ?? '',
    Seats: String(cohort?.capacity ?? ''),
  };
}

export function CohortEditorScreen({ route }: StaticScreenProps<{ sessionId?: string } | undefined>) {
  const sessionId = route.params?.sessionId;
  if (!sessionId) return <CohortForm />;
  return (
    <GroupSessionLoader sessionId={sessionId}>
      {(session) => <CohortForm session={session} />}
    </GroupSessionLoader>
  );
}

function CohortForm({ session }: { session?: GroupSessionDetail }) {
  const navigation = useNavigation();
  // A new cohort and its group session share this id.
  const [newId] = useState(randomUUID);
  const optionsQuery = useCohortOptions();
  const cohortMutation = useSaveCohort(session?.cohort?.id ?? newId);
  const form = useForm({
    resolver: zodResolver(formSchema.superRefine(createStartCheck(session))),
    defaultValues: getFormValues(session),
  });
  const { mutate, isPending, error, base, changes } = useVersionedSave({
    record: session,
    sendSave: (input: CohortUpdate, stored) =>
      cohortMutation.mutateAsync({ ...input, version: stored?.cohort?.version }),
    fetchLatest: () => fetchGroupSession(session?.id ?? newId),
    describeFields: describeCohortFields,
    onRebase: (latest) => rebaseForm(form, getFormValues(latest)),
  });
  const cohort = base?.cohort;
  const seatedCount = cohort?.seatedCount ?? 0;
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
            <ErrorBanner error={error} changes={changes} />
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
            {session && !session.host && (
              <Banner
                title="This cohort has no coach."
                message="It takes no new members until you choose one."
              />
            )}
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
                subtitle={seatedCount > 0 ? `${seatedCount} taken` : `Up to ${LIMITS.MAX_COHORT_CAPACITY}`}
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
                        max={LIMITS.MAX_COHORT_CAPACITY}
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
