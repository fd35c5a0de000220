import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { GroupSessionDetail } from '../../api/generated';
import { zNewWeeklySession, zSessionScope } from '../../api/generated/zod.gen';
import {
  AppText,
  Button,
  ErrorBanner,
  FormChipsField,
  FormSwitchRow,
  FormTextField,
  RowGroup,
  Screen,
  showToast,
  useDiscardGuard,
} from '../../components';
import { useSaveWeeklySession } from '../../hooks/useGroupSessions';
import { formatTimeOfDay, formatWeekday } from '../../utils/dates';
import { MeetingFields } from './MeetingFields';
import { createStartCheck, getMeetingDefaults, meetingFields, toStartsAt } from './meetingForm';
import { SessionLoader } from './SessionLoader';

const { title: titleRule, description: descriptionRule } = zNewWeeklySession.shape;

const formSchema = z.object({
  ...meetingFields,
  title: z.string().trim().min(1, 'Give the session a title.'),
  description: z.string().trim(),
  isRepeating: z.boolean(),
  scope: zSessionScope,
});

const SCOPE_OPTIONS = [
  { value: 'single', label: 'Only this session' },
  { value: 'following', label: 'This and later ones' },
] as const;

export function SessionEditorScreen({ route }: StaticScreenProps<{ sessionId?: string } | undefined>) {
  const sessionId = route.params?.sessionId;
  if (!sessionId) return <SessionForm />;
  return (
    <SessionLoader sessionId={sessionId}>{(session) => <SessionForm session={session} />}</SessionLoader>
  );
}

function SessionForm({ session }: { session?: GroupSessionDetail }) {
  const navigation = useNavigation();
  const { mutate, isPending, error } = useSaveWeeklySession(session?.id);
  const form = useForm({
    resolver: zodResolver(formSchema.superRefine(createStartCheck(session))),
    defaultValues: {
      ...getMeetingDefaults(session, 60),
      title: session?.title ?? 'Group coaching',
      description: session?.description ?? '',
      isRepeating: true,
      scope: 'single' as const,
    },
  });
  const { control } = form;
  const [date, time] = useWatch({ control, name: ['date', 'time'] });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  useLayoutEffect(() => {
    if (session) navigation.setOptions({ title: 'Edit session' });
  }, [navigation, session]);

  const submitForm = form.handleSubmit(({ date, time, ...details }) =>
    mutate(
      { ...details, startsAt: toStartsAt({ date, time }) },
      {
        onSuccess() {
          showToast(session ? 'Session updated' : 'Session scheduled');
          allowLeaving();
          navigation.goBack();
        },
      },
    ),
  );

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={session ? 'Save changes' : 'Schedule and notify members'}
            isLoading={isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormProvider {...form}>
        {session?.isRepeating && (
          <FormChipsField control={control} name="scope" label="Apply changes to" options={SCOPE_OPTIONS} />
        )}
        <FormTextField
          control={control}
          name="title"
          label="Title"
          maxLength={titleRule.maxLength ?? undefined}
        />
        <MeetingFields />
        {!session && (
          <RowGroup>
            <FormSwitchRow
              control={control}
              name="isRepeating"
              title="Repeat weekly"
              subtitle={`${formatWeekday(date, 'long')}s at ${formatTimeOfDay(time)}, even when the clocks change`}
            />
          </RowGroup>
        )}
        <FormTextField
          control={control}
          name="description"
          label="What it's about (optional)"
          multiline
          maxLength={descriptionRule.maxLength ?? undefined}
        />
        {session && (
          <AppText variant="caption" tone="muted">
            Members are told if the time, length or link changes.
          </AppText>
        )}
      </FormProvider>
    </Screen>
  );
}
