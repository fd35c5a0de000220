import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { daysInWeek } from 'date-fns/constants';
import { randomUUID } from 'expo-crypto';
import { useLayoutEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { ProgramTemplate } from '../../api/generated';
import {
  Button,
  ErrorBanner,
  FormTextField,
  QueryFallback,
  requestConfirmation,
  Screen,
  showToast,
  SkeletonCards,
  useDiscardGuard,
} from '../../components';
import {
  useDeleteProgramTemplate,
  useEditableTemplate,
  useSaveProgramTemplate,
} from '../../hooks/useProgramTemplates';
import type { DayItem } from './EditableDay';
import { TemplateWeeksField } from './TemplateWeeksField';

const templateFormSchema = z.object({
  title: z.string().trim().min(1, 'Give it a name.'),
  description: z.string(),
  days: z.custom<DayItem[][]>(),
});

type TemplateFormValues = z.infer<typeof templateFormSchema>;

const NEW_TEMPLATE: TemplateFormValues = {
  title: '',
  description: '',
  days: Array.from({ length: daysInWeek }, () => []),
};

export function TemplateEditorScreen({ route }: StaticScreenProps<{ templateId?: string } | undefined>) {
  const navigation = useNavigation();
  const templateId = route.params?.templateId;
  useLayoutEffect(
    () => navigation.setOptions({ title: templateId ? 'Edit program' : 'New program' }),
    [navigation, templateId],
  );
  return templateId ? <ExistingTemplateEditor templateId={templateId} /> : <TemplateForm />;
}

function ExistingTemplateEditor({ templateId }: { templateId: string }) {
  const query = useEditableTemplate(templateId);
  if (query.data) return <TemplateForm template={query.data} />;
  return (
    <Screen>
      <QueryFallback query={query} skeleton={<SkeletonCards heights={[58, 58, 44, 164, 104]} />} />
    </Screen>
  );
}

function TemplateForm({ template }: { template?: ProgramTemplate }) {
  const navigation = useNavigation();
  const [templateId] = useState(() => template?.id ?? randomUUID());
  const { control, handleSubmit, formState } = useForm<TemplateFormValues>({
    resolver: zodResolver(templateFormSchema),
    defaultValues: template ?? NEW_TEMPLATE,
  });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const save = useSaveProgramTemplate();
  const deletion = useDeleteProgramTemplate();

  function closeEditor(message: string) {
    showToast(message);
    allowLeaving();
    navigation.goBack();
  }

  function saveTemplate({ days, ...fields }: TemplateFormValues) {
    const body = { ...fields, days: days.map((items) => items.map(({ id }) => id)) };
    save.mutate({ path: { templateId }, body }, { onSuccess: () => closeEditor('Program saved') });
  }

  async function deleteTemplate() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this program?',
      message: 'Members who already have it keep their days.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed)
      deletion.mutate({ path: { templateId } }, { onSuccess: () => closeEditor('Program deleted') });
  }

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={save.error ?? deletion.error} />
          <Button label="Save program" isLoading={save.isPending} onPress={handleSubmit(saveTemplate)} />
        </>
      }
    >
      <FormTextField control={control} name="title" label="Name" maxLength={80} />
      <FormTextField
        control={control}
        name="description"
        label="Who it suits (optional)"
        maxLength={300}
        multiline
      />
      <Controller
        control={control}
        name="days"
        render={({ field }) => <TemplateWeeksField value={field.value} onChange={field.onChange} />}
      />
      {template && (
        <Button
          label="Delete program"
          variant="danger"
          isLoading={deletion.isPending}
          onPress={deleteTemplate}
        />
      )}
    </Screen>
  );
}
