import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useLayoutEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import type { ProgramTemplate, ProgramTemplateInput } from '../../../api/generated';
import { zProgramTemplateInput } from '../../../api/generated/zod.gen';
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
} from '../../../components';
import {
  fetchProgramTemplate,
  useDeleteProgramTemplate,
  useEditableTemplate,
  useSaveProgramTemplate,
} from '../../../hooks/training/useProgramTemplates';
import { rebaseForm } from '../../../hooks/useEditConflict';
import { useVersionedSave } from '../../../hooks/useVersionedSave';
import { SuccessorField } from './SuccessorField';
import {
  createTemplateFormValues,
  describeTemplateFields,
  listContentIds,
  mergeTemplateDays,
  templateFormSchema,
  type TemplateFormValues,
} from './templateForm';
import { TemplateWeeksField } from './TemplateWeeksField';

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
  const form = useForm<TemplateFormValues>({
    resolver: zodResolver(templateFormSchema),
    defaultValues: createTemplateFormValues(template),
  });
  const { control, handleSubmit, formState } = form;
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const templateMutation = useSaveProgramTemplate();
  const deletion = useDeleteProgramTemplate();
  const save = useVersionedSave({
    record: template,
    sendSave: (input: ProgramTemplateInput, base) =>
      templateMutation.mutateAsync({ path: { templateId }, body: { ...input, version: base?.version } }),
    fetchLatest: () => fetchProgramTemplate(templateId),
    describeFields: describeTemplateFields,
    onRebase: rebaseTemplate,
  });

  function rebaseTemplate(latest: ProgramTemplate): void {
    const baseDays = createTemplateFormValues(save.base).days;
    const days = mergeTemplateDays(baseDays, form.getValues('days'), latest.days);
    rebaseForm(form, createTemplateFormValues(latest));
    form.setValue('days', days, { shouldDirty: true });
  }

  function closeEditor(message: string) {
    showToast(message);
    allowLeaving();
    navigation.goBack();
  }

  function saveTemplate({ days, successor, ...fields }: TemplateFormValues) {
    const input = { ...fields, successorId: successor?.id ?? null, days: listContentIds(days) };
    save.mutate(input, { onSuccess: () => closeEditor('Program saved') });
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
          <ErrorBanner error={save.error ?? deletion.error} changes={save.changes} />
          <Button label="Save program" isLoading={save.isPending} onPress={handleSubmit(saveTemplate)} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="title"
        label="Name"
        maxLength={zProgramTemplateInput.shape.title.maxLength ?? undefined}
      />
      <FormTextField
        control={control}
        name="description"
        label="Who it suits (optional)"
        maxLength={zProgramTemplateInput.shape.description.maxLength ?? undefined}
        multiline
      />
      <Controller
        control={control}
        name="successor"
        render={({ field }) => (
          <SuccessorField templateId={templateId} value={field.value} onChange={field.onChange} />
        )}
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
