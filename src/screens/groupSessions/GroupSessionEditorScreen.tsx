import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useLayoutEffect, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import type { GroupSessionDetail } from '../../api/generated';
import { zNewWeeklySession } from '../../api/generated/zod.gen';
import {
  AppText,
  Button,
  ErrorBanner,
  FieldMessage,
  FormSwitchRow,
  FormTextField,
  RowGroup,
  Screen,
  showToast,
  useDiscardGuard,
} from '../../components';
import { fetchGroupSession, useSaveWeeklySession } from '../../hooks/groupSessions/useGroupSessions';
import { useAccount } from '../../hooks/useAccount';
import { rebaseForm } from '../../hooks/useEditConflict';
import { useVersionedSave } from '../../hooks/useVersionedSave';
import { formatTimeOfDay, formatWeekday } from '../../utils/dates';
import {
  describeGroupSessionFields,
  describeUpdate,
  getNewGroupSessionValues,
  isUnchanged,
  sessionFormSchema,
  toGroupSessionInput,
  toGroupSessionValues,
  type GroupSessionInput,
} from './groupSessionForm';
import { GroupSessionLoader } from './GroupSessionLoader';
import { HostField } from './HostField';
import { MeetingFields } from './MeetingFields';
import { createStartCheck } from './meetingForm';
import { ScopeField } from './ScopeField';

const { title: titleRule, description: descriptionRule } = zNewWeeklySession.shape;

export function GroupSessionEditorScreen({ route }: StaticScreenProps<{ sessionId?: string } | undefined>) {
  const sessionId = route.params?.sessionId;
  if (!sessionId) return <GroupSessionForm />;
  return (
    <GroupSessionLoader sessionId={sessionId}>
      {(session) => <GroupSessionForm session={session} />}
    </GroupSessionLoader>
  );
}

function GroupSessionForm({ session }: { session?: GroupSessionDetail }) {
  const navigation = useNavigation();
  const account = useAccount();
  const [sessionId] = useState(() => session?.id ?? randomUUID());
  const groupSessionMutation = useSaveWeeklySession(sessionId);
  const form = useForm({
    resolver: zodResolver(sessionFormSchema.superRefine(createStartCheck(session))),
    defaultValues: session ? toGroupSessionValues(session, 'single') : getNewGroupSessionValues(account.id),
  });
  const { control } = form;
  const { mutate, isPending, error, base, changes, hasUnconfirmedSave } = useVersionedSave({
    record: session,
    sendSave: (input: GroupSessionInput, stored) =>
      groupSessionMutation.mutateAsync({ ...input, version: stored?.version }),
    immutableFields: ['isRepeating', 'scope'],
    fetchLatest: () => fetchGroupSession(sessionId),
    describeFields: describeGroupSessionFields,
    onRebase: (latest) => rebaseForm(form, toGroupSessionValues(latest, form.getValues('scope'))),
  });
  const [date, time] = useWatch({ control, name: ['date', 'time'] });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  useLayoutEffect(() => {
    if (base) navigation.setOptions({ title: 'Edit session' });
  }, [navigation, base]);

  const submitForm = form.handleSubmit((values) => {
    const input = toGroupSessionInput(values, base);
    if (base && !hasUnconfirmedSave && isUnchanged(input, base))
      return showToast("You haven't changed anything yet.");
    mutate(input, {
      onSuccess(result) {
        showToast(base && result ? describeUpdate(result) : 'Session scheduled');
        allowLeaving();
        navigation.goBack();
      },
    });
  });

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={error} changes={changes} />
          <FieldMessage error={form.formState.errors.hostId?.message} />
          <Button
            label={base ? 'Save changes' : 'Schedule and notify members'}
            isLoading={isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormProvider {...form}>
        {base?.isRepeating && <ScopeField session={base} />}
        <FormTextField
          control={control}
          name="title"
          label="Title"
          maxLength={titleRule.maxLength ?? undefined}
        />
        <MeetingFields />
        {!base && (
          <RowGroup>
            <FormSwitchRow
              control={control}
              name="isRepeating"
              title="Repeat weekly"
              subtitle={`${formatWeekday(date, 'long')}s at ${formatTimeOfDay(time)}, even when the clocks change`}
            />
          </RowGroup>
        )}
        <HostField />
        <FormTextField
          control={control}
          name="description"
          label="What it's about (optional)"
          multiline
          maxLength={descriptionRule.maxLength ?? undefined}
        />
        {base && (
          <AppText variant="caption" tone="muted">
            Members are told if the time, length, link or host changes.
          </AppText>
        )}
      </FormProvider>
    </Screen>
  );
}
