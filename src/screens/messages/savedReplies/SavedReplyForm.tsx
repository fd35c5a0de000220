import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { SavedReply } from '../../../api/generated';
import { zSavedReplyInput } from '../../../api/generated/zod.gen';
import { Button, ErrorBanner, FormTextField, requestConfirmation, SheetFooter } from '../../../components';
import { useDeleteSavedReply, useSaveSavedReply } from '../../../hooks/messages/useSavedReplies';
import { TemplateField, templateSchema } from './TemplateField';

const savedReplySchema = z.object({
  title: z.string().trim().min(1, 'Give it a short title.'),
  body: templateSchema,
});

interface SavedReplyFormProps {
  /** Undefined for a new reply. */
  savedReply: SavedReply | undefined;
  onDirtyChange: (isDirty: boolean) => void;
  onDone: () => void;
}

export function SavedReplyForm({ savedReply, onDirtyChange, onDone }: SavedReplyFormProps) {
  const [path] = useState(() => ({ savedReplyId: savedReply?.id ?? randomUUID() }));
  const save = useSaveSavedReply();
  const deletion = useDeleteSavedReply();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(savedReplySchema),
    defaultValues: { title: savedReply?.title ?? '', body: savedReply?.body ?? '' },
  });
  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);
  const saveReply = handleSubmit((body) => save.mutate({ path, body }, { onSuccess: onDone }));

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this saved reply?',
      message: 'Messages you already sent stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ path }, { onSuccess: onDone });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Eating out"
        maxLength={zSavedReplyInput.shape.title.maxLength ?? undefined}
      />
      <TemplateField control={control} name="body" />
      {savedReply && (
        <Button
          variant="text"
          tone="error"
          label="Delete reply"
          isLoading={deletion.isPending}
          onPress={confirmDeletion}
        />
      )}
      <SheetFooter>
        <ErrorBanner error={save.error ?? deletion.error} />
        <Button label="Save reply" isLoading={save.isPending} onPress={saveReply} />
      </SheetFooter>
    </>
  );
}
